import { describeEvent } from './describe-event';

function describeTestEvent(eventFields, bookingFields = {}) {
  const event = {
    fromStatus: 'confirmed',
    toStatus: 'confirmed',
    fromStartAt: null,
    toStartAt: null,
    actorId: 'owner-id',
    actorName: 'Maya',
    ...eventFields,
  };
  const booking = {
    source: 'customer',
    customerId: 'customer-id',
    ...bookingFields,
  };
  return describeEvent(event, booking, (startAt) => `<${startAt}>`);
}

it.each([
  ['customer', 'pending', 'Requested online'],
  ['customer', 'confirmed', 'Booked online'],
  ['shop', 'confirmed', 'Booked by Maya'],
])('words a creation by the %s as %s', (source, toStatus, expectedTitle) => {
  expect(describeTestEvent({ fromStatus: null, toStatus }, { source })).toEqual(
    {
      title: expectedTitle,
    },
  );
});

it('gives the old and the new start of a reschedule', () => {
  expect(describeTestEvent({ fromStartAt: 'old', toStartAt: 'new' })).toEqual({
    title: 'Rescheduled by Maya',
    detail: 'From: <old>\nTo: <new>',
  });
});

it('gives no starts for a reschedule that kept the start', () => {
  expect(describeTestEvent({ fromStartAt: 'same', toStartAt: 'same' })).toEqual(
    {
      title: 'Service or staff changed by Maya',
    },
  );
});

it('names both staff members of a move that kept the start', () => {
  const event = {
    fromStartAt: 'same',
    toStartAt: 'same',
    fromStaffName: 'Imani',
    toStaffName: 'Theo',
  };

  expect(describeTestEvent(event)).toEqual({
    title: 'Moved from Imani to Theo',
    detail: 'Changed by Maya',
  });
});

it('names both staff members of a move to another start', () => {
  const event = {
    fromStartAt: 'old',
    toStartAt: 'new',
    fromStaffName: 'Imani',
    toStaffName: 'Theo',
  };

  expect(describeTestEvent(event).detail).toBe(
    'From: <old>\nTo: <new>\nMoved from Imani to Theo',
  );
});

it('names the team member who recorded a customer’s cancellation', () => {
  expect(describeTestEvent({ toStatus: 'cancelled_by_customer' })).toEqual({
    title: 'Cancelled by the customer',
    detail: 'Recorded by Maya',
  });
});

it('names nobody else when the customer cancelled online', () => {
  const event = { toStatus: 'cancelled_by_customer', actorId: 'customer-id' };

  expect(describeTestEvent(event)).toEqual({
    title: 'Cancelled by the customer',
  });
});

it('omits an actor who has no name', () => {
  expect(describeTestEvent({ toStatus: 'completed', actorName: null })).toEqual(
    {
      title: 'Marked completed',
    },
  );
});
