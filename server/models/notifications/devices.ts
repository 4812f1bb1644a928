import type { Device } from '@dayline/core';
import { and, eq, gt, or, sql } from 'drizzle-orm';
import { acquireAdvisoryLock, type Database } from '../database';
import { definePreparedQuery } from '../prepared-query';
import { deviceTokens, sessions } from '../tables/accounts';

type SessionDevice = typeof deviceTokens.$inferSelect;

export interface UserDevice extends SessionDevice {
  userId: string;
}

const deviceColumns = {
  token: deviceTokens.token,
  platform: deviceTokens.platform,
};

/** Replaces the session's previous device, and takes the token from any session that holds it. */
export async function upsertDevice(
  transaction: Database,
  device: SessionDevice,
): Promise<void> {
  // ON CONFLICT handles only one of the two unique columns.
  await acquireAdvisoryLock(transaction, 'device-registration');
  await transaction
    .delete(deviceTokens)
    .where(
      or(
        eq(deviceTokens.sessionTokenHash, device.sessionTokenHash),
        eq(deviceTokens.token, device.token),
      ),
    );
  await transaction.insert(deviceTokens).values(device);
}

export function selectDevicesBySession(
  database: Database,
  sessionTokenHash: string,
): Promise<Device[]> {
  return database
    .select(deviceColumns)
    .from(deviceTokens)
    .where(eq(deviceTokens.sessionTokenHash, sessionTokenHash));
}

const getDevicesQuery = definePreparedQuery((database) =>
  database
    .select({
      ...deviceColumns,
      sessionTokenHash: sessions.tokenHash,
      userId: sessions.userId,
    })
    .from(deviceTokens)
    .innerJoin(sessions, eq(sessions.tokenHash, deviceTokens.sessionTokenHash))
    .where(
      and(
        sql`${sessions.userId} = any(${sql.placeholder('userIds')})`,
        gt(sessions.lastUsedAt, sql.placeholder('usedAfter')),
      ),
    )
    .prepare('select_devices_by_users'),
);

/** Selects the devices of the sessions of `userIds` that were last used after `usedAfter`. */
export function selectDevicesByUsers(
  database: Database,
  userIds: string[],
  usedAfter: string,
): Promise<UserDevice[]> {
  return getDevicesQuery(database).execute({ userIds, usedAfter });
}

export async function deleteDeviceBySession(
  database: Database,
  sessionTokenHash: string,
): Promise<void> {
  await database
    .delete(deviceTokens)
    .where(eq(deviceTokens.sessionTokenHash, sessionTokenHash));
}

export async function deleteDeviceByToken(
  database: Database,
  token: string,
): Promise<void> {
  await database.delete(deviceTokens).where(eq(deviceTokens.token, token));
}
