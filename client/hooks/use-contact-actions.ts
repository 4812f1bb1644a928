import { toDialString, type Booking } from '@dayline/core';
import { useCurrentShop } from './use-current-shop';
import { useRuntime } from './use-runtime';
import { useShowToast } from './use-show-toast';

/** An action is null when the booking has no contact detail for it. */
interface ContactActions {
  callCustomer: (() => void) | null;
  /** Opens the SMS app, or the mail app when there is no phone number. */
  messageCustomer: (() => void) | null;
}

export function useContactActions({
  customerPhone,
  customerEmail,
}: Booking): ContactActions {
  const { links } = useRuntime();
  const { shop } = useCurrentShop();
  const showToast = useShowToast();

  function openUrl(url: string): void {
    links.openUrl(url).catch(() =>
      showToast({
        kind: 'error',
        message: 'No app on this phone can do that.',
      }),
    );
  }

  if (customerPhone) {
    const dialString = toDialString(customerPhone, shop.countryCode);
    return {
      callCustomer: () => openUrl(`tel:${dialString}`),
      messageCustomer: () => openUrl(`sms:${dialString}`),
    };
  }
  return {
    callCustomer: null,
    messageCustomer: customerEmail
      ? () => openUrl(`mailto:${customerEmail}`)
      : null,
  };
}
