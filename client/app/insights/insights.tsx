import type { ReactNode } from 'react';
import { IconButton } from '@/components/controls/icon-button';
import { QueryView } from '@/components/feedback/query-view';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useExport } from '@/hooks/data/customers/exports';
import { useNow } from '@/hooks/use-now';
import { InsightsCards } from './insights-cards';
import { InsightsSkeleton } from './insights-skeleton';
import { NoInsights } from './no-insights';
import { PeriodPicker } from './period/period-picker';
import { getElapsedRange } from './period/periods';
import { usePeriodInsights } from './period/use-period-insights';
import { usePeriodSelection } from './period/use-period-selection';

export function InsightsScreen(): ReactNode {
  const { today } = useNow();
  const selection = usePeriodSelection(today);
  const period = selection.shownPeriod;
  const query = usePeriodInsights(period, today);
  const { shareExport, pendingKind } = useExport();
  const firstBookingDate = query.data?.current.firstBookingDate;
  const isNewShop =
    firstBookingDate === null ||
    (firstBookingDate !== undefined && firstBookingDate > today);

  const exportButton = (
    <IconButton
      icon="download"
      label={`Export this ${period.unit}'s bookings`}
      requiresNetwork
      isDisabled={query.data?.current.bookingCount === 0}
      isLoading={pendingKind !== null}
      onPress={() =>
        shareExport({
          kind: 'bookings',
          period: getElapsedRange(period, today),
        })
      }
    />
  );

  return (
    <Screen
      header={<StackHeader title="Insights" trailing={exportButton} />}
      query={query}
    >
      <ScrollContent onRefresh={query.refetch}>
        {!isNewShop && <PeriodPicker selection={selection} today={today} />}
        <QueryView
          query={query}
          subject="your insights"
          skeleton={<InsightsSkeleton />}
        >
          {(insights) =>
            insights.current.bookingCount === 0 ? (
              <NoInsights
                selection={selection}
                today={today}
                firstBookingDate={insights.current.firstBookingDate}
              />
            ) : (
              <InsightsCards
                // Resets the selected bar.
                key={`${period.unit}:${period.from}`}
                period={period}
                today={today}
                insights={insights}
              />
            )
          }
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
