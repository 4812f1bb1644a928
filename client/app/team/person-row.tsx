import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { Avatar } from '@/components/display/avatar';
import { Badge } from '@/components/display/badge';
import { Icon } from '@/components/display/icon';
import type { StatusAppearance } from '@/components/display/status-badge';
import { Text } from '@/components/display/text';
import { WarningLine } from '@/components/feedback/warning-line';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { LABEL_BY_ROLE } from '@/services/role-labels';
import { getBookingWarning } from './booking-warning';
import type { Person } from './people';
import { useStyles } from './person-row-styles';
import { TONE_BY_ROLE } from './roles';

export const AVATAR_SIZE = 48;

interface PersonRowProps {
  person: Person;
  /** For a list that is not about bookings. */
  hidesWarning?: boolean;
  onPress: () => void;
}

export function PersonRow({
  person,
  hidesWarning = false,
  onPress,
}: PersonRowProps): ReactNode {
  const styles = useStyles();
  const { membership } = useCurrentShop();
  const { name, staffMember, member } = person;
  const warning = staffMember && getBookingWarning(staffMember);
  const details = [
    member?.id === membership.id && 'You',
    staffMember ? staffMember.title : 'Not on the schedule',
  ].filter(Boolean);

  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Avatar name={name} photoId={staffMember?.photoId} size={AVATAR_SIZE} />
      <View style={styles.texts}>
        <View style={styles.nameLine}>
          <Text variant="row" numberOfLines={3} style={styles.name}>
            {name}
          </Text>
          <Badge {...getAccessAppearance(person)} />
        </View>
        {details.length > 0 && (
          <Text variant="detail" numberOfLines={2}>
            {details.join(' · ')}
          </Text>
        )}
        {warning && !hidesWarning && <WarningLine message={warning} />}
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

function getAccessAppearance({ member, invite }: Person): StatusAppearance {
  if (member) {
    const { role } = member;
    return { label: LABEL_BY_ROLE[role], tone: TONE_BY_ROLE[role] };
  }
  return invite
    ? { label: 'Invited', tone: 'warning' }
    : { label: 'No account', tone: 'neutral' };
}
