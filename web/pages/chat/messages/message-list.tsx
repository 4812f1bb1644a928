import type { CustomerBooking } from '@dayline/core';
import { ArrowDown, MessageCircle } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/controls/button';
import { IconButton } from '@/components/controls/icon-button';
import { EmptyState } from '@/components/feedback/empty-state';
import {
  useReadReceipts,
  useThreadRows,
  type ChatThread,
  type ThreadRow,
} from '@/hooks/data/chat';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { MessageRow } from './message-row';
import { OutgoingRow } from './outgoing-row';
import { useThreadScroll } from './use-thread-scroll';
import styles from './message-list.module.css';

interface MessageListProps {
  thread: ChatThread;
  shop: CustomerBooking['shop'];
}

export function MessageList({ thread, shop }: MessageListProps): ReactNode {
  const formatter = useFormatter(shop.timezone);
  const { today } = useNow(shop.timezone);
  const messages = useStore(thread.store, (state) => state.messages);
  const rows = useThreadRows(thread, formatter);
  const { scrollerRef, rowsRef, isAtEnd, handleScroll, scrollToEnd } =
    useThreadScroll(thread);
  useReadReceipts(thread, isAtEnd);

  // Only the rows after this message are in the live region, so an older page is not read aloud.
  const [lastInitialMessageId] = useState(messages.at(-1)?.id);
  const firstNewIndex =
    rows.findIndex(
      (row) =>
        row.kind === 'message' && row.message.id === lastInitialMessageId,
    ) + 1;

  function renderRow(row: ThreadRow): ReactNode {
    switch (row.kind) {
      case 'day':
        return (
          <li key={row.key} className={styles.day}>
            {formatter.formatRelativeDate(row.date, today)}
          </li>
        );
      case 'message':
        return <MessageRow key={row.key} row={row} formatter={formatter} />;
      case 'outgoing':
        return (
          <OutgoingRow key={row.key} message={row.message} thread={thread} />
        );
    }
  }

  return (
    <div className={styles.frame}>
      <section
        ref={scrollerRef}
        aria-label="Conversation"
        tabIndex={0}
        onScroll={handleScroll}
        className={styles.scroller}
      >
        <div className={styles.content}>
          <OlderPageButton thread={thread} />
          {rows.length === 0 && (
            <div className={styles.empty}>
              <EmptyState
                icon={MessageCircle}
                title="No messages yet"
                message={`Ask ${shop.name} about your booking, or send a photo of what you have in mind.`}
              />
            </div>
          )}
          <div ref={rowsRef}>
            <ol>{rows.slice(0, firstNewIndex).map(renderRow)}</ol>
            <div role="log" aria-live="polite">
              <ol>{rows.slice(firstNewIndex).map(renderRow)}</ol>
            </div>
          </div>
        </div>
      </section>
      {!isAtEnd && (
        <IconButton
          icon={ArrowDown}
          label="Go to latest message"
          onClick={scrollToEnd}
          className={styles.latestButton}
        />
      )}
    </div>
  );
}

function OlderPageButton({ thread }: { thread: ChatThread }): ReactNode {
  const olderPage = useStore(thread.store, (state) => state.olderPage);
  if (olderPage === 'none') return null;
  return (
    <div className={styles.olderPage}>
      <Button
        variant="text"
        size="small"
        isBusy={olderPage === 'loading'}
        onClick={() => void thread.loadOlderPage()}
      >
        {olderPage === 'failed'
          ? "Couldn't load earlier messages. Try again"
          : 'Show earlier messages'}
      </Button>
    </div>
  );
}
