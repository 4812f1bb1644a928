/** Actions on all attendees of a class. A repeat finds nothing left to do, so each can be retried. */
import {
  ApiError,
  getCancelledClassLabel,
  getOccupiedInterval,
  INTEGER_BOUNDS,
  isTransitionAllowed,
  toTimestamp,
  type Booking,
  type BookingStatus,
  type CancelClassRequest,
  type ClassKey,
  type ClassResult,
  type MessageClassRequest,
} from '@dayline/core';
import { selectAttendees } from '../../models/bookings/attendees';
import {
  insertTimeBlock,
  selectTimeBlocks,
} from '../../models/schedule/time-blocks';
import { requireStaffAccess } from '../access';
import { recordStatusChanges } from '../bookings/status';
import { broadcastMessage } from '../chat/send';
import type { ShopContext } from '../context';
import { requireService, requireStaffMember } from '../lookups';
import { enqueueClassNotifications } from '../notifications/enqueue';
import { publishScheduleUpdate } from '../schedule/changes';
import { withShopLock } from '../shop-lock';

interface StoredClass extends Pick<Booking, 'serviceName' | 'durationMin'> {
  attendees: Booking[];
}

/** The teacher gets one notification instead of one per attendee. */
const SUMMARIZED = { isSummarized: true };

export function completeClass(
  context: ShopContext,
  classKey: ClassKey,
): Promise<ClassResult> {
  return withShopLock(context, async (context) => {
    const { serviceName, attendees } = await requireClass(context, classKey);
    const isAllowed = isTransitionAllowed({
      fromStatus: 'confirmed',
      toStatus: 'completed',
      startMs: Date.parse(classKey.startAt),
      nowMs: context.clock.getNowMs(),
    });
    if (!isAllowed) {
      throw new ApiError(
        'invalid_transition',
        `A class cannot be completed before its startAt ${classKey.startAt}`,
      );
    }

    const confirmed = filterByStatus(attendees, 'confirmed');
    await recordStatusChanges(
      context,
      confirmed,
      { status: 'completed' },
      SUMMARIZED,
    );
    if (confirmed.length > 0) {
      await enqueueClassNotifications(context, {
        ...classKey,
        serviceName,
        outcome: 'completed',
        bookingCount: confirmed.length,
      });
    }
    return toClassResult(confirmed);
  });
}

export function cancelClass(
  context: ShopContext,
  { reason, blockTime = true, ...classKey }: CancelClassRequest,
): Promise<ClassResult> {
  return withShopLock(context, async (context) => {
    const storedClass = await requireClass(context, classKey);
    const { serviceName, attendees } = storedClass;
    const confirmed = filterByStatus(attendees, 'confirmed');
    const pending = filterByStatus(attendees, 'pending');
    const bookings = [...confirmed, ...pending];
    await recordStatusChanges(
      context,
      confirmed,
      { status: 'cancelled_by_shop', reason },
      SUMMARIZED,
    );
    await recordStatusChanges(
      context,
      pending,
      { status: 'declined', reason },
      SUMMARIZED,
    );
    const isNewlyBlocked =
      blockTime && (await blockClassTime(context, classKey, storedClass));
    if (bookings.length > 0 || isNewlyBlocked) {
      await enqueueClassNotifications(context, {
        ...classKey,
        serviceName,
        outcome: 'cancelled',
        reason,
        bookingCount: bookings.length,
      });
    }
    return toClassResult(bookings);
  });
}

export function messageClass(
  context: ShopContext,
  { clientId, text, ...classKey }: MessageClassRequest,
): Promise<ClassResult> {
  return withShopLock(context, async (context) => {
    const { attendees } = await requireClass(context, classKey);
    const conversationIds = attendees.flatMap(
      ({ conversationId }) => conversationId ?? [],
    );
    await broadcastMessage(context, conversationIds, { clientId, text });
    return toClassResult(attendees);
  });
}

/** Attendees prove that the ids are the shop's, also for a past class whose teacher has been deleted. */
async function requireClass(
  context: ShopContext,
  classKey: ClassKey,
): Promise<StoredClass> {
  const { database, shop, membership } = context;
  requireStaffAccess(membership, classKey.staffId);
  const attendees = await selectAttendees(database, shop.id, classKey);
  if (attendees[0]) {
    const { serviceName, durationMin } = attendees[0];
    return { serviceName, durationMin, attendees };
  }
  const service = await requireService(context, classKey.serviceId);
  await requireStaffMember(context, classKey.staffId);
  const { name: serviceName, durationMin } = service;
  return { serviceName, durationMin, attendees };
}

/** Returns false if the class has ended or its start is blocked already. */
async function blockClassTime(
  context: ShopContext,
  { staffId, startAt }: ClassKey,
  { serviceName, durationMin }: StoredClass,
): Promise<boolean> {
  const { database, shop, clock } = context;
  const interval = getOccupiedInterval(Date.parse(startAt), {
    durationMin,
    bufferMin: 0,
  });
  if (interval.endMs <= clock.getNowMs()) return false;

  const endAt = toTimestamp(interval.endMs);
  const blocks = await selectTimeBlocks(
    database,
    shop.id,
    { staffIds: [staffId], interval },
    { limit: INTEGER_BOUNDS.pageSize.max },
  );
  if (blocks.some((block) => block.startAt <= startAt)) return false;

  const label = getCancelledClassLabel(serviceName);
  await insertTimeBlock(database, shop.id, { staffId, startAt, endAt, label });
  await publishScheduleUpdate(context, [staffId]);
  return true;
}

function filterByStatus(bookings: Booking[], status: BookingStatus): Booking[] {
  return bookings.filter((booking) => booking.status === status);
}

function toClassResult(bookings: Booking[]): ClassResult {
  return {
    bookingIds: bookings.map(({ id }) => id),
    unreachedBookingIds: bookings
      .filter(({ customerId }) => customerId === null)
      .map(({ id }) => id),
  };
}
