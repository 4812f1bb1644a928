import { formatCount, formatDuration, type Booking } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { TimezoneNote } from '@/components/display/timezone-note';
import { Card } from '@/components/layout/card';
import { useFormatter } from '@/hooks/use-formatter';
import { useStyles } from './class-card-styles';
import { formatSeats, type Seats } from '@/app/schedule/entries';

interface ClassCardProps {
  /** Any booking of the class. */
  booking: Booking;
  seats: Seats;
  today: string;
}

export function ClassCard({
  booking,
  seats,
  today,
}: ClassCardProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { serviceName, staffName, startAt, endAt, durationMin } = booking;
  const date = formatter.formatRelativeDate(formatter.getDate(startAt), today);
  const freeCount = seats.capacity - seats.bookedCount;
  const bookedPercent = (100 * seats.bookedCount) / seats.capacity;

  return (
    <Card style={styles.card}>
      <View>
        <Text variant="section" role="heading">
          {serviceName}
        </Text>
        <Text variant="detail">
          {formatDuration(durationMin)} with {staffName}
        </Text>
      </View>
      <View style={styles.line}>
        <Icon name="clock" />
        <Text weight="medium" style={styles.lineText}>
          {date}, {formatter.formatTimeRange(startAt, endAt)}
        </Text>
      </View>
      <TimezoneNote />
      <View style={styles.seats}>
        <View style={styles.seatCounts}>
          <Text variant="label">{formatSeats(seats)}</Text>
          <Text variant="detail">
            {freeCount > 0 ? `${formatCount(freeCount, 'seat')} left` : 'Full'}
          </Text>
        </View>
        <View style={styles.track}>
          <View style={[styles.progress, { width: `${bookedPercent}%` }]} />
        </View>
      </View>
    </Card>
  );
}
