import { describe, expect, it } from 'vitest';
import { parseDateText } from './date-text';

describe('parseDateText', () => {
  it.each([
    '2027-09-01',
    '2027/9/1',
    '2027. 09. 01.',
    '20270901',
    '2027年9月1日',
    '2027-Sep-01',
    '1 September 2027',
    '01-Sep-27',
    '01SEP2027',
    'the 1st of September, 2027',
    'Sep 1, 2027',
    'Sept. 1st, 2027',
    "Sep 1 '27",
    'Wednesday, September 1, 2027',
    'Wed 1 Sep 2027',
    '2027-09-01 (Wed)',
  ])('reads %s the same in both orders', (text) => {
    expect(parseDateText(text)).toEqual({
      day_first: '2027-09-01',
      month_first: '2027-09-01',
    });
  });

  it.each([
    '01/09/2027',
    '1/9/27',
    '01.09.2027',
    '1. 9. 2027',
    '01-09-27',
    'Wed, 1/9/2027',
  ])('gives %s two readings', (text) => {
    expect(parseDateText(text)).toEqual({
      day_first: '2027-09-01',
      month_first: '2027-01-09',
    });
  });

  it.each([
    ['25/01/2027', { day_first: '2027-01-25', month_first: null }],
    ['1/25/27', { day_first: null, month_first: '2027-01-25' }],
  ])('reads %s in one order only', (text, expected) => {
    expect(parseDateText(text)).toEqual(expected);
  });

  it('reads the year 98 as 1998', () => {
    expect(parseDateText('25/01/98').day_first).toBe('1998-01-25');
  });

  it.each([
    '',
    'tomorrow',
    'Sep 1',
    '25/01',
    'September 2027',
    '2027-02-29',
    '2027-25-01',
    '31/04/2027',
    '13/13/2027',
    '1/9/202',
    '1/9/20277',
    '1 Jux 2027',
    '46631',
  ])('gives "%s" no reading', (text) => {
    expect(parseDateText(text)).toEqual({ day_first: null, month_first: null });
  });
});
