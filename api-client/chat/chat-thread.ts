import {
  hasErrorCode,
  INTEGER_BOUNDS,
  isRefusal,
  toTimestamp,
  type MessagePage,
  type MessageQuery,
} from '@dayline/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ConnectionEvent } from '../live-connection';
import { getRecoveryDelayMs } from '../recovery';
import type { ChatOptions } from './chat-client';
import { Outbox } from './outbox';
import {
  addMessages,
  addPage,
  advanceReadAt,
  hasRead,
  INITIAL_THREAD_STATE,
  type ThreadState,
} from './thread-state';

export interface ThreadContext extends ChatOptions {
  shopId: string;
  conversationId: string;
}

/** Keeps one conversation in `store`: pages over REST, new messages and read receipts from the socket. */
export class ChatThread {
  readonly store: StoreApi<ThreadState> = createStore(
    () => INITIAL_THREAD_STATE,
  );
  readonly outbox: Outbox;
  readonly context: ThreadContext;
  private viewerCount = 0;
  /**
   * The last `createdAt` up to which nothing is missing. Only REST advances it,
   * because a frame can arrive ahead of messages that a closed socket missed.
   */
  private caughtUpAt: string | undefined;
  /** Loads run in turn, so that each starts from the result of the previous one. */
  private lastLoad: Promise<void> = Promise.resolve();
  private retryTimer?: ReturnType<typeof setTimeout>;
  /** Undefined while loads succeed. */
  private firstFailureMs: number | undefined;

  constructor(context: ThreadContext) {
    this.context = context;
    this.outbox = new Outbox(context, this.store);
  }

  /** Loads the thread, and again after each reconnect, until the returned function is called. */
  startViewing(): () => void {
    this.viewerCount += 1;
    void this.loadNewMessages();
    return () => {
      this.viewerCount -= 1;
      if (this.viewerCount === 0) clearTimeout(this.retryTimer);
    };
  }

  loadNewMessages(): Promise<void> {
    this.lastLoad = this.lastLoad.then(() =>
      this.catchUp().then(
        () => {
          this.firstFailureMs = undefined;
        },
        (error: Error) => this.handleLoadError(error),
      ),
    );
    return this.lastLoad;
  }

  async loadOlderPage(): Promise<void> {
    const { messages, olderPage } = this.store.getState();
    if (olderPage === 'none' || olderPage === 'loading') return;
    this.store.setState({ olderPage: 'loading' });
    try {
      const page = await this.loadPage({ before: messages[0]?.createdAt });
      this.store.setState({
        olderPage: page.nextCursor ? 'available' : 'none',
      });
    } catch {
      this.store.setState({ olderPage: 'failed' });
    }
  }

  /** Reports the other side's messages as read, later ones too, until the returned function is called. */
  startReading(): () => void {
    this.markRead();
    const cleanups = [
      this.store.subscribe(({ messages }, previousState) => {
        if (messages !== previousState.messages) this.markRead();
      }),
      this.context.connection.subscribe(({ type }) => {
        if (type === 'connected') this.markRead();
      }),
    ];
    return () => cleanups.forEach((cleanup) => cleanup());
  }

  setDraft(draft: string): void {
    this.store.setState({ draft });
  }

  sendDraft(): void {
    this.outbox.sendMessage({ text: this.store.getState().draft.trim() });
    this.setDraft('');
  }

  eraseMessages(): void {
    this.caughtUpAt = undefined;
    this.store.setState(INITIAL_THREAD_STATE);
  }

  /** Unlike `eraseMessages`, keeps the draft and the unsent messages. */
  unloadMessages(): void {
    const { draft, outgoingMessages } = this.store.getState();
    this.caughtUpAt = undefined;
    this.store.setState({ ...INITIAL_THREAD_STATE, draft, outgoingMessages });
  }

  handleEvent(event: ConnectionEvent): void {
    const { conversationId } = this.context;
    if (event.type === 'connected') {
      if (this.viewerCount > 0) void this.loadNewMessages();
      if (this.store.getState().olderPage === 'failed')
        void this.loadOlderPage();
      this.outbox.retryUndeliveredMessages();
    }
    if (
      event.type === 'message.new' &&
      event.data.conversationId === conversationId
    ) {
      this.store.setState((state) => addMessages(state, [event.data]));
    }
    if (
      event.type === 'message.read' &&
      event.data.conversationId === conversationId
    ) {
      const { side, readAt } = event.data;
      this.store.setState((state) => advanceReadAt(state, side, readAt));
    }
  }

  private markRead(): void {
    const { connection, conversationId, side } = this.context;
    const state = this.store.getState();
    const readAt = state.messages
      .filter(({ senderSide }) => senderSide !== side)
      .at(-1)?.createdAt;
    if (!state.isLoaded || !readAt || hasRead(state, side, readAt)) return;
    connection.sendFrame({
      type: 'message.read',
      data: { conversationId, side, readAt },
    });
  }

  private handleLoadError(loadError: Error): void {
    if (hasErrorCode(loadError, 'not_found')) this.eraseMessages();
    this.store.setState({ loadError });
    if (isRefusal(loadError) || this.viewerCount === 0) return;
    this.firstFailureMs ??= Date.now();
    this.retryTimer = setTimeout(
      () => this.loadNewMessages(),
      getRecoveryDelayMs(Date.now() - this.firstFailureMs),
    );
  }

  private async catchUp(): Promise<void> {
    clearTimeout(this.retryTimer);
    this.store.setState({ loadError: null });
    if (this.caughtUpAt === undefined) return this.loadLatestPage();

    let page: MessagePage;
    do {
      page = await this.loadPage({
        after: this.caughtUpAt,
        limit: INTEGER_BOUNDS.pageSize.max,
      });
      this.caughtUpAt = page.items.at(-1)?.createdAt ?? this.caughtUpAt;
    } while (page.nextCursor);
  }

  private async loadLatestPage(): Promise<void> {
    const { items, nextCursor } = await this.loadPage({});
    const pageStartAt = items[0]?.createdAt ?? '';
    this.caughtUpAt = items.at(-1)?.createdAt ?? toTimestamp(0);
    this.store.setState(({ messages }) => ({
      isLoaded: true,
      // An earlier frame may be separated from the page by missed messages.
      messages: messages.filter(({ createdAt }) => createdAt >= pageStartAt),
      olderPage: nextCursor ? 'available' : 'none',
    }));
  }

  private async loadPage(query: Partial<MessageQuery>): Promise<MessagePage> {
    const { api, conversationId } = this.context;
    const page = await api.listMessages(conversationId, query);
    this.store.setState((state) => addPage(state, page));
    return page;
  }
}
