import { addClassTime, listClassTimes, removeClassTime } from './class-times';

const SUNDAY = { staffId: 'maya', weekday: 0, startMin: 600 };
const MONDAY = { staffId: 'maya', weekday: 1, startMin: 1080 };
const WEDNESDAY = { ...MONDAY, weekday: 3 };

it('groups the weekdays that share a time and a teacher', () => {
  const colleagueTime = { ...WEDNESDAY, staffId: 'theo' };

  expect(listClassTimes([WEDNESDAY, colleagueTime, MONDAY], 0)).toEqual([
    { staffId: 'maya', startMin: 1080, weekdays: [1, 3] },
    { staffId: 'theo', startMin: 1080, weekdays: [3] },
  ]);
});

it.each([
  [0, [[0], [1]]],
  [1, [[1], [0]]],
])('orders a week that starts on weekday %i', (firstWeekday, expected) => {
  const classTimes = listClassTimes([SUNDAY, MONDAY], firstWeekday);

  expect(classTimes.map(({ weekdays }) => weekdays)).toEqual(expected);
});

it('adds a weekday that is already there only once', () => {
  expect(addClassTime([MONDAY], { ...MONDAY, weekdays: [1, 3] })).toEqual([
    MONDAY,
    WEDNESDAY,
  ]);
});

it('removes only the weekdays of the class time', () => {
  const classTime = { ...MONDAY, weekdays: [1] };

  expect(removeClassTime([SUNDAY, MONDAY, WEDNESDAY], classTime)).toEqual([
    SUNDAY,
    WEDNESDAY,
  ]);
});
