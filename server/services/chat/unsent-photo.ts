import type { ServerDependencies } from '../../dependencies';
import { acquireConversationLock } from '../../models/chat/conversation-state';
import {
  deleteUnsentPhoto,
  type MessagePhotoKey,
} from '../../models/chat/message-photos';
import { withTransaction } from '../../models/database';
import { deletePhotoFiles } from '../photos/files';

/** Deletes a chat image and its files, unless a message shows it. */
export async function removeUnsentPhoto(
  dependencies: ServerDependencies,
  key: MessagePhotoKey,
): Promise<void> {
  const photos = await withTransaction(dependencies.pool, async (database) => {
    // A message is inserted under this lock.
    await acquireConversationLock(database, key.conversationId);
    return deleteUnsentPhoto(database, key);
  });
  await deletePhotoFiles(dependencies, photos);
}
