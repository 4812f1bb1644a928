import { toDialString, type Booking, type Contact } from '@dayline/core';
import { Platform } from 'react-native';
import { useBookingNavigation } from '@/hooks/use-booking-navigation';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useOpenUrl } from './use-open-url';

/** Null when there is no contact detail for it. */
type ContactAction = (() => void) | null;

interface ContactLinks {
  callCustomer: ContactAction;
  textCustomer: ContactAction;
  emailCustomer: ContactAction;
}

interface ContactActions {
  callCustomer: ContactAction;
  /** Opens the booking's thread, or the SMS app when it has none. */
  messageCustomer: ContactAction;
}

/** Each action opens another app. A text message starts with `smsDraft`. */
export function useContactLinks(
  { phone, email }: Omit<Contact, 'name'>,
  smsDraft = '',
): ContactLinks {
  const openUrl = useOpenUrl();
  const { shop } = useCurrentShop();

  function createPhoneAction(scheme: 'tel' | 'sms', query = ''): ContactAction {
    const dialString = toDialString(phone ?? '', shop.countryCode);
    return dialString ? () => openUrl(`${scheme}:${dialString}${query}`) : null;
  }

  return {
    callCustomer: createPhoneAction('tel'),
    textCustomer: createPhoneAction('sms', toSmsQuery(smsDraft)),
    emailCustomer: email ? () => openUrl(toMailtoUrl(email)) : null,
  };
}

export function useContactActions(booking: Booking): ContactActions {
  const { conversationId } = booking;
  const { openThread } = useBookingNavigation(booking.id);
  const { callCustomer, textCustomer } = useContactLinks({
    phone: booking.customerPhone,
    email: booking.customerEmail,
  });
  return {
    callCustomer,
    messageCustomer: conversationId
      ? () => openThread(conversationId)
      : textCustomer,
  };
}

/** Android reads the body after `?`, and iOS after `&`. */
function toSmsQuery(body: string): string {
  if (!body) return '';
  return `${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(body)}`;
}

function toMailtoUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
