import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '../controls/button';
import { ErrorNotice } from './notice';
import styles from './next-page-button.module.css';

interface NextPageButtonProps {
  query: UseInfiniteQueryResult;
  children: string;
}

/** Ends a paged list. Renders nothing after the last page. */
export function NextPageButton({
  query,
  children,
}: NextPageButtonProps): ReactNode {
  if (!query.hasNextPage) return null;
  return (
    <div className={styles.footer}>
      <ErrorNotice error={query.isFetchNextPageError ? query.error : null} />
      <Button
        variant="outline"
        size="small"
        isBusy={query.isFetchingNextPage}
        onClick={() => void query.fetchNextPage()}
      >
        {children}
      </Button>
    </div>
  );
}
