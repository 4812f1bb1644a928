import { describe, expect, it } from 'vitest';
import { readRow } from '../../../test/imports/bookings/entries';
import { TODAY, toInstant, TOMORROW } from '../../../test/time';

async function readStartAt(date, time) {
  const { startMs } = await readRow({ date, time });
  return new Date(startMs).toISOString();
}

describe('readBookingEntry', () => {
  it.each([
    '2030-06-04 14:30',
    '2030-06-04T14:30:00',
    '4/6/30 2:30\u202FPM',
    '04.06.30 14.30',
    '04.06.2030, 14:30 - 15:15',
    'Tuesday, June 4, 2030 at 2:30 pm',
    '4 JUNE 2030 14:30',
    '4-6-30 2:30pm',
    '47638.6041666667',
    '2030-06-04T18:30:00.000Z',
    '2030-06-04T11:30-07:00',
    '2030-06-05 04:30:00 +1000',
  ])('reads the date and the time of %s', async (date) => {
    expect(await readStartAt(date, '')).toBe(toInstant('14:30'));
  });

  it.each([
    ['2030-06-04 00:00:00', '14:30'],
    ['2030-06-04', '1899-12-30 14:30:00'],
    ['2030-06-04', '2:30-3pm'],
    ['47638', '0,60417'],
    ['', '2030-06-04 14:30'],
  ])('combines the date "%s" with the time "%s"', async (date, time) => {
    expect(await readStartAt(date, time)).toBe(toInstant('14:30'));
  });

  it.each(['2-3pm', '2 to 2:45 PM'])(
    'reads the start of the range %s',
    async (time) => {
      expect(await readStartAt(TOMORROW, time)).toBe(toInstant('14:00'));
    },
  );

  it.each([
    ['2:30', '10:00'],
    ['7.45 - 8.30', '2:30 pm'],
    ['2:30', '14:00'],
  ])(
    'asks for am or pm of %s in a file that also has %s',
    async (time, otherTime) => {
      const row = await readRow({ time }, { otherFields: { time: otherTime } });

      expect(row).toMatchObject({ code: 'ambiguous_time', value: time });
    },
  );

  it.each([
    ['07:30', '10:00'],
    ['7:30 am', '10:00'],
    ['7:30', '14:00'],
  ])(
    'reads %s as the morning in a file that also has %s',
    async (time, otherTime) => {
      const row = await readRow({ time }, { otherFields: { time: otherTime } });

      expect(row.startMs).toBe(Date.parse(toInstant('07:30')));
    },
  );

  it('takes the first occurrence of a time that daylight saving repeats', async () => {
    expect(await readStartAt('2030-11-03', '01:30')).toBe(
      '2030-11-03T05:30:00.000Z',
    );
  });

  it("reads a time that only the process's timezone skips", async () => {
    expect(await readStartAt('2030-10-06 02:15', '')).toBe(
      '2030-10-06T06:15:00.000Z',
    );
  });

  it('skips a time that daylight saving skips', async () => {
    expect(
      await readRow({ date: '2031-03-09', time: '2:30 AM' }),
    ).toMatchObject({
      code: 'invalid_value',
      field: 'time',
    });
  });

  it.each(['2030-06-04 00:00:00', '4/6/2030 12:00:00 AM'])(
    'does not take the midnight of %s as a time',
    async (date) => {
      expect(await readRow({ date, time: '' })).toMatchObject({
        code: 'missing_value',
        field: 'time',
      });
    },
  );

  it.each(['date', 'time', 'service', 'name'])(
    'skips a row with no %s',
    async (field) => {
      expect(await readRow({ [field]: '' })).toMatchObject({
        code: 'missing_value',
        field,
      });
    },
  );

  it.each([
    ['date', 'June 4'],
    ['date', '2100-01-01'],
    ['date', '47638.38'],
    ['time', '0.38'],
    ['time', 'morning'],
    ['partySize', '0'],
    ['partySize', '1.5'],
    ['partySize', 'two'],
  ])('skips a row whose %s is %s', async (field, value) => {
    expect(await readRow({ [field]: value })).toMatchObject({
      code: 'invalid_value',
      field,
      value,
    });
  });

  it('reports a past row as that, whatever else it lacks', async () => {
    expect(
      await readRow({ date: TODAY, time: '07:59', name: '' }),
    ).toMatchObject({
      code: 'not_upcoming',
      field: 'date',
    });
  });

  it.each([
    'Completed',
    'No-show',
    'Declined',
    'Cancelled by shop',
    'Late cancel',
    'CLIENT_CANCELED',
    'NO_SHOW',
    'Waiting list',
    'Annulé',
    'Storniert',
  ])('skips a row with status %s', async (status) => {
    expect(await readRow({ status })).toMatchObject({
      code: 'not_upcoming',
      field: 'status',
      value: status,
    });
  });

  it.each(['Yes', 'canceled', '2030-05-01'])(
    'skips a row with %s under Cancelled',
    async (cancelled) => {
      expect(await readRow({ cancelled })).toMatchObject({
        code: 'not_upcoming',
        field: 'cancelled',
      });
    },
  );

  it.each(['No', 'FALSE', '0'])(
    'reads a row with %s under Cancelled',
    async (cancelled) => {
      expect(await readRow({ cancelled })).toMatchObject({ name: 'Ava Chen' });
    },
  );

  it.each(['Pending', 'Confirmed', 'New', 'Not completed', 'Bestätigt'])(
    'reads a row with status %s',
    async (status) => {
      expect(await readRow({ status })).toMatchObject({ name: 'Ava Chen' });
    },
  );
});
