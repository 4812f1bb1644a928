import type { ButtonProps } from '@/components/controls/button';
import { useUnpublishShop } from '@/hooks/data/shops';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';

/** The button of a sheet that unpublishes the shop, and then closes the sheet. */
export function useUnpublishAction(): ButtonProps {
  const { closeSheet } = useSheet();
  const showToast = useShowToast();
  const { save, isSaving } = useUnpublishShop();
  return {
    variant: 'danger',
    label: 'Unpublish shop',
    isLoading: isSaving,
    requiresNetwork: true,
    onPress: () =>
      save(undefined, {
        onSuccess() {
          closeSheet();
          showToast({ kind: 'success', message: 'Your shop is unpublished' });
        },
        failureMessage: "Couldn't unpublish your shop.",
      }),
  };
}
