import type { ReactNode } from 'react';
import type { Loadable } from '@/hooks/data/loadable';
import { useIsOnline } from '@/hooks/use-is-online';
import { describeError } from '@/services/error-messages';
import { EmptyState } from './empty-state';

interface QueryViewProps<Data> {
  query: Loadable<Data>;
  /** Completes "Couldn't load …", as in "your services". */
  subject: string;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows the data if there is any, cached data included; else the failure; else `skeleton`. */
export function QueryView<Data>({
  query,
  subject,
  skeleton,
  children,
}: QueryViewProps<Data>): ReactNode {
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);

  const title = `Couldn't load ${subject}`;
  if (!isOnline) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="neutral"
        title={title}
        message="This will load as soon as you're back online."
      />
    );
  }
  if (!query.error) return skeleton;
  return (
    <EmptyState
      icon="cloud-off"
      tone="neutral"
      title={title}
      message={describeError(query.error)}
      action={{
        label: 'Try again',
        variant: 'tinted',
        isLoading: query.isFetching,
        onPress: () => void query.refetch(),
      }}
    />
  );
}
