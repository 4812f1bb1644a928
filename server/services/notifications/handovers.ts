/** Tells a member in one notification which bookings an action gave them, or took from them. */
import { canActForStaff } from '@dayline/core';
import type { HandoverTopic } from '../../models/notifications/jobs';
import type { TeamRecipient } from '../../models/notifications/recipients';
import type { BookingChange, PreviousBookingState } from '../bookings/changes';
import type { TeamDelivery } from './team-jobs';

export function listHandoverDeliveries(
  members: TeamRecipient[],
  changes: BookingChange[],
  actorId: string,
): TeamDelivery[] {
  const handovers = changes.flatMap(({ before, after, isSummarized }) =>
    before && before.staffId !== after.staffId
      ? { before, after, isSummarized }
      : [],
  );
  return members.flatMap((member) => {
    if (member.userId === actorId) return [];
    // A change that is not summarized has its own notification.
    const gained = handovers.filter(
      ({ after, isSummarized }) =>
        isSummarized && after.staffId === member.staffId,
    );
    // So has a customer's change, for everyone who can still see the booking.
    const lost = handovers.filter(
      ({ before, after }) =>
        before.staffId === member.staffId &&
        !(
          actorId === after.customerId && canActForStaff(member, after.staffId)
        ),
    );
    return [
      ...toDeliveries('assignment', member, gained, actorId),
      ...toDeliveries('unassignment', member, lost, actorId),
    ];
  });
}

function toDeliveries(
  type: HandoverTopic['type'],
  member: TeamRecipient,
  handovers: { before: PreviousBookingState }[],
  actorId: string,
): TeamDelivery[] {
  const { staffId } = member;
  const booking = handovers[0]?.before;
  if (!booking || !staffId) return [];
  const { shopId, customerId } = booking;
  const actorSide = actorId === customerId ? 'customer' : 'shop';
  const bookings = handovers
    .map(({ before: { id, startAt, serviceName, staffName } }) => ({
      id,
      startAt,
      serviceName,
      staffName,
    }))
    .sort((first, second) => first.startAt.localeCompare(second.startAt));
  const topic: HandoverTopic = { type, staffId, actorId, actorSide, bookings };
  return [{ recipients: [member], shopId, topic }];
}
