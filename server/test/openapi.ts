import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import { createOpenApiDocument } from '../http/openapi';
import { routes } from '../routes';

const { paths, components } = JSON.parse(
  JSON.stringify(createOpenApiDocument(routes)),
  // The published schemas allow new fields. Here an undocumented field fails, since it may be a leak.
  (_key, value) =>
    value?.type === 'object'
      ? { additionalProperties: false, ...value }
      : value,
);

const ajv = addFormats(
  new Ajv({ allowUnionTypes: true, keywords: ['components'] }),
);

const operations = Object.entries(paths).flatMap(([path, operationByMethod]) =>
  Object.entries(operationByMethod).map(([method, { responses }]) => {
    const name = `${method.toUpperCase()} ${path}`;
    const pattern = new RegExp(`^${name.replaceAll(/{\w+}/g, '[^/]+')}$`);
    return { name, pattern, responses };
  }),
);

/** Throws unless the OpenAPI document describes `response`. The site's paths are not in it, and pass. */
export function checkAgainstOpenApi({ request, status, type, body }) {
  const requestLine = `${request.method} ${new URL(request.url).pathname}`;
  const operation = operations.find(({ pattern }) => pattern.test(requestLine));
  if (!operation) return;

  const label = `Status ${status} of ${operation.name}`;
  const description = operation.responses[status < 400 ? status : 'default'];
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
