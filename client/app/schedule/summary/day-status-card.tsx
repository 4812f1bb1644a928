import type { ReactNode } from 'react';
import { Icon } from '@/components/display/icon';
import { useFormatter } from '@/hooks/use-formatter';
import type { Now } from '@/hooks/use-now';
import { useColors } from '@/theme';
import type { DaySchedule } from '../use-day-schedules';
import { useIsNarrow } from '../use-breakpoints';
import { getDayStatus } from './day-status';
import { GradientCard } from './gradient-card';

interface DayStatusCardProps {
  day: DaySchedule;
  now: Now;
}

export function DayStatusCard({ day, now }: DayStatusCardProps): ReactNode {
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const { icon, title, subtitle } = getDayStatus(day, now, useFormatter());
  return (
    <GradientCard
      title={title}
      subtitle={subtitle}
      trailing={
        !isNarrow && (
          <Icon name={icon} size={24} color={colors.onBrandSecondary} />
        )
      }
    />
  );
}
