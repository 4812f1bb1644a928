import type { ReactNode } from 'react';
import { Text } from '@/components/display/text';
import type { StackParams } from '@/navigation/types';

/** For a sheet: the first upcoming bookings of `filter`, each a link, and a link to all of them. */
export function UpcomingBookingsPreview({
  filter,
}: {
  filter: StackParams['UpcomingBookings'];
}): ReactNode {
  return <Text>{filter.staffId}</Text>;
}
