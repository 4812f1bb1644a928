import { getBookingPath } from '@dayline/core';
import { ArrowLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { IconLink } from '@/components/controls/icon-button';
import { QueryView } from '@/components/feedback/query-view';
import { Main } from '@/components/layout/main';
import { SiteHeader } from '@/components/layout/site-header';
import { useBookingQuery } from '@/hooks/data/bookings';
import { Conversation, ConversationSkeleton } from './conversation';
import { BookingAside, PinnedBooking } from './pinned-booking';
import { useVisualViewport } from './use-visual-viewport';
import styles from './chat.module.css';

/** Unlike a `Page`, it fills the screen, and only its messages scroll. */
export default function ChatPage(): ReactNode {
  const { bookingId = '' } = useParams();
  const query = useBookingQuery();
  const title = query.data?.shop.name ?? 'Messages';
  useVisualViewport();

  return (
    <>
      <SiteHeader isDesktopOnly />
      <Main documentTitle={title} className={styles.page}>
        <div className={styles.chat}>
          <div className={styles.titleBar}>
            <IconLink
              to={getBookingPath(bookingId)}
              icon={ArrowLeft}
              label="Back"
            />
            <h1 className={styles.title}>{title}</h1>
          </div>
          {query.data && <PinnedBooking booking={query.data} />}
          <QueryView
            query={query}
            subject="your messages"
            skeleton={<ConversationSkeleton />}
          >
            {({ shop, conversationId }) =>
              conversationId && (
                <Conversation
                  key={conversationId}
                  shop={shop}
                  conversationId={conversationId}
                />
              )
            }
          </QueryView>
        </div>
        {query.data && <BookingAside booking={query.data} />}
      </Main>
    </>
  );
}
