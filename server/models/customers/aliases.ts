import type { Booking } from '@dayline/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../database';
import { customerAliases } from '../tables/customers';
import type { StoredProfile } from './profiles';

/** Gives `profileId` the aliases of `duplicate`, and its details as one more. */
export async function mergeAliases(
  database: Database,
  shopId: string,
  profileId: string,
  duplicate: StoredProfile,
): Promise<void> {
  const { name, phone, email } = duplicate;
  await database
    .update(customerAliases)
    .set({ profileId })
    .where(
      and(
        eq(customerAliases.shopId, shopId),
        eq(customerAliases.profileId, duplicate.id),
      ),
    );
  // After an earlier merge an alias can have `email` already, and it is unique among them.
  const unusedEmail = sql`(
    select ${email}::text where not exists (
      select from customer_aliases where shop_id = ${shopId} and email = ${email}
    )
  )`;
  await database
    .insert(customerAliases)
    .values({ shopId, profileId, name, phone, email: unusedEmail });
}

/**
 * Clears `email` from the profiles and aliases of the shops of `accountBookings`,
 * except where it is blocked. A blocked profile that had only the account gets it as an alias.
 */
export async function clearAccountEmail(
  database: Database,
  email: string,
  accountBookings: Pick<Booking, 'shopId' | 'customerProfileId'>[],
): Promise<void> {
  if (accountBookings.length === 0) return;
  const shopIds = sql.param([
    ...new Set(accountBookings.map(({ shopId }) => shopId)),
  ]);
  const profileIds = sql.param([
    ...new Set(accountBookings.map((booking) => booking.customerProfileId)),
  ]);
  await database.execute(sql`
    with cleared_profiles as (
      update customer_profiles set email = null
      where shop_id = any(${shopIds}) and email = ${email} and not blocked
    )
    update customer_aliases as alias set email = null
    where shop_id = any(${shopIds}) and email = ${email} and not (
      select blocked from customer_profiles
      where shop_id = alias.shop_id and id = alias.profile_id
    )
  `);
  await database.execute(sql`
    insert into customer_aliases (shop_id, profile_id, name, email)
    select shop_id, id, name, ${email}
    from customer_profiles as profile
    where shop_id = any(${shopIds}) and id = any(${profileIds}) and blocked
      and not exists (
        select from customer_profiles where shop_id = profile.shop_id and email = ${email}
      )
    on conflict do nothing
  `);
}
