import { shareItemsById } from './share-items';

const previous = [
  { id: 'b', note: '' },
  { id: 'c', note: '' },
];

it('keeps the items that follow an inserted one', () => {
  const items = shareItemsById(previous, [
    { id: 'a', note: '' },
    { id: 'b', note: '' },
  ]);

  expect(items[1]).toBe(previous[0]);
});

it('takes the values of a changed item', () => {
  const next = [{ id: 'b', note: 'Running late' }];

  expect(shareItemsById(previous, next)).toEqual(next);
});

it('keeps an unchanged list', () => {
  const next = previous.map((item) => ({ ...item }));

  expect(shareItemsById(previous, next)).toBe(previous);
});
