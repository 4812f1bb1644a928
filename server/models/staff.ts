import type { CreateStaffMemberRequest, StaffMember } from '@dayline/core';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { getOnlyRow, getOptionalRow, type Database } from './database';
import { definePreparedQuery } from './prepared-query';
import { services, staffMembers, staffServices } from './tables/catalog';

const serviceIdsSubquery = new QueryBuilder()
  .select({ id: services.id })
  .from(staffServices)
  .innerJoin(services, eq(services.id, staffServices.serviceId))
  .where(eq(staffServices.staffId, staffMembers.id))
  .orderBy(services.sortOrder);

const staffMemberColumns = {
  id: staffMembers.id,
  shopId: staffMembers.shopId,
  displayName: staffMembers.displayName,
  title: staffMembers.title,
  bio: staffMembers.bio,
  photoId: staffMembers.photoId,
  serviceIds: sql<string[]>`array${serviceIdsSubquery}`,
  active: staffMembers.active,
};

export async function insertStaffMember(
  database: Database,
  shopId: string,
  { serviceIds = [], ...fields }: CreateStaffMemberRequest,
): Promise<StaffMember> {
  const { id } = await database
    .insert(staffMembers)
    .values({ ...fields, shopId })
    .returning({ id: staffMembers.id })
    .then(getOnlyRow);
  await insertServiceIds(database, shopId, id, serviceIds);
  return selectStaffMember(database, shopId, id);
}

const getStaffQuery = definePreparedQuery((database) =>
  database
    .select(staffMemberColumns)
    .from(staffMembers)
    .where(
      and(
        eq(staffMembers.shopId, sql.placeholder('shopId')),
        isNull(staffMembers.deletedAt),
      ),
    )
    .orderBy(staffMembers.creationOrder)
    .prepare('select_staff'),
);

export function selectStaff(
  database: Database,
  shopId: string,
): Promise<StaffMember[]> {
  return getStaffQuery(database).execute({ shopId });
}

const getStaffMemberQuery = definePreparedQuery((database) =>
  database
    .select(staffMemberColumns)
    .from(staffMembers)
    .where(
      and(
        eq(staffMembers.shopId, sql.placeholder('shopId')),
        eq(staffMembers.id, sql.placeholder('staffId')),
        isNull(staffMembers.deletedAt),
      ),
    )
    .prepare('find_staff_member'),
);

export function findStaffMember(
  database: Database,
  shopId: string,
  staffId: string,
): Promise<StaffMember | undefined> {
  return getStaffMemberQuery(database)
    .execute({ shopId, staffId })
    .then(getOptionalRow);
}

/** Finds a deleted staff member too, since their `clientId` stays taken. */
export function findStaffMemberByClientId(
  database: Database,
  shopId: string,
  clientId: string,
): Promise<StaffMember | undefined> {
  return database
    .select(staffMemberColumns)
    .from(staffMembers)
    .where(
      and(eq(staffMembers.shopId, shopId), eq(staffMembers.clientId, clientId)),
    )
    .then(getOptionalRow);
}

export async function updateStaffMember(
  database: Database,
  { id, shopId, serviceIds, ...fields }: StaffMember,
): Promise<StaffMember> {
  await database
    .update(staffMembers)
    .set(fields)
    .where(eq(staffMembers.id, id));
  await deleteServiceIds(database, id);
  await insertServiceIds(database, shopId, id, serviceIds);
  return selectStaffMember(database, shopId, id);
}

export async function deactivateStaffMember(
  database: Database,
  staffId: string,
): Promise<void> {
  await database
    .update(staffMembers)
    .set({ active: false })
    .where(eq(staffMembers.id, staffId));
}

/** The row stays, so that past bookings keep the name. */
export async function softDeleteStaffMember(
  database: Database,
  { id }: StaffMember,
  deletedAt: string,
): Promise<void> {
  await database
    .update(staffMembers)
    .set({ deletedAt })
    .where(eq(staffMembers.id, id));
  await deleteServiceIds(database, id);
}

function selectStaffMember(
  database: Database,
  shopId: string,
  staffId: string,
): Promise<StaffMember> {
  return getStaffMemberQuery(database)
    .execute({ shopId, staffId })
    .then(getOnlyRow);
}

async function deleteServiceIds(
  database: Database,
  staffId: string,
): Promise<void> {
  await database
    .delete(staffServices)
    .where(eq(staffServices.staffId, staffId));
}

async function insertServiceIds(
  database: Database,
  shopId: string,
  staffId: string,
  serviceIds: string[],
): Promise<void> {
  if (serviceIds.length === 0) return;
  await database
    .insert(staffServices)
    .values(serviceIds.map((serviceId) => ({ shopId, serviceId, staffId })));
}
