import type { BookingDetail, BookingEvent } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { APPEARANCE_BY_STATUS } from '@/components/display/status-badge';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useColors } from '@/theme';
import { describeEvent } from './describe-event';
import { useStyles } from './history-card-styles';

export function HistoryCard({
  booking,
}: {
  booking: BookingDetail;
}): ReactNode {
  const styles = useStyles();
  const newestFirstEvents = [...booking.events].reverse();
  return (
    <Card>
      <Text variant="row" role="heading" style={styles.heading}>
        History
      </Text>
      <View role="list">
        {newestFirstEvents.map((event, index) => (
          <HistoryEntry
            key={event.id}
            booking={booking}
            event={event}
            hasNextEntry={index < newestFirstEvents.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}

interface HistoryEntryProps {
  booking: BookingDetail;
  event: BookingEvent;
  hasNextEntry: boolean;
}

function HistoryEntry({
  booking,
  event,
  hasNextEntry,
}: HistoryEntryProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const formatter = useFormatter();
  const { today } = useNow();

  function formatTimestamp(timestamp: string): string {
    return formatter.formatDateTime(timestamp, today);
  }

  const { title, detail } = describeEvent(event, booking, formatTimestamp);
  const isReschedule = event.toStartAt !== null;
  const tone = isReschedule
    ? 'blue'
    : APPEARANCE_BY_STATUS[event.toStatus].tone;
  const dotColor = colors.tones[tone].foreground;

  return (
    <View accessible role="listitem" style={styles.entry}>
      <View style={styles.marker}>
        <View style={[styles.dot, { backgroundColor: dotColor }]} />
        {hasNextEntry && <View style={styles.line} />}
      </View>
      <View style={[styles.texts, hasNextEntry && styles.textsBeforeNextEntry]}>
        <Text variant="label" weight="medium">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="detail" color={colors.body}>
            {detail}
          </Text>
        )}
        <Text variant="caption">{formatTimestamp(event.at)}</Text>
      </View>
    </View>
  );
}
