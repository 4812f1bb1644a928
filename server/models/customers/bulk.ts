/** Reads and writes any number of a shop's profiles in one statement each. */
import type { Contact } from '@dayline/core';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../database';
import { customerAliases, customerProfiles } from '../tables/customers';
import type { StoredProfile } from './profiles';

export type ProfileFields = Omit<StoredProfile, 'createdAt'>;

export interface ProfileAlias extends Contact {
  profileId: string;
}

/** Earliest first. */
export function selectAllProfiles(
  database: Database,
  shopId: string,
): Promise<ProfileFields[]> {
  const { id, name, phone, email, notes, blocked } = customerProfiles;
  return database
    .select({ id, name, phone, email, notes, blocked })
    .from(customerProfiles)
    .where(eq(customerProfiles.shopId, shopId))
    .orderBy(customerProfiles.creationOrder);
}

export function selectAllAliases(
  database: Database,
  shopId: string,
): Promise<ProfileAlias[]> {
  const { profileId, name, phone, email } = customerAliases;
  return database
    .select({ profileId, name, phone, email })
    .from(customerAliases)
    .where(eq(customerAliases.shopId, shopId));
}

export async function insertProfiles(
  database: Database,
  shopId: string,
  profiles: StoredProfile[],
): Promise<void> {
  await database.execute(sql`
    insert into ${customerProfiles}
      (shop_id, id, name, phone, email, notes, blocked, created_at)
    select ${shopId}, *
    from json_to_recordset(${JSON.stringify(profiles)}) as profile (
      id uuid, name text, phone text, email text, notes text, blocked boolean,
      "createdAt" timestamptz
    )
  `);
}

export async function updateProfiles(
  database: Database,
  shopId: string,
  profiles: ProfileFields[],
): Promise<void> {
  await database.execute(sql`
    update ${customerProfiles}
    set phone = profile.phone, email = profile.email,
      notes = profile.notes, blocked = profile.blocked
    from json_to_recordset(${JSON.stringify(profiles)}) as profile (
      id uuid, phone text, email text, notes text, blocked boolean
    )
    where ${customerProfiles.shopId} = ${shopId}
      and ${customerProfiles.id} = profile.id
  `);
}
