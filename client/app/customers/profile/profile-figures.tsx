import type { CustomerProfileDetail } from '@dayline/core';
import type { ReactNode } from 'react';
import { FigureCard, type Figure } from '@/components/display/figure-card';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';
import { formatDaySpan } from '../visit-labels';

export function ProfileFigures({
  profile,
}: {
  profile: CustomerProfileDetail;
}): ReactNode {
  const formatter = useFormatter();
  const { currency } = useCurrentShop().shop;
  const { visitCount, spentMinor, noShowCount, usualIntervalDays } = profile;
  return (
    <FigureCard
      figures={[
        {
          value: formatter.formatNumber(visitCount),
          label: visitCount === 1 ? 'Visit' : 'Visits',
        },
        { value: formatter.formatPrice(spentMinor, currency), label: 'Spent' },
        {
          value: formatter.formatNumber(noShowCount),
          label: noShowCount === 1 ? 'No-show' : 'No-shows',
        },
        getIntervalFigure(usualIntervalDays),
      ]}
    />
  );
}

function getIntervalFigure(usualIntervalDays: number | null): Figure {
  const label = 'Visits every';
  if (usualIntervalDays === null) {
    return { value: '–', label, accessibilityLabel: 'Not a regular yet' };
  }
  return {
    value: formatDaySpan(usualIntervalDays, 'short'),
    label,
    accessibilityLabel: `${label} ${formatDaySpan(usualIntervalDays, 'long')}`,
  };
}
