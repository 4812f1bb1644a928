/** The kinds of value that the server must refuse. No schema decides whether one is invalid. */
import fc from 'fast-check';
import { NOW } from '../time';
import {
  createSortKeys,
  encodeCursors,
  insertInto,
  malformedIds,
} from './arbitraries';

/** For a field that its sample omits. It is valid as a name, a phone number and a code. */
const DEFAULT_TEXT = '5550100';

const VALUES_BY_TYPE = {
  string: fc.oneof(fc.string(), fc.constantFrom('5', 'true', 'null', '[]')),
  number: fc.integer(),
  boolean: fc.boolean(),
  array: fc.array(fc.jsonValue()),
  object: fc.dictionary(
    fc.constantFrom('0', 'length', 'toString', '__proto__'),
    fc.jsonValue(),
  ),
};

const NONEXISTENT_DATES = [
  '2030-02-29',
  '2030-04-31',
  '2030-13-01',
  '2030-06-00',
];
const MALFORMED_DATES = ['', 'now', 'infinity', '2030-6-4', '04/06/2030'];

function isJson({ endpoint }) {
  return endpoint.encoding === 'json';
}

function isText({ type }) {
  return type === 'string';
}

function isNumber({ type }) {
  return type === 'number';
}

function isCursor({ name }) {
  return name === 'cursor';
}

function toTimestamp(date) {
  return `${date}T14:00:00.000Z`;
}

function defineDateKind(name, dates) {
  return {
    name,
    appliesTo: ({ format }) => format === 'date' || format === 'date-time',
    createValues: ({ format }) =>
      fc.constantFrom(...(format === 'date' ? dates : dates.map(toTimestamp))),
    runCount: Math.min(dates.length, 2),
  };
}

/** `createValues` takes the field and its sample value. `runCount` is per field. */
export const INVALID_KINDS = [
  {
    name: 'a value of another type',
    appliesTo: isJson,
    createValues: (field) =>
      fc
        .constantFrom(...Object.keys(VALUES_BY_TYPE))
        .filter((type) => type !== field.type)
        .chain((type) => VALUES_BY_TYPE[type]),
    runCount: 3,
  },
  {
    name: 'null',
    appliesTo: (field) => isJson(field) && !field.isNullable,
    createValues: () => fc.constant(null),
    runCount: 1,
  },
  {
    name: 'a missing value',
    appliesTo: ({ isRequired }) => isRequired,
    createValues: () => fc.constant(undefined),
    runCount: 1,
  },
  {
    name: 'a repeated parameter',
    appliesTo: (field) => !isJson(field),
    createValues: (field, value = field.enum?.[0] ?? 1) =>
      fc.constant([value, value]),
    runCount: 1,
  },
  {
    name: 'a NUL byte',
    appliesTo: isText,
    createValues: (_, text = DEFAULT_TEXT) =>
      insertInto(text, fc.constant('\0')),
    runCount: 1,
  },
  {
    name: 'a lone surrogate',
    appliesTo: (field) => isJson(field) && isText(field),
    createValues: (_, text = DEFAULT_TEXT) =>
      insertInto(text, fc.constantFrom('\uD800', '\uDBFF', '\uDC00', '\uDFFF')),
    runCount: 1,
  },
  {
    name: 'a text past its length',
    appliesTo: isText,
    createValues: ({ maxLength = 2000 }) =>
      fc.constantFrom('7', 'é').map((unit) => unit.repeat(maxLength + 1)),
    runCount: 1,
  },
  {
    name: 'an unknown option',
    appliesTo: (field) => isText(field) && (field.enum ?? field.const),
    createValues: (field, option = field.enum[0]) =>
      fc.constantFrom('', 'constructor', '__proto__', option.toUpperCase()),
    runCount: 2,
  },
  {
    name: 'an integer past 32 bits',
    appliesTo: isNumber,
    createValues: () =>
      fc.oneof(
        fc.constantFrom(2 ** 31, -(2 ** 31) - 1, 2 ** 32 + 5, 2 ** 63, 1e308),
        fc.integer({ min: 2 ** 31, max: Number.MAX_SAFE_INTEGER }),
      ),
    runCount: 3,
  },
  {
    name: 'a fraction or a negative number',
    appliesTo: isNumber,
    createValues: ({ minimum = 0 }) => fc.constantFrom(-1, minimum + 0.5),
    runCount: 2,
  },
  {
    name: 'a text that is no number',
    appliesTo: isNumber,
    createValues: () => fc.constantFrom('', 'two', 'NaN', 'Infinity', '1,2'),
    runCount: 2,
  },
  {
    name: 'a text that is no boolean',
    appliesTo: ({ type }) => type === 'boolean',
    createValues: () => fc.constantFrom('', '2', 'maybe', 'true\0'),
    runCount: 2,
  },
  defineDateKind('30 February', ['2030-02-30']),
  defineDateKind('year 0', ['0000-06-04']),
  defineDateKind('year 99999', ['99999-06-04', '+099999-06-04']),
  defineDateKind('a date that does not exist', NONEXISTENT_DATES),
  defineDateKind('a malformed date', MALFORMED_DATES),
  {
    name: 'a malformed id',
    appliesTo: (field) => isText(field) && field.format === 'uuid',
    createValues: () => malformedIds,
    runCount: 3,
  },
  {
    name: 'a cursor of arbitrary bytes',
    appliesTo: isCursor,
    createValues: () =>
      fc
        .uint8Array()
        .map((bytes) => Buffer.from([0xff, ...bytes]).toString('base64url')),
    runCount: 3,
  },
  {
    name: 'a cursor with an invalid sort key',
    appliesTo: isCursor,
    createValues: () =>
      encodeCursors(
        fc.oneof(
          createSortKeys(
            fc
              .constantFrom('2030-02-30', '0000-06-04', '+099999-06-04')
              .map(toTimestamp),
          ),
          fc.tuple(fc.constant(NOW), malformedIds),
          fc.constantFrom([NOW], ['during', NOW], ['studio\0mia']),
        ),
      ),
    runCount: 12,
  },
];
