import { formatCount, type Conversation } from '@dayline/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Touchable } from '@/components/controls/touchable';
import { Avatar } from '@/components/display/avatar';
import { Icon } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { countFailedMessages, useChatThread } from '@/hooks/data/chat-thread';
import { useBookingNavigation } from '@/hooks/use-booking-navigation';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';
import { useColors } from '@/theme';
import { describeLastMessage, formatMessageAge } from '../message-text';
import { AVATAR_SIZE, useStyles } from './conversation-card-styles';

interface ConversationCardProps {
  conversation: Conversation;
  today: string;
}

/** Memoized, because every message of the shop renders the list again. */
export const ConversationCard = memo(function ConversationCard({
  conversation,
  today,
}: ConversationCardProps): ReactNode {
  const { id, bookingId, booking, lastMessage, unreadCount } = conversation;
  const styles = useStyles();
  const colors = useColors();
  const formatter = useFormatter();
  const { membership } = useCurrentShop();
  const { openThread } = useBookingNavigation(bookingId);
  const { store } = useChatThread(id);
  const hasFailedMessage = useStore(store, countFailedMessages) > 0;
  if (!lastMessage) return null;

  const isUnread = unreadCount > 0;
  const age = formatMessageAge(lastMessage, today, formatter);
  const bookingDate = formatter.formatRelativeDate(
    formatter.getDate(booking.startAt),
    today,
  );
  const preview = hasFailedMessage
    ? 'Message not sent'
    : describeLastMessage(lastMessage, membership.userId);
  const labelParts = [
    booking.customerName,
    isUnread && formatCount(unreadCount, 'unread message'),
    preview,
    age,
    `about ${booking.serviceName}`,
    bookingDate,
  ];

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => openThread(id)}
        style={styles.summary}
      >
        <Avatar name={booking.customerName} size={AVATAR_SIZE} />
        <View style={styles.texts}>
          <View style={styles.line}>
            <Text variant="row" numberOfLines={1} isDense style={styles.fill}>
              {booking.customerName}
            </Text>
            <Text
              variant="caption"
              isDense
              style={isUnread && styles.unreadAge}
            >
              {age}
            </Text>
          </View>
          <View style={styles.booking}>
            <Text
              variant="caption"
              numberOfLines={1}
              isDense
              style={styles.service}
            >
              {booking.serviceName}
            </Text>
            <Text variant="caption" isDense style={styles.date}>
              {` · ${bookingDate}`}
            </Text>
          </View>
          <View style={styles.line}>
            {hasFailedMessage && (
              <Icon name="alert-circle" size={16} color={colors.danger} />
            )}
            <Text
              variant="detail"
              color={colors.body}
              isDense
              numberOfLines={1}
              style={[
                styles.fill,
                isUnread && styles.unreadPreview,
                hasFailedMessage && styles.failedPreview,
              ]}
            >
              {preview}
            </Text>
            {isUnread && (
              <View style={styles.unreadCount}>
                <Text
                  variant="caption"
                  weight="semibold"
                  color={colors.onPrimary}
                  isDense
                >
                  {unreadCount}
                </Text>
              </View>
            )}
          </View>
        </View>
      </Touchable>
    </Card>
  );
});
