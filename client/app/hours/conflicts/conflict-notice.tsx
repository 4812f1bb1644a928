import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/feedback/notice';
import { useBookingConflicts } from '@/hooks/data/bookings/bookings';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useStyles } from './conflict-notice-styles';
import { describeConflictCount } from './wording';

/** Goes above the scrolling content, so that it is in view after any save. */
export function ConflictNotice({
  staffId,
}: {
  staffId: string | null;
}): ReactNode {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { data = [], error, refetch } = useBookingConflicts(staffId);
  const conflictCount = data.length;
  if (conflictCount === 0 && !error) return null;

  return (
    <View style={styles.bar}>
      {conflictCount > 0 ? (
        <Notice
          tone="warning"
          icon="alert-triangle"
          title={describeConflictCount(conflictCount)}
          onPress={() => navigation.navigate('BookingConflicts', { staffId })}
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
