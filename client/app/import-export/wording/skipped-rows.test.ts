import { describeSkippedRow, sortSkippedRows } from './skipped-rows';

it.each([
  ['missing_value', 'time', null, 'The start time is missing.'],
  ['invalid_value', 'email', 'ava@', "“ava@” isn't an email address."],
  ['invalid_value', 'notes', 'x', "We can't read the note."],
  ['unknown_name', 'staff', 'Sam', "“Sam” isn't on your team."],
  ['not_upcoming', 'cancelled', 'Yes', 'It was cancelled.'],
  ['not_upcoming', 'date', '1/1/2020', "It's in the past."],
  [
    'not_upcoming',
    'status',
    'Done',
    "It's marked “Done”, so it isn't upcoming.",
  ],
])('words %s in %s', (code, field, value, expected) => {
  expect(describeSkippedRow({ rowNumber: 2, code, field, value })).toBe(
    expected,
  );
});

it('sorts the rows that need a fix before past bookings', () => {
  const rows = [
    { rowNumber: 2, code: 'not_upcoming' },
    { rowNumber: 3, code: 'slot_taken' },
    { rowNumber: 4, code: 'unknown_name' },
  ];

  expect(sortSkippedRows(rows).map(({ rowNumber }) => rowNumber)).toEqual([
    3, 4, 2,
  ]);
});
