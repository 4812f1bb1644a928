import { usePreventRemove } from '@react-navigation/native';
import { useSheet } from '@/hooks/use-sheet';
import { DiscardSheet } from './discard-sheet';

/** Returns the `onDismiss` of a sheet with a form, which asks first while it has unsaved changes. */
export function useSheetDiscardGuard(hasChanges: boolean): () => void {
  const { openSheet, closeSheet, isCovered } = useSheet();

  function confirmDiscard(): void {
    if (!isCovered) openSheet(<DiscardSheet onDiscard={closeSheet} />);
  }

  // Removing the screen would remove the sheet with it.
  usePreventRemove(hasChanges, confirmDiscard);

  return hasChanges ? confirmDiscard : closeSheet;
}
