import { ApiError, toSinglePage, type Device, type List } from '@dayline/core';
import { acquireSessionLock } from '../../models/accounts/sessions';
import { withTransaction } from '../../models/database';
import {
  deleteDeviceBySession,
  selectDevicesBySession,
  upsertDevice,
} from '../../models/notifications/devices';
import type { UserContext } from '../context';

export function registerDevice(
  { pool, tokenHash }: UserContext,
  device: Device,
): Promise<void> {
  return withTransaction(pool, async (database) => {
    if (!(await acquireSessionLock(database, tokenHash))) {
      throw new ApiError(
        'unauthenticated',
        'The session of the bearer token has ended',
      );
    }
    await upsertDevice(database, { ...device, sessionTokenHash: tokenHash });
  });
}

export async function listDevices({
  database,
  tokenHash,
}: UserContext): Promise<List<Device>> {
  return toSinglePage(await selectDevicesBySession(database, tokenHash));
}

export function removeDevice({
  database,
  tokenHash,
}: UserContext): Promise<void> {
  return deleteDeviceBySession(database, tokenHash);
}
