import type { ReactNode } from 'react';
import { Icon } from '@/components/display/icon';
import { useFormatter } from '@/hooks/use-formatter';
import type { Now } from '@/hooks/use-now';
import { useColors } from '@/theme';
import type { DaySchedule } from '../use-day-schedule';
import { useIsCompact } from '../use-is-compact';
import { getDayStatus } from './day-status';
import { GradientCard } from './gradient-card';

interface DayStatusCardProps {
  day: DaySchedule;
  now: Now;
}

export function DayStatusCard({ day, now }: DayStatusCardProps): ReactNode {
  const colors = useColors();
  const isCompact = useIsCompact();
  const { icon, title, subtitle } = getDayStatus(day, now, useFormatter());
  return (
    <GradientCard
      title={title}
      subtitle={subtitle}
      trailing={
        !isCompact && (
          <Icon name={icon} size={24} color={colors.onBrandSecondary} />
        )
      }
    />
  );
}
