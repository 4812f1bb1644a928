import type { CreateServiceRequest, Service } from '@dayline/core';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { getOnlyRow, getOptionalRow, type Database } from './database';
import { definePreparedQuery } from './prepared-query';
import { updateSortOrder } from './sort-order';
import { services, staffMembers, staffServices } from './tables/catalog';

const staffIdsSubquery = new QueryBuilder()
  .select({ id: staffMembers.id })
  .from(staffServices)
  .innerJoin(staffMembers, eq(staffMembers.id, staffServices.staffId))
  .where(eq(staffServices.serviceId, services.id))
  .orderBy(staffMembers.creationOrder);

export const serviceColumns = {
  id: services.id,
  shopId: services.shopId,
  name: services.name,
  description: services.description,
  priceMinor: services.priceMinor,
  durationMin: services.durationMin,
  capacity: services.capacity,
  bufferMin: services.bufferMin,
  staffIds: sql<string[]>`array${staffIdsSubquery}`,
  startTimes: services.startTimes,
  sortOrder: services.sortOrder,
  active: services.active,
  deletedAt: services.deletedAt,
};

/** Inserts the service after the shop's other services. */
export async function insertService(
  database: Database,
  shopId: string,
  { staffIds, ...fields }: CreateServiceRequest,
): Promise<Service> {
  const sortOrder = sql`(
    select coalesce(max(${services.sortOrder}) + 1, 0) from ${services}
    where ${services.shopId} = ${shopId}
  )`;
  const { id } = await database
    .insert(services)
    .values({ ...fields, shopId, sortOrder })
    .returning({ id: services.id })
    .then(getOnlyRow);
  await insertStaffIds(database, shopId, id, staffIds);
  return selectService(database, shopId, id);
}

const getServicesQuery = definePreparedQuery((database) =>
  database
    .select(serviceColumns)
    .from(services)
    .where(
      and(
        eq(services.shopId, sql.placeholder('shopId')),
        isNull(services.deletedAt),
      ),
    )
    .orderBy(services.sortOrder)
    .prepare('select_services'),
);

export function selectServices(
  database: Database,
  shopId: string,
): Promise<Service[]> {
  return getServicesQuery(database).execute({ shopId });
}

export const isRequestedService = and(
  eq(services.shopId, sql.placeholder('shopId')),
  eq(services.id, sql.placeholder('serviceId')),
  isNull(services.deletedAt),
);

const getServiceQuery = definePreparedQuery((database) =>
  database
    .select(serviceColumns)
    .from(services)
    .where(isRequestedService)
    .prepare('find_service'),
);

export function findService(
  database: Database,
  shopId: string,
  serviceId: string,
): Promise<Service | undefined> {
  return getServiceQuery(database)
    .execute({ shopId, serviceId })
    .then(getOptionalRow);
}

/** Finds a deleted service too, since its `clientId` stays taken. */
export function findServiceByClientId(
  database: Database,
  shopId: string,
  clientId: string,
): Promise<Service | undefined> {
  return database
    .select(serviceColumns)
    .from(services)
    .where(and(eq(services.shopId, shopId), eq(services.clientId, clientId)))
    .then(getOptionalRow);
}

export async function updateService(
  database: Database,
  { id, shopId, staffIds, ...fields }: Service,
): Promise<Service> {
  await database.update(services).set(fields).where(eq(services.id, id));
  await deleteStaffIds(database, id);
  await insertStaffIds(database, shopId, id, staffIds);
  return selectService(database, shopId, id);
}

export function updateServiceOrder(
  database: Database,
  orderedServices: Service[],
): Promise<void> {
  return updateSortOrder(database, services, orderedServices);
}

/** The row stays for the bookings that reference it. */
export async function softDeleteService(
  database: Database,
  { id }: Service,
  deletedAt: string,
): Promise<void> {
  await database.update(services).set({ deletedAt }).where(eq(services.id, id));
  await deleteStaffIds(database, id);
}

function selectService(
  database: Database,
  shopId: string,
  serviceId: string,
): Promise<Service> {
  return getServiceQuery(database)
    .execute({ shopId, serviceId })
    .then(getOnlyRow);
}

async function deleteStaffIds(
  database: Database,
  serviceId: string,
): Promise<void> {
  await database
    .delete(staffServices)
    .where(eq(staffServices.serviceId, serviceId));
}

async function insertStaffIds(
  database: Database,
  shopId: string,
  serviceId: string,
  staffIds: string[],
): Promise<void> {
  if (staffIds.length === 0) return;
  await database
    .insert(staffServices)
    .values(staffIds.map((staffId) => ({ shopId, serviceId, staffId })));
}
