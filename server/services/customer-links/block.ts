import {
  ApiError,
  extractDigits,
  formatPhone,
  toDialString,
} from '@dayline/core';
import {
  selectRelatedProfiles,
  type RelatedProfile,
} from '../../models/customers/related';
import type { ShopScopedContext, UserContext } from '../context';

/**
 * Returns the profiles that have the caller's account, their email address or
 * `phone`, and refuses the caller if one is blocked. The error does not say why.
 */
export async function requireUnblockedProfiles(
  { database, shop, user }: ShopScopedContext & UserContext,
  phone: string | null | undefined,
): Promise<RelatedProfile[]> {
  const profiles = await selectRelatedProfiles(database, shop.id, {
    customerId: user.id,
    email: user.email,
    phoneDigits: phone ? listDigitForms(phone, shop.countryCode) : [],
  });
  if (profiles.some(({ blocked }) => blocked)) {
    throw new ApiError(
      'booking_not_allowed',
      `Shop ${shop.id} does not take this booking online; please contact the shop`,
    );
  }
  return profiles;
}

/** A profile's number stays as typed if it has an extension, or if the shop had no `countryCode`. */
function listDigitForms(phone: string, countryCode: string | null): string[] {
  return [
    phone,
    toDialString(phone, countryCode),
    formatPhone(phone, countryCode),
  ].map(extractDigits);
}
