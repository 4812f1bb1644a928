/** An endpoint is one shape of input: the body or the query of a route, or a socket frame. */
import { ApiError, clientFrameSchema } from '@dayline/core';
import { routes } from '../../routes';
import { getRouteName } from '../route-name';
import {
  loadSamples,
  getSampleInput,
  listUnionSamples,
  sendSample,
} from '../route-samples';
import { openSocket } from '../socket';
import { listFields, replaceFieldValue } from './fields';

export const endpoints = [
  ...routes.flatMap(listRouteEndpoints),
  ...clientFrameSchema.options.map(createFrameEndpoint),
];

/** Adds the customer's `socket` to `loadSamples`. */
export async function loadEndpointSamples() {
  const samples = await loadSamples();
  return { ...samples, socket: await openSocket(samples.customer) };
}

/** Lists the fields of all endpoints that `predicate` selects, each with its `endpoint` and a `label`. */
export function selectFields(predicate) {
  return endpoints
    .flatMap((endpoint) =>
      endpoint.fields.map((field) => ({
        ...field,
        endpoint,
        label: `${field.path.join('.')} of ${endpoint.name}`,
      })),
    )
    .filter(predicate);
}

/** Sends the sample input of the endpoint of `field`, with `value` in that field. */
export function sendFieldValue(samples, field, value) {
  const { getSample, sendInput } = field.endpoint;
  return sendInput(
    samples,
    replaceFieldValue(getSample(samples), field, value),
  );
}

function listRouteEndpoints(route) {
  const inputSchema = route.body ?? route.query;
  if (!inputSchema) return [];
  const bodyEncoding = route.isMultipart ? 'multipart' : 'json';
  return (inputSchema.options ?? [inputSchema]).map((schema, index) => ({
    name: getRouteName(route),
    encoding: route.body ? bodyEncoding : 'query',
    schema,
    fields: listFields(schema),
    getSample: (samples) =>
      index === 0
        ? getSampleInput(samples, route)
        : getUnionSample(samples, schema),
    sendInput: (samples, input) => sendSample(samples, route, { input }),
  }));
}

function createFrameEndpoint(schema) {
  return {
    name: `frame ${schema.shape.type.value}`,
    encoding: 'json',
    schema,
    fields: listFields(schema),
    getSample: (samples) => getUnionSample(samples, schema),
    sendInput: ({ socket }, input) => sendFrame(socket, JSON.stringify(input)),
  };
}

function getUnionSample(samples, schema) {
  const sample = listUnionSamples(samples).find(
    (input) => schema.safeParse(input).success,
  );
  if (!sample) throw new Error('listUnionSamples lacks an option of a union');
  return sample;
}

/** Returns the outcome of a frame as a response, once the socket has answered a later ping. */
export async function sendFrame(socket, data) {
  const startIndex = socket.frames.length;
  socket.webSocket.send(data);
  await socket.waitForPong();
  const body = socket.frames
    .slice(startIndex)
    .find(({ type }) => type === 'error')?.data;
  return { status: body ? new ApiError(body.code).status : 200, body };
}
