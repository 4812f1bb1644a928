import { getCustomerLabel, type Booking } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Avatar } from '@/components/display/avatar';
import { Text } from '@/components/display/text';
import { Row } from '@/components/layout/row';
import { Sheet } from '@/components/sheets/sheet';
import { useContactLinks } from '@/hooks/device/use-contact-actions';
import { useSheet } from '@/hooks/use-sheet';
import { useColors } from '@/theme';

interface UnreachableListProps {
  /** Bookings with no customer account. */
  bookings: Booking[];
  /** What a text message starts with. */
  draft: string;
}

export function UnreachableList({
  bookings,
  draft,
}: UnreachableListProps): ReactNode {
  const colors = useColors();
  return (
    <View>
      <Text variant="label" role="heading" color={colors.body}>
        No email, so tell them yourself
      </Text>
      {bookings.map((booking) => (
        <UnreachableRow key={booking.id} booking={booking} draft={draft} />
      ))}
    </View>
  );
}

/** Follows an action that did not reach `bookings`. */
export function UnreachedSheet({
  title,
  ...listProps
}: UnreachableListProps & { title: string }): ReactNode {
  const { closeSheet } = useSheet();
  return (
    <Sheet title={title} footer={<Button label="Done" onPress={closeSheet} />}>
      <UnreachableList {...listProps} />
    </Sheet>
  );
}

function UnreachableRow({
  booking,
  draft,
}: {
  booking: Booking;
  draft: string;
}): ReactNode {
  const name = getCustomerLabel(booking);
  const { textCustomer } = useContactLinks(
    { phone: booking.customerPhone, email: null },
    draft,
  );
  return (
    <Row
      leading={<Avatar name={booking.customerName} />}
      title={name}
      subtitle={textCustomer ? undefined : 'No phone number'}
      trailing={
        textCustomer && (
          <Button
            variant="tinted"
            size="small"
            label="Text"
            accessibilityLabel={`Text ${name}`}
            onPress={textCustomer}
          />
        )
      }
    />
  );
}
