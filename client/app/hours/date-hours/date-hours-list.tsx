import {
  findDateHours,
  findDayOff,
  type DateHours,
  type HoursSchedule,
} from '@dayline/core';
import type { ReactNode } from 'react';
import { IconCircle } from '@/components/display/icon-circle';
import { Row } from '@/components/layout/row';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { DatedListSection } from '../dated-list-section';
import { formatShortRanges } from '../week/week-labels';
import { getUsualRanges } from './date-hours-draft';

interface DateHoursListProps {
  schedule: HoursSchedule;
  /** Null for the shop. */
  staffId: string | null;
  isReadOnly: boolean;
}

/** Lists the dates from today on with hours that apply to `staffId`. A person's own replace the shop's. */
export function DateHoursList({
  schedule,
  staffId,
  isReadOnly,
}: DateHoursListProps): ReactNode {
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const { today } = useNow();
  const { dateHours, daysOff } = schedule;
  const rows = dateHours
    .filter(({ date }) => date >= today)
    .filter(
      (row) =>
        row.staffId === staffId ||
        (row.staffId === null && !findDateHours(dateHours, staffId, row.date)),
    )
    .sort((first, second) => first.date.localeCompare(second.date));

  function openEditor(date?: string): void {
    navigation.navigate('DateHoursEditor', { staffId, date });
  }

  function describeHours(row: DateHours): string {
    const { date } = row;
    const hours = formatShortRanges(formatter, row.ranges);
    if (findDayOff(daysOff, null, date) ?? findDayOff(daysOff, staffId, date)) {
      return `Day off instead of ${hours}`;
    }
    if (row.staffId === staffId) return hours;
    const ownHours = formatShortRanges(
      formatter,
      getUsualRanges(schedule, { staffId, date }),
    );
    if (ownHours === hours) return `${hours} · Same as the shop`;
    return `${ownHours || 'Not working'} · Shop open ${hours}`;
  }

  return (
    <DatedListSection
      title="Hours for one date"
      addLabel="Add hours for one date"
      onAdd={isReadOnly ? undefined : openEditor}
    >
      {rows.map((row) => (
        <Row
          key={row.date}
          title={formatter.formatRelativeDate(row.date, today)}
          subtitle={describeHours(row)}
          leading={
            row.staffId === staffId ? (
              <IconCircle icon="clock" tone="blue" />
            ) : (
              <IconCircle icon="home" tone="neutral" />
            )
          }
          onPress={isReadOnly ? undefined : () => openEditor(row.date)}
        />
      ))}
      {rows.length === 0 && (
        <Row
          title="No changes planned"
          subtitle={
            isReadOnly ? undefined : 'Stay late, finish early or add a day.'
          }
          leading={<IconCircle icon="clock" tone="neutral" />}
          requiresNetwork
          onPress={isReadOnly ? undefined : openEditor}
        />
      )}
    </DatedListSection>
  );
}
