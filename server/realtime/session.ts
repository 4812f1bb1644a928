import { ApiError, type User } from '@dayline/core';
import type { Logger } from 'pino';
import type { ServerDependencies } from '../dependencies';
import { identifyCaller } from '../services/access';

export interface SocketSession {
  token: string;
  tokenHash: string;
  user: User;
  /** Adds the `requestId` of the upgrade and the `userId` to each line. */
  logger: Logger;
}

export async function requireSession(
  dependencies: ServerDependencies,
  token: string,
): Promise<SocketSession> {
  const caller = await identifyCaller(dependencies, token, null);
  if (!caller) {
    throw new ApiError(
      'unauthenticated',
      'The token parameter holds no valid session token',
    );
  }
  const { tokenHash, user } = caller;
  return { token, tokenHash, user, logger: dependencies.logger };
}
