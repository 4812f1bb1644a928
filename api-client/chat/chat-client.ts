import type { ChatSide } from '@dayline/core';
import type { LiveConnection } from '../live-connection';
import type { ConversationsApi } from '../resources/conversations';
import type { PhotosApi } from '../resources/photos';
import { ChatThread } from './chat-thread';

export interface ChatOptions {
  api: ConversationsApi & PhotosApi;
  connection: LiveConnection;
  side: ChatSide;
  createClientId: () => string;
}

/** Holds each thread that was opened, so that its draft and unsent messages outlive its screen. */
export class ChatClient {
  private readonly options: ChatOptions;
  private readonly threadById = new Map<string, ChatThread>();

  constructor(options: ChatOptions) {
    this.options = options;
    options.connection.subscribe((event) => {
      for (const thread of this.threadById.values()) thread.handleEvent(event);
    });
  }

  getThread(shopId: string, conversationId: string): ChatThread {
    const thread =
      this.threadById.get(conversationId) ??
      new ChatThread({ ...this.options, shopId, conversationId });
    this.threadById.set(conversationId, thread);
    return thread;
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
}
