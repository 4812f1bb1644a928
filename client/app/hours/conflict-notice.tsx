import { formatCount } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/feedback/notice';
import { useBookingConflicts } from '@/hooks/data/bookings';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useStyles } from './conflict-notice-styles';

/** Goes above the scrolling content, so that it is in view after any save. */
export function ConflictNotice(): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { data: conflicts = [], isError, refetch } = useBookingConflicts();
  if (conflicts.length === 0 && !isError) return null;

  return (
    <View style={styles.bar}>
      {conflicts.length > 0 ? (
        <Notice
          tone="warning"
          icon="alert-triangle"
          title={`${formatCount(conflicts.length, 'booking')} outside your hours`}
          onPress={() => navigation.navigate('BookingConflicts')}
        />
      ) : (
        <Notice
          tone="neutral"
          icon="cloud-off"
          title="Couldn't check your bookings"
          message="Try again"
          onPress={() => void refetch()}
        />
      )}
    </View>
  );
}
