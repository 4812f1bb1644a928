import type { CreateDayOffRequest, DayOff } from '@dayline/core';
import { and, eq } from 'drizzle-orm';
import { getOnlyRow, getOptionalRow, type Database } from '../database';
import { daysOff } from '../tables/schedules';

const dayOffColumns = {
  id: daysOff.id,
  shopId: daysOff.shopId,
  staffId: daysOff.staffId,
  startDate: daysOff.startDate,
  endDate: daysOff.endDate,
  label: daysOff.label,
};

export function insertDayOff(
  database: Database,
  shopId: string,
  fields: CreateDayOffRequest,
): Promise<DayOff> {
  return database
    .insert(daysOff)
    .values({ ...fields, shopId })
    .returning(dayOffColumns)
    .then(getOnlyRow);
}

export function selectDaysOff(
  database: Database,
  shopId: string,
): Promise<DayOff[]> {
  return database
    .select(dayOffColumns)
    .from(daysOff)
    .where(eq(daysOff.shopId, shopId))
    .orderBy(daysOff.startDate, daysOff.endDate, daysOff.id);
}

export function findDayOff(
  database: Database,
  shopId: string,
  dayOffId: string,
): Promise<DayOff | undefined> {
  return database
    .select(dayOffColumns)
    .from(daysOff)
    .where(and(eq(daysOff.shopId, shopId), eq(daysOff.id, dayOffId)))
    .then(getOptionalRow);
}

export function findDayOffByClientId(
  database: Database,
  shopId: string,
  clientId: string,
): Promise<DayOff | undefined> {
  return database
    .select(dayOffColumns)
    .from(daysOff)
    .where(and(eq(daysOff.shopId, shopId), eq(daysOff.clientId, clientId)))
    .then(getOptionalRow);
}

export function updateDayOff(
  database: Database,
  dayOff: DayOff,
): Promise<DayOff> {
  return database
    .update(daysOff)
    .set(dayOff)
    .where(eq(daysOff.id, dayOff.id))
    .returning(dayOffColumns)
    .then(getOnlyRow);
}

export async function deleteDayOff(
  database: Database,
  dayOffId: string,
): Promise<void> {
  await database.delete(daysOff).where(eq(daysOff.id, dayOffId));
}

export async function deleteDaysOffByStaff(
  database: Database,
  shopId: string,
  staffId: string,
): Promise<void> {
  await database
    .delete(daysOff)
    .where(and(eq(daysOff.shopId, shopId), eq(daysOff.staffId, staffId)));
}
