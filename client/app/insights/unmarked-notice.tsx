import type { Insights } from '@dayline/core';
import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/notice';
import { useFormatter } from '@/hooks/use-formatter';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { getElapsedRange, type Period } from './period/periods';

interface UnmarkedNoticeProps {
  period: Period;
  today: string;
  insights: Insights;
}

/** Explains revenue that is missing because ended bookings have no final status, and opens their list. */
export function UnmarkedNotice({
  period,
  today,
  insights: { unmarkedCount },
}: UnmarkedNoticeProps): ReactNode {
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  if (unmarkedCount === 0) return null;

  return (
    <Notice
      tone="indigo"
      icon="check-circle"
      title={`${formatter.formatLargeCount(unmarkedCount, 'booking')} not marked yet`}
      message="A booking counts toward revenue once you mark it completed."
      onPress={() =>
        navigation.navigate('UnmarkedBookings', getElapsedRange(period, today))
      }
    />
  );
}
