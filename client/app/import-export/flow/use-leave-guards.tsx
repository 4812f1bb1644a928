import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import {
  DiscardSheet,
  type DiscardWording,
} from '@/components/sheets/discard-sheet';
import { useSheet } from '@/hooks/use-sheet';

/** The header's button and Android's back send the first, an iOS swipe the second. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

const LEAVE_WORDING: DiscardWording = {
  title: 'Leave during the import?',
  message:
    "It carries on while Dayline is open, and we'll tell you when it's done. You won't see the list of skipped rows.",
  discardLabel: 'Leave',
  cancelLabel: 'Stay here',
};

const DISCARD_WORDING: DiscardWording = {
  title: 'Discard your column choices?',
  message:
    "You'll go back to choosing a file, and the columns you set will be lost.",
  discardLabel: 'Discard choices',
  cancelLabel: 'Keep editing',
};

interface LeaveGuardOptions {
  isImporting: boolean;
  canStepBack: boolean;
  /** Whether `onStepBack` would discard columns that the user has set. */
  discardsColumns: boolean;
  onStepBack: () => void;
}

/** Makes going back return to the previous step, or ask first if that would lose something. */
export function useLeaveGuards({
  isImporting,
  canStepBack,
  discardsColumns,
  onStepBack,
}: LeaveGuardOptions): void {
  const navigation = useNavigation();
  const { openSheet, closeSheet, isCovered } = useSheet();

  function confirmStepBack(): void {
    openSheet(
      <DiscardSheet
        wording={DISCARD_WORDING}
        onDiscard={() => {
          closeSheet();
          onStepBack();
        }}
      />,
    );
  }

  usePreventRemove(canStepBack && !isImporting, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) navigation.dispatch(action);
    else if (isCovered) closeSheet();
    else if (discardsColumns) confirmStepBack();
    else onStepBack();
  });

  useDiscardGuard(isImporting, LEAVE_WORDING);
  const closeLeaveSheet = useEffectEvent(closeSheet);
  useEffect(() => {
    if (!isImporting) closeLeaveSheet();
  }, [isImporting]);
}
