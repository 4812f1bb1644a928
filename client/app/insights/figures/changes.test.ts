import { Formatter } from '@dayline/core';
import { compareRates, compareTotals, formatRate } from './changes';

const formatter = new Formatter({
  locale: 'en-GB',
  uses24HourClock: true,
  timezone: 'UTC',
});

it('does not round a rate above 0 to 0%', () => {
  expect(formatRate(0.003, formatter)).toBe('<1%');
});

describe('compareTotals', () => {
  it.each([
    [112, '↑ 12%', 'primary'],
    [0, '↓ 100%', 'danger'],
    [100, 'No change', 'neutral'],
  ])('words %i against 100 as %j', (current, text, tone) => {
    expect(compareTotals(current, 100, formatter)).toMatchObject({
      text,
      tone,
    });
  });

  it('has no change against 0', () => {
    expect(compareTotals(100, 0, formatter)).toBeNull();
  });
});

describe('compareRates', () => {
  it('subtracts the displayed percentages', () => {
    expect(compareRates(0.744, 0.696, 'up').text).toBe('↑ 4 pts');
  });

  it('shows a decrease as good where down is favorable', () => {
    expect(compareRates(0.03, 0.04, 'down')).toEqual({
      text: '↓ 1 pt',
      accessibilityLabel: 'down 1 point',
      tone: 'primary',
    });
  });

  it('has no change against a missing rate', () => {
    expect(compareRates(0.5, null, 'up')).toBeNull();
  });
});
