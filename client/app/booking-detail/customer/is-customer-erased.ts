import type { Booking } from '@dayline/core';

/** A null `customerProfileId` does not tell, since an older offline copy has one too. */
export function isCustomerErased({ customerName, isWalkIn }: Booking): boolean {
  return customerName === '' && !isWalkIn;
}
