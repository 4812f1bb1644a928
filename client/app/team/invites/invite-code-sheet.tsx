import type { Invite } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ButtonPair } from '@/app/booking-detail/status/button-pair';
import { Button } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import { Sheet } from '@/components/sheets/sheet';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';
import { useSharing } from '@/hooks/use-sharing';
import { useSheet } from '@/hooks/use-sheet';
import { LABEL_BY_ROLE } from '@/services/role-labels';
import { useColors } from '@/theme';
import { useStyles } from './invite-code-sheet-styles';
import {
  createInviteMessage,
  formatExpiry,
  formatInviteCode,
} from './invite-text';
import { RevokeInviteSheet } from './revoke-invite-sheet';
import { useInviteTitle } from './use-invite-title';

export function InviteCodeSheet({ invite }: { invite: Invite }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const formatter = useFormatter();
  const title = useInviteTitle(invite);
  return (
    <Sheet title={title} footer={<InviteActions invite={invite} />}>
      <View style={styles.codeBox}>
        <Text variant="label" color={colors.tones.primary.foreground}>
          Joins as {LABEL_BY_ROLE[invite.role]}
        </Text>
        <Text
          variant="display"
          align="center"
          isDense
          // A screen reader spells out separated characters.
          aria-label={[...invite.code].join(' ')}
          style={styles.code}
        >
          {formatInviteCode(invite.code)}
        </Text>
        <Text variant="detail" color={colors.body} align="center">
          Works once, until {formatExpiry(invite, formatter)}
        </Text>
      </View>
      <Text variant="detail" align="center">
        They sign in to Dayline with their own email, then tap "Enter invite
        code".
      </Text>
    </Sheet>
  );
}

function InviteActions({ invite }: { invite: Invite }): ReactNode {
  const { shop } = useCurrentShop();
  const formatter = useFormatter();
  const { shareText, copyText } = useSharing();
  const { openSheet, closeSheet } = useSheet();
  return (
    <>
      <Button
        icon="share"
        label="Share invite"
        onPress={() =>
          shareText(createInviteMessage(invite, shop.name, formatter))
        }
      />
      <ButtonPair
        size="large"
        leading={{
          variant: 'outline',
          icon: 'copy',
          label: 'Copy code',
          requiresNetwork: false,
          onPress: () => copyText(invite.code, 'Code'),
        }}
        trailing={{
          variant: 'dangerTinted',
          label: 'Revoke',
          onPress: () =>
            openSheet(
              <RevokeInviteSheet invite={invite} onDone={closeSheet} />,
            ),
        }}
      />
    </>
  );
}
