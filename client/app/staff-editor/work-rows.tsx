import { findDayOff } from '@dayline/core';
import type { ReactNode } from 'react';
import { RowIcon } from '@/components/display/icon-circle';
import { Row } from '@/components/layout/row';
import { useDaysOff, useHours } from '@/hooks/data/schedule/hours';
import { usePhotos } from '@/hooks/data/photos';
import { useNow } from '@/hooks/use-now';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

export function HoursRow({ staffId }: { staffId: string }): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Row
      title="Hours and days off"
      value={useHoursStatus(staffId)}
      leading={<RowIcon icon="clock" tone="warning" />}
      onPress={() => navigation.navigate('StaffHours', { staffId })}
    />
  );
}

export function WorkPhotosRow({ staffId }: { staffId: string }): ReactNode {
  const navigation = useStackNavigation();
  const { data: photos } = usePhotos('work');
  const ownPhotos = photos?.filter(({ targetId }) => targetId === staffId);
  return (
    <Row
      title="Work photos"
      value={ownPhotos?.length.toString()}
      leading={<RowIcon icon="image" tone="pink" />}
      onPress={() => navigation.navigate('WorkPhotos', { staffId })}
    />
  );
}

function useHoursStatus(staffId: string): string | undefined {
  const { today } = useNow();
  const { data: hours } = useHours();
  const { data: daysOff } = useDaysOff();
  if (!hours || !daysOff) return undefined;
  if (findDayOff(daysOff, staffId, today)) return 'Away today';
  return hours.some((range) => range.staffId === staffId)
    ? 'Own hours'
    : 'Shop hours';
}
