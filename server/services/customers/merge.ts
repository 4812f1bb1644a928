import {
  createFieldError,
  type CustomerProfileDetail,
  type MergeCustomerProfilesRequest,
} from '@dayline/core';
import { mergeAliases } from '../../models/customers/aliases';
import { mergeProfileLinks } from '../../models/customers/links';
import { deleteProfile, upsertProfile } from '../../models/customers/profiles';
import { publishLiveEvents } from '../../models/live-events';
import { createUpdateEvent } from '../bookings/changes';
import type { ShopContext } from '../context';
import { requireCustomerProfile } from '../lookups';
import { withShopLock } from '../shop-lock';
import { getCustomerProfile } from './profiles';

export function mergeCustomerProfiles(
  context: ShopContext,
  profileId: string,
  { duplicateId }: MergeCustomerProfilesRequest,
): Promise<CustomerProfileDetail> {
  return withShopLock(context, async (context) => {
    await recordMerge(context, profileId, duplicateId);
    return getCustomerProfile(context, profileId);
  });
}

/** Each booking keeps its own details and account. */
async function recordMerge(
  context: ShopContext,
  profileId: string,
  duplicateId: string,
): Promise<void> {
  const { database, shop } = context;
  const profile = await requireCustomerProfile(context, profileId);
  const duplicate = await requireCustomerProfile(context, duplicateId);
  if (duplicate.id === profile.id) {
    throw createFieldError(
      'duplicateId',
      `duplicateId "${duplicateId}": must differ from the id in the path`,
    );
  }

  const bookings = await mergeProfileLinks(
    database,
    shop.id,
    profileId,
    duplicateId,
  );
  await mergeAliases(database, shop.id, profileId, duplicate);
  await deleteProfile(database, shop.id, duplicateId);
  await upsertProfile(database, shop.id, {
    ...profile,
    phone: profile.phone ?? duplicate.phone,
    email: profile.email ?? duplicate.email,
    notes: joinNotes(profile.notes, duplicate.notes),
    blocked: profile.blocked || duplicate.blocked,
    createdAt: duplicate.createdAt,
  });
  await publishLiveEvents(
    database,
    bookings.map((after) => ({
      ...createUpdateEvent({ before: null, after }),
      customerIds: [],
    })),
  );
}

function joinNotes(...notes: string[]): string {
  return [...new Set(notes)].filter(Boolean).join('\n\n');
}
