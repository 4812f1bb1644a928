import { formatDuration, formatSeatsLeft } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatSeats } from '@/app/schedule/entries';
import { Button } from '@/components/controls/button';
import { Icon } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { TimezoneNote } from '@/components/display/timezone-note';
import { ProgressBar } from '@/components/feedback/progress-bar';
import { Card } from '@/components/layout/card';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useSheet } from '@/hooks/use-sheet';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { MessageClassSheet } from './actions/message-class-sheet';
import { useStyles } from './class-card-styles';
import type { ClassProps } from './scheduled-class';

export function ClassCard({ scheduledClass }: ClassProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const { openSheet } = useSheet();
  const { today } = useNow();
  const {
    key,
    serviceName,
    staffName,
    endAt,
    durationMin,
    attendees,
    seats,
    isBookable,
  } = scheduledClass;
  const date = formatter.formatRelativeDate(
    formatter.getDate(key.startAt),
    today,
  );
  const freeCount = seats.capacity - seats.bookedCount;
  const availability = freeCount > 0 ? formatSeatsLeft(freeCount) : 'Full';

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
          {date}, {formatter.formatTimeRange(key.startAt, endAt)}
        </Text>
      </View>
      <TimezoneNote />
      <View style={styles.seats}>
        <View style={styles.seatCounts}>
          <Text variant="label">{formatSeats(seats)}</Text>
          <Text variant="detail">
            {scheduledClass.timeBlock ? 'Blocked' : availability}
          </Text>
        </View>
        <ProgressBar fraction={seats.bookedCount / seats.capacity} />
      </View>
      <View style={styles.actions}>
        <Button
          variant="tinted"
          size="small"
          icon="user-plus"
          label="Add a person"
          isDisabled={freeCount <= 0 || !isBookable}
          requiresNetwork
          style={styles.action}
          onPress={() => navigation.navigate('NewBooking', key)}
        />
        {attendees.length > 0 && (
          <Button
            variant="tinted"
            size="small"
            icon="message-circle"
            label="Message everyone"
            requiresNetwork
            style={styles.action}
            onPress={() =>
              openSheet(<MessageClassSheet scheduledClass={scheduledClass} />)
            }
          />
        )}
      </View>
    </Card>
  );
}
