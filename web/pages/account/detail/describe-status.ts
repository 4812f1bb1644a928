import { isOverdue, isUpcoming, type CustomerBooking } from '@dayline/core';

interface StatusContext {
  nowMs: number;
  /** The account's, once it is loaded. */
  email?: string;
  /** The customer has just made the booking. */
  isNew?: boolean;
  /** The customer has just rescheduled it. */
  isMoved?: boolean;
}

interface StatusDescription {
  title: string;
  message: string;
}

export function describeStatus(
  booking: CustomerBooking,
  context: StatusContext,
): StatusDescription {
  const shopName = booking.shop.name;
  switch (booking.status) {
    case 'pending':
      return describeRequest(booking, context);
    case 'confirmed':
      return describeConfirmation(booking, context);
    case 'declined':
      return {
        title: 'Request declined',
        message: `${shopName} couldn't take this booking.`,
      };
    case 'cancelled_by_shop':
      return {
        title: 'Cancelled by the shop',
        message: `${shopName} had to cancel this booking.`,
      };
    case 'cancelled_by_customer':
      return {
        title: 'Booking cancelled',
        message: 'This booking was cancelled at your request.',
      };
    case 'completed':
      return {
        title: 'Visit completed',
        message: `Thanks for visiting ${shopName}.`,
      };
    case 'no_show':
      return {
        title: 'Missed booking',
        message: `${shopName} marked this booking as missed. Message them if that's a mistake.`,
      };
  }
}

function describeRequest(
  booking: CustomerBooking,
  { nowMs, email = 'you', isNew, isMoved }: StatusContext,
): StatusDescription {
  const { shop } = booking;
  if (isOverdue(booking, nowMs)) {
    return {
      title: 'Not confirmed in time',
      message: `${shop.name} hasn't answered this request. Choose another time, or message them.`,
    };
  }
  const message = `It isn't confirmed yet. We'll email ${email} when ${shop.name} answers.`;
  if (isMoved) return { title: 'New time requested', message };
  return { title: isNew ? 'Request sent' : 'Waiting for the shop', message };
}

function describeConfirmation(
  booking: CustomerBooking,
  { nowMs, email = 'you', isNew, isMoved }: StatusContext,
): StatusDescription {
  const shopName = booking.shop.name;
  if (!isUpcoming(booking, nowMs)) {
    return {
      title: 'This booking has passed',
      message: `You can leave a review once ${shopName} marks it as completed.`,
    };
  }
  const receipt = `It's confirmed. We emailed the details to ${email}.`;
  if (isMoved) return { title: 'Your booking was moved', message: receipt };
  return {
    title: "You're booked",
    message: isNew ? receipt : `Your booking at ${shopName} is confirmed.`,
  };
}
