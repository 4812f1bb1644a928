import { describe, expect, it } from 'vitest';
import { applyOrder } from './order';

function reorderLetters(letters, orderedLetters) {
  const items = [...letters].map((id) => ({ id }));
  return applyOrder(items, [...orderedLetters])
    .map(({ id }) => id)
    .join('');
}

describe('applyOrder', () => {
  it('orders a whole list', () => {
    expect(reorderLetters('abcd', 'cadb')).toBe('cadb');
  });

  it('leaves an unnamed item at its index', () => {
    expect(reorderLetters('abcd', 'da')).toBe('dbca');
  });

  it('ignores an id that the list lacks', () => {
    expect(reorderLetters('abc', 'xba')).toBe('bac');
  });
});
