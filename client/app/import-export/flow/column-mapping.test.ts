import { assignField, canSupplyField } from './column-mapping';

function assignLastColumn(fields, field) {
  const mapping = [...fields, null].map((field, index) => ({ index, field }));
  return assignField(mapping, fields.length, field).map(({ field }) => field);
}

it('moves a field that only one column can hold', () => {
  expect(assignLastColumn(['date', 'time'], 'date')).toEqual([
    null,
    'time',
    'date',
  ]);
});

it('allows a second phone column', () => {
  expect(assignLastColumn(['phone'], 'phone')).toEqual(['phone', 'phone']);
});

it('replaces the parts of a name with a full name', () => {
  expect(assignLastColumn(['firstName', 'lastName'], 'name')).toEqual([
    null,
    null,
    'name',
  ]);
});

it('lets a date column supply the time', () => {
  expect(canSupplyField([{ index: 0, field: 'date' }], 'time')).toBe(true);
});
