import { describe, expect, it } from 'vitest';
import { listIssues, STAFF_ID } from '../../test/schema-fixtures';
import { dateHoursQuerySchema, replaceDateHoursSchema } from './date-hours';

describe('replaceDateHoursSchema', () => {
  const MORNING = { openMin: 540, closeMin: 720 };
  const AFTERNOON = { openMin: 720, closeMin: 1020 };
  const EVENING = { openMin: 1080, closeMin: 1440 };

  function listRequestIssues(fields) {
    const request = { staffId: null, date: '2027-06-07', ranges: [MORNING] };
    return listIssues(replaceDateHoursSchema, { ...request, ...fields });
  }

  it.each([
    ['no range', { ranges: [] }],
    ['two ranges that touch', { ranges: [AFTERNOON, MORNING] }],
    ["workingStaffIds for the shop's hours", { workingStaffIds: [STAFF_ID] }],
    [
      "null workingStaffIds for a person's hours",
      { staffId: STAFF_ID, workingStaffIds: null },
    ],
  ])('accepts %s', (_name, fields) => {
    expect(listRequestIssues(fields)).toEqual([]);
  });

  it.each([
    ['ranges range_count', { ranges: [MORNING, AFTERNOON, EVENING] }],
    [
      'ranges range_overlap',
      { ranges: [MORNING, { openMin: 700, closeMin: 800 }] },
    ],
    [
      'ranges.0.closeMin close_after_open',
      { ranges: [{ openMin: 540, closeMin: 540 }] },
    ],
    ['workingStaffIds shop_only', { staffId: STAFF_ID, workingStaffIds: [] }],
  ])('reports %s', (expected, fields) => {
    expect(listRequestIssues(fields)).toEqual([expected]);
  });
});

it('dateHoursQuerySchema refuses a to before from', () => {
  const query = { from: '2027-06-08', to: '2027-06-07' };

  expect(listIssues(dateHoursQuerySchema, query)).toEqual(['to date_order']);
});
