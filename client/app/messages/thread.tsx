import { getCustomerLabel, hasErrorCode, type Booking } from '@dayline/core';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { IconButton } from '@/components/controls/icon-button';
import { Notice } from '@/components/feedback/notice';
import { QueryView } from '@/components/feedback/query-view';
import { UnavailableState } from '@/components/feedback/unavailable-state';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { useBooking } from '@/hooks/data/bookings/bookings';
import { useChatThread, useThreadLoading } from '@/hooks/data/chat-thread';
import { useConversation } from '@/hooks/data/conversations';
import { combineQueries } from '@/hooks/data/loadable';
import { useMutedConversation } from '@/hooks/data/push';
import { useContactActions } from '@/hooks/device/use-contact-actions';
import type { ScreenProps } from '@/navigation/types';
import { Composer } from './composer/composer';
import { AboveKeyboard } from './thread/above-keyboard';
import { MessageList } from './thread/message-list';
import { PinnedBooking } from './thread/pinned-booking';
import { ThreadSkeleton } from './thread/thread-skeleton';

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactNode {
  const { conversationId, bookingId } = route.params;
  const insets = useSafeAreaInsets();
  const conversationQuery = useConversation(conversationId);
  const { data: booking } = useBooking(bookingId);
  const thread = useChatThread(conversationId);
  const isLoaded = useStore(thread.store, (state) => state.isLoaded);
  const loadError = useStore(thread.store, (state) => state.loadError);

  useThreadLoading(thread);
  useMutedConversation(conversationId);

  // Takes precedence over cached data: a staff member loses the conversation with its booking.
  if (
    hasErrorCode(conversationQuery.error, 'not_found') ||
    hasErrorCode(loadError, 'not_found')
  ) {
    return (
      <Screen header={<StackHeader title="Messages" />}>
        <UnavailableState
          icon="message-circle"
          title="This conversation is no longer available"
          message="Its booking may have been moved to someone else on the team, or its customer erased."
        />
      </Screen>
    );
  }

  const bookingSummary = booking ?? conversationQuery.data?.booking;
  const query = combineQueries({
    conversation: conversationQuery,
    thread: {
      data: isLoaded ? thread : undefined,
      error: loadError,
      isFetching: false,
      dataUpdatedAt: isLoaded ? conversationQuery.dataUpdatedAt : 0,
      refetch: () => thread.loadNewMessages(),
    },
  });

  return (
    <Screen
      header={
        <>
          <StackHeader
            title={
              bookingSummary ? getCustomerLabel(bookingSummary) : 'Messages'
            }
            trailing={booking && <CallButton booking={booking} />}
          />
          {bookingSummary && (
            <PinnedBooking bookingId={bookingId} booking={bookingSummary} />
          )}
        </>
      }
      footer={
        conversationQuery.data?.customerId === null ? (
          <Notice
            tone="neutral"
            icon="lock"
            title="This conversation is closed"
            message="The customer deleted their account, or the booking's email was changed."
          />
        ) : (
          <Composer thread={thread} isDisabled={!query.data} />
        )
      }
      query={query}
    >
      <AboveKeyboard bottomInset={insets.bottom}>
        <QueryView
          query={query}
          subject="this conversation"
          skeleton={<ThreadSkeleton />}
        >
          {({ conversation }) => (
            <MessageList thread={thread} conversation={conversation} />
          )}
        </QueryView>
      </AboveKeyboard>
    </Screen>
  );
}

function CallButton({ booking }: { booking: Booking }): ReactNode {
  const { callCustomer } = useContactActions(booking);
  if (!callCustomer) return null;
  return (
    <IconButton
      icon="phone"
      label={`Call ${booking.customerName}`}
      onPress={callCustomer}
    />
  );
}
