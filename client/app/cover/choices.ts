import {
  listCoverOptions,
  type Booking,
  type CoverProposal,
  type GroupChoice,
} from '@dayline/core';
import { listUnreachable } from '../classes/scheduled-class';

export interface CoverChoice extends GroupChoice {
  /** The group's first booking, which stands for it. */
  booking: Booking;
}

/** The manager's choice for the group of `bookingId`. */
export interface ChoiceEdit {
  bookingId: string;
  staffId: string | null;
}

/** Applies `edits` to the proposal in order. An edit that a newer proposal no longer allows is ignored. */
export function listChoices(
  { groups, assignments }: CoverProposal,
  edits: ChoiceEdit[],
): CoverChoice[] {
  const staffIdByBookingId = new Map(
    assignments.map(({ bookingId, staffId }) => [bookingId, staffId]),
  );
  const choices = groups.flatMap((group) => {
    const [booking] = group.bookings;
    if (!booking) return [];
    const staffId = staffIdByBookingId.get(booking.id) ?? null;
    return { group, booking, staffId };
  });
  for (const { bookingId, staffId } of edits) {
    const choice = choices.find(({ group }) =>
      group.bookings.some(({ id }) => id === bookingId),
    );
    if (!choice) continue;
    if (!staffId || listCoverOptions(choice.group, choices).includes(staffId)) {
      choice.staffId = staffId;
    }
  }
  return choices;
}

export function listBookings(choices: GroupChoice[]): Booking[] {
  return choices.flatMap(({ group }) => group.bookings);
}

export function listCoveredBookings(choices: GroupChoice[]): Booking[] {
  return listBookings(choices.filter(({ staffId }) => staffId !== null));
}

/** Lists one of `bookings` for each customer who gets no email. */
export function listUnreachableCustomers(bookings: Booking[]): Booking[] {
  const bookingByCustomer = new Map(
    listUnreachable(bookings).map((booking) => [
      booking.customerProfileId ?? booking.id,
      booking,
    ]),
  );
  return [...bookingByCustomer.values()];
}
