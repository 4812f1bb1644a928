import type { AccessCode } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ButtonPair } from '@/app/booking-detail/status/button-pair';
import { Button, type ButtonProps } from '@/components/controls/button';
import { Badge } from '@/components/display/badge';
import { Text } from '@/components/display/text';
import { Sheet } from '@/components/sheets/sheet';
import {
  useAccessCodes,
  useSetAccessCodeActive,
} from '@/hooks/data/access-codes';
import { usePreview } from '@/hooks/data/preview';
import { useSharing } from '@/hooks/use-sharing';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import { useColors } from '@/theme';
import { createShareMessage } from '../share-message';
import { AccessCodeFormSheet } from './access-code-form-sheet';
import { useStyles } from './access-code-sheet-styles';
import { DeactivateCodeSheet } from './deactivate-code-sheet';
import { describeUses } from './describe-uses';

interface AccessCodeProps {
  accessCode: AccessCode;
}

export function AccessCodeSheet({
  accessCode: initialCode,
}: AccessCodeProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { data: accessCodes } = useAccessCodes();
  // A sheet's props do not follow a rename or a deactivation.
  const accessCode =
    accessCodes?.find(({ id }) => id === initialCode.id) ?? initialCode;
  const { code, label, active, uses } = accessCode;

  return (
    <Sheet
      title={label || 'Access code'}
      footer={<AccessCodeActions accessCode={accessCode} />}
    >
      <View style={styles.codeBox}>
        <Text
          variant="title"
          align="center"
          color={active ? colors.heading : colors.secondary}
          selectable
          isDense
          style={styles.code}
        >
          {code}
        </Text>
        <View style={styles.status}>
          <Badge
            tone={active ? 'primary' : 'neutral'}
            label={active ? 'Active' : 'Inactive'}
            hasDot
          />
          <Text variant="detail">{describeUses(uses)}</Text>
        </View>
      </View>
    </Sheet>
  );
}

function AccessCodeActions({ accessCode }: AccessCodeProps): ReactNode {
  const { openSheet } = useSheet();
  const showToast = useShowToast();
  const { shareText, copyText } = useSharing();
  const { data: preview } = usePreview();
  const setActive = useSetAccessCodeActive(accessCode.id);

  const renameAction: ButtonProps = {
    variant: 'outline',
    icon: 'edit-2',
    label: 'Rename',
    requiresNetwork: true,
    onPress: () => openSheet(<AccessCodeFormSheet accessCode={accessCode} />),
  };

  function reactivateCode(): void {
    setActive.save(true, {
      onSuccess: () =>
        showToast({ kind: 'success', message: 'Code reactivated' }),
      failureMessage: "Couldn't reactivate the code.",
    });
  }

  if (!accessCode.active) {
    return (
      <>
        <Button
          icon="rotate-ccw"
          label="Reactivate"
          isLoading={setActive.isSaving}
          requiresNetwork
          onPress={reactivateCode}
        />
        <Button {...renameAction} />
      </>
    );
  }
  return (
    <>
      {preview && (
        <Button
          icon="share"
          label="Share with your link"
          onPress={() =>
            shareText(createShareMessage(preview, accessCode.code))
          }
        />
      )}
      <ButtonPair
        size="large"
        leading={{
          variant: 'outline',
          icon: 'copy',
          label: 'Copy code',
          requiresNetwork: false,
          onPress: () => copyText(accessCode.code, 'Code'),
        }}
        trailing={renameAction}
      />
      <Button
        variant="dangerTinted"
        label="Deactivate"
        requiresNetwork
        onPress={() =>
          openSheet(<DeactivateCodeSheet accessCode={accessCode} />)
        }
      />
    </>
  );
}
