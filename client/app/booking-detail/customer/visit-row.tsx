import {
  hasMinimumRole,
  type Booking,
  type CustomerSummary,
} from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { useBookingNavigation } from '@/hooks/use-booking-navigation';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { VisitLine } from './visit-line';
import { useStyles } from './visit-row-styles';

interface VisitRowProps {
  booking: Booking;
  summary: CustomerSummary;
}

export function VisitRow({
  booking: { id: bookingId, customerProfileId },
  summary,
}: VisitRowProps): ReactNode {
  const styles = useStyles();
  const { membership } = useCurrentShop();
  const { openProfile } = useBookingNavigation(bookingId);
  return (
    <View style={styles.row}>
      <View style={styles.visits}>
        <VisitLine
          visitCount={summary.visitCount}
          noShowCount={summary.earlierNoShowCount}
          noShowNoun="earlier no-show"
          isBlocked={summary.blocked}
        />
      </View>
      {customerProfileId !== null && hasMinimumRole(membership, 'manager') && (
        <Button
          variant="text"
          size="small"
          label="View profile"
          onPress={() => openProfile(customerProfileId)}
        />
      )}
    </View>
  );
}
