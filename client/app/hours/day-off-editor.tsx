import { useState, type ReactNode } from 'react';
import { UnavailableState } from '@/components/feedback/unavailable-state';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { useDaysOff } from '@/hooks/data/schedule/hours';
import type { ScreenProps } from '@/navigation/types';
import { DayOffForm } from './days-off/day-off-form';

export function DayOffEditorScreen({
  route,
}: ScreenProps<'DayOffEditor'>): ReactNode {
  const { dayOffId, staffId = null, date } = route.params;
  const { data: daysOff } = useDaysOff();
  // The list that opens this screen has loaded the day off. It is read once, so that no refetch unmounts the form.
  const [dayOff] = useState(() => daysOff?.find(({ id }) => id === dayOffId));
  if (dayOff || dayOffId === undefined)
    return (
      <DayOffForm
        dayOff={dayOff}
        staffId={dayOff ? dayOff.staffId : staffId}
        initialDate={date}
      />
    );

  return (
    <Screen header={<StackHeader title="Edit day off" leading="close" />}>
      <UnavailableState
        icon="sun"
        title="This day off was deleted"
        message="It can no longer be edited."
      />
    </Screen>
  );
}
