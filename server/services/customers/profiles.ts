import {
  ApiError,
  toStoredPhone,
  toTimestamp,
  type CreateCustomerProfileRequest,
  type CustomerProfileDetail,
  type Shop,
  type UpdateCustomerProfileRequest,
} from '@dayline/core';
import { findProfileDetail } from '../../models/customers/figures';
import {
  findProfileIdByClientId,
  findProfileIdByEmail,
  insertProfile,
  upsertProfile,
} from '../../models/customers/profiles';
import type { ShopContext } from '../context';
import { createNotFoundError, requireCustomerProfile } from '../lookups';
import { Creation } from '../results';
import { withShopLock } from '../shop-lock';

export async function getCustomerProfile(
  { database, shop, clock }: ShopContext,
  profileId: string,
): Promise<CustomerProfileDetail> {
  const nowMs = clock.getNowMs();
  const detail = await findProfileDetail(database, shop.id, profileId, nowMs);
  if (!detail) throw createNotFoundError('Customer profile', profileId);
  return detail;
}

export function createCustomerProfile(
  context: ShopContext,
  request: CreateCustomerProfileRequest,
): Promise<Creation<CustomerProfileDetail>> {
  return withShopLock(context, async (context) => {
    const { database, shop, clock } = context;
    const existingId =
      request.clientId &&
      (await findProfileIdByClientId(database, shop.id, request.clientId));
    if (existingId) {
      const existing = await getCustomerProfile(context, existingId);
      return new Creation(existing, { isRepeat: true });
    }

    if (request.email) await requireAvailableEmail(context, request.email);
    const profileId = await insertProfile(database, {
      ...toStoredFields(request, shop),
      shopId: shop.id,
      createdAt: toTimestamp(clock.getNowMs()),
    });
    return new Creation(await getCustomerProfile(context, profileId));
  });
}

export function editCustomerProfile(
  context: ShopContext,
  profileId: string,
  changes: UpdateCustomerProfileRequest,
): Promise<CustomerProfileDetail> {
  return withShopLock(context, async (context) => {
    const { database, shop } = context;
    const profile = await requireCustomerProfile(context, profileId);
    if (changes.email) {
      await requireAvailableEmail(context, changes.email, profileId);
    }
    await upsertProfile(database, shop.id, {
      ...profile,
      ...toStoredFields(changes, shop),
    });
    return getCustomerProfile(context, profileId);
  });
}

/** Throws if `email` belongs to a profile other than that of `profileId`. */
async function requireAvailableEmail(
  { database, shop }: ShopContext,
  email: string,
  profileId?: string,
): Promise<void> {
  const existingId = await findProfileIdByEmail(database, shop.id, email);
  if (existingId && existingId !== profileId) {
    throw new ApiError(
      'email_taken',
      `email belongs to customer profile ${existingId}`,
    );
  }
}

function toStoredFields<Fields extends UpdateCustomerProfileRequest>(
  fields: Fields,
  { countryCode }: Shop,
): Fields {
  return fields.phone
    ? { ...fields, phone: toStoredPhone(fields.phone, countryCode) }
    : fields;
}
