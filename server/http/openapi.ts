import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
  type ZodRequestBody,
} from '@asteasolutions/zod-to-openapi';
import {
  ACCESS_CODE_HEADER,
  errorResponseSchema,
  idSchema,
  slugSchema,
} from '@dayline/core';
import { z } from 'zod';
import { REQUEST_ID_HEADER } from '../logging/request-log';
import { takesClientId, type Route } from './route';

type OpenApiDocument = ReturnType<OpenApiGeneratorV31['generateDocument']>;

const PATH_PARAMETER = /:(\w+)/g;
const SECURITY_SCHEME = 'sessionToken';

const DESCRIPTION_BY_ACCESS: Record<Route['access'], string | undefined> = {
  public: undefined,
  user: 'Needs a signed-in user.',
  staff: 'For any member of the shop.',
  manager: 'For the managers and owners of the shop.',
  owner: 'For the owners of the shop.',
};

const responseHeaderSchema = z.object({
  [REQUEST_ID_HEADER]: z.string().describe("The id in the server's log."),
});

const ERROR_RESPONSE: ResponseConfig = {
  ...describeJsonResponse(
    'The request was refused or failed',
    errorResponseSchema.meta({ id: 'Error' }),
  ),
  headers: responseHeaderSchema.extend({
    'Retry-After': z
      .int()
      .optional()
      .describe('With status 429, the seconds to wait.'),
  }),
};

const filePartSchema = z.object({
  file: z.string().meta({ format: 'binary' }),
});

const accessCodeHeaderSchema = z.object({
  [ACCESS_CODE_HEADER]: z
    .string()
    .optional()
    .describe('An active access code, if the shop is private.'),
});

export function createOpenApiDocument(routes: Route[]): OpenApiDocument {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', SECURITY_SCHEME, {
    type: 'http',
    scheme: 'bearer',
  });
  for (const route of routes) registry.registerPath(describeRoute(route));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Dayline API', version: '1' },
  });
}

function describeRoute(route: Route): RouteConfig {
  return {
    method: route.method,
    path: route.path.replace(PATH_PARAMETER, '{$1}'),
    summary: route.summary,
    description: describeAccess(route),
    security: describeSecurity(route),
    request: {
      params: describePathParameters(route),
      query: route.query instanceof z.ZodObject ? route.query : undefined,
      headers: describeHeaders(route),
      body: describeBody(route),
    },
    responses: { ...describeSuccess(route), default: ERROR_RESPONSE },
  };
}

function describeAccess({
  access,
  needsAccessCode,
}: Route): string | undefined {
  const description = DESCRIPTION_BY_ACCESS[access];
  if (!needsAccessCode) return description;
  return `${description ?? 'For anyone.'} The shop must be published, and a private one needs an active access code.`;
}

function describeSecurity({
  access,
  takesOptionalCredentials,
}: Route): RouteConfig['security'] {
  const tokenRequirement = { [SECURITY_SCHEME]: [] };
  if (access !== 'public') return [tokenRequirement];
  // In OpenAPI, an empty requirement makes the others optional.
  return takesOptionalCredentials ? [tokenRequirement, {}] : [];
}

function describePathParameters({ path }: Route): z.ZodObject {
  const matches = [...path.matchAll(PATH_PARAMETER)];
  return z.object(
    Object.fromEntries(
      matches.map(([, name]) => [
        name,
        name === 'slug' ? slugSchema : idSchema,
      ]),
    ),
  );
}

function describeHeaders({
  needsAccessCode,
  takesOptionalCredentials,
}: Route): z.ZodObject | undefined {
  return needsAccessCode || takesOptionalCredentials
    ? accessCodeHeaderSchema
    : undefined;
}

function describeBody({
  body,
  isMultipart,
}: Route): ZodRequestBody | undefined {
  if (!body) return undefined;
  return {
    required: true,
    content: isMultipart
      ? { 'multipart/form-data': { schema: body.and(filePartSchema) } }
      : { 'application/json': { schema: body } },
  };
}

function describeSuccess({
  body,
  response,
  isCreation,
  fileType,
  isConditional,
}: Route): RouteConfig['responses'] {
  if (fileType) {
    const fileResponse = describeResponse('The file', { [fileType]: {} });
    if (!isConditional) return { 200: fileResponse };
    return {
      200: fileResponse,
      304: describeResponse('The file still has the ETag in If-None-Match'),
    };
  }
  if (!response) return { 204: describeResponse('No content') };
  if (!isCreation) return { 200: describeJsonResponse('OK', response) };

  const createdResponse = describeJsonResponse('Created', response);
  if (!takesClientId(body)) return { 201: createdResponse };
  return {
    200: describeJsonResponse(
      'The entity that this clientId created',
      response,
    ),
    201: createdResponse,
  };
}

function describeJsonResponse(
  description: string,
  schema: z.ZodType,
): ResponseConfig {
  return describeResponse(description, { 'application/json': { schema } });
}

function describeResponse(
  description: string,
  content?: ResponseConfig['content'],
): ResponseConfig {
  return { description, headers: responseHeaderSchema, content };
}
