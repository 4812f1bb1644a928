import { describe, expect, it } from 'vitest';
import { listIssues } from '../../test/schema-fixtures';
import { replaceHoursSchema } from './hours';

function createRange(openMin, closeMin, weekday = 1) {
  return { weekday, openMin, closeMin };
}

function listRangeIssues(ranges) {
  return listIssues(replaceHoursSchema, { staffId: null, ranges });
}

const MORNING = createRange(540, 720);

describe('replaceHoursSchema', () => {
  it.each([
    ['no range', []],
    ['a whole day', [createRange(0, 1440)]],
    ['two adjacent ranges', [MORNING, createRange(720, 900)]],
    ['two ranges, latest first', [createRange(720, 900), MORNING]],
    [
      'the same range on three weekdays',
      [0, 1, 2].map((weekday) => createRange(540, 720, weekday)),
    ],
  ])('accepts %s', (_name, ranges) => {
    expect(listRangeIssues(ranges)).toEqual([]);
  });

  it.each([
    ['is empty', createRange(540, 540)],
    ['passes midnight', createRange(1320, 120)],
  ])('refuses a range that %s', (_name, range) => {
    expect(listRangeIssues([range])).toEqual([
      'ranges.0.closeMin close_after_open',
    ]);
  });

  it.each([
    ['shares the last minute of', createRange(719, 900)],
    ['shares the first minute of', createRange(480, 541)],
    ['lies inside', createRange(600, 660)],
    ['repeats', MORNING],
  ])('refuses a range that %s another', (_name, range) => {
    expect(listRangeIssues([MORNING, range])).toEqual(['ranges range_overlap']);
  });

  it('refuses a third range on one weekday', () => {
    const ranges = [MORNING, createRange(780, 900), createRange(960, 1080)];

    expect(listRangeIssues(ranges)).toEqual(['ranges range_count']);
  });

  it('reports a null range without comparing it', () => {
    expect(listRangeIssues([MORNING, null])).toEqual(['ranges.1 invalid_type']);
  });

  it("requires staffId, so that an omission cannot replace the shop's hours", () => {
    expect(listIssues(replaceHoursSchema, { ranges: [] })).toEqual([
      'staffId invalid_type',
    ]);
  });
});
