import { formatCount, getCustomerLabel, type Booking } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/controls/button';
import { Avatar } from '@/components/display/avatar';
import { Text } from '@/components/display/text';
import { Notice } from '@/components/feedback/notice';
import { Row } from '@/components/layout/row';
import { Sheet } from '@/components/sheets/sheet';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { describeConflictCount } from './wording';

const PREVIEW_ROW_COUNT = 3;

interface ConflictSheetProps {
  title: string;
  conflicts: Booking[];
  /** Undefined where a colleague cannot take over. */
  onFindCover: (() => void) | undefined;
  onReview: () => void;
  onDismiss: () => void;
}

/** Follows a save that left `conflicts`, and offers the ways to resolve them. */
export function ConflictSheet({
  title,
  conflicts,
  onFindCover,
  onReview,
  onDismiss,
}: ConflictSheetProps): ReactNode {
  const formatter = useFormatter();
  const { today } = useNow();
  const hiddenCount = conflicts.length - PREVIEW_ROW_COUNT;
  const reviewButton: ButtonProps = {
    label: 'Review bookings',
    onPress: onReview,
  };
  return (
    <Sheet
      title={title}
      onDismiss={onDismiss}
      footer={
        onFindCover ? (
          <>
            <Button label="Find cover" icon="users" onPress={onFindCover} />
            <Button variant="outline" {...reviewButton} />
          </>
        ) : (
          <>
            <Button {...reviewButton} />
            <Button variant="outline" label="Later" onPress={onDismiss} />
          </>
        )
      }
    >
      <Notice
        tone="warning"
        icon="alert-triangle"
        title={
          onFindCover
            ? `${formatCount(conflicts.length, 'booking')} to cover`
            : describeConflictCount(conflicts.length)
        }
        message={
          onFindCover
            ? 'A colleague who is free could take over. No customer has been told yet.'
            : 'Nothing was moved, and no customer has been told.'
        }
      />
      <View>
        {conflicts.slice(0, PREVIEW_ROW_COUNT).map((booking) => (
          <Row
            key={booking.id}
            title={getCustomerLabel(booking)}
            subtitle={`${formatter.formatDateTime(booking.startAt, today)} · ${booking.serviceName}`}
            leading={<Avatar name={getCustomerLabel(booking)} />}
          />
        ))}
        {hiddenCount > 0 && (
          <Text variant="detail">and {hiddenCount} more</Text>
        )}
      </View>
    </Sheet>
  );
}
