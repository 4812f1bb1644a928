import { toTimestamp } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Loadable } from '@/hooks/data/loadable';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsOnline } from '@/hooks/use-is-online';
import { useIsSlow } from '@/hooks/use-is-slow';
import { useNowMs } from '@/hooks/use-now';
import { preventLineBreaks } from '@/services/prevent-line-breaks';
import { useColors } from '@/theme';
import { Icon } from '../display/icon';
import { Text } from '../display/text';
import { useStyles } from './stale-data-banner-styles';

export interface QueryFreshness extends Pick<
  Loadable<unknown>,
  'error' | 'dataUpdatedAt'
> {
  isFetching?: boolean;
}

/** Shows while the phone is offline, or while `query` has data whose refetch failed or hangs. */
export function StaleDataBanner({
  query,
}: {
  query?: QueryFreshness;
}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isOnline = useIsOnline();
  const hasData = query !== undefined && query.dataUpdatedAt > 0;
  const hasFailedRefetch = hasData && query.error !== null;
  const isRefetchSlow = useIsSlow(hasData && query.isFetching === true);
  if (isOnline && !hasFailedRefetch && !isRefetchSlow) return null;

  const onlineTitle = hasFailedRefetch
    ? "Couldn't refresh."
    : 'Still refreshing.';
  return (
    <View accessible role="alert" style={styles.banner}>
      <Icon
        name={isOnline ? 'cloud-off' : 'wifi-off'}
        size={16}
        color={colors.onInverse}
      />
      <Text
        variant="detail"
        color={colors.onInverse}
        isDense
        style={styles.message}
      >
        <Text variant="label" color={colors.onInverse} isDense>
          {isOnline ? onlineTitle : "You're offline."}
        </Text>{' '}
        {hasData ? (
          <DataAge updatedAtMs={query.dataUpdatedAt} />
        ) : (
          'Reconnect to continue.'
        )}
      </Text>
    </View>
  );
}

function DataAge({ updatedAtMs }: { updatedAtMs: number }): string {
  const formatter = useFormatter();
  const today = formatter.getDate(toTimestamp(useNowMs()));
  const updatedAt = toTimestamp(updatedAtMs);
  const date = formatter.getDate(updatedAt);
  const time = formatter.formatTime(updatedAt);
  const label =
    date === today ? time : `${formatter.formatDate(date, 'short')}, ${time}`;
  return `Showing data from ${preventLineBreaks(label)}.`;
}
