import { ACCESS_CODE_HEADER } from '@dayline/core';
import fc from 'fast-check';
import { describe, it } from 'vitest';
import { routes } from '../../routes';
import { readBody } from '../client';
import { ACCESS_CODE, getHtml } from '../fixtures/public-page';
import { loadSamples, sendSample } from '../route-samples';
import { requestUpgrade } from '../socket';
import { executeSql } from '../test-server';
import { insertInto, malformedIds, truncateData } from './arbitraries';
import { checkRoutes } from './property';

const SITE_PATHS = [
  '/:part',
  '/?q=:part',
  '/account/:part',
  '/assets/:part',
  '/book/:part',
  '/book/:slug/:part',
  '/book/:slug?code=:part',
  '/open?shopId=:part',
  '/unsubscribe/:part',
];

/** Percent-encoded as they are sent. */
const malformedUrlParts = fc.oneof(
  malformedIds.map(encodeURIComponent),
  insertInto(
    'studio-mia',
    fc.constantFrom(
      '%00',
      '%',
      '%zz',
      '%ff',
      '%ED%A0%80',
      '%2F..%2F',
      '%0D%0A',
      '%25',
      '%5C',
    ),
  ),
  fc.constant('a'.repeat(8000)),
);

/** Generates header values that differ from `validValue`. HTTP allows any Latin-1 text without control characters. */
function createHeaderValues(validValue) {
  return fc.oneof(
    truncateData(validValue),
    insertInto(
      validValue,
      fc.constantFrom('ÿ', 'ß', '\x80', '%', '%00', '\\', "'", ','),
    ),
    fc.constantFrom(
      '',
      `${validValue} ${validValue}`,
      validValue.padEnd(8000, 'A'),
    ),
  );
}

describe('every route refuses', () => {
  it.each([
    ['id', 404],
    ['slug', 404],
    ['shopId', 403],
  ])('a malformed %s in its path', (parameter, unknownStatus) =>
    checkRoutes({
      selectedRoutes: routes.filter(({ path }) =>
        path.includes(`:${parameter}`),
      ),
      createValues: () => malformedUrlParts,
      sendValue: (samples, route, value) =>
        sendSample(samples, route, { [parameter]: value }),
      expectedStatuses: [400, unknownStatus],
      runCount: 3,
    }),
  );

  it('a malformed token, unless it is public', () =>
    checkRoutes({
      selectedRoutes: routes.filter(({ access }) => access !== 'public'),
      createValues: ({ shop }) =>
        createHeaderValues(`Bearer ${shop.owner.token}`),
      sendValue: (samples, route, value) =>
        sendSample(samples, route).set('Authorization', value),
      expectedStatuses: [401],
      runCount: 2,
    }));

  it('a malformed access code of a private shop', async () => {
    const samples = await loadSamples();
    await readBody(samples.shop.owner.patch('', { visibility: 'private' }));

    await checkRoutes({
      samples,
      selectedRoutes: routes.filter(
        ({ needsAccessCode, path }) =>
          needsAccessCode || path.startsWith('/photos/'),
      ),
      createValues: () => createHeaderValues(ACCESS_CODE),
      async sendValue({ customer: { token } }, route, value) {
        const response = await sendSample(samples, route, { token }).set(
          ACCESS_CODE_HEADER,
          value,
        );
        // A wrong code counts toward its limit, which is the one intended change.
        await executeSql(`delete from rate_limits where key like 'unknown%'`);
        return response;
      },
      expectedStatuses: [403],
      runCount: 5,
    });
  });
});

it('answers a malformed query string on every read without a server error', () =>
  checkRoutes({
    selectedRoutes: routes.filter(({ query }) => query),
    createValues: (_, { query }) =>
      fc.tuple(
        fc.constantFrom(
          ...Object.keys(query.shape),
          '',
          '%',
          'limit[0]',
          '__proto__',
        ),
        malformedUrlParts,
      ),
    sendValue: (samples, route, [name, value]) =>
      sendSample(samples, route).query(`${name}=${value}`),
    expectedStatuses: [200, 400],
    runCount: 5,
  }));

it('answers a malformed URL of the site without a server error', () =>
  checkRoutes({
    selectedRoutes: SITE_PATHS.map((path) => ({ method: 'get', path })),
    createValues: () => malformedUrlParts,
    sendValue: ({ shop }, { path }, part) =>
      getHtml(path.replace(':slug', shop.slug).replace(':part', part)),
    expectedStatuses: [200, 400, 404],
    runCount: 10,
  }));

it('refuses a socket with a malformed token', () =>
  checkRoutes({
    selectedRoutes: [{ method: 'get', path: '/ws' }],
    createValues: () => malformedUrlParts,
    sendValue: (_, { path }, token) => requestUpgrade(`${path}?token=${token}`),
    expectedStatuses: [401],
    runCount: 10,
  }));
