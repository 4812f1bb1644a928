import { useStackNavigation } from '@/hooks/use-stack-navigation';
import type { ScheduleEntry } from './entries';

/** Returns a function that opens a class's attendees, or else the booking. */
export function useOpenEntry({ booking, seats }: ScheduleEntry): () => void {
  const navigation = useStackNavigation();
  const { id: bookingId, serviceId, staffId, startAt } = booking;

  return function openEntry() {
    if (seats) {
      navigation.navigate('ClassAttendees', { serviceId, staffId, startAt });
    } else {
      navigation.navigate('BookingDetail', { bookingId });
    }
  };
}
