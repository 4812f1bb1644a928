import { mergePages } from './merge-pages';

it('keeps only the later entry of a booking that is in two pages', () => {
  const pages = [
    { items: [{ id: 'rescheduled' }, { id: 'first' }] },
    { items: [{ id: 'second' }, { id: 'rescheduled' }] },
  ];

  const ids = mergePages(pages).map(({ id }) => id);

  expect(ids).toEqual(['first', 'second', 'rescheduled']);
});
