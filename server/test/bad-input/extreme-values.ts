/** Values at the edge of what the schemas accept. */
import fc from 'fast-check';
import { createSortKeys, encodeCursors, UNKNOWN_ID } from './arbitraries';
import { replaceFieldValue } from './fields';

/** 4 bytes in UTF-8; longer or empty once folded or case-mapped; special in SQL, patterns and markup. */
const CHARACTERS = [...'💇𠜎ﷺİßŉ⅞\u0301%_\\\'"{$<'];

const timestamps = fc.constantFrom(
  '2000-01-01T00:00:00Z',
  '2099-12-31T23:00:00Z',
  '2099-12-31T23:59:59.999999Z',
  '2030-06-05T14:59:00+23:59',
  '2030-06-03T15:01:00-23:59',
  `2030-06-04T15:00:00.${'0'.repeat(120)}Z`,
);

const emails = fc.constantFrom(`${'a'.repeat(242)}@example.com`, "%'{|}@a.b");
const phones = fc.constantFrom('9'.repeat(32), '+٠٠٠', `555${'💇'.repeat(29)}`);

/** For fields whose JSON Schema does not say what they accept. */
const VALUES_BY_NAME = {
  countryCode: fc.constantFrom('XK', 'AC'),
  currency: fc.constantFrom('JPY', 'KWD'),
  cursor: encodeCursors(createSortKeys(timestamps)),
  customerEmail: emails,
  customerPhone: phones,
  email: emails,
  phone: phones,
  timezone: fc.constantFrom('Pacific/Kiritimati', 'Etc/GMT+12', 'us/samoa'),
};

/** Generates the sample input of `endpoint` with extreme values in most of its fields. */
export function createExtremeInputs(samples, endpoint) {
  const { schema, fields, getSample } = endpoint;
  const sample = getSample(samples);
  const changeArbitraries = fields
    .filter(({ type }) => type !== 'object' && type !== 'array')
    .map((field) => createChanges(samples, field));
  return fc
    .tuple(...changeArbitraries)
    .map((changes) =>
      applyAcceptedChanges(schema, sample, changes.filter(Boolean)),
    )
    .filter((input) => schema.safeParse(input).success);
}

/** Leaves out the changes that break a rule of `schema`, such as emoji in a code. */
function applyAcceptedChanges(schema, sample, changes) {
  const issues =
    schema.safeParse(applyChanges(sample, changes)).error?.issues ?? [];
  return applyChanges(
    sample,
    changes.filter(
      ({ field }) => !issues.some(({ path }) => path.includes(field.name)),
    ),
  );
}

function applyChanges(sample, changes) {
  return changes.reduce(
    (input, { field, value }) => replaceFieldValue(input, field, value),
    sample,
  );
}

/** Generates `{ field, value }`, or null for no change. */
function createChanges(samples, field) {
  const values = createValues(samples, field);
  const changes = (field.isNullable ? fc.option(values) : values).map(
    (value) => ({ field, value }),
  );
  // A wrong id ends a request before the other values take effect, so ids change less often.
  const isId = field.format === 'uuid';
  return fc.oneof(
    { arbitrary: changes, weight: isId ? 1 : 3 },
    { arbitrary: fc.constant(null), weight: isId ? 3 : 1 },
  );
}

function createValues({ shop, customer, idByCollection }, field) {
  const { name, type, format, minimum, maximum } = field;
  if (name in VALUES_BY_NAME) return VALUES_BY_NAME[name];
  if (field.enum) return fc.constantFrom(...field.enum);
  if (type === 'boolean') return fc.boolean();
  if (type === 'number') return fc.constantFrom(minimum, maximum);
  if (format === 'date') return fc.constantFrom('2000-01-01', '2099-12-31');
  if (format === 'date-time') return timestamps;
  if (format === 'uuid') {
    const ids = Object.values(idByCollection);
    return fc.constantFrom(...ids, shop.id, customer.user.id, UNKNOWN_ID);
  }
  return createTexts(field);
}

function createTexts({ minLength = 0, maxLength = 200 }) {
  const characters = fc.constantFrom(...CHARACTERS);
  return fc.oneof(
    characters.map((character) => character.repeat(maxLength)),
    fc.string({ unit: characters, minLength, maxLength: minLength + 2 }),
    fc.string({ unit: 'binary', minLength, maxLength, size: 'max' }),
  );
}
