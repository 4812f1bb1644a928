import { formatCount, type Insights } from '@dayline/core';
import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/notice';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { getElapsedRange, isInProgress, type Period } from './period/periods';

interface UnmarkedNoticeProps {
  period: Period;
  today: string;
  insights: Insights;
}

/** Explains revenue that is missing because bookings have no final status, and opens their list. */
export function UnmarkedNotice({
  period,
  today,
  insights: { bookingCount, completedCount, noShowCount },
}: UnmarkedNoticeProps): ReactNode {
  const navigation = useStackNavigation();
  const unmarkedCount = bookingCount - completedCount - noShowCount;
  if (unmarkedCount === 0) return null;
  // In a period in progress, `unmarkedCount` includes bookings that start later today.
  if (isInProgress(period, today) && completedCount > 0) return null;

  return (
    <Notice
      tone="indigo"
      icon="check-circle"
      title={
        completedCount === 0
          ? 'Nothing is marked completed yet'
          : `${formatCount(unmarkedCount, "booking isn't", "bookings aren't")} marked yet`
      }
      message="A booking counts toward revenue once you mark it completed."
      onPress={() =>
        navigation.navigate('UnmarkedBookings', getElapsedRange(period, today))
      }
    />
  );
}
