import {
  ApiError,
  hasErrorCode,
  isRefusal,
  MS_PER_MINUTE,
  type SendMessageRequest,
} from '@dayline/core';
import type { StoreApi } from 'zustand/vanilla';
import { NetworkError, REQUEST_TIMEOUT_MS } from '../http-client';
import type { ThreadContext } from './chat-thread';
import type {
  MessageContent,
  OutgoingMessage,
  ThreadState,
} from './thread-state';

/** An older message, such as "Come in now", may no longer be true, so only the user retries it. */
export const AUTOMATIC_RETRY_WINDOW_MS = 15 * MS_PER_MINUTE;

/** Sends a thread's outgoing messages one at a time, so that they arrive in the order of writing. */
export class Outbox {
  private readonly context: ThreadContext;
  private readonly store: StoreApi<ThreadState>;
  private isFlushing = false;

  constructor(context: ThreadContext, store: StoreApi<ThreadState>) {
    this.context = context;
    this.store = store;
  }

  sendMessage(content: MessageContent): void {
    const clientId = this.context.createClientId();
    this.updateMessages((messages) => [
      ...messages,
      { ...content, clientId, queuedAtMs: Date.now(), error: null },
    ]);
    void this.flushMessages();
  }

  retryMessage(clientId: string): void {
    this.updateMessages((messages) =>
      messages.map((message) =>
        message.clientId === clientId
          ? { ...message, queuedAtMs: Date.now(), error: null }
          : message,
      ),
    );
    void this.flushMessages();
  }

  /** Retries the recent messages that failed for lack of a connection. */
  retryUndeliveredMessages(): void {
    const windowStartMs = Date.now() - AUTOMATIC_RETRY_WINDOW_MS;
    this.setError(
      null,
      ({ error, queuedAtMs }) =>
        !isRefusal(error) && queuedAtMs > windowStartMs,
    );
    void this.flushMessages();
  }

  discardMessage(clientId: string): void {
    this.updateMessages((messages) =>
      messages.filter((message) => message.clientId !== clientId),
    );
  }

  /** Calls `listener` whenever a message is added. Returns the unsubscribe function. */
  subscribeToNewMessages(listener: () => void): () => void {
    return this.store.subscribe(({ outgoingMessages }, previousState) => {
      if (outgoingMessages.length > previousState.outgoingMessages.length)
        listener();
    });
  }

  private async flushMessages(): Promise<void> {
    const message = this.store
      .getState()
      .outgoingMessages.find(({ error }) => error === null);
    if (!message || this.isFlushing) return;

    this.isFlushing = true;
    await this.deliverMessage(message).catch((error: Error) =>
      // Without a connection, each later message would wait out its own timeout.
      this.setError(error, (other) =>
        isMessageSpecific(error)
          ? other.clientId === message.clientId
          : !other.error,
      ),
    );
    this.isFlushing = false;
    await this.flushMessages();
  }

  private async deliverMessage({
    clientId,
    text,
    photo,
  }: OutgoingMessage): Promise<void> {
    const { api, shopId, conversationId, side } = this.context;
    const upload = {
      clientId,
      kind: 'message',
      targetId: conversationId,
    } as const;
    const storedPhoto =
      photo && (await api.uploadMessagePhoto(shopId, upload, photo.file));
    await this.sendUntilAcknowledged({
      conversationId,
      side,
      clientId,
      text,
      photoId: storedPhoto?.id,
    });
  }

  /** Sends `request` on each connection. Resolves once it is no longer outgoing: acknowledged, found by a catch-up, or erased. */
  private sendUntilAcknowledged(request: SendMessageRequest): Promise<void> {
    const { connection } = this.context;
    const { clientId } = request;
    if (!this.isOutgoing(clientId)) return Promise.resolve();

    const sendRequest = (): void =>
      connection.sendFrame({ type: 'message.send', data: request });
    const cleanups: (() => void)[] = [];
    return new Promise<void>((resolve, reject) => {
      const timer = setTimeout(() => {
        reject(new NetworkError(`Message ${clientId} was not acknowledged`));
        connection.checkConnection();
      }, REQUEST_TIMEOUT_MS);
      cleanups.push(
        () => clearTimeout(timer),
        this.store.subscribe(() => {
          if (!this.isOutgoing(clientId)) resolve();
        }),
        connection.subscribe((event) => {
          if (event.type === 'connected') sendRequest();
          if (event.type === 'error' && event.data.clientId === clientId) {
            reject(new ApiError(event.data.code, event.data.message));
          }
        }),
      );
      sendRequest();
    }).finally(() => cleanups.forEach((cleanup) => cleanup()));
  }

  private isOutgoing(clientId: string): boolean {
    return this.store
      .getState()
      .outgoingMessages.some((message) => message.clientId === clientId);
  }

  private setError(
    error: Error | null,
    isAffected: (message: OutgoingMessage) => boolean,
  ): void {
    this.updateMessages((messages) =>
      messages.map((message) =>
        isAffected(message) ? { ...message, error } : message,
      ),
    );
  }

  private updateMessages(
    update: (messages: OutgoingMessage[]) => OutgoingMessage[],
  ): void {
    this.store.setState(({ outgoingMessages }) => ({
      outgoingMessages: update(outgoingMessages),
    }));
  }
}

/** Tells whether other messages can still be sent after `error`. */
function isMessageSpecific(error: Error): boolean {
  return isRefusal(error) || hasErrorCode(error, 'storage_unavailable');
}
