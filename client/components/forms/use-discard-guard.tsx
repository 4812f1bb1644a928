import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useSheet } from '@/hooks/use-sheet';
import { DiscardSheet, type DiscardWording } from '../sheets/discard-sheet';

interface DiscardGuard {
  /** Lets the screen be left without the question. Call it once the changes are saved. */
  allowLeaving: () => void;
}

/** Asks before a button, a swipe or Android's back leaves a screen with unsaved changes. */
export function useDiscardGuard(
  hasChanges: boolean,
  wording?: DiscardWording,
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
      openSheet(<DiscardSheet wording={wording} onDiscard={leaveScreen} />);
    }
  });

  return {
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
  };
}
