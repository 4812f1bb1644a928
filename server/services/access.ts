/** Who is calling and what they may reach. Every route passes through here. */
import { createHash } from 'node:crypto';
import {
  ApiError,
  canActForStaff,
  hasMinimumRole,
  MS_PER_MINUTE,
  toTimestamp,
  type Member,
  type Role,
} from '@dayline/core';
import type { ServerDependencies } from '../dependencies';
import {
  findCaller,
  SESSION_IDLE_TIMEOUT_DAYS,
  SESSION_IDLE_TIMEOUT_MS,
  updateSessionUse,
  type Caller,
} from '../models/accounts/sessions';
import type { Database } from '../models/database';
import type { RequestContext, ShopContext, UserContext } from './context';

/** `lastUsedAt` is written at most this often, so that a read stays a read. */
const SESSION_USE_RESOLUTION_MS = 60 * MS_PER_MINUTE;

export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

/** Resolves `token` to its user and, if they belong to `shopId`, their membership. */
export async function identifyCaller(
  { database, clock }: ServerDependencies,
  token: string,
  shopId: string | null,
): Promise<Caller | null> {
  const caller = await findCaller(database, hashSecret(token), shopId);
  if (!caller) return null;

  const nowMs = clock.getNowMs();
  const idleMs = nowMs - Date.parse(caller.lastUsedAt);
  if (idleMs >= SESSION_IDLE_TIMEOUT_MS) return null;
  if (idleMs >= SESSION_USE_RESOLUTION_MS) {
    await updateSessionUse(database, caller.tokenHash, toTimestamp(nowMs));
  }
  return caller;
}

export async function hasSession(
  database: Database,
  tokenHash: string,
): Promise<boolean> {
  return (await findCaller(database, tokenHash, null)) !== undefined;
}

export function requireUser(context: RequestContext): UserContext {
  if (!context.caller) {
    throw new ApiError(
      'unauthenticated',
      `The bearer token in the Authorization header is missing, unknown or unused for ${SESSION_IDLE_TIMEOUT_DAYS} days`,
    );
  }
  const { user, tokenHash } = context.caller;
  return { ...context, user, tokenHash };
}

export function requireMembership(
  context: RequestContext,
  minimumRole: Role,
): ShopContext {
  const userContext = requireUser(context);
  const { shop, membership } = context.caller ?? {};
  if (!shop || !membership) {
    throw new ApiError(
      'forbidden',
      `User ${userContext.user.id} is not a member of the shop in shopId`,
    );
  }
  requireRole(membership, minimumRole);
  return { ...userContext, shop, membership };
}

export function requireRole(member: Member, minimumRole: Role): void {
  if (!hasMinimumRole(member, minimumRole)) {
    throw new ApiError(
      'forbidden',
      `Role ${member.role} is below the required role ${minimumRole}`,
    );
  }
}

export function requireStaffAccess(member: Member, staffId: string): void {
  if (!canActForStaff(member, staffId)) {
    throw new ApiError(
      'forbidden',
      `Role ${member.role} may not act for staffId ${staffId}`,
    );
  }
}
