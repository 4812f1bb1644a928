/** Each function runs in the transaction that causes the notification. */
import type { Message, Review } from '@dayline/core';
import type { ServerDependencies } from '../../dependencies';
import type { BookingChange } from '../bookings/changes';
import type { UserContext } from '../context';

export async function enqueueBookingNotifications(
  context: UserContext,
  change: BookingChange,
): Promise<void> {
  void [context, change];
}

export async function enqueueMessageNotifications(
  context: ServerDependencies,
  message: Message,
): Promise<void> {
  void [context, message];
}

export async function enqueueReviewNotifications(
  context: UserContext,
  review: Review,
): Promise<void> {
  void [context, review];
}
