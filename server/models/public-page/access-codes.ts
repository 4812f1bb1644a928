import type { AccessCode } from '@dayline/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { getOnlyRow, getOptionalRow, type Database } from '../database';
import { accessCodes } from '../tables/shops';

const accessCodeColumns = {
  id: accessCodes.id,
  shopId: accessCodes.shopId,
  code: accessCodes.code,
  label: accessCodes.label,
  active: accessCodes.active,
  uses: accessCodes.uses,
};

export function insertAccessCode(
  database: Database,
  accessCode: typeof accessCodes.$inferInsert,
): Promise<AccessCode> {
  return database
    .insert(accessCodes)
    .values(accessCode)
    .returning(accessCodeColumns)
    .then(getOnlyRow);
}

export function selectAccessCodes(
  database: Database,
  shopId: string,
): Promise<AccessCode[]> {
  return database
    .select(accessCodeColumns)
    .from(accessCodes)
    .where(eq(accessCodes.shopId, shopId))
    .orderBy(accessCodes.creationOrder);
}

export function findAccessCode(
  database: Database,
  shopId: string,
  accessCodeId: string,
): Promise<AccessCode | undefined> {
  return findMatch(database, shopId, eq(accessCodes.id, accessCodeId));
}

export function findAccessCodeByClientId(
  database: Database,
  shopId: string,
  clientId: string,
): Promise<AccessCode | undefined> {
  return findMatch(database, shopId, eq(accessCodes.clientId, clientId));
}

/** Finds a deactivated access code too. */
export function findAccessCodeByCode(
  database: Database,
  shopId: string,
  code: string,
): Promise<AccessCode | undefined> {
  return findMatch(database, shopId, eq(accessCodes.code, code));
}

/** Leaves `uses` as it is, since customers raise it without the shop's lock. */
export function updateAccessCode(
  database: Database,
  { id, code, label, active }: AccessCode,
): Promise<AccessCode> {
  return database
    .update(accessCodes)
    .set({ code, label, active })
    .where(eq(accessCodes.id, id))
    .returning(accessCodeColumns)
    .then(getOnlyRow);
}

export async function incrementAccessCodeUses(
  database: Database,
  accessCodeId: string,
): Promise<void> {
  await database
    .update(accessCodes)
    .set({ uses: sql`${accessCodes.uses} + 1` })
    .where(eq(accessCodes.id, accessCodeId));
}

function findMatch(
  database: Database,
  shopId: string,
  condition: SQL,
): Promise<AccessCode | undefined> {
  return database
    .select(accessCodeColumns)
    .from(accessCodes)
    .where(and(eq(accessCodes.shopId, shopId), condition))
    .then(getOptionalRow);
}
