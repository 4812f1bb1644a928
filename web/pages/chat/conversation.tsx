import type { CustomerBooking } from '@dayline/core';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { QueryView } from '@/components/feedback/query-view';
import { RefreshError } from '@/components/feedback/refresh-error';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { useChatThread } from '@/hooks/data/chat';
import { useUnloadWarning } from '@/hooks/use-unload-warning';
import { Composer } from './composer';
import { MessageList } from './messages/message-list';
import styles from './conversation.module.css';

interface ConversationProps {
  shop: CustomerBooking['shop'];
  conversationId: string;
}

export function Conversation({
  shop,
  conversationId,
}: ConversationProps): ReactNode {
  const thread = useChatThread(shop.id, conversationId);
  const isLoaded = useStore(thread.store, (state) => state.isLoaded);
  const loadError = useStore(thread.store, (state) => state.loadError);
  const outgoingMessages = useStore(
    thread.store,
    (state) => state.outgoingMessages,
  );
  const refetch = (): Promise<void> => thread.loadNewMessages();
  useUnloadWarning(outgoingMessages.length > 0);

  return (
    <QueryView
      query={{ data: isLoaded ? thread : undefined, error: loadError, refetch }}
      subject="your messages"
      skeleton={<ConversationSkeleton />}
    >
      {() => (
        <>
          <MessageList thread={thread} shop={shop} />
          {loadError && (
            <div className={styles.refreshError}>
              <RefreshError subject="new messages" onRetry={refetch} />
            </div>
          )}
          <Composer thread={thread} />
        </>
      )}
    </QueryView>
  );
}

export function ConversationSkeleton(): ReactNode {
  return (
    <Skeleton className={styles.skeleton}>
      <SkeletonBlock width="70%" height={68} />
      <SkeletonBlock width="55%" height={44} />
      <SkeletonBlock width="40%" height={44} />
      <SkeletonBlock width="65%" height={68} />
      <SkeletonBlock height={44} borderRadius="var(--radius-full)" />
    </Skeleton>
  );
}
