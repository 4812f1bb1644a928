import { formatDuration, MS_PER_MINUTE } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/controls/icon-button';
import { useContactActions } from '@/hooks/device/use-contact-actions';
import { useFormatter } from '@/hooks/use-formatter';
import { useColors } from '@/theme';
import { formatSeats, getEntryTitle, type ScheduleEntry } from '../entries';
import { useIsNarrow } from '../use-breakpoints';
import { useOpenEntry } from '../use-open-entry';
import { GradientCard } from './gradient-card';
import { useStyles } from './next-booking-card-styles';

interface NextBookingCardProps {
  entry: ScheduleEntry;
  nowMs: number;
}

export function NextBookingCard({
  entry,
  nowMs,
}: NextBookingCardProps): ReactNode {
  const { booking, seats } = entry;
  const styles = useStyles();
  const colors = useColors();
  const formatter = useFormatter();
  const isNarrow = useIsNarrow();
  const openEntry = useOpenEntry(entry);
  const { messageCustomer } = useContactActions(booking);

  const minutesUntilStart = Math.ceil((entry.startMs - nowMs) / MS_PER_MINUTE);
  const timing =
    minutesUntilStart > 0
      ? `Next · in ${formatDuration(minutesUntilStart)}`
      : `Now · until ${formatter.formatTime(booking.endAt)}`;
  const detail = seats ? formatSeats(seats) : booking.serviceName;
  const subtitle = `${formatter.formatTime(booking.startAt)} · ${booking.staffName} · ${detail}`;

  return (
    <GradientCard
      overline={booking.status === 'pending' ? `${timing} · Request` : timing}
      title={getEntryTitle(entry)}
      subtitle={isNarrow ? undefined : subtitle}
      onPress={openEntry}
      trailing={
        !seats &&
        messageCustomer && (
          <View style={styles.messageButton}>
            <IconButton
              icon="message-circle"
              label={`Message ${booking.customerName}`}
              color={colors.onBrand}
              onPress={messageCustomer}
            />
          </View>
        )
      }
    />
  );
}
