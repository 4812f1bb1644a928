import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import type { ScheduleChange } from '@/hooks/data/schedule/hours';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import type { StackParams } from '@/navigation/types';
import { ConflictSheet } from './conflict-sheet';

interface SavedChange extends ScheduleChange {
  /** Completes "… saved", as in "Time block". */
  subject: string;
  /** Null for a change to the shop's schedule. */
  staffId: string | null;
  /** Offers cover for this absence. */
  absence?: StackParams['Cover'];
}

interface ScheduleEditor {
  closeEditor: (message: string) => void;
  /** Closes the editor, after a sheet about the conflicts if there are any. */
  finishSave: (change: SavedChange) => void;
}

/** The ways out of a modal editor of the schedule. Any other asks first while `hasChanges`. */
export function useScheduleEditor(hasChanges: boolean): ScheduleEditor {
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const { openSheet, closeSheet } = useSheet();
  const { allowLeaving } = useDiscardGuard(hasChanges);

  function closeEditor(message: string): void {
    showToast({ kind: 'success', message });
    allowLeaving();
    navigation.goBack();
  }

  function finishSave(change: SavedChange): void {
    const { subject, conflicts, staffId, absence } = change;
    if (!conflicts?.length) {
      closeEditor(`${subject} saved`);
      return;
    }
    allowLeaving();
    closeSheet();
    openSheet(
      <ConflictSheet
        title={`${subject} saved`}
        conflicts={conflicts}
        onFindCover={absence && (() => navigation.replace('Cover', absence))}
        onReview={() => navigation.replace('BookingConflicts', { staffId })}
        onDismiss={navigation.goBack}
      />,
    );
  }

  return { closeEditor, finishSave };
}
