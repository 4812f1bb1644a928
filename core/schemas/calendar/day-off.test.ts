import { describe, expect, it } from 'vitest';
import { listIssues } from '../../test/schema-fixtures';
import { createDayOffSchema } from './day-off';

describe('createDayOffSchema', () => {
  const dayOff = { startDate: '2027-06-07', endDate: '2027-06-07', label: '' };

  it('accepts a single date without staffId', () => {
    expect(createDayOffSchema.parse(dayOff)).toStrictEqual(dayOff);
  });

  it('refuses an endDate before startDate', () => {
    const request = { ...dayOff, endDate: '2027-06-06' };

    expect(listIssues(createDayOffSchema, request)).toEqual([
      'endDate date_order',
    ]);
  });

  it('does not compare a date that is malformed', () => {
    const request = { ...dayOff, endDate: '2027-02-30' };

    expect(listIssues(createDayOffSchema, request)).toEqual([
      'endDate invalid_format',
    ]);
  });
});
