import { describe, expect, it } from 'vitest';
import { Formatter } from '../formats/formatter';
import {
  describeTimetable,
  listOfferedStaffIds,
  listTimetableDays,
} from './timetable';

const formatter = new Formatter({
  locale: 'en-US',
  uses24HourClock: true,
  timezone: 'UTC',
});

function createStartTime(weekday, hour, staffId = 'ana') {
  return { staffId, weekday, startMin: hour * 60 };
}

describe('listOfferedStaffIds', () => {
  const staffIds = ['ana', 'ben'];

  it('lists only the teachers of a timetable', () => {
    const startTimes = [createStartTime(1, 9, 'ben')];

    expect(listOfferedStaffIds({ staffIds, startTimes })).toEqual(['ben']);
  });

  it('lists everyone who performs a service on the grid', () => {
    expect(listOfferedStaffIds({ staffIds, startTimes: [] })).toEqual(staffIds);
  });
});

describe('listTimetableDays', () => {
  it('orders the classes by weekday, then by time', () => {
    const staff = [
      { id: 'ana', displayName: 'Ana' },
      { id: 'ben', displayName: 'Ben' },
    ];
    const startTimes = [
      createStartTime(0, 10),
      createStartTime(2, 18, 'ben'),
      createStartTime(2, 9),
    ];

    expect(listTimetableDays(startTimes, staff, 1, formatter)).toEqual([
      {
        weekdayName: 'Tuesday',
        classes: [
          { time: '09:00', teacherName: 'Ana' },
          { time: '18:00', teacherName: 'Ben' },
        ],
      },
      {
        weekdayName: 'Sunday',
        classes: [{ time: '10:00', teacherName: 'Ana' }],
      },
    ]);
  });
});

describe('describeTimetable', () => {
  it('names the time that all classes share', () => {
    const startTimes = [createStartTime(4, 18), createStartTime(2, 18)];

    expect(describeTimetable(startTimes, 1, formatter)).toBe(
      'Tue, Thu at 18:00',
    );
  });

  it('names only the weekdays when the times differ', () => {
    const startTimes = [createStartTime(2, 18), createStartTime(6, 10)];

    expect(describeTimetable(startTimes, 1, formatter)).toBe('Tue, Sat');
  });
});
