import type { TeamRecipient } from '../../models/notifications/recipients';
import type { BookingChange } from '../bookings/changes';
import type { TeamDelivery } from './team-jobs';

/** Tells each of `members` but the actor, in one notification, which of their bookings `changes` gave to colleagues. */
export function listUnassignmentDeliveries(
  members: TeamRecipient[],
  changes: BookingChange[],
  actorId: string,
): TeamDelivery[] {
  return members.flatMap((member) => {
    const { userId, staffId } = member;
    if (userId === actorId || !staffId) return [];
    const bookings = changes
      .flatMap(({ before, after }) =>
        before?.staffId === staffId && after.staffId !== staffId ? before : [],
      )
      .map(({ id, startAt, serviceName }) => ({ id, startAt, serviceName }))
      .sort((first, second) => first.startAt.localeCompare(second.startAt));
    const [firstBooking] = bookings;
    if (!firstBooking) return [];
    return {
      recipients: [member],
      bookingId: firstBooking.id,
      topic: { type: 'unassignment', staffId, actorId, bookings },
    };
  });
}
