import { z } from 'zod';

/** A name implies its format, so that a field whose schema is too lax still gets the format's cases. */
const NAME_PATTERN_BY_FORMAT = {
  uuid: /^ids?$|(?<!client)Ids?$/,
  date: /^(date|from|to)$|Date$/,
  'date-time': /^(before|after)$|At$/,
};

/**
 * Lists the fields of `schema` at every depth. Each has its JSON Schema keywords,
 * its `name` and a `path` such as `['ranges', 0, 'weekday']`.
 */
export function listFields(schema) {
  return listChildFields(z.toJSONSchema(schema, { io: 'input' }), []);
}

function listChildFields({ properties = {}, required = [], items }, path) {
  const fields = Object.entries(properties).map(([key, jsonSchema]) =>
    createField(jsonSchema, [...path, key], required.includes(key)),
  );
  if (items) fields.push(createField(items, [...path, 0], false));
  return fields.flatMap((field) => [
    field,
    ...listChildFields(field, field.path),
  ]);
}

function createField(jsonSchema, path, isRequired) {
  const alternatives = jsonSchema.anyOf ?? [jsonSchema];
  const types = alternatives.flatMap(({ type }) => type);
  const name = path.findLast((key) => typeof key === 'string');
  return {
    format: Object.keys(NAME_PATTERN_BY_FORMAT).find((format) =>
      NAME_PATTERN_BY_FORMAT[format].test(name),
    ),
    ...alternatives[0],
    type: types[0] === 'integer' ? 'number' : types[0],
    isNullable: types.includes('null'),
    isRequired,
    name,
    path,
  };
}

export function getFieldValue(input, { path }) {
  return path.reduce((value, key) => value?.[key], input);
}

/** Returns a copy of `input` with `value` in the field. Undefined removes the field. */
export function replaceFieldValue(input, { path }, value) {
  const [key, ...childPath] = path;
  const copy = typeof key === 'number' ? [...(input ?? [])] : { ...input };
  copy[key] =
    childPath.length > 0
      ? replaceFieldValue(copy[key], { path: childPath }, value)
      : value;
  if (copy[key] === undefined) Reflect.deleteProperty(copy, key);
  return copy;
}
