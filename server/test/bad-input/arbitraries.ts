/** The generators that several kinds of input share. */
import fc from 'fast-check';

export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** Generates `text` with one of `parts` at any index. */
export function insertInto(text, parts) {
  return fc
    .tuple(fc.nat(text.length), parts)
    .map(([index, part]) => text.slice(0, index) + part + text.slice(index));
}

/** Generates the prefixes of a string or a buffer, shorter than the whole. */
export function truncateData(data) {
  return fc
    .integer({ min: 1, max: data.length - 1 })
    .map((length) => data.slice(0, length));
}

export const malformedIds = fc.oneof(
  fc.constantFrom('7', 'null', `{${UNKNOWN_ID}}`, '0'.repeat(32), "' or ''='"),
  truncateData(UNKNOWN_ID),
  insertInto(UNKNOWN_ID.slice(1), fc.constantFrom('g', ' ', '%', '０')),
);

/** Generates the cursors that hold each of `sortKeys`, a list of parts. */
export function encodeCursors(sortKeys) {
  return sortKeys.map((parts) =>
    Buffer.from(parts.join(' ')).toString('base64url'),
  );
}

/** Generates the sort keys of a list by time and of a list of messages. */
export function createSortKeys(timestamps) {
  return fc.oneof(
    fc.tuple(timestamps, fc.constant(UNKNOWN_ID)),
    fc.tuple(fc.constantFrom('before', 'after'), timestamps),
  );
}

/** Generates texts that are not a JSON object, most of them close to `input`. */
export function createMalformedJson(input) {
  const json = JSON.stringify(input);
  return fc.oneof(
    truncateData(json),
    insertInto(json, fc.constantFrom('\0', '\u0001')),
    fc.constantFrom(
      json + json,
      json.replaceAll('"', "'"),
      json.replace(/}$/, ',}'),
      JSON.stringify(json),
      `[${json}]`,
      'null',
      '['.repeat(30_000) + ']'.repeat(30_000),
    ),
  );
}
