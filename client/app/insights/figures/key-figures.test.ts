import { Formatter } from '@dayline/core';
import { listKeyFigures } from './key-figures';

const formatter = new Formatter({
  locale: 'en-GB',
  uses24HourClock: true,
  timezone: 'UTC',
});

function createInsights(rate) {
  return {
    bookingCount: 10,
    filledRate: rate,
    returningRate: rate,
    noShowRate: rate,
  };
}

it.each([
  ['Time filled', 'primary'],
  ['Returning', 'primary'],
  ['No-shows', 'danger'],
])('gives an increase of %s the %s tone', (label, tone) => {
  const figures = listKeyFigures(
    { current: createInsights(0.2), previous: createInsights(0.1) },
    formatter,
  );

  expect(figures.find((figure) => figure.label === label).change.tone).toBe(
    tone,
  );
});
