import type { RankedRevenue } from '@dayline/core';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/display/avatar';
import { TimezoneNote } from '@/components/display/timezone-note';
import { useStaffMember } from '@/hooks/data/staff';
import { BusyTimesCard } from './busy-times/busy-times-card';
import { KeyFiguresCard } from './figures/key-figures-card';
import { describeComparisonRange } from './period/period-labels';
import type { Period } from './period/periods';
import type { ComparedInsights } from './period/use-period-insights';
import { RankingCard } from './ranking-card';
import { RevenueCard } from './revenue/revenue-card';
import { UnmarkedNotice } from './unmarked-notice';

const TOP_SERVICE_COUNT = 5;

interface InsightsCardsProps {
  period: Period;
  today: string;
  insights: ComparedInsights;
}

/** The content of a period that has bookings. */
export function InsightsCards({
  period,
  today,
  insights,
}: InsightsCardsProps): ReactNode {
  const { current } = insights;
  const comparisonLabel = describeComparisonRange(period, today);
  return (
    <>
      <RevenueCard
        period={period}
        insights={insights}
        comparisonLabel={comparisonLabel}
      />
      <UnmarkedNotice period={period} today={today} insights={current} />
      <KeyFiguresCard insights={insights} comparisonLabel={comparisonLabel} />
      <RankingCard
        title="Top services"
        items={current.services}
        collapsedCount={TOP_SERVICE_COUNT}
      />
      <RankingCard
        title="By staff member"
        items={current.staff}
        renderLeading={(item) => <StaffAvatar {...item} />}
      />
      <BusyTimesCard busyHours={current.busyHours} />
      <TimezoneNote />
    </>
  );
}

function StaffAvatar({ id, name }: RankedRevenue): ReactNode {
  const { data: staffMember } = useStaffMember(id);
  return <Avatar name={name} photoId={staffMember?.photoId} size={32} />;
}
