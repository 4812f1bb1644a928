import type { MembershipSummary, StaffMember, User } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/display/avatar';
import { Badge } from '@/components/display/badge';
import { Text } from '@/components/display/text';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { Card } from '@/components/layout/card';
import { LABEL_BY_ROLE } from '@/services/role-labels';
import { useColors } from '@/theme';
import { PortraitPicker } from '../staff-editor/portrait/portrait-picker';
import { PORTRAIT_SIZE } from '../staff-editor/portrait/portrait-picker-styles';
import {
  UNSENT_PORTRAIT_WORDING,
  usePortrait,
} from '../staff-editor/portrait/use-portrait';
import { TONE_BY_ROLE } from '../team/roles';
import { useStyles } from './profile-card-styles';

interface ProfileCardProps {
  user: User;
  staffMember: StaffMember | null;
  membership: MembershipSummary | undefined;
}

export function ProfileCard({
  user,
  staffMember,
  membership,
}: ProfileCardProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const name = user.displayName || staffMember?.displayName;
  return (
    <Card style={styles.card}>
      {staffMember ? (
        <OwnPortrait staffMember={staffMember} />
      ) : (
        <Avatar name={name ?? user.email} size={PORTRAIT_SIZE} />
      )}
      <View style={styles.texts}>
        <Text variant="section" role="heading" align="center">
          {name ?? 'Your account'}
        </Text>
        <Text variant="detail" align="center">
          {user.email}
        </Text>
      </View>
      {membership && (
        <View style={styles.membership}>
          <Badge
            tone={TONE_BY_ROLE[membership.role]}
            label={LABEL_BY_ROLE[membership.role]}
          />
          <Text
            variant="label"
            weight="medium"
            color={colors.body}
            align="center"
            style={styles.shopName}
          >
            {membership.shopName}
          </Text>
        </View>
      )}
    </Card>
  );
}

/** A user has no photo of their own, so this is their staff member's. */
function OwnPortrait({ staffMember }: { staffMember: StaffMember }): ReactNode {
  const portrait = usePortrait(staffMember);
  useDiscardGuard(portrait.unsentUri !== null, UNSENT_PORTRAIT_WORDING);
  return <PortraitPicker staffMember={staffMember} portrait={portrait} />;
}
