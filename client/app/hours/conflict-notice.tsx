import { formatCount } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/feedback/notice';
import { useBookingConflicts } from '@/hooks/data/bookings';
import { countConflicts } from '@/hooks/data/hours';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useStyles } from './conflict-notice-styles';

/** Goes above the scrolling content, so that it is in view after any save. */
export function ConflictNotice({
  staffId,
}: {
  staffId: string | null;
}): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { data = [], isError, refetch } = useBookingConflicts();
  const conflictCount = countConflicts(data, staffId);
  if (conflictCount === 0 && !isError) return null;

  return (
    <View style={styles.bar}>
      {conflictCount > 0 ? (
        <Notice
          tone="warning"
          icon="alert-triangle"
          title={`${formatCount(conflictCount, 'booking')} outside ${staffId === null ? 'your' : 'these'} hours`}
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
