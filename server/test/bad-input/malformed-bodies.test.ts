import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { routes } from '../../routes';
import { JPEG_FILE } from '../fixtures/images';
import { getSampleInput, listUnionSamples, sendSample } from '../route-samples';
import { expectNoChange } from '../stored-state';
import { createMalformedJson, insertInto, truncateData } from './arbitraries';
import { loadEndpointSamples, sendFrame } from './endpoints';
import { checkProperty, checkRoutes } from './property';

const JSON_TYPE = 'application/json';
const MULTIPART_TYPE = 'multipart/form-data; boundary=part';

/** In Latin-1: an accented letter, half a character, a lone surrogate and an overlong NUL. */
const invalidUtf8Bytes = fc.constantFrom(
  '\xeb',
  '\xf0\x9f',
  '\xed\xa0\x80',
  '\xc0\x80',
);

function toBytes(latin1Text) {
  return Buffer.from(latin1Text, 'latin1');
}

/** Checks that each route refuses each `{ body, headers }` that `createRequests` generates from its sample input. */
function checkBodies({
  selectedRoutes,
  contentType,
  createRequests,
  runCount,
}) {
  return checkRoutes({
    selectedRoutes,
    runCount,
    createValues: (samples, route) =>
      createRequests(getSampleInput(samples, route)),
    sendValue: (samples, route, { body, headers }) =>
      sendSample(samples, { ...route, isMultipart: false }, { input: body })
        .set({ 'Content-Type': contentType, ...headers })
        .serialize((bytes) => bytes),
    expectedStatuses: [400],
  });
}

describe('every JSON route refuses', () => {
  const selectedRoutes = routes.filter(
    ({ body, isMultipart }) => body && !isMultipart,
  );

  it.each([
    [
      'malformed JSON',
      (input) => fc.record({ body: createMalformedJson(input) }),
    ],
    [
      'bytes that are not UTF-8',
      (input) =>
        invalidUtf8Bytes.map((text) => ({
          body: toBytes(JSON.stringify({ ...input, note: text })),
        })),
    ],
    [
      'a body that its headers do not describe',
      (input) =>
        fc.record({
          body: fc.constant(JSON.stringify(input)),
          headers: fc.constantFrom(
            { 'Content-Type': 'text/plain' },
            { 'Content-Type': 'json;;' },
            { 'Content-Type': MULTIPART_TYPE },
            { 'Content-Type': `${JSON_TYPE}; charset=utf-16` },
            { 'Content-Type': `${JSON_TYPE}; charset=utf-9` },
            { 'Content-Encoding': 'gzip' },
            { 'Content-Encoding': 'br' },
            { 'Content-Encoding': 'unknown' },
          ),
        }),
    ],
    [
      'a compressed body that ends early',
      (input) =>
        fc.record({
          body: truncateData(gzipSync(JSON.stringify(input))),
          headers: fc.constant({ 'Content-Encoding': 'gzip' }),
        }),
    ],
  ])('%s', (_, createRequests) =>
    checkBodies({
      selectedRoutes,
      contentType: JSON_TYPE,
      createRequests,
      runCount: 2,
    }),
  );
});

describe('every multipart route refuses', () => {
  const selectedRoutes = routes.filter(({ isMultipart }) => isMultipart);
  const filePart = createPart(
    'name="file"; filename="a.jpg"',
    JPEG_FILE.toString('latin1'),
  );

  function createPart(parameters, content) {
    return `--part\r\nContent-Disposition: form-data; ${parameters}\r\n\r\n${content}\r\n`;
  }

  function createBody(input, lastParts = [filePart]) {
    const fieldParts = Object.entries(input).map(([name, value]) =>
      createPart(`name="${name}"`, value),
    );
    return toBytes([...fieldParts, ...lastParts, '--part--'].join(''));
  }

  function addPart(input, parts) {
    return parts.map((part) => ({ body: createBody(input, [filePart, part]) }));
  }

  it.each([
    [
      'a body that ends early',
      (input) => fc.record({ body: truncateData(createBody(input)) }),
    ],
    [
      'arbitrary bytes',
      () => fc.record({ body: fc.uint8Array().map(Buffer.from) }),
    ],
    [
      'a wrong Content-Type',
      (input) =>
        fc
          .constantFrom(
            JSON_TYPE,
            'image/jpeg',
            'multipart/form-data',
            'multipart/mixed; boundary=part',
            `${MULTIPART_TYPE}2`,
          )
          .map((type) => ({
            body: createBody(input),
            headers: { 'Content-Type': type },
          })),
    ],
    [
      'a malformed part header',
      (input) =>
        addPart(
          input,
          insertInto('name="caption"', fc.constantFrom('\0', '\r', '\n')).map(
            (parameters) => createPart(parameters, 'Balayage'),
          ),
        ),
    ],
    [
      'a second file',
      (input) =>
        addPart(
          input,
          fc.constantFrom(filePart, filePart.replace('"file"', '"caption"')),
        ),
    ],
    [
      'a nested field',
      (input) =>
        addPart(
          input,
          fc
            .constantFrom('caption[]', 'caption[4294967294]', 'kind[toString]')
            .map((name) => createPart(`name="${name}"`, 'Balayage')),
        ),
    ],
    [
      'a field in an unknown charset',
      (input) =>
        addPart(
          input,
          fc
            .constantFrom('shift_jis', 'utf-9')
            .map((charset) =>
              createPart(
                `name="caption"\r\nContent-Type: text/plain; charset=${charset}`,
                'Balayage',
              ),
            ),
        ),
    ],
    [
      'a field that is not UTF-8',
      (input) =>
        addPart(
          input,
          insertInto('Balayage', invalidUtf8Bytes).map((text) =>
            createPart('name="caption"', text),
          ),
        ),
    ],
  ])('%s', (_, createRequests) =>
    checkBodies({
      selectedRoutes,
      contentType: MULTIPART_TYPE,
      createRequests,
      runCount: 10,
    }),
  );
});

describe('a socket stays usable after it refuses', () => {
  it.each([
    ['malformed JSON', createMalformedJson],
    ['a text that is no JSON object', () => fc.string()],
    [
      'a binary frame',
      (frame) => fc.constant(Buffer.from(JSON.stringify(frame))),
    ],
  ])('%s', async (label, createData) => {
    const samples = await loadEndpointSamples();
    const frames = listUnionSamples(samples).filter(({ type }) => type);
    const arbitrary = fc.constantFrom(...frames).chain(createData);

    await expectNoChange(() =>
      checkProperty({ label, arbitrary, runCount: 100 }, async (data) => {
        expect((await sendFrame(samples.socket, data)).status).toBe(400);
      }),
    );
  });
});
