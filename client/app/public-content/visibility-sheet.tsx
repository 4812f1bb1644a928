import type { ShopVisibility } from '@dayline/core';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import { Notice } from '@/components/feedback/notice';
import { Sheet } from '@/components/sheets/sheet';
import { useAccessCodes } from '@/hooks/data/access-codes';
import { useSetVisibility } from '@/hooks/data/shops';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import { useColors } from '@/theme';
import { AccessCodeFormSheet } from './access-codes/access-code-form-sheet';

const MESSAGE_BY_VISIBILITY: Record<ShopVisibility, string> = {
  public:
    'Anyone will be able to see your services, team, photos and reviews, and book without a code.',
  private:
    "You'll be hidden from search, and customers will need an access code to see your page and book. They keep the bookings they have.",
};

/** Asks before the shop's visibility changes to `visibility`. */
export function VisibilitySheet({
  visibility,
}: {
  visibility: ShopVisibility;
}): ReactNode {
  const colors = useColors();
  const { openSheet, closeSheet } = useSheet();
  const showToast = useShowToast();
  const { save, isSaving } = useSetVisibility();
  const { data: accessCodes = [] } = useAccessCodes();
  const needsCode =
    visibility === 'private' && !accessCodes.some(({ active }) => active);

  const saveAction: Omit<ButtonProps, 'label'> = {
    isLoading: isSaving,
    requiresNetwork: true,
    onPress: () =>
      save(visibility, {
        onSuccess() {
          closeSheet();
          showToast({
            kind: 'success',
            message: `Your page is now ${visibility}`,
          });
        },
        failureMessage: `Couldn't make your page ${visibility}.`,
      }),
  };

  return (
    <Sheet
      title={`Make your page ${visibility}?`}
      footer={
        needsCode ? (
          <>
            <Button
              label="Create a code first"
              isDisabled={isSaving}
              requiresNetwork
              onPress={() => openSheet(<AccessCodeFormSheet />)}
            />
            <Button
              variant="outline"
              label="Make private anyway"
              {...saveAction}
            />
          </>
        ) : (
          <>
            <Button label={`Make ${visibility}`} {...saveAction} />
            <Button variant="outline" label="Not now" onPress={closeSheet} />
          </>
        )
      }
    >
      {needsCode && (
        <Notice
          tone="warning"
          icon="alert-triangle"
          title="You have no active code"
          message="Without one, nobody can book online."
        />
      )}
      <Text color={colors.body}>{MESSAGE_BY_VISIBILITY[visibility]}</Text>
    </Sheet>
  );
}
