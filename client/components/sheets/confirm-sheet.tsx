import type { ReactNode } from 'react';
import { useSheet } from '@/hooks/use-sheet';
import { useColors } from '@/theme';
import { Button, type ButtonProps } from '../controls/button';
import { Text } from '../display/text';
import { Sheet } from './sheet';

interface ConfirmSheetProps {
  title: string;
  /** Names what will be lost. */
  message: string;
  /** A `danger` button unless it says otherwise. Its `onPress` closes the sheet when it is done. */
  action: ButtonProps;
  cancelLabel: string;
  /** Shown under `message`. */
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  action,
  cancelLabel,
  children,
}: ConfirmSheetProps): ReactNode {
  const colors = useColors();
  const { closeSheet } = useSheet();
  return (
    <Sheet
      title={title}
      footer={
        <>
          <Button variant="danger" {...action} />
          <Button variant="outline" label={cancelLabel} onPress={closeSheet} />
        </>
      }
    >
      <Text color={colors.body}>{message}</Text>
      {children}
    </Sheet>
  );
}
