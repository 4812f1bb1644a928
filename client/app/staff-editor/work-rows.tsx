import { findDayOff } from '@dayline/core';
import type { ReactNode } from 'react';
import { IconCircle } from '@/components/display/icon-circle';
import { Row } from '@/components/layout/row';
import { useDaysOff, useHours } from '@/hooks/data/hours';
import { usePhotos } from '@/hooks/data/photos';
import { useNow } from '@/hooks/use-now';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

export const ROW_ICON_SIZE = 34;

export function HoursRow({ staffId }: { staffId: string }): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Row
      title="Hours and days off"
      value={useHoursStatus(staffId)}
      leading={<IconCircle icon="clock" tone="warning" size={ROW_ICON_SIZE} />}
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
      leading={<IconCircle icon="image" tone="pink" size={ROW_ICON_SIZE} />}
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
    ? 'Own week'
    : 'Shop hours';
}
