/** What a client holds of one conversation, and the pure updates of it. */
import type { ChatSide, Message, MessagePage } from '@dayline/core';
import type { UploadFile } from '../upload';

export interface MessageContent {
  text: string;
  /** `previewUri` shows the image until the server has it. */
  photo?: { previewUri: string; file: UploadFile };
}

/** A message that the server has not acknowledged. */
export interface OutgoingMessage extends MessageContent {
  clientId: string;
  /** When the user last pressed Send or Retry. */
  queuedAtMs: number;
  /** Why sending failed; null while it is in progress. */
  error: Error | null;
}

export interface ThreadState {
  /** Whether the latest page has arrived. */
  isLoaded: boolean;
  /** Why the last load or catch-up failed. */
  loadError: Error | null;
  /** Oldest first. */
  messages: Message[];
  /** In the order of writing. They follow `messages`. */
  outgoingMessages: OutgoingMessage[];
  olderPage: 'none' | 'available' | 'loading' | 'failed';
  readAtBySide: MessagePage['readAtBySide'];
  /** The composer's text, which outlives the screen. */
  draft: string;
}

export const INITIAL_THREAD_STATE: ThreadState = {
  isLoaded: false,
  loadError: null,
  messages: [],
  outgoingMessages: [],
  olderPage: 'none',
  readAtBySide: { customer: null, shop: null },
  draft: '',
};

/** Adds each of `newMessages` once, and drops the outgoing messages that they acknowledge. */
export function addMessages(
  state: ThreadState,
  newMessages: Message[],
): ThreadState {
  const messageById = new Map(
    [...state.messages, ...newMessages].map((message) => [message.id, message]),
  );
  const clientIds = new Set(newMessages.map(({ clientId }) => clientId));
  return {
    ...state,
    messages: [...messageById.values()].sort(
      (first, second) =>
        Date.parse(first.createdAt) - Date.parse(second.createdAt),
    ),
    outgoingMessages: state.outgoingMessages.filter(
      ({ clientId }) => !clientIds.has(clientId),
    ),
  };
}

/** A read position only advances, since a response can be older than a frame. */
export function advanceReadAt(
  state: ThreadState,
  side: ChatSide,
  readAt: string | null,
): ThreadState {
  if (readAt === null || hasRead(state, side, readAt)) return state;
  return { ...state, readAtBySide: { ...state.readAtBySide, [side]: readAt } };
}

export function addPage(
  state: ThreadState,
  { items, readAtBySide }: MessagePage,
): ThreadState {
  let nextState = addMessages(state, items);
  nextState = advanceReadAt(nextState, 'customer', readAtBySide.customer);
  return advanceReadAt(nextState, 'shop', readAtBySide.shop);
}

/** Tells whether `side` has read the message of `createdAt`. */
export function hasRead(
  { readAtBySide }: Pick<ThreadState, 'readAtBySide'>,
  side: ChatSide,
  createdAt: string,
): boolean {
  const readAt = readAtBySide[side];
  return readAt !== null && createdAt <= readAt;
}
