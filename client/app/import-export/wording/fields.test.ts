import { getColumnName } from './fields';

it.each([
  [0, 'Column A'],
  [25, 'Column Z'],
  [26, 'Column AA'],
  [702, 'Column AAA'],
])('names the column at index %i with no header "%s"', (index, expected) => {
  expect(getColumnName({ index, header: '' })).toBe(expected);
});
