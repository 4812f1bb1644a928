import { getPageAccess, type AccessCode, type PageAccess } from '@dayline/core';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import {
  useAccessCodes,
  useSetAccessCodeActive,
} from '@/hooks/data/access-codes';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';

const EFFECT_BY_REMAINING_ACCESS: Record<PageAccess, string> = {
  public: 'Nothing changes while your page is public.',
  unpublished: "Nothing changes while your page isn't live.",
  code_required:
    'Everyone who uses it loses access to your page right away. They keep the bookings they have.',
  no_active_code:
    "It's your only active code, so nobody will be able to open your page or book online. Customers keep the bookings they have.",
};

export function DeactivateCodeSheet({
  accessCode,
}: {
  accessCode: AccessCode;
}): ReactNode {
  const { shop } = useCurrentShop();
  const { closeSheet } = useSheet();
  const showToast = useShowToast();
  const { data: accessCodes = [] } = useAccessCodes();
  const setActive = useSetAccessCodeActive(accessCode.id);
  const otherCodes = accessCodes.filter(({ id }) => id !== accessCode.id);
  const effect = EFFECT_BY_REMAINING_ACCESS[getPageAccess(shop, otherCodes)];

  function deactivateCode(): void {
    setActive.save(false, {
      onSuccess() {
        closeSheet();
        showToast({ kind: 'success', message: 'Code deactivated' });
      },
      failureMessage: "Couldn't deactivate the code.",
    });
  }

  return (
    <ConfirmSheet
      title={`Deactivate ${accessCode.code}?`}
      message={`${effect} You can reactivate the code later.`}
      action={{
        label: 'Deactivate code',
        isLoading: setActive.isSaving,
        requiresNetwork: true,
        onPress: deactivateCode,
      }}
      cancelLabel="Keep code"
    />
  );
}
