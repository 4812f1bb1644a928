import { describe, expect, it } from 'vitest';
import { listIssues, STAFF_ID } from '../../test/schema-fixtures';
import { createTimeBlockSchema, timeBlockQuerySchema } from './time-block';

describe('createTimeBlockSchema', () => {
  const block = {
    staffId: STAFF_ID,
    startAt: '2027-06-07T12:00:00Z',
    label: '',
  };

  it.each([
    ['one minute', '2027-06-07T12:01:00Z', []],
    ['the 25 hours of the longest date', '2027-06-08T13:00:00Z', []],
    ['more than 25 hours', '2027-06-08T13:01:00Z', ['endAt block_length']],
    ['no time', '2027-06-07T12:00:00Z', ['endAt end_after_start']],
    [
      'an earlier end in another offset',
      '2027-06-07T13:00:00+02:00',
      ['endAt end_after_start'],
    ],
  ])('judges %s', (_name, endAt, expected) => {
    expect(listIssues(createTimeBlockSchema, { ...block, endAt })).toEqual(
      expected,
    );
  });

  it('does not compare an endAt that is malformed', () => {
    expect(
      listIssues(createTimeBlockSchema, { ...block, endAt: 'noon' }),
    ).toEqual(['endAt invalid_format']);
  });
});

it('timeBlockQuerySchema refuses a to before from', () => {
  const query = { from: '2027-06-08', to: '2027-06-07' };

  expect(listIssues(timeBlockQuerySchema, query)).toEqual(['to date_order']);
});
