/** Finds or creates the profile of a new booking. Call each function under the shop's lock. */
import {
  extractDigits,
  toTimestamp,
  type BookingCustomer,
  type Contact,
  type CreateBookingRequest,
} from '@dayline/core';
import { hasBookings } from '../../models/bookings/bookings';
import type { ProfileLink } from '../../models/customers/links';
import { upsertProfile } from '../../models/customers/profiles';
import {
  selectRelatedProfiles,
  type RelatedProfile,
} from '../../models/customers/related';
import { getVisibleStaffIds } from '../bookings/visibility';
import type {
  CustomerContext,
  ShopContext,
  ShopScopedContext,
} from '../context';
import type { IndexedProfile, ProfileIndex } from '../customers/profile-index';
import { createNotFoundError } from '../lookups';
import { requireUnblockedProfiles } from './block';
import {
  findVerifiedMatch,
  indexProfiles,
  linkContact,
  toContact,
} from './link-contact';

export async function linkTeamBooking(
  context: ShopContext,
  request: BookingCustomer & Pick<CreateBookingRequest, 'customerProfileId'>,
): Promise<ProfileLink> {
  const { customerProfileId } = request;
  const contact = toContact(request, context.shop.countryCode);
  const index = indexProfiles(
    await listCandidates(context, contact, customerProfileId),
  );
  const match = customerProfileId
    ? await requireNamedProfile(context, index, customerProfileId)
    : index.findMatch(contact);
  return saveLink(context, index, match, contact);
}

/** Refuses a blocked customer. */
export async function linkCustomerBooking(
  context: CustomerContext,
  request: BookingCustomer,
): Promise<ProfileLink> {
  const contact = toContact(request, context.shop.countryCode);
  const profiles = await requireUnblockedProfiles(
    context,
    request.customerPhone,
  );
  const index = indexProfiles(profiles);
  const accountProfile = profiles.find(({ hasAccount }) => hasAccount);
  const match =
    findVerifiedMatch(index, contact) ??
    (accountProfile && index.findById(accountProfile.id));
  return saveLink(context, index, match, contact);
}

/** Lists the profile with `profileId`, and those that `contact` can match. */
export async function listCandidates(
  { database, shop }: ShopContext,
  { phone, email }: Contact,
  profileId: string | undefined,
): Promise<RelatedProfile[]> {
  if (!phone && !email && !profileId) return [];
  return selectRelatedProfiles(database, shop.id, {
    profileIds: profileId ? [profileId] : [],
    phoneDigits: phone ? [extractDigits(phone)] : [],
    email,
  });
}

/** Does `linkContact`, and writes the profile if it is new or changed. */
export async function saveLink(
  { database, shop, clock }: ShopScopedContext,
  index: ProfileIndex,
  match: IndexedProfile | undefined,
  contact: Contact,
): Promise<ProfileLink> {
  const createdAt = toTimestamp(clock.getNowMs());
  const { profile, link } = linkContact(index, match, contact, createdAt);
  if (link.suppliedProfileFields.length > 0) {
    await upsertProfile(database, shop.id, { ...profile, createdAt });
  }
  return link;
}

/** For the staff role, only the profiles of their own bookings exist. */
async function requireNamedProfile(
  { database, shop, membership }: ShopContext,
  index: ProfileIndex,
  customerProfileId: string,
): Promise<IndexedProfile> {
  const profile = index.findById(customerProfileId);
  const staffIds = getVisibleStaffIds(membership);
  const isVisible =
    !staffIds ||
    (await hasBookings(database, shop.id, { customerProfileId, staffIds }));
  if (!profile || !isVisible) {
    throw createNotFoundError('Customer profile', customerProfileId);
  }
  return profile;
}
