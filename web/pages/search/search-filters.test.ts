import { describe, expect, it } from 'vitest';
import { parseFilters, serializeFilters } from './search-filters';

describe('parseFilters', () => {
  it('restores serialized filters', () => {
    const filters = { q: 'cut & color #1', category: 'beauty' };

    expect(parseFilters(serializeFilters(filters))).toEqual(filters);
  });

  it('ignores an unknown category', () => {
    const searchParams = new URLSearchParams({ category: 'constructor' });

    expect(parseFilters(searchParams).category).toBeUndefined();
  });

  it('truncates q to 200 code points', () => {
    const searchParams = new URLSearchParams({ q: '💇'.repeat(201) });

    expect(parseFilters(searchParams).q).toBe('💇'.repeat(200));
  });
});

describe('serializeFilters', () => {
  it('omits a blank q', () => {
    expect(serializeFilters({ q: '  ' }).toString()).toBe('');
  });
});
