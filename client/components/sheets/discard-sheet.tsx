import type { ReactNode } from 'react';
import { ConfirmSheet } from './confirm-sheet';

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

interface DiscardSheetProps {
  wording?: DiscardWording;
  onDiscard: () => void;
}

export function DiscardSheet({
  wording = FORM_WORDING,
  onDiscard,
}: DiscardSheetProps): ReactNode {
  const { discardLabel, ...texts } = wording;
  return (
    <ConfirmSheet
      {...texts}
      action={{ label: discardLabel, onPress: onDiscard }}
    />
  );
}
