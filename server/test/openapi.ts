import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import { createOpenApiDocument } from '../http/openapi';
import { routes } from '../routes';

const { paths, components } = JSON.parse(
  JSON.stringify(createOpenApiDocument(routes)),
  // The published schemas allow new fields. Here an undocumented field fails, since it may be a leak.
  (_key, value) =>
    value?.properties ? { additionalProperties: false, ...value } : value,
);

const ajv = addFormats(
  new Ajv({ allErrors: true, allowUnionTypes: true, keywords: ['components'] }),
);
// A response promises UTC with milliseconds, but the standard format also takes PostgreSQL's text.
ajv.addFormat('date-time', (text) => new Date(text).toJSON() === text);

/** Every operation has the same error response. */
const UNKNOWN_PATH_RESPONSES = {
  default: paths['/health'].get.responses.default,
};

const operations = Object.entries(paths).flatMap(([path, operationByMethod]) =>
  Object.entries(operationByMethod).map(([method, { responses }]) => {
    const pathPattern = path.replaceAll(/{\w+}/g, '[^/]+');
    return {
      pattern: new RegExp(`^${method.toUpperCase()} ${pathPattern}$`),
      responses,
    };
  }),
);

/** Throws unless the OpenAPI document describes `response`, or it is a file of the site. */
export function checkAgainstOpenApi({ request, status, type, body }) {
  const requestLine = `${request.method} ${new URL(request.url).pathname}`;
  const operation = operations.find(({ pattern }) => pattern.test(requestLine));
  if (!operation && type !== 'application/json') return;

  const label = `Status ${status} of ${requestLine}`;
  const responses = operation?.responses ?? UNKNOWN_PATH_RESPONSES;
  const description = responses[status < 400 ? status : 'default'];
  if (!description) throw new Error(`${label} is not documented`);
  if (!description.content) return;

  const mediaType = description.content[type];
  if (!mediaType) throw new Error(`${label} has no media type "${type}"`);
  if (!mediaType.schema) return;

  mediaType.validate ??= ajv.compile({ ...mediaType.schema, components });
  if (!mediaType.validate(body)) {
    const problems = JSON.stringify(mediaType.validate.errors);
    throw new Error(`${label} does not match its schema: ${problems}`);
  }
}
