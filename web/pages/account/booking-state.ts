import type { CustomerBooking } from '@dayline/core';

export function canReview({ status, review }: CustomerBooking): boolean {
  return status === 'completed' && review === null;
}
