import {
  addDays,
  DAYS_PER_WEEK,
  getWeekday,
  listDates,
  MAX_DATE,
  type Service,
} from '@dayline/core';
import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/notice';
import { useServices } from '@/hooks/data/services';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { joinWithAnd } from '@/services/join-with-and';
import type { Absence } from './absence';

/** Cover moves bookings, so the absent person's class times stay theirs. */
export function TimetableNotice({ absence }: { absence: Absence }): ReactNode {
  const navigation = useStackNavigation();
  const { data: services = [] } = useServices();
  const classes = listTaughtServices(absence, services);
  if (classes.length === 0) return null;

  const names = joinWithAnd(classes.map(({ name }) => name));
  const isLeaving = absence.dates.to === MAX_DATE;
  return (
    <Notice
      tone="neutral"
      icon="calendar"
      title="Only booked classes get cover"
      message={
        isLeaving
          ? `Choose another teacher in the timetable of ${names}.`
          : `A day off closes ${absence.member.displayName}'s times for ${names}.`
      }
      onPress={isLeaving ? () => navigation.navigate('Services') : undefined}
    />
  );
}

/** Lists the services that have a class time of the absent person on one of the dates. */
function listTaughtServices(
  { member, dates: { from, to } }: Absence,
  services: Service[],
): Service[] {
  const weekEnd = addDays(from, DAYS_PER_WEEK - 1);
  const weekdays = listDates(from, to < weekEnd ? to : weekEnd).map(getWeekday);
  return services.filter(
    ({ active, staffIds, startTimes }) =>
      active &&
      staffIds.includes(member.id) &&
      startTimes.some(
        ({ staffId, weekday }) =>
          staffId === member.id && weekdays.includes(weekday),
      ),
  );
}
