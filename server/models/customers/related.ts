/** The few profiles that one booking can concern. */
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../database';
import { definePreparedQuery, hideFromPlanner } from '../prepared-query';
import { customerProfiles } from '../tables/customers';
import type { ProfileAlias } from './bulk';
import { profileColumns, type StoredProfile } from './profiles';

export interface RelatedProfile extends StoredProfile {
  aliases: ProfileAlias[];
  /** One of its bookings has the `customerId` of the query. */
  hasAccount: boolean;
}

/** A profile is related if it, or one of its aliases or bookings, has any of these. */
interface ProfileKeys {
  profileIds?: string[];
  email?: string | null;
  phoneDigits?: string[];
  customerId?: string;
}

const getRelatedQuery = definePreparedQuery((database) => {
  const shopId = sql.placeholder('shopId');
  const email = hideFromPlanner('email', 'text');
  const phoneDigits = sql`any(${hideFromPlanner('phoneDigits', 'text[]')})`;
  const accountProfileIds = sql`
    select customer_profile_id from bookings
    where shop_id = ${shopId} and customer_id = ${hideFromPlanner('customerId', 'uuid')}`;
  const relatedIds = sql`${hideFromPlanner('profileIds', 'uuid[]')} || array(
    select id from customer_profiles where shop_id = ${shopId} and email = ${email}
    union all
    select id from customer_profiles where shop_id = ${shopId} and phone_digits = ${phoneDigits}
    union all
    select profile_id from customer_aliases where shop_id = ${shopId} and email = ${email}
    union all
    select profile_id from customer_aliases where shop_id = ${shopId} and phone_digits = ${phoneDigits}
    union all ${accountProfileIds}
  )`;
  return database
    .select({
      ...profileColumns,
      aliases: sql<ProfileAlias[]>`array_to_json(array(
        select json_build_object('profileId', profile_id, 'name', name, 'phone', phone, 'email', email)
        from customer_aliases
        where shop_id = ${shopId} and profile_id = customer_profiles.id
      ))`,
      hasAccount: sql<boolean>`id = any(array(${accountProfileIds})) is true`,
    })
    .from(customerProfiles)
    .where(
      and(
        eq(customerProfiles.shopId, shopId),
        sql`${customerProfiles.id} = any(${relatedIds})`,
      ),
    )
    .orderBy(customerProfiles.creationOrder)
    .prepare('select_related_profiles');
});

/** Earliest first. */
export function selectRelatedProfiles(
  database: Database,
  shopId: string,
  { profileIds, email, phoneDigits, customerId }: ProfileKeys,
): Promise<RelatedProfile[]> {
  return getRelatedQuery(database).execute({
    shopId,
    profileIds,
    email,
    phoneDigits,
    customerId,
  });
}
