import { ApiError, type User } from '@dayline/core';
import type { ServerDependencies } from '../dependencies';
import { identifyCaller } from '../services/access';

export interface SocketSession {
  token: string;
  tokenHash: string;
  user: User;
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
  return { token, tokenHash: caller.tokenHash, user: caller.user };
}
