import type { StaffMember } from '@dayline/core';
import { useWatch, type Control } from 'react-hook-form';
import { useHours } from '@/hooks/data/schedule/hours';
import { useServices } from '@/hooks/data/services';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';
import { useRuntime } from '@/hooks/use-runtime';
import type { ServiceFormValues } from '../service-form-schema';
import type { TimetableRules } from './class-time-warning';

/** `serviceId` is undefined for a new service. */
export function useTimetableRules(
  control: Control<ServiceFormValues, unknown, unknown>,
  serviceId: string | undefined,
  staff: StaffMember[],
): TimetableRules {
  const { timezone } = useCurrentShop().shop;
  const { firstWeekday } = useRuntime().locale;
  const formatter = useFormatter();
  const { data: hours } = useHours();
  const { data: services = [] } = useServices();
  const [durationMin, bufferMin, staffIds, startTimes] = useWatch({
    control,
    name: ['durationMin', 'bufferMin', 'staffIds', 'startTimes'],
  });
  return {
    service: { durationMin, bufferMin, staffIds, startTimes },
    otherServices: services.filter(({ id }) => id !== serviceId),
    staff,
    schedule: hours && { timezone, hours, daysOff: [], dateHours: [] },
    firstWeekday,
    formatter,
  };
}
