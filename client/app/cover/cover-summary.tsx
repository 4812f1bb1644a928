import { formatCount, type GroupChoice } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TimezoneNote } from '@/components/display/timezone-note';
import { Notice } from '@/components/feedback/notice';
import type { Absence } from './absence';
import { listBookings } from './choices';
import { useStyles } from './cover-styles';
import { DayOffOffer } from './day-off-offer';
import { TimetableNotice } from './timetable-notice';

interface CoverSummaryProps {
  absence: Absence;
  choices: GroupChoice[];
  isTruncated: boolean;
}

export function CoverSummary({
  absence,
  choices,
  isTruncated,
}: CoverSummaryProps): ReactNode {
  const styles = useStyles();
  const bookingCount = listBookings(choices).length;
  const uncoveredCount = listBookings(
    choices.filter(({ staffId }) => staffId === null),
  ).length;
  return (
    <View style={styles.summary}>
      {uncoveredCount > 0 && (
        <Notice
          tone="warning"
          icon="alert-triangle"
          title={`${formatCount(uncoveredCount, 'booking')} not covered`}
          message={`Reschedule or cancel ${uncoveredCount === 1 ? 'it' : 'them'} below.`}
        />
      )}
      {isTruncated && (
        <Notice
          tone="neutral"
          icon="info"
          title={`Showing the first ${bookingCount} bookings`}
          message="Later ones appear once these are dealt with."
        />
      )}
      <DayOffOffer absence={absence} />
      <TimetableNotice absence={absence} />
      <TimezoneNote />
    </View>
  );
}
