import { moveStart, toWallClockTimes } from './block-times';

const TIMEZONE = 'America/New_York';

/** 1:00 PM to 2:00 PM on the Saturday before the clocks go forward. */
const LUNCH = {
  startAt: '2027-03-13T18:00:00.000Z',
  endAt: '2027-03-13T19:00:00.000Z',
};

describe('moveStart', () => {
  it('keeps the wall-clock time across a daylight-saving change', () => {
    const start = { date: '2027-03-14', minuteOfDay: 13 * 60 };

    expect(moveStart(LUNCH, start, TIMEZONE)).toEqual({
      startAt: '2027-03-14T17:00:00.000Z',
      endAt: '2027-03-14T18:00:00.000Z',
    });
  });

  it('moves a start inside the gap to its end', () => {
    const start = { date: '2027-03-14', minuteOfDay: 2 * 60 + 30 };

    const times = moveStart(LUNCH, start, TIMEZONE);

    expect(toWallClockTimes(times, TIMEZONE)).toMatchObject({
      openMin: 3 * 60,
      closeMin: 4 * 60,
    });
  });

  it('keeps an end that was before the start', () => {
    const endAt = '2027-03-13T17:00:00.000Z';
    const start = { date: '2027-03-13', minuteOfDay: 10 * 60 };

    expect(moveStart({ ...LUNCH, endAt }, start, TIMEZONE).endAt).toBe(endAt);
  });
});

describe('toWallClockTimes', () => {
  it.each([
    ['2027-03-14T05:00:00.000Z', 1440, false],
    ['2027-03-14T05:30:00.000Z', 30, true],
  ])('reads the end %s as minute %i', (endAt, closeMin, endsOnLaterDate) => {
    expect(toWallClockTimes({ ...LUNCH, endAt }, TIMEZONE)).toMatchObject({
      closeMin,
      endsOnLaterDate,
    });
  });
});
