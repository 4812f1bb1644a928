import { LABEL_BY_CATEGORY } from '@dayline/core';
import clsx from 'clsx';
import { useState, type ReactNode } from 'react';
import { useSearchParams } from 'react-router';
import { ChipGroup } from '@/components/controls/chip-group';
import { Main } from '@/components/layout/main';
import { SiteHeader } from '@/components/layout/site-header';
import type { ShopFilters } from '@/hooks/data/shop-search';
import { SearchField } from './search-field';
import { CATEGORIES, parseFilters, serializeFilters } from './search-filters';
import { SearchResults } from './search-results';
import { StreetIllustration } from './street-illustration';
import styles from './search.module.css';

const CATEGORY_OPTIONS = [
  { value: undefined, label: 'All' },
  ...CATEGORIES.map((value) => ({ value, label: LABEL_BY_CATEGORY[value] })),
];

export default function SearchPage(): ReactNode {
  const [searchParams, setSearchParams] = useSearchParams();
  const filters = parseFilters(searchParams);
  const { q = '', category } = filters;
  const [text, setText] = useState(q);
  const [previousQ, setPreviousQ] = useState(q);

  // Back and Clear search change `q` without the field.
  if (q !== previousQ) {
    setPreviousQ(q);
    setText(q);
  }

  function applyFilters(nextFilters: ShopFilters): void {
    const nextParams = serializeFilters(nextFilters);
    setSearchParams(nextParams, {
      // Only another search text adds a history entry.
      replace: nextParams.get('q') === searchParams.get('q'),
      preventScrollReset: true,
      flushSync: true,
    });
  }

  return (
    <>
      <SiteHeader />
      <Main documentTitle="Find a shop">
        <div className={styles.hero}>
          <div className={clsx(styles.heroContent, q && styles.compact)}>
            <div className={styles.introduction}>
              <h1 className={styles.title}>Make time for yourself</h1>
              <p>Find a salon, studio or spa and book online in a minute.</p>
              <SearchField
                text={text}
                onChange={setText}
                onSearch={(searchText) =>
                  applyFilters({ q: searchText, category })
                }
              />
            </div>
            <StreetIllustration />
          </div>
        </div>
        <div className={styles.results}>
          <ChipGroup
            label="Category"
            options={CATEGORY_OPTIONS}
            value={category}
            onChange={(value) => applyFilters({ q: text, category: value })}
          />
          <SearchResults filters={filters} onClear={() => applyFilters({})} />
        </div>
      </Main>
    </>
  );
}
