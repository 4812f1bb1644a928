import type { StackParams } from '@/navigation/types';
import { useStackNavigation } from './use-stack-navigation';

interface BookingNavigation {
  openBooking: () => void;
  openThread: (conversationId: string) => void;
  openProfile: (profileId: string) => void;
}

/** A booking links to its thread and its customer's profile, and both link back, so each goes back to the screen that opened it. */
export function useBookingNavigation(bookingId: string): BookingNavigation {
  const navigation = useStackNavigation();

  function isOpenedFrom(screenName: keyof StackParams, id: string): boolean {
    const { name, params = {} } = navigation.getState().routes.at(-2) ?? {};
    return name === screenName && Object.values(params).includes(id);
  }

  return {
    openBooking: () =>
      navigation.navigate(
        'BookingDetail',
        { bookingId },
        { pop: isOpenedFrom('BookingDetail', bookingId) },
      ),
    openThread: (conversationId) =>
      navigation.navigate(
        'Thread',
        { conversationId, bookingId },
        { pop: isOpenedFrom('Thread', bookingId) },
      ),
    openProfile: (profileId) =>
      navigation.navigate(
        'CustomerProfile',
        { profileId },
        { pop: isOpenedFrom('CustomerProfile', profileId) },
      ),
  };
}
