import { listDurationOptions } from './duration-options';

function listLabels(bounds, storedMin) {
  return listDurationOptions(bounds, storedMin).map(({ label }) => label);
}

it('lists every 5 minutes, both bounds included', () => {
  expect(listLabels({ min: 55, max: 65 })).toEqual([
    '55 min',
    '1 h',
    '1 h 5 min',
  ]);
});

it('labels 0 minutes as None', () => {
  expect(listLabels({ min: 0, max: 0 })).toEqual(['None']);
});

it('includes a stored value between two steps', () => {
  expect(listLabels({ min: 5, max: 10 }, 7)).toEqual([
    '5 min',
    '7 min',
    '10 min',
  ]);
});
