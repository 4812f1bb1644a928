import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/empty-state';
import { useFormatter } from '@/hooks/use-formatter';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { isInProgress } from './period/periods';
import type { PeriodSelection } from './period/use-period-selection';

interface NoInsightsProps {
  selection: PeriodSelection;
  today: string;
  firstBookingDate: string | null;
}

/** The empty state of a shop that has had no booking yet, or of a period without one. */
export function NoInsights({
  selection,
  today,
  firstBookingDate,
}: NoInsightsProps): ReactNode {
  const navigation = useStackNavigation();
  const formatter = useFormatter();

  if (firstBookingDate === null) {
    return (
      <EmptyState
        icon="bar-chart-2"
        title="No insights yet"
        message="Your revenue, top services and busiest times appear here once you have bookings."
        action={{
          label: 'Add your first booking',
          icon: 'plus',
          requiresNetwork: true,
          onPress: () => navigation.navigate('NewBooking'),
        }}
      />
    );
  }
  if (firstBookingDate >= today) {
    return (
      <EmptyState
        icon="bar-chart-2"
        title="Your first booking is coming up"
        message={`Your revenue, top services and busiest times appear here from ${formatter.formatDate(firstBookingDate, 'heading')}.`}
      />
    );
  }

  const { shownPeriod, hasPrevious, selectPrevious } = selection;
  const { unit } = shownPeriod;
  return (
    <EmptyState
      icon="calendar"
      tone="neutral"
      title={
        isInProgress(shownPeriod, today)
          ? `No bookings so far this ${unit}`
          : `No bookings that ${unit}`
      }
      message="A booking counts once it starts, unless it was cancelled or declined."
      action={
        hasPrevious
          ? {
              label: `See the ${unit} before`,
              variant: 'tinted',
              onPress: selectPrevious,
            }
          : undefined
      }
    />
  );
}
