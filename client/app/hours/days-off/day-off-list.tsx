import { countDates, formatCount, type DayOff } from '@dayline/core';
import type { ReactNode } from 'react';
import { IconCircle } from '@/components/display/icon-circle';
import { Row } from '@/components/layout/row';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { DatedListSection } from '../dated-list-section';

interface DayOffListProps {
  daysOff: DayOff[];
  /** Null for the shop. */
  staffId: string | null;
  isReadOnly: boolean;
}

/** Lists the days off that apply to `staffId` and have not ended. A person's list cannot edit the shop's. */
export function DayOffList({
  daysOff,
  staffId,
  isReadOnly,
}: DayOffListProps): ReactNode {
  const navigation = useStackNavigation();
  const { today } = useNow();
  const listedDaysOff = daysOff
    .filter((dayOff) => dayOff.staffId === null || dayOff.staffId === staffId)
    .filter(({ endDate }) => endDate >= today)
    .sort((first, second) => first.startDate.localeCompare(second.startDate));

  function openEditor(dayOffId?: string): void {
    navigation.navigate('DayOffEditor', {
      dayOffId,
      staffId: staffId ?? undefined,
    });
  }

  return (
    <DatedListSection
      title="Days off"
      addLabel="Add day off"
      onAdd={isReadOnly ? undefined : openEditor}
    >
      {listedDaysOff.map((dayOff) => {
        const isInherited = dayOff.staffId !== staffId;
        const canEdit = !isReadOnly && !isInherited;
        return (
          <DayOffRow
            key={dayOff.id}
            dayOff={dayOff}
            today={today}
            isInherited={isInherited}
            onPress={canEdit ? () => openEditor(dayOff.id) : undefined}
          />
        );
      })}
      {listedDaysOff.length === 0 && (
        <Row
          title="No days off planned"
          subtitle={isReadOnly ? undefined : 'Add a holiday or a vacation.'}
          leading={<IconCircle icon="sun" tone="neutral" />}
          requiresNetwork
          onPress={isReadOnly ? undefined : openEditor}
        />
      )}
    </DatedListSection>
  );
}

interface DayOffRowProps {
  dayOff: DayOff;
  today: string;
  /** Whether this is a day off of the shop in a person's list. */
  isInherited: boolean;
  onPress?: () => void;
}

function DayOffRow({
  dayOff,
  today,
  isInherited,
  onPress,
}: DayOffRowProps): ReactNode {
  const { label, startDate, endDate } = dayOff;
  const dates = useFormatter().formatDateRange(startDate, endDate, today);
  const note = isInherited ? 'Shop closed' : describeDayOff(dayOff, today);
  return (
    <Row
      title={label || 'Day off'}
      subtitle={`${dates} · ${note}`}
      leading={
        isInherited ? (
          <IconCircle icon="home" tone="neutral" />
        ) : (
          <IconCircle icon="sun" tone="warning" />
        )
      }
      onPress={onPress}
    />
  );
}

function describeDayOff(
  { staffId, startDate, endDate }: DayOff,
  today: string,
): string {
  if (startDate > today)
    return formatCount(countDates(startDate, endDate), 'day');
  return staffId === null ? 'Closed today' : 'Away today';
}
