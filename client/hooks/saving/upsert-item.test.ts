import { upsertItem } from './upsert-item';

const ITEMS = [{ id: '1' }, { id: '2' }];

it('appends an item with a new id', () => {
  expect(upsertItem(ITEMS, { id: '3' })).toEqual([...ITEMS, { id: '3' }]);
});

it('replaces the item with the same id at its index', () => {
  const item = { id: '1', name: 'Balayage' };

  expect(upsertItem(ITEMS, item)).toEqual([item, { id: '2' }]);
});
