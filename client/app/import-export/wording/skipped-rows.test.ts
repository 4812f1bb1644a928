import { describeSkippedRow } from './skipped-rows';

it.each([
  ['missing_value', 'time', null, 'The start time is missing.'],
  ['invalid_value', 'email', 'ava@', "“ava@” isn't an email address."],
  ['invalid_value', 'notes', 'x', "We can't read the note."],
  ['unknown_name', 'staff', 'Sam', "“Sam” isn't on your team."],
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
