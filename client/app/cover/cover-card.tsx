import { getCustomerLabel, type StaffMember } from '@dayline/core';
import type { ReactNode } from 'react';
import { Touchable } from '@/components/controls/touchable';
import { Avatar } from '@/components/display/avatar';
import { IconCircle } from '@/components/display/icon-circle';
import { Text } from '@/components/display/text';
import { useColors } from '@/theme';
import { ConflictActions } from '../bookings/conflict-card';
import { ConflictCauseRow } from '../bookings/conflict-cause-row';
import {
  CAUSE_ICON_SIZE,
  useStyles,
} from '../bookings/conflict-cause-row-styles';
import { BookingCard } from '../bookings/list/booking-card';
import type { CoverChoice } from './choices';
import { ClassActions, ClassCoverCard } from './class-cover-card';
import { describeObstacle } from './wording';

interface CoverCardProps {
  choice: CoverChoice;
  staff: StaffMember[];
  nowMs: number;
  onChange: () => void;
}

/** A booking or a class with the colleague who takes it, or else with Reschedule and Cancel. */
export function CoverCard({
  choice: { group, booking, staffId },
  staff,
  nowMs,
  onChange,
}: CoverCardProps): ReactNode {
  const isClass = group.bookings.length > 1;
  const actions = isClass ? (
    <ClassActions booking={booking} attendees={group.bookings} />
  ) : (
    <ConflictActions booking={booking} />
  );
  const footer = (
    <>
      {group.colleagues.length > 0 ? (
        <ColleagueButton
          subject={isClass ? booking.serviceName : getCustomerLabel(booking)}
          colleague={staff.find(({ id }) => id === staffId)}
          absentName={booking.staffName}
          onPress={onChange}
        />
      ) : (
        <ConflictCauseRow cause={describeObstacle(booking, staff)} />
      )}
      {staffId === null && actions}
    </>
  );
  return isClass ? (
    <ClassCoverCard
      booking={booking}
      attendees={group.bookings}
      footer={footer}
    />
  ) : (
    <BookingCard booking={booking} nowMs={nowMs} footer={footer} />
  );
}

interface ColleagueButtonProps {
  /** The customer or the class, for screen readers. */
  subject: string;
  colleague: StaffMember | undefined;
  absentName: string;
  onPress: () => void;
}

function ColleagueButton({
  subject,
  colleague,
  absentName,
  onPress,
}: ColleagueButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const text = colleague
    ? `Goes to ${colleague.displayName}`
    : `Stays with ${absentName}`;
  return (
    <Touchable
      aria-label={`${subject}: ${text}. Change`}
      onPress={() => onPress()}
      style={[styles.row, colleague && styles.lastRow]}
    >
      {colleague ? (
        <Avatar
          name={colleague.displayName}
          photoId={colleague.photoId}
          size={CAUSE_ICON_SIZE}
        />
      ) : (
        <IconCircle icon="alert-circle" tone="warning" size={CAUSE_ICON_SIZE} />
      )}
      <Text variant="label" numberOfLines={2} style={styles.text}>
        {text}
      </Text>
      <Text variant="label" color={colors.primary} isDense>
        Change
      </Text>
    </Touchable>
  );
}
