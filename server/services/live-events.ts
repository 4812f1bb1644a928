/** Turns an event into a frame and its recipients, as the database has them at that moment. */
import { canActForStaff, type ServerFrame } from '@dayline/core';
import type { ServerDependencies } from '../dependencies';
import { findConversationState } from '../models/chat/conversation-state';
import { findMessage, toMessage } from '../models/chat/messages';
import type { Database } from '../models/database';
import {
  openEventConnection,
  type BookingUpdatedEvent,
  type ChatEvent,
  type LiveEvent,
  type ScheduleUpdatedEvent,
} from '../models/live-events';
import { selectMemberships } from '../models/memberships';
import { hasSession } from './access';

/** The sockets of this process. */
export interface Subscribers {
  isEmpty(): boolean;
  listTokenHashes(userId: string): string[];
  sendFrame(userIds: string[], frame: ServerFrame): void;
  closeSession(userId: string, tokenHash: string): void;
}

export interface Subscription {
  /** Delivers events one at a time, in commit order. Rejects on a lost connection, a failed delivery or an abort. */
  deliverEvents(subscribers: Subscribers): Promise<void>;
  close(): Promise<void>;
}

interface Audience {
  shopId: string;
  /** Selects the members who may act for one of these; null selects every member. */
  staffIds: string[] | null;
  customerIds?: string[];
}

export async function subscribeToLiveEvents(
  { pool }: ServerDependencies,
  signal: AbortSignal,
): Promise<Subscription> {
  // Deliveries query this connection too, since requests can occupy the whole pool.
  const { database, events, close } = await openEventConnection(pool, signal);
  return {
    async deliverEvents(subscribers) {
      for await (const event of events) {
        if (subscribers.isEmpty()) continue;
        await deliverEvent(database, subscribers, event);
      }
    },
    close,
  };
}

function deliverEvent(
  database: Database,
  subscribers: Subscribers,
  event: LiveEvent,
): Promise<void> {
  switch (event.type) {
    case 'booking.updated':
      return deliverBookingEvent(database, subscribers, event);
    case 'schedule.updated':
      return deliverScheduleEvent(database, subscribers, event);
    case 'message.new':
    case 'message.read':
      return deliverChatEvent(database, subscribers, event);
    case 'session.ended':
      return closeEndedSessions(database, subscribers, event.userId);
  }
}

async function deliverBookingEvent(
  database: Database,
  subscribers: Subscribers,
  event: BookingUpdatedEvent,
): Promise<void> {
  const { type, shopId, bookingId } = event;
  const userIds = await listRecipientIds(database, event);
  subscribers.sendFrame(userIds, { type, data: { shopId, bookingId } });
}

async function deliverScheduleEvent(
  database: Database,
  subscribers: Subscribers,
  event: ScheduleUpdatedEvent,
): Promise<void> {
  const { type, shopId } = event;
  const userIds = await listRecipientIds(database, event);
  subscribers.sendFrame(userIds, { type, data: { shopId } });
}

async function deliverChatEvent(
  database: Database,
  subscribers: Subscribers,
  event: ChatEvent,
): Promise<void> {
  const { conversationId, messageId } = event;
  const row = await findMessage(database, messageId);
  const conversation = await findConversationState(database, conversationId);
  // The shop can have been deleted since the event.
  if (!row || !conversation) return;

  const { shopId, staffId, customerId } = conversation;
  const message = toMessage(row, shopId);
  const userIds = await listRecipientIds(database, {
    shopId,
    staffIds: [staffId],
    customerIds: customerId ? [customerId] : [],
  });
  if (event.type === 'message.read') {
    const { type, userId, side } = event;
    const receipt = { conversationId, readAt: message.createdAt, userId, side };
    subscribers.sendFrame(userIds, { type, data: receipt });
  } else {
    subscribers.sendFrame(
      event.isRepeat
        ? userIds.filter((id) => id === message.senderId)
        : userIds,
      { type: event.type, data: message },
    );
  }
}

async function closeEndedSessions(
  database: Database,
  subscribers: Subscribers,
  userId: string,
): Promise<void> {
  for (const tokenHash of subscribers.listTokenHashes(userId)) {
    if (await hasSession(database, tokenHash)) continue;
    subscribers.closeSession(userId, tokenHash);
  }
}

async function listRecipientIds(
  database: Database,
  { shopId, staffIds, customerIds = [] }: Audience,
): Promise<string[]> {
  const memberships = await selectMemberships(database, shopId);
  const memberIds = memberships
    .filter(
      (member) =>
        !staffIds || staffIds.some((id) => canActForStaff(member, id)),
    )
    .map(({ userId }) => userId);
  return [...new Set([...memberIds, ...customerIds])];
}
