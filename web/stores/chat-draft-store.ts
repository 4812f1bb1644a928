import type { ChatClient, ChatThread, ThreadState } from '@dayline/api-client';
import { createDraftStore } from './draft-stores';

interface ChatDraft {
  shopId: string;
  state: Pick<ThreadState, 'draft' | 'outgoingMessages'>;
}

const useDraftStore = createDraftStore<ChatDraft>('chat-drafts');
const persistedThreads = new WeakSet<ChatThread>();

/** Returns a thread whose draft and unsent texts outlive a reload. */
export function getPersistedThread(
  chatClient: ChatClient,
  shopId: string,
  conversationId: string,
): ChatThread {
  const thread = chatClient.getThread(shopId, conversationId);
  if (persistedThreads.has(thread)) return thread;
  persistedThreads.add(thread);
  thread.store.subscribe((state) =>
    useDraftStore.setState({
      [conversationId]: { shopId, state: toStoredState(state) },
    }),
  );
  return thread;
}

/** Each restored text keeps its `clientId`, and is sent when the socket opens. */
export function restoreThreads(chatClient: ChatClient): void {
  for (const [conversationId, draft] of Object.entries(
    useDraftStore.getState(),
  )) {
    if (!draft) continue;
    const thread = getPersistedThread(chatClient, draft.shopId, conversationId);
    thread.store.setState(draft.state);
    thread.outbox.retryUndeliveredMessages();
  }
}

/** JSON holds neither a photo's file nor an error. */
function toStoredState({
  draft,
  outgoingMessages,
}: ThreadState): ChatDraft['state'] {
  return {
    draft,
    outgoingMessages: outgoingMessages
      .filter(({ photo }) => !photo)
      .map((message) => ({ ...message, error: null })),
  };
}
