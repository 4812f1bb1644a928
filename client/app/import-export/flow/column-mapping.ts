import type { ColumnMapping, ImportField } from '@dayline/core';

const MULTI_COLUMN_FIELDS: ImportField[] = ['phone', 'email', 'notes'];
const NAME_FIELDS: ImportField[] = [
  'name',
  'firstName',
  'middleName',
  'lastName',
];

/** The fields whose columns can supply a required field, where there are several. */
const SOURCES_BY_FIELD: Partial<Record<ImportField, ImportField[]>> = {
  name: NAME_FIELDS,
  time: ['time', 'date'],
};

export function canSupplyField(
  mapping: ColumnMapping,
  field: ImportField,
): boolean {
  const fields = SOURCES_BY_FIELD[field] ?? [field];
  return mapping.some(
    (column) => column.field && fields.includes(column.field),
  );
}

/** Gives `field` to the column at `columnIndex`, and clears the columns that would override it. */
export function assignField(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  const replacedFields = listReplacedFields(field);
  return mapping.map(({ index, field: currentField }) => {
    if (index === columnIndex) return { index, field };
    const isReplaced = currentField && replacedFields.includes(currentField);
    return { index, field: isReplaced ? null : currentField };
  });
}

function listReplacedFields(field: ImportField | null): ImportField[] {
  if (field === null || MULTI_COLUMN_FIELDS.includes(field)) return [];
  // The server prefers a first and a last name to a full one.
  return field === 'name' ? NAME_FIELDS : [field];
}
