import {
  cancelClassSchema,
  classKeySchema,
  getCancelledClassLabel,
  isActiveStatus,
  messageClassSchema,
  parseRequest,
  SCHEDULED_STATUSES,
} from '@dayline/core';
import { addEvent, getPlacement } from '../bookings';
import { getRow } from '../rows';

function listAttendees(shop, { serviceId, staffId, startAt }) {
  return shop.bookings.filter(
    (booking) =>
      booking.serviceId === serviceId &&
      booking.staffId === staffId &&
      booking.startAt === startAt &&
      SCHEDULED_STATUSES.includes(booking.status),
  );
}

function changeStatus(shop, booking, changes) {
  const fromStatus = booking.status;
  Object.assign(booking, changes);
  addEvent(shop, booking, { fromStatus });
}

function toClassResult(bookings) {
  return {
    bookingIds: bookings.map(({ id }) => id),
    unreachedBookingIds: bookings
      .filter(({ customerId }) => !customerId)
      .map(({ id }) => id),
  };
}

export const classRoutes = {
  'POST /shops/:id/classes/complete': ({ shop, body }) => {
    const bookings = listAttendees(
      shop,
      parseRequest(classKeySchema, body),
    ).filter(({ status }) => status === 'confirmed');
    for (const booking of bookings) {
      changeStatus(shop, booking, { status: 'completed' });
    }
    return toClassResult(bookings);
  },

  'POST /shops/:id/classes/cancel': ({ shop, body }) => {
    const request = parseRequest(cancelClassSchema, body);
    const { serviceId, staffId, startAt, reason, blockTime = true } = request;
    const bookings = listAttendees(shop, request).filter(({ status }) =>
      isActiveStatus(status),
    );
    for (const booking of bookings) {
      const status =
        booking.status === 'pending' ? 'declined' : 'cancelled_by_shop';
      changeStatus(shop, booking, { status, statusReason: reason });
    }
    if (blockTime) {
      const service = getRow(shop.services, serviceId);
      const { endAt } = getPlacement(shop, service, staffId, startAt);
      const label = getCancelledClassLabel(service.name);
      shop.addTimeBlock({ staffId, startAt, endAt, label });
    }
    return toClassResult(bookings);
  },

  'POST /shops/:id/classes/message': ({ shop, body }) => {
    const { clientId, text, ...classKey } = parseRequest(
      messageClassSchema,
      body,
    );
    const bookings = listAttendees(shop, classKey);
    for (const booking of bookings.filter(({ customerId }) => customerId)) {
      shop.getConversation(booking).receiveMessage({ clientId, text });
    }
    return toClassResult(bookings);
  },
};
