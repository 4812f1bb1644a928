/** What a correction of a booking's customer details does to the profiles. */
import {
  CONTACT_FIELDS,
  getNameKey,
  type Booking,
  type BookingCustomer,
  type Contact,
} from '@dayline/core';
import {
  selectLinkedBookings,
  updateProfileLink,
} from '../../models/customers/links';
import { deleteProfile, upsertProfile } from '../../models/customers/profiles';
import type { RelatedProfile } from '../../models/customers/related';
import { getOnlyRow } from '../../models/database';
import type { ShopContext } from '../context';
import { indexProfiles, toContact } from './link-contact';
import { linkTeamBooking, listCandidates, saveLink } from './new-booking';

/** How much of a profile came from one booking. */
interface Contribution {
  /** The fields that the booking supplied, and that nobody has edited since. */
  ownFields: (keyof Contact)[];
  /** The profile holds nothing but the booking and `ownFields`. */
  isWholeProfile: boolean;
}

/** Call it under the shop's lock, before `corrected` is written to `booking`. */
export async function relinkBooking(
  context: ShopContext,
  booking: Booking,
  corrected: BookingCustomer,
): Promise<void> {
  const { database, shop } = context;
  const { id: bookingId, customerProfileId: profileId } = booking;
  const before = toContact(booking, shop.countryCode);
  const after = toContact(corrected, shop.countryCode);
  if (CONTACT_FIELDS.every((field) => before[field] === after[field])) return;
  if (!profileId) {
    const link = await linkTeamBooking(context, corrected);
    return updateProfileLink(database, bookingId, link);
  }

  const candidates = await listCandidates(context, after, profileId);
  const otherProfiles = candidates.filter(({ id }) => id !== profileId);
  let profile = getOnlyRow(candidates.filter(({ id }) => id === profileId));
  const { ownFields, isWholeProfile } = await getContribution(
    context,
    booking,
    profile,
  );
  const isSameCustomer = isCustomerOfProfile(profile, before, after);
  if (isWholeProfile) {
    profile = await resetFields(context, profile, ownFields, after.name);
  } else if (isSameCustomer && !profile.blocked) {
    const changedFields = ownFields.filter(
      (field) => before[field] !== after[field],
    );
    profile = await resetFields(context, profile, changedFields, after.name);
  }

  const index = indexProfiles([profile, ...otherProfiles]);
  const match =
    index.findMatch(after) ??
    (isWholeProfile || isSameCustomer ? index.findById(profileId) : undefined);
  const link = await saveLink(context, index, match, after);
  const isMoved = link.customerProfileId !== profileId;
  if (!isMoved) {
    link.suppliedProfileFields = [
      ...new Set([...link.suppliedProfileFields, ...ownFields]),
    ];
  }
  await updateProfileLink(database, bookingId, link);
  if (isMoved && isWholeProfile) {
    await deleteProfile(database, shop.id, profileId);
  }
}

/** A booking under another name can have matched by a wrong email address alone. */
function isCustomerOfProfile(
  profile: Contact,
  before: Contact,
  after: Contact,
): boolean {
  const nameKey = getNameKey(after.name);
  const keepsEmail = before.email === null || before.email === after.email;
  return (
    nameKey === getNameKey(profile.name) ||
    (nameKey === getNameKey(before.name) && keepsEmail)
  );
}

async function getContribution(
  { database, shop }: ShopContext,
  booking: Booking,
  profile: RelatedProfile,
): Promise<Contribution> {
  const contact = toContact(booking, shop.countryCode);
  const bookings = await selectLinkedBookings(database, shop.id, profile.id);
  const { suppliedProfileFields } = getOnlyRow(
    bookings.filter(({ id }) => id === booking.id),
  );
  const ownFields = suppliedProfileFields.filter(
    (field) => profile[field] === contact[field],
  );
  const hasOtherData =
    bookings.length > 1 ||
    profile.notes !== '' ||
    profile.blocked ||
    CONTACT_FIELDS.some(
      (field) => profile[field] && !ownFields.includes(field),
    );
  return { ownFields, isWholeProfile: !hasOtherData };
}

/** Empties `fields`, so that linking can fill them again. The name becomes `correctedName` instead. */
async function resetFields(
  { database, shop }: ShopContext,
  profile: RelatedProfile,
  fields: (keyof Contact)[],
  correctedName: string,
): Promise<RelatedProfile> {
  const resetProfile = {
    ...profile,
    name: fields.includes('name') ? correctedName : profile.name,
    phone: fields.includes('phone') ? null : profile.phone,
    email: fields.includes('email') ? null : profile.email,
  };
  await upsertProfile(database, shop.id, resetProfile);
  return resetProfile;
}
