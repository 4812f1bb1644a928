import { Formatter } from '@dayline/core';
import { describeWarning } from './class-time-warning';
import { addClassTime } from './class-times';

const MAYA = { id: 'maya', displayName: 'Maya', active: true };
/** Mondays and Tuesdays at 10:00. */
const CLASS_TIME = { staffId: 'maya', startMin: 600, weekdays: [1, 2] };
const SERVICE = {
  durationMin: 60,
  bufferMin: 0,
  staffIds: ['maya'],
  startTimes: addClassTime([], CLASS_TIME),
};

function createHours(staffId, weekdays) {
  return weekdays.map((weekday) => ({
    staffId,
    weekday,
    openMin: 540,
    closeMin: 660,
  }));
}

function getWarning({
  service,
  hours = createHours(null, [1, 2]),
  ...rules
} = {}) {
  return describeWarning(CLASS_TIME, {
    service: { ...SERVICE, ...service },
    otherServices: [],
    staff: [MAYA],
    schedule: { timezone: 'UTC', hours, daysOff: [], dateHours: [] },
    firstWeekday: 0,
    formatter: new Formatter({
      locale: 'en-US',
      uses24HourClock: true,
      timezone: 'UTC',
    }),
    ...rules,
  });
}

function createYoga(fields) {
  const startTimes = [
    { staffId: 'maya', weekday: 2, startMin: 630, ...fields },
  ];
  return { ...SERVICE, name: 'Yoga', active: true, startTimes };
}

it('accepts a class that ends at closing time', () => {
  expect(getWarning()).toBeNull();
});

it('counts the clean-up time', () => {
  expect(getWarning({ service: { bufferMin: 5 } })).toBe(
    'Outside opening hours',
  );
});

it('names the weekday on which the shop is closed', () => {
  expect(getWarning({ hours: createHours(null, [1]) })).toBe(
    'Outside opening hours on Tue',
  );
});

it('names the weekday on which the teacher is off', () => {
  const hours = [...createHours(null, [1, 2]), ...createHours('maya', [2])];

  expect(getWarning({ hours })).toBe("Outside the teacher's hours on Mon");
});

it.each([
  [{ staff: [] }, 'The teacher has left. Choose another'],
  [{ staff: [{ ...MAYA, active: false }] }, 'The teacher is inactive'],
  [
    { service: { staffIds: [] } },
    'The teacher no longer performs this service',
  ],
])('flags a missing teacher for %j', (rules, expected) => {
  expect(getWarning(rules)).toBe(expected);
});

it('flags an overlap within the timetable', () => {
  const startTimes = addClassTime(SERVICE.startTimes, {
    ...CLASS_TIME,
    startMin: 630,
  });

  expect(getWarning({ service: { startTimes } })).toBe(
    "Overlaps the teacher's 10:30 class on Mon",
  );
});

it("flags an overlap with the teacher's other service", () => {
  expect(getWarning({ otherServices: [createYoga()] })).toBe(
    "Overlaps the teacher's 10:30 Yoga on Tue",
  );
});

it.each([{ startMin: 660 }, { staffId: 'theo' }, { weekday: 3 }])(
  'accepts another class with %j',
  (fields) => {
    expect(getWarning({ otherServices: [createYoga(fields)] })).toBeNull();
  },
);
