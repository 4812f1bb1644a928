/** What tells the user that a list covers only the cached `dates`. */
import type { DateRange } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { EmptyState } from '@/components/feedback/empty-state';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useStyles } from './partial-list-styles';

export function PartialListNote({ dates }: { dates: DateRange }): ReactNode {
  const styles = useStyles();
  const label = useDatesLabel(dates);
  return (
    <View style={styles.note}>
      <Icon name="smartphone" size={14} />
      <Text variant="caption" isDense style={styles.text}>
        Showing only {label}, saved on this phone
      </Text>
    </View>
  );
}

export function EmptyPartialList({ dates }: { dates: DateRange }): ReactNode {
  const label = useDatesLabel(dates);
  // The wrapper keeps the message at the top, above the keyboard.
  return (
    <View>
      <EmptyState
        icon="search"
        tone="neutral"
        title={`Nothing found for ${label}`}
        message="Other dates will load as soon as the connection is back."
      />
    </View>
  );
}

function useDatesLabel({ from, to }: DateRange): string {
  return useFormatter().formatDateRange(from, to, useNow().today);
}
