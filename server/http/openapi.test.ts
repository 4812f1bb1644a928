import { Validator } from '@seriousme/openapi-schema-validator';
import { describe, expect, it } from 'vitest';
import { routes } from '../routes';
import { createClient, readBody } from '../test/client';
import { createOpenApiDocument } from './openapi';

const { openapi, paths } = createOpenApiDocument(routes);

describe('the OpenAPI document', () => {
  it('passes an OpenAPI validator as it is served', async () => {
    const document = await readBody(createClient().get('/openapi.json'));

    expect(await new Validator().validate(document)).toEqual({ valid: true });
  });

  it('describes every route in version 3.1', () => {
    const operations = Object.values(paths).flatMap(Object.values);

    expect(openapi).toBe('3.1.0');
    expect(operations).toHaveLength(routes.length);
  });

  it('lists the path and query parameters', () => {
    const { parameters } = paths['/shops/{shopId}/slots'].get;

    expect(parameters).toMatchObject([
      { name: 'shopId', in: 'path', required: true },
      { name: 'from', in: 'query', required: true },
      { name: 'to', in: 'query', required: true },
      { name: 'serviceId', in: 'query', required: true },
      { name: 'staffId', in: 'query', required: false },
      { name: 'partySize', in: 'query', required: false },
      { name: 'excludeBookingId', in: 'query', required: false },
    ]);
  });

  it.each([
    [
      '/public/shops/{slug}',
      { name: 'slug', schema: { pattern: '^[a-z0-9-]{1,80}$' } },
    ],
    ['/photos/{id}', { name: 'id' }],
  ])('lists the access code header of %s', (path, pathParameter) => {
    expect(paths[path].get.parameters).toMatchObject([
      pathParameter,
      { name: 'X-Access-Code', in: 'header', required: false },
    ]);
  });

  it('lists no access code header for a calendar file', () => {
    const { parameters } = paths['/customer/bookings/{id}/calendar.ics'].get;

    expect(parameters).toMatchObject([{ name: 'id' }]);
  });

  it('asks for both a token and an access code to book as a customer', () => {
    expect(paths['/public/shops/{slug}/bookings'].post).toMatchObject({
      security: [{ sessionToken: [] }],
      parameters: [{ name: 'slug' }, { name: 'X-Access-Code' }],
    });
  });

  it('gives the bounds of a body field', () => {
    const { content } = paths['/shops/{shopId}/services'].post.requestBody;

    expect(content['application/json'].schema.properties.capacity).toEqual({
      type: 'integer',
      minimum: 1,
      maximum: 50,
    });
  });

  it('gives the step of a duration', () => {
    const { content } = paths['/shops/{shopId}/services'].post.requestBody;

    const { durationMin } = content['application/json'].schema.properties;
    expect(durationMin.multipleOf).toBe(5);
  });

  it.each([
    ['upcoming', { schema: { type: 'boolean' } }],
    ['status', { description: expect.stringContaining('no_show') }],
  ])('gives the values of the query parameter %s', (name, expected) => {
    const { parameters } = paths['/shops/{shopId}/bookings'].get;

    expect(
      parameters.find((parameter) => parameter.name === name),
    ).toMatchObject(expected);
  });

  it('gives every allowed slot step', () => {
    const { content } =
      paths['/shops/{shopId}/booking-settings'].patch.requestBody;

    const { slotStepMin } = content['application/json'].schema.properties;
    expect(slotStepMin.enum).toEqual([5, 10, 15, 30, 60]);
  });

  it('describes the file part of an upload', () => {
    const { content } = paths['/shops/{shopId}/photos'].post.requestBody;

    expect(content['multipart/form-data'].schema.allOf).toMatchObject([
      { oneOf: [{ required: ['kind'] }, { required: ['kind', 'targetId'] }] },
      { required: ['file'], properties: { file: { format: 'binary' } } },
    ]);
  });

  it.each([
    ['post', '/shops', ['200', '201', 'default']],
    ['post', '/shops/{shopId}/photos', ['200', '201', 'default']],
    ['post', '/invites/redeem', ['201', 'default']],
    ['post', '/auth/code', ['204', 'default']],
    ['get', '/photos/{id}', ['200', 'default']],
  ])('lists the statuses of %s %s', (method, path, expectedStatuses) => {
    expect(Object.keys(paths[path][method].responses)).toEqual(
      expectedStatuses,
    );
  });

  it.each([
    ['200', ['X-Request-Id']],
    ['default', ['X-Request-Id', 'Retry-After']],
  ])('lists the headers of the %s response', (status, expectedNames) => {
    const { headers } = paths['/me'].get.responses[status];

    expect(Object.keys(headers)).toEqual(expectedNames);
  });

  it('takes an optional token for a photo', () => {
    expect(paths['/photos/{id}'].get.security).toEqual([
      { sessionToken: [] },
      {},
    ]);
  });

  it('asks for a token only where a route needs one', () => {
    expect(paths['/me'].get.security).toEqual([{ sessionToken: [] }]);
    expect(paths['/health'].get.security).toEqual([]);
  });
});
