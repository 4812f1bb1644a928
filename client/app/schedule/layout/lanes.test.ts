import { assignLanes } from './lanes';

function describeLanes(...intervals) {
  const items = intervals.map(([startMs, endMs]) => ({ startMs, endMs }));
  return assignLanes(items).map(
    ({ laneIndex, laneCount }) => `${laneIndex + 1} of ${laneCount}`,
  );
}

it('keeps adjacent items in one lane', () => {
  expect(describeLanes([0, 10], [10, 20])).toEqual(['1 of 1', '1 of 1']);
});

it('puts overlapping items side by side', () => {
  expect(describeLanes([0, 10], [5, 15])).toEqual(['1 of 2', '2 of 2']);
});

it('reuses a lane that has become free', () => {
  expect(describeLanes([0, 30], [0, 10], [10, 20]).at(-1)).toBe('2 of 2');
});

it('returns to one lane after an overlap', () => {
  expect(describeLanes([0, 10], [5, 15], [15, 20]).at(-1)).toBe('1 of 1');
});
