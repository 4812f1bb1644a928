import type { ChatSide } from '@dayline/core';
import { NetworkError } from '../http-client';
import type { LiveConnection } from '../live-connection';
import type { ConversationsApi } from '../resources/conversations';
import type { PhotosApi } from '../resources/photos';
import { ChatThread } from './chat-thread';
import type { ThreadState } from './thread-state';

export interface ChatOptions {
  api: ConversationsApi & PhotosApi;
  connection: LiveConnection;
  side: ChatSide;
  createClientId: () => string;
}

/** What was typed in a conversation and has not reached the server. It is valid JSON, so it holds no photo. */
export interface ChatDraft {
  shopId: string;
  conversationId: string;
  /** The composer's text. */
  text: string;
  unsentMessages: { clientId: string; text: string; queuedAtMs: number }[];
}

/** Holds each thread that was opened, so that its draft and unsent messages outlive its screen. */
export class ChatClient {
  private readonly options: ChatOptions;
  private readonly threadById = new Map<string, ChatThread>();
  private readonly draftListeners: ((draft: ChatDraft) => void)[] = [];

  constructor(options: ChatOptions) {
    this.options = options;
    options.connection.subscribe((event) => {
      for (const thread of this.threadById.values()) thread.handleEvent(event);
    });
  }

  getThread(shopId: string, conversationId: string): ChatThread {
    return (
      this.threadById.get(conversationId) ??
      this.addThread(shopId, conversationId)
    );
  }

  /** Calls `listener` whenever a thread's draft changes, also when it is sent or erased. */
  subscribeToDrafts(listener: (draft: ChatDraft) => void): void {
    this.draftListeners.push(listener);
  }

  /** Each unsent message keeps its `clientId`, and is retried like one that timed out. */
  restoreDraft(draft: ChatDraft): void {
    const thread = this.getThread(draft.shopId, draft.conversationId);
    thread.store.setState({
      draft: draft.text,
      outgoingMessages: draft.unsentMessages.map((message) => ({
        ...message,
        error: new NetworkError(
          `Message ${message.clientId} was not acknowledged before the restart`,
        ),
      })),
    });
    thread.outbox.retryUndeliveredMessages();
  }

  /** Each thread loads its messages again when it is next viewed. */
  unloadThreads(): void {
    for (const thread of this.threadById.values()) thread.unloadMessages();
  }

  /** Erases the threads of `shopId`, or of every shop if it is omitted. */
  eraseThreads(shopId?: string): void {
    for (const [conversationId, thread] of this.threadById) {
      if (shopId !== undefined && thread.context.shopId !== shopId) continue;
      thread.eraseMessages();
      this.threadById.delete(conversationId);
    }
  }

  private addThread(shopId: string, conversationId: string): ChatThread {
    const thread = new ChatThread({ ...this.options, shopId, conversationId });
    thread.store.subscribe((state, previousState) => {
      const isUnchanged =
        state.draft === previousState.draft &&
        state.outgoingMessages === previousState.outgoingMessages;
      if (isUnchanged) return;
      const draft = toChatDraft(shopId, conversationId, state);
      for (const listener of this.draftListeners) listener(draft);
    });
    this.threadById.set(conversationId, thread);
    return thread;
  }
}

function toChatDraft(
  shopId: string,
  conversationId: string,
  { draft, outgoingMessages }: ThreadState,
): ChatDraft {
  const unsentMessages = outgoingMessages
    .filter(({ photo }) => !photo)
    .map(({ clientId, text, queuedAtMs }) => ({ clientId, text, queuedAtMs }));
  return { shopId, conversationId, text: draft, unsentMessages };
}
