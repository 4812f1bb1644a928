import { describe, expect, it } from 'vitest';
import { parseTimeText } from './time-text';

function toMinuteOfDay(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

describe('parseTimeText', () => {
  it.each([
    ['14:30', '14:30'],
    ['9:05', '09:05'],
    ['14:30:00', '14:30'],
    ['14.30', '14:30'],
    ['14h30', '14:30'],
    ['14h', '14:00'],
    ['14:30 Uhr', '14:30'],
    ['0930', '09:30'],
    ['2:30 PM', '14:30'],
    ['02:30:00 pm', '14:30'],
    ['2.30 p.m.', '14:30'],
    ['2:30p', '14:30'],
    ['2pm', '14:00'],
    ['12:15 AM', '00:15'],
    ['12:15 PM', '12:15'],
  ])('reads %s as %s', (text, expected) => {
    expect(parseTimeText(text)).toEqual({
      minuteOfDay: toMinuteOfDay(expected),
      offsetMin: null,
    });
  });

  it.each([
    ['10:00 - 10:45', '10:00'],
    ['09:00-10:00', '09:00'],
    ['09:00:00-10:00:00', '09:00'],
    ['10:00am–10:45am', '10:00'],
    ['10.00 to 10.45', '10:00'],
    ['1:00 - 1:45 PM', '13:00'],
    ['11:30 - 12:15 PM', '11:30'],
    ['12-1pm', '12:00'],
    ['23:30-00:15', '23:30'],
  ])('reads the start of the range %s as %s', (text, expected) => {
    expect(parseTimeText(text)).toMatchObject({
      minuteOfDay: toMinuteOfDay(expected),
      offsetMin: null,
    });
  });

  it('rounds the floating-point error of a spreadsheet', () => {
    expect(parseTimeText('14:29:59.999').minuteOfDay).toBe(
      toMinuteOfDay('14:30'),
    );
  });

  it.each([
    ['T14:30:00.000Z', 0],
    ['14:30 UTC', 0],
    ['T14:30-05:00', -300],
    ['14:30:00-05', -300],
    ['14:30:00 -0330', -210],
    ['14:30+05:45', 345],
    ['2:30 PM GMT-5', -300],
    ['14:30:00 GMT+1000', 600],
  ])('reads the offset of %s as %i minutes', (text, offsetMin) => {
    expect(parseTimeText(text)).toEqual({
      minuteOfDay: toMinuteOfDay('14:30'),
      offsetMin,
    });
  });

  it.each([
    '',
    'morning',
    '2',
    '10.3',
    '0.38',
    '24:30',
    '10:60',
    '14:30 PM',
    '10:00 PST',
    '10:00 -',
    '14:30-05:00',
    '14:30+25:00',
  ])('refuses "%s"', (text) => {
    expect(parseTimeText(text)).toBeNull();
  });
});
