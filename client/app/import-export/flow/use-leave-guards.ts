import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import type { DiscardWording } from '@/components/sheets/discard-sheet';
import { useSheet } from '@/hooks/use-sheet';

/** The header's button and Android's back send the first, an iOS swipe the second. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

const LEAVE_WORDING: DiscardWording = {
  title: 'Leave during the import?',
  message:
    "It carries on while Dayline is open, and we'll tell you when it's done. You won't see the list of skipped rows.",
  discardLabel: 'Leave',
  cancelLabel: 'Wait here',
};

interface LeaveGuardOptions {
  isImporting: boolean;
  canStepBack: boolean;
  onStepBack: () => void;
}

/** Makes going back return to the previous step, or ask first during an import. */
export function useLeaveGuards({
  isImporting,
  canStepBack,
  onStepBack,
}: LeaveGuardOptions): void {
  const navigation = useNavigation();
  const { closeSheet, isCovered } = useSheet();

  usePreventRemove(canStepBack && !isImporting, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) navigation.dispatch(action);
    else if (isCovered) closeSheet();
    else onStepBack();
  });

  useDiscardGuard(isImporting, LEAVE_WORDING);
  const closeLeaveSheet = useEffectEvent(closeSheet);
  useEffect(() => {
    if (!isImporting) closeLeaveSheet();
  }, [isImporting]);
}
