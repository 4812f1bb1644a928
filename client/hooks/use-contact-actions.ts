import { toDialString, type Booking } from '@dayline/core';
import { useBookingNavigation } from './use-booking-navigation';
import { useCurrentShop } from './use-current-shop';
import { useRuntime } from './use-runtime';
import { useShowToast } from './use-show-toast';

/** An action is null when the booking has no contact detail for it. */
interface ContactActions {
  callCustomer: (() => void) | null;
  /** Opens the booking's thread, or the SMS app when it has none. */
  messageCustomer: (() => void) | null;
}

export function useContactActions({
  id: bookingId,
  customerPhone,
  conversationId,
}: Booking): ContactActions {
  const { links } = useRuntime();
  const { shop } = useCurrentShop();
  const { openThread } = useBookingNavigation(bookingId);
  const showToast = useShowToast();

  function openUrl(url: string): void {
    links.openUrl(url).catch(() =>
      showToast({
        kind: 'error',
        message: 'No app on this phone can do that.',
      }),
    );
  }

  function createPhoneAction(scheme: 'tel' | 'sms'): (() => void) | null {
    if (!customerPhone) return null;
    return () =>
      openUrl(`${scheme}:${toDialString(customerPhone, shop.countryCode)}`);
  }

  return {
    callCustomer: createPhoneAction('tel'),
    messageCustomer: conversationId
      ? () => openThread(conversationId)
      : createPhoneAction('sms'),
  };
}
