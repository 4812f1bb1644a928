import {
  applyDraft,
  listUnstaffedRanges,
  proposeRanges,
  proposeWorkingStaffIds,
} from './date-hours-draft';

const FRIDAY = '2027-06-11';
const SUNDAY = '2027-06-13';
const STAFF_IDS = ['follower', 'fullTimer', 'partTimer'];

function createRange(openHour, closeHour) {
  return { openMin: openHour * 60, closeMin: closeHour * 60 };
}

/** The shop opens only on Friday. */
function createSchedule(fields = {}) {
  const hours = [
    { staffId: null, weekday: 5, ...createRange(9, 18) },
    { staffId: 'fullTimer', weekday: 5, ...createRange(9, 18) },
    { staffId: 'partTimer', weekday: 5, ...createRange(12, 18) },
  ];
  return { timezone: 'UTC', hours, daysOff: [], dateHours: [], ...fields };
}

function createLateFriday(workingStaffIds) {
  return {
    staffId: null,
    date: FRIDAY,
    ranges: [createRange(9, 21)],
    workingStaffIds,
  };
}

describe('proposeRanges', () => {
  it.each([
    ['a person’s usual hours', 'partTimer', FRIDAY, createRange(12, 18)],
    ['an open day’s hours on a closed day', null, SUNDAY, createRange(9, 18)],
  ])('proposes %s', (_name, staffId, date, expected) => {
    expect(proposeRanges(createSchedule(), { staffId, date })).toEqual([
      expected,
    ]);
  });

  it('proposes the stored hours', () => {
    const stored = createLateFriday([]);

    expect(
      proposeRanges(createSchedule({ dateHours: [stored] }), stored),
    ).toEqual(stored.ranges);
  });
});

describe('proposeWorkingStaffIds', () => {
  it.each([
    [
      'those who work the whole day',
      FRIDAY,
      STAFF_IDS,
      ['follower', 'fullTimer'],
    ],
    [
      'those who follow the shop on a closed day',
      SUNDAY,
      STAFF_IDS,
      ['follower'],
    ],
    ['the only person', SUNDAY, ['partTimer'], ['partTimer']],
  ])('proposes %s', (_name, date, staffIds, expected) => {
    expect(proposeWorkingStaffIds(createSchedule(), staffIds, date)).toEqual(
      expected,
    );
  });

  it.each([
    [['partTimer'], ['partTimer']],
    [null, ['follower']],
  ])('reads the stored %j as %j', (storedIds, expected) => {
    const schedule = createSchedule({
      dateHours: [createLateFriday(storedIds)],
    });

    expect(proposeWorkingStaffIds(schedule, STAFF_IDS, FRIDAY)).toEqual(
      expected,
    );
  });
});

describe('listUnstaffedRanges', () => {
  it('lists the hours before and after everyone’s', () => {
    const schedule = applyDraft(createSchedule(), createLateFriday([]));

    expect(listUnstaffedRanges(schedule, ['partTimer'], FRIDAY)).toEqual([
      createRange(9, 12),
      createRange(18, 21),
    ]);
  });
});
