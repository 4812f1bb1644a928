import { ApiError, idSchema, parseRequest } from '@dayline/core';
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
  const body = contract.body && parseRequest(contract.body, request.body ?? {});
  // Where a schema is omitted its type parameter is unknown, which includes undefined.
  return { id, file, query: query as Query, body: body as Body };
}

function readPathId({ params }: Request): string {
  if (params.id === undefined) return '';
  const result = idSchema.safeParse(params.id);
  if (!result.success) {
    throw new ApiError('not_found', `id "${params.id}" is not a UUID`);
  }
  return result.data;
}
