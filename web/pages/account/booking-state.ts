import { isActiveStatus, type CustomerBooking } from '@dayline/core';

export function isUpcoming(
  { status, endAt }: CustomerBooking,
  nowMs: number,
): boolean {
  return isActiveStatus(status) && nowMs < Date.parse(endAt);
}

export function canReview({ status, review }: CustomerBooking): boolean {
  return status === 'completed' && review === null;
}
