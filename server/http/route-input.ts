import {
  ApiError,
  createFieldError,
  idSchema,
  parseRequest,
} from '@dayline/core';
import type { Request, Response } from 'express';
import { readMultipartFile } from './multipart';
import type { RouteContract, RouteInput } from './route';

export async function readRouteInput<Query, Body>(
  contract: RouteContract<Query, Body>,
  request: Request,
  response: Response,
): Promise<RouteInput<Query, Body>> {
  const id = readPathId(request);
  const file = contract.isMultipart
    ? await readMultipartFile(request, response)
    : Buffer.alloc(0);
  const query = contract.query && parseRequest(contract.query, request.query);
  const body = contract.body && parseRequest(contract.body, readBody(request));
  // Where a schema is omitted its type parameter is unknown, which includes undefined.
  return { id, file, query: query as Query, body: body as Body };
}

/** A body that no parser took must not pass as an empty `PATCH`. */
function readBody(request: Request): unknown {
  if (request.body !== undefined) return request.body;
  const isEmpty =
    request.is('json') === null || request.get('Content-Length') === '0';
  if (isEmpty) return {};
  throw createFieldError(
    'body',
    `Content-Type "${request.get('Content-Type') ?? ''}" is not application/json`,
  );
}

function readPathId({ params }: Request): string {
  if (params.id === undefined) return '';
  const result = idSchema.safeParse(params.id);
  if (!result.success) {
    throw new ApiError('not_found', `id "${params.id}" is not a UUID`);
  }
  return result.data;
}
