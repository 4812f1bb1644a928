import type { ReactNode } from 'react';
import type { Loadable } from '@/hooks/data/loadable';
import { QueryView } from '../feedback/query-view';
import { InlineSkeleton } from '../feedback/skeleton';
import { Sheet } from './sheet';

interface LoadingSheetProps {
  title: string;
  query: Loadable<unknown>;
  /** Completes "Couldn't load …". */
  subject: string;
}

/** Shown until `query` has the data that decides which sheet to show. */
export function LoadingSheet({
  title,
  ...queryProps
}: LoadingSheetProps): ReactNode {
  return (
    <Sheet title={title}>
      <QueryView {...queryProps} skeleton={<InlineSkeleton />}>
        {() => null}
      </QueryView>
    </Sheet>
  );
}
