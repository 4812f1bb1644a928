import {
  timestampSchema,
  type MessagePage,
  type MessageQuery,
} from '@dayline/core';
import { z } from 'zod';
import { selectMessages, toMessage } from '../../models/chat/messages';
import type { UserContext } from '../context';
import { decodeCursor, loadPage } from '../paging';
import { requireParticipant } from './participants';

/** It holds the direction, so that a request needs no other parameter beside its cursor. */
const sortKeySchema = z.tuple([z.enum(['before', 'after']), timestampSchema]);

interface PageBounds extends Pick<MessageQuery, 'before' | 'after'> {
  /** The bound at which the page starts. */
  direction: 'before' | 'after';
}

export async function listMessages(
  context: UserContext,
  conversationId: string,
  query: MessageQuery,
): Promise<MessagePage> {
  const { conversation } = await requireParticipant(context, {
    conversationId,
  });
  const { direction, before, after } = getPageBounds(query);
  const { items: rows, nextCursor } = await loadPage(query, {
    sortKeySchema,
    selectItems: ({ limit }) =>
      selectMessages(context.database, conversationId, {
        order: direction === 'after' ? 'asc' : 'desc',
        limit,
        before,
        after,
      }),
    getSortKey: ({ message }) => [direction, message.createdAt],
  });

  const items = rows.map((row) => toMessage(row, conversation.shopId));
  if (direction === 'before') items.reverse();
  return { items, nextCursor, readAtBySide: conversation.readAtBySide };
}

/** A cursor replaces the bound of its direction. */
function getPageBounds({ before, after, cursor }: MessageQuery): PageBounds {
  if (!cursor) return { direction: after ? 'after' : 'before', before, after };
  const [direction, createdAt] = decodeCursor(cursor, sortKeySchema);
  return { direction, before, after, [direction]: createdAt };
}
