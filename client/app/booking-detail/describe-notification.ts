import type { Booking } from '@dayline/core';

/** Says whether the customer learns of a move or a status change of `booking`. */
export function describeNotification({ customerId }: Booking): string {
  return customerId === null
    ? "The customer has no email and won't be told."
    : 'The customer gets an email.';
}
