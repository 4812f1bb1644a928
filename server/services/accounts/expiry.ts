import { toTimestamp } from '@dayline/core';
import type { ServerDependencies } from '../../dependencies';
import {
  deleteIdleSessions,
  SESSION_IDLE_TIMEOUT_MS,
} from '../../models/accounts/sessions';
import { deleteExpiredSignInCodes } from '../../models/accounts/sign-in-codes';

/** They no longer work, but a code holds an email address and a session its device token. */
export async function removeExpiredCredentials({
  database,
  clock,
}: ServerDependencies): Promise<void> {
  const nowMs = clock.getNowMs();
  await deleteExpiredSignInCodes(database, toTimestamp(nowMs));
  await deleteIdleSessions(
    database,
    toTimestamp(nowMs - SESSION_IDLE_TIMEOUT_MS),
  );
}
