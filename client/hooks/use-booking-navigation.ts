import { useStackNavigation } from './use-stack-navigation';

interface BookingNavigation {
  openBooking: () => void;
  openThread: (conversationId: string) => void;
}

/** A booking and its thread link to each other, so each goes back to the other if it was opened from there. */
export function useBookingNavigation(bookingId: string): BookingNavigation {
  const navigation = useStackNavigation();

  function isOpenedFrom(screenName: 'BookingDetail' | 'Thread'): boolean {
    const { name, params = {} } = navigation.getState().routes.at(-2) ?? {};
    return (
      name === screenName &&
      'bookingId' in params &&
      params.bookingId === bookingId
    );
  }

  return {
    openBooking: () =>
      navigation.navigate(
        'BookingDetail',
        { bookingId },
        { pop: isOpenedFrom('BookingDetail') },
      ),
    openThread: (conversationId) =>
      navigation.navigate(
        'Thread',
        { conversationId, bookingId },
        { pop: isOpenedFrom('Thread') },
      ),
  };
}
