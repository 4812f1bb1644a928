/** What a correction of a booking's customer details does to the profiles. */
import {
  CONTACT_FIELDS,
  type Booking,
  type BookingCustomer,
  type Contact,
} from '@dayline/core';
import {
  appendSuppliedField,
  selectLinkedBookings,
  updateProfileLink,
} from '../../models/customers/links';
import {
  deleteProfile,
  upsertProfile,
  type RelatedProfile,
} from '../../models/customers/related';
import { getOnlyRow } from '../../models/database';
import type { ShopContext } from '../context';
import { recordMerge } from '../customers/merge';
import { indexProfiles, toContact } from './link-contact';
import { linkTeamBooking, listCandidates, saveLink } from './new-booking';
import { isSamePerson } from './same-person';

/** How much of a profile depends on one booking. */
interface Dependence {
  /** The fields whose values the booking supplied, and which no other booking repeats. */
  ownFields: (keyof Contact)[];
  /** The booking created the profile and is its only one. */
  isOnlySource: boolean;
  /** The team has added nothing to such a profile. */
  isDisposable: boolean;
}

/** Call it under the shop's lock, before `corrected` is written to `booking`. */
export async function relinkBooking(
  context: ShopContext,
  booking: Booking,
  corrected: BookingCustomer,
): Promise<void> {
  const { database, shop } = context;
  const { id: bookingId, customerProfileId } = booking;
  const before = toContact(booking, shop.countryCode);
  const after = toContact(corrected, shop.countryCode);
  if (CONTACT_FIELDS.every((field) => before[field] === after[field])) return;
  if (!customerProfileId) {
    const link = await linkTeamBooking(context, corrected);
    return updateProfileLink(database, bookingId, link);
  }

  const candidates = await listCandidates(context, after, customerProfileId);
  const profile = getOnlyRow(
    candidates.filter(({ id }) => id === customerProfileId),
  );
  const { ownFields, isOnlySource, isDisposable } = await detachBooking(
    context,
    bookingId,
    profile,
  );
  const followsBooking = isDisposable || isSamePerson(before, after);
  // A block keeps a value that the booking drops. Another person takes only what was typed for them.
  const withdrawnFields = ownFields.filter((field) =>
    followsBooking
      ? after[field] !== null || !profile.blocked
      : after[field] === before[field] && !isOnlySource,
  );
  const remaining = withdrawFields(profile, withdrawnFields, after.name);
  await upsertProfile(database, shop.id, remaining);

  const others = candidates.filter((candidate) => candidate !== profile);
  const index = indexProfiles([remaining, ...others]);
  const match =
    index.findMatch(after) ??
    (followsBooking ? index.findById(profile.id) : undefined);
  const link = await saveLink(context, index, match, after);
  const isMoved = link.customerProfileId !== profile.id;
  if (!isMoved) {
    link.suppliedProfileFields = [
      ...new Set([...link.suppliedProfileFields, ...ownFields]),
    ];
  }
  await updateProfileLink(database, bookingId, link);

  if (isMoved && isDisposable) {
    await deleteProfile(database, shop.id, profile.id);
  } else if (isMoved && isOnlySource && followsBooking) {
    await recordMerge(context, link.customerProfileId, profile.id);
  }
}

/** Where another booking repeats a value that `bookingId` supplied, that booking becomes its source. */
async function detachBooking(
  { database, shop }: ShopContext,
  bookingId: string,
  profile: RelatedProfile,
): Promise<Dependence> {
  const bookings = await selectLinkedBookings(database, shop.id, profile.id);
  const filledFields = CONTACT_FIELDS.filter((field) => profile[field]);
  const ownFields: (keyof Contact)[] = [];
  for (const field of filledFields) {
    const holders = bookings.filter(
      (booking) =>
        toContact(booking, shop.countryCode)[field] === profile[field],
    );
    const source = holders.find(({ id }) => id === bookingId);
    if (!source?.suppliedProfileFields.includes(field)) continue;

    const nextSource = holders.find((booking) => booking !== source);
    if (nextSource) await appendSuppliedField(database, nextSource.id, field);
    else ownFields.push(field);
  }
  const isOnlySource = bookings.length === 1 && ownFields.includes('name');
  const hasTeamData =
    profile.notes !== '' ||
    profile.blocked ||
    ownFields.length < filledFields.length;
  return {
    ownFields,
    isOnlySource,
    isDisposable: isOnlySource && !hasTeamData,
  };
}

/** Empties `fields`, except that the name becomes `correctedName`. */
function withdrawFields(
  profile: RelatedProfile,
  fields: (keyof Contact)[],
  correctedName: string,
): RelatedProfile {
  return {
    ...profile,
    name: fields.includes('name') ? correctedName : profile.name,
    phone: fields.includes('phone') ? null : profile.phone,
    email: fields.includes('email') ? null : profile.email,
  };
}
