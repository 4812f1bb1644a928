import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useSheet } from '@/hooks/use-sheet';
import { ConfirmSheet } from '../sheets/confirm-sheet';

interface DiscardGuard {
  /** Lets the screen be left without the question. Call it once the changes are saved. */
  allowLeaving: () => void;
}

export interface DiscardWording {
  title: string;
  message: string;
  discardLabel: string;
  cancelLabel: string;
}

const FORM_WORDING: DiscardWording = {
  title: 'Discard your changes?',
  message: "What you entered here hasn't been saved and will be lost.",
  discardLabel: 'Discard changes',
  cancelLabel: 'Keep editing',
};

/** Asks before a button, a swipe or Android's back leaves a screen with unsaved changes. */
export function useDiscardGuard(
  hasChanges: boolean,
  wording: DiscardWording = FORM_WORDING,
): DiscardGuard {
  const navigation = useNavigation();
  const { openSheet, closeSheet, isCovered } = useSheet();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isLeavingAllowedRef.current) {
      leaveScreen();
    } else if (isCovered) {
      closeSheet();
    } else {
      openSheet(
        <ConfirmSheet
          title={wording.title}
          message={wording.message}
          action={{ label: wording.discardLabel, onPress: leaveScreen }}
          cancelLabel={wording.cancelLabel}
        />,
      );
    }
  });

  return {
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
  };
}
