import type { AccessCode } from '@dayline/core';
import type { ReactNode } from 'react';
import { ButtonPair } from '@/components/controls/button-pair';
import { Button, type ButtonProps } from '@/components/controls/button';
import { CodeBox } from '@/components/display/code-box';
import { Sheet } from '@/components/sheets/sheet';
import {
  useAccessCodes,
  useSetAccessCodeActive,
} from '@/hooks/data/access-codes';
import { usePreview } from '@/hooks/data/preview';
import { useSharing } from '@/hooks/device/use-sharing';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import { createShareMessage } from '../share-message';
import { AccessCodeFormSheet } from './access-code-form-sheet';
import { DeactivateCodeSheet } from './deactivate-code-sheet';
import { describeUses } from './describe-uses';

interface AccessCodeProps {
  accessCode: AccessCode;
}

export function AccessCodeSheet({
  accessCode: initialCode,
}: AccessCodeProps): ReactNode {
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
      <CodeBox
        tone={active ? 'primary' : 'neutral'}
        title={active ? 'Active' : 'Inactive'}
        code={code}
        detail={describeUses(uses)}
      />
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
