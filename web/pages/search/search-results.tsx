import { formatCount } from '@dayline/core';
import { SearchX, Store } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { EmptyState } from '@/components/feedback/empty-state';
import { NextPageButton } from '@/components/feedback/next-page-button';
import { QueryView } from '@/components/feedback/query-view';
import { Skeleton } from '@/components/feedback/skeleton';
import { useShopSearch, type ShopFilters } from '@/hooks/data/shop-search';
import { ShopCard, ShopCardSkeleton } from './shop-card';
import styles from './search-results.module.css';

const SKELETON_CARD_COUNT = 3;

interface SearchResultsProps {
  filters: ShopFilters;
  onClear: () => void;
}

export function SearchResults({
  filters,
  onClear,
}: SearchResultsProps): ReactNode {
  const query = useShopSearch(filters);
  const heading = (
    <h2>{filters.q ? `Results for “${filters.q}”` : 'Browse shops'}</h2>
  );
  return (
    <>
      <p role="status" className="visually-hidden">
        {query.data && `Showing ${formatCount(query.data.length, 'shop')}`}
      </p>
      <QueryView
        query={query}
        subject="the shops"
        skeleton={
          <>
            {heading}
            <Skeleton className={styles.grid}>
              {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
                <ShopCardSkeleton key={index} />
              ))}
            </Skeleton>
          </>
        }
      >
        {(shops) =>
          shops.length === 0 ? (
            <NoResults filters={filters} onClear={onClear} />
          ) : (
            <>
              {heading}
              <ul className={styles.grid}>
                {shops.map((shop) => (
                  <ShopCard key={shop.id} shop={shop} />
                ))}
              </ul>
              <NextPageButton query={query}>Show more shops</NextPageButton>
            </>
          )
        }
      </QueryView>
    </>
  );
}

function NoResults({ filters, onClear }: SearchResultsProps): ReactNode {
  if (!filters.q && !filters.category) {
    return (
      <EmptyState
        icon={Store}
        title="No shops are listed yet"
        message="If a shop gave you its link or QR code, open that to book."
      />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      title="No shops found"
      message="Try another name, service or address, or another category."
    >
      <Button variant="tinted" onClick={onClear}>
        Clear search
      </Button>
    </EmptyState>
  );
}
