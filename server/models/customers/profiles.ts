import type { CustomerProfile } from '@dayline/core';
import { and, eq, sql } from 'drizzle-orm';
import { getOnlyRow, getOptionalRow, type Database } from '../database';
import { createPlaceholders, definePreparedQuery } from '../prepared-query';
import { customerAliases, customerProfiles } from '../tables/customers';

export const profileColumns = {
  id: customerProfiles.id,
  name: customerProfiles.name,
  phone: customerProfiles.phone,
  email: customerProfiles.email,
  notes: customerProfiles.notes,
  blocked: customerProfiles.blocked,
  createdAt: customerProfiles.createdAt,
};

/** A profile without the figures of its bookings. */
export type StoredProfile = Pick<CustomerProfile, keyof typeof profileColumns>;

const getProfileQuery = definePreparedQuery((database) =>
  database
    .select(profileColumns)
    .from(customerProfiles)
    .where(
      and(
        eq(customerProfiles.shopId, sql.placeholder('shopId')),
        eq(customerProfiles.id, sql.placeholder('profileId')),
      ),
    )
    .prepare('find_customer_profile'),
);

export function findProfile(
  database: Database,
  shopId: string,
  profileId: string,
): Promise<StoredProfile | undefined> {
  return getProfileQuery(database)
    .execute({ shopId, profileId })
    .then(getOptionalRow);
}

export async function findProfileIdByClientId(
  database: Database,
  shopId: string,
  clientId: string,
): Promise<string | undefined> {
  const row = await database
    .select({ id: customerProfiles.id })
    .from(customerProfiles)
    .where(
      and(
        eq(customerProfiles.shopId, shopId),
        eq(customerProfiles.clientId, clientId),
      ),
    )
    .then(getOptionalRow);
  return row?.id;
}

/** Finds the profile that has `email` itself or in an alias. */
export async function findProfileIdByEmail(
  database: Database,
  shopId: string,
  email: string,
): Promise<string | undefined> {
  const aliasMatches = database
    .select({ id: customerAliases.profileId })
    .from(customerAliases)
    .where(
      and(eq(customerAliases.shopId, shopId), eq(customerAliases.email, email)),
    );
  const row = await database
    .select({ id: customerProfiles.id })
    .from(customerProfiles)
    .where(
      and(
        eq(customerProfiles.shopId, shopId),
        eq(customerProfiles.email, email),
      ),
    )
    .union(aliasMatches)
    .then(getOptionalRow);
  return row?.id;
}

/** Returns the id of the new profile. */
export async function insertProfile(
  database: Database,
  profile: typeof customerProfiles.$inferInsert,
): Promise<string> {
  const { id } = await database
    .insert(customerProfiles)
    .values(profile)
    .returning({ id: customerProfiles.id })
    .then(getOnlyRow);
  return id;
}

const getUpsertQuery = definePreparedQuery((database) =>
  database
    .insert(customerProfiles)
    .values(
      createPlaceholders([
        'shopId',
        'id',
        'name',
        'phone',
        'email',
        'notes',
        'blocked',
        'createdAt',
      ]),
    )
    .onConflictDoUpdate({
      target: [customerProfiles.shopId, customerProfiles.id],
      set: {
        name: sql`excluded.name`,
        phone: sql`excluded.phone`,
        email: sql`excluded.email`,
        notes: sql`excluded.notes`,
        blocked: sql`excluded.blocked`,
        createdAt: sql`least(${customerProfiles.createdAt}, excluded.created_at)`,
      },
    })
    .prepare('upsert_profile'),
);

/** An existing profile keeps the earlier `createdAt`. */
export async function upsertProfile(
  database: Database,
  shopId: string,
  profile: StoredProfile,
): Promise<void> {
  await getUpsertQuery(database).execute({ ...profile, shopId });
}

/** Also deletes its aliases. No booking may name it. */
export async function deleteProfile(
  database: Database,
  shopId: string,
  profileId: string,
): Promise<void> {
  await database
    .delete(customerProfiles)
    .where(
      and(
        eq(customerProfiles.shopId, shopId),
        eq(customerProfiles.id, profileId),
      ),
    );
}
