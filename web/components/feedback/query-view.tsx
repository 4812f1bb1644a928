import type { UseQueryResult } from '@tanstack/react-query';
import { CloudOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { describeError } from '@/services/error-messages';
import { Button } from '../controls/button';
import { EmptyState } from './empty-state';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & {
    refetch: () => Promise<unknown>;
  };
  /** Completes "Couldn't load …". */
  subject: string;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows the data of `query`, or else why it failed, or else `skeleton`. */
export function QueryView<Data>({
  query,
  subject,
  skeleton,
  children: renderData,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return renderData(query.data);
  if (!query.error) return skeleton;
  return (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      title={`Couldn't load ${subject}`}
      message={describeError(query.error)}
    >
      <Button variant="tinted" onClick={() => void query.refetch()}>
        Try again
      </Button>
    </EmptyState>
  );
}
