/** Who takes part in a conversation. For anyone else it does not exist. */
import {
  ApiError,
  canActForStaff,
  type ChatSide,
  type Membership,
  type User,
} from '@dayline/core';
import type { ServerDependencies } from '../../dependencies';
import {
  acquireConversationLock,
  findConversationState,
  type ConversationState,
} from '../../models/chat/conversation-state';
import { withTransaction, type Database } from '../../models/database';
import { findMembershipByUser } from '../../models/memberships';
import { requireUserLock } from '../accounts/user-lock';
import { createNotFoundError } from '../lookups';

/** The first parameter of a use case that a socket calls, for which there is no HTTP request. */
export interface ChatContext extends ServerDependencies {
  user: User;
}

interface ParticipantRequest {
  conversationId: string;
  side?: ChatSide;
}

export interface Participant {
  conversation: ConversationState;
  side: ChatSide;
  /** Set on side `shop` only. */
  membership?: Membership;
}

/** With no `side`, a user who is on both sides is the customer. */
export async function findParticipant(
  database: Database,
  userId: string,
  { conversationId, side }: ParticipantRequest,
): Promise<Participant | undefined> {
  const conversation = await findConversationState(database, conversationId);
  if (!conversation) return undefined;
  const { shopId, customerId, staffId } = conversation;
  if (side !== 'shop' && customerId === userId) {
    return { conversation, side: 'customer' };
  }
  if (side === 'customer') return undefined;

  const membership = await findMembershipByUser(database, shopId, userId);
  return membership && canActForStaff(membership, staffId)
    ? { conversation, side: 'shop', membership }
    : undefined;
}

export async function requireParticipant(
  { database, user }: ChatContext,
  request: ParticipantRequest,
): Promise<Participant> {
  const participant = await findParticipant(database, user.id, request);
  if (!participant) {
    throw createNotFoundError('Conversation', request.conversationId);
  }
  return participant;
}

export function requireOpenConversation({
  id,
  customerId,
}: ConversationState): void {
  if (customerId === null) {
    throw new ApiError(
      'booking_not_allowed',
      `Conversation ${id} is closed: its customerId is null`,
    );
  }
}

/**
 * Runs `work` in one transaction that holds the conversation's row lock, with
 * the participant as they are under that lock. It takes no shop lock, so chat
 * does not queue behind bookings. Every transaction locks in the order shop,
 * user, conversation, so `work` must not take one of the first two.
 */
export function withConversationLock(
  context: ChatContext,
  request: ParticipantRequest,
  work: (lockedContext: ChatContext, participant: Participant) => Promise<void>,
): Promise<void> {
  return withTransaction(context.pool, async (database) => {
    await requireUserLock(database, context.user.id);
    await acquireConversationLock(database, request.conversationId);
    const lockedContext = { ...context, database };
    await work(lockedContext, await requireParticipant(lockedContext, request));
  });
}
