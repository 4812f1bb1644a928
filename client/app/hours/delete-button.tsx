import type { ReactElement, ReactNode } from 'react';
import { IconButton } from '@/components/controls/icon-button';
import { useSheet } from '@/hooks/use-sheet';
import { useColors } from '@/theme';

interface DeleteButtonProps {
  label: string;
  isDisabled: boolean;
  /** Asks before it deletes. */
  sheet: ReactElement;
}

/** The button in the header of a day off's or a time block's editor. */
export function DeleteButton({
  label,
  isDisabled,
  sheet,
}: DeleteButtonProps): ReactNode {
  const colors = useColors();
  const { openSheet } = useSheet();
  return (
    <IconButton
      icon="trash-2"
      label={label}
      color={colors.danger}
      isDisabled={isDisabled}
      requiresNetwork
      onPress={() => openSheet(sheet)}
    />
  );
}
