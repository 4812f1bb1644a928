import {
  ApiError,
  MS_PER_DAY,
  type MessagePhoto,
  type UploadMessagePhotoRequest,
} from '@dayline/core';
import {
  findOpenWindow,
  upsertWindow,
} from '../../models/accounts/rate-limits';
import { hasConversation } from '../../models/chat/conversation-state';
import {
  findMessagePhotoByClientId,
  insertMessagePhoto,
  toMessagePhoto,
  type NewMessagePhoto,
  type StoredMessagePhoto,
} from '../../models/chat/message-photos';
import { acquireAdvisoryLock } from '../../models/database';
import { withAdvisoryLocks } from '../../models/database/locks';
import { insertJobs } from '../../models/notifications/jobs';
import { getShopLockName } from '../../models/shops';
import { requireMembership, requireUser } from '../access';
import type { RequestContext, UserContext } from '../context';
import { createNotFoundError } from '../lookups';
import { storeUpload } from '../photos/upload';
import { Creation } from '../results';
import { requireOpenConversation, requireParticipant } from './participants';

/** Chat images of one user, in all their conversations, in the 24 hours from the first. */
export const MAX_DAILY_PHOTO_COUNT = 50;

const UNSENT_PHOTO_LIFETIME_MS = MS_PER_DAY;

/** Admits the shop's members, and the customers who have a conversation with it. */
export async function requireUploadAccess(
  context: RequestContext,
): Promise<void> {
  const { database, user, shopId } = requireUser(context);
  if (shopId && (await hasConversation(database, shopId, user.id))) return;
  requireMembership(context, 'staff');
}

export async function uploadMessagePhoto(
  context: UserContext,
  request: UploadMessagePhotoRequest,
  file: Buffer,
): Promise<Creation<MessagePhoto>> {
  const conversationId = request.targetId;
  // Two participants can choose the same value.
  const clientId = request.clientId && `${context.user.id}:${request.clientId}`;
  const { conversation } = await requireParticipant(context, {
    conversationId,
  });
  if (conversation.shopId !== context.shopId) {
    throw createNotFoundError('Conversation', conversationId);
  }
  // Deleting the shop lists the files to delete under this lock.
  const lockName = getShopLockName(conversation.shopId);
  return storeUpload(context, file, (image) =>
    withAdvisoryLocks(context.pool, [lockName], (database) => {
      const newPhoto = { ...image, conversationId, clientId };
      return createMessagePhoto({ ...context, database }, newPhoto);
    }),
  );
}

async function createMessagePhoto(
  context: UserContext,
  newPhoto: NewMessagePhoto,
): Promise<Creation<MessagePhoto>> {
  const { database } = context;
  const { conversationId, clientId } = newPhoto;
  const { conversation } = await requireParticipant(context, {
    conversationId,
  });
  const { shopId } = conversation;
  const existing =
    clientId &&
    (await findMessagePhotoByClientId(database, conversationId, clientId));
  if (existing) {
    await scheduleRemoval(context, existing);
    return new Creation(toMessagePhoto(existing, shopId), { isRepeat: true });
  }

  requireOpenConversation(conversation);
  await consumeDailyLimit(context);
  const photo = await insertMessagePhoto(database, newPhoto);
  await scheduleRemoval(context, photo);
  return new Creation(toMessagePhoto(photo, shopId));
}

/** A second call postpones the job, since a message follows each upload. */
function scheduleRemoval(
  { database }: UserContext,
  { id: photoId, targetId: conversationId }: StoredMessagePhoto,
): Promise<void> {
  return insertJobs(database, [
    {
      task: 'remove_unsent_photo',
      payload: { conversationId, photoId },
      delayMs: UNSENT_PHOTO_LIFETIME_MS,
      key: `unsent_photo:${photoId}`,
    },
  ]);
}

/** Counts in the upload's transaction, so an upload that fails does not count. */
async function consumeDailyLimit({
  database,
  clock,
  user,
}: UserContext): Promise<void> {
  const key = `message_photos_per_user:${user.id}`;
  // The shop's lock does not cover the user's uploads to another shop.
  await acquireAdvisoryLock(database, key);
  const nowMs = clock.getNowMs();
  const { count = 0, endMs = nowMs + MS_PER_DAY } =
    (await findOpenWindow(database, key, nowMs)) ?? {};
  if (count >= MAX_DAILY_PHOTO_COUNT) {
    throw new ApiError(
      'daily_photo_limit_reached',
      `kind message is at its limit of ${MAX_DAILY_PHOTO_COUNT} photos per user per day`,
      { retryAfterSeconds: Math.ceil((endMs - nowMs) / 1000) },
    );
  }
  await upsertWindow(database, key, { count: count + 1, endMs });
}
