import type { Conversation } from '@dayline/core';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/controls/icon-button';
import { Text } from '@/components/display/text';
import { EmptyState } from '@/components/feedback/empty-state';
import { NextPageFooter } from '@/components/feedback/next-page-footer';
import {
  useMarkRead,
  useThreadRows,
  type ChatThread,
  type ThreadRow,
} from '@/hooks/data/chat-thread';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useStyles } from './message-list-styles';
import { MessageRow } from './message-row';
import { OutgoingRow } from './outgoing-row';
import { useFailureFeedback } from './use-failure-feedback';

/** Within this distance of the latest message, the list follows new ones. */
const FOLLOW_DISTANCE = 120;

interface MessageListProps {
  thread: ChatThread;
  conversation: Conversation;
}

/** The list is inverted, so it opens on the latest message and an older page moves nothing. */
export function MessageList({
  thread,
  conversation,
}: MessageListProps): ReactNode {
  const styles = useStyles();
  const rows = useThreadRows(thread);
  const olderPage = useStore(thread.store, (state) => state.olderPage);
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const [isFollowing, setIsFollowing] = useState(true);

  useMarkRead(thread);
  useFailureFeedback(thread);
  useEffect(
    () =>
      thread.outbox.subscribeToNewMessages(() =>
        listRef.current?.scrollToOffset({ offset: 0, animated: false }),
      ),
    [thread],
  );

  if (rows.length === 0) return <NoMessages />;
  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        data={rows}
        renderItem={({ item: row, index }) => {
          switch (row.kind) {
            case 'day':
              return <DaySeparator date={row.date} />;
            case 'message':
              return (
                <MessageRow
                  row={row}
                  previousRow={rows[index + 1]}
                  customerName={conversation.booking.customerName}
                />
              );
            case 'outgoing':
              return (
                <OutgoingRow
                  message={row.message}
                  thread={thread}
                  canRetry={conversation.customerId !== null}
                />
              );
          }
        }}
        ListFooterComponent={
          olderPage === 'none' ? null : (
            <NextPageFooter
              subject="messages"
              hasFailed={olderPage === 'failed'}
              onRetry={() => void thread.loadOlderPage()}
            />
          )
        }
        onEndReached={() => {
          if (olderPage === 'available') void thread.loadOlderPage();
        }}
        onScroll={({ nativeEvent }) =>
          setIsFollowing(nativeEvent.contentOffset.y <= FOLLOW_DISTANCE)
        }
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: FOLLOW_DISTANCE,
        }}
        initialNumToRender={20}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {!isFollowing && (
        <View style={styles.latestButton}>
          <IconButton
            variant="raised"
            icon="chevron-down"
            label="Go to latest message"
            onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </View>
  );
}

function DaySeparator({ date }: { date: string }): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { today } = useNow();
  return (
    <Text
      variant="caption"
      weight="medium"
      role="heading"
      align="center"
      style={styles.day}
    >
      {formatter.formatRelativeDate(date, today)}
    </Text>
  );
}

/** Scrolls, because the keyboard can leave little room, and a tap on it closes the keyboard. */
function NoMessages(): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.empty}>
      <EmptyState
        icon="message-circle"
        title="Start the conversation"
        message="Your customer reads it on their booking page, and gets an email if they miss it."
      />
    </ScrollView>
  );
}
