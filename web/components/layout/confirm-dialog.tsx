import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '../controls/button';
import { ErrorNotice } from '../feedback/notice';
import { Dialog } from './dialog';

interface ConfirmDialogProps {
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  mutation: UseMutationResult<unknown, Error, void>;
  onClose: () => void;
  /** Names what will be lost. */
  children: ReactNode;
}

/** Asks before a destructive `mutation`. */
export function ConfirmDialog({
  title,
  confirmLabel,
  cancelLabel,
  mutation,
  onClose,
  children,
}: ConfirmDialogProps): ReactNode {
  return (
    <Dialog title={title} onClose={onClose}>
      {children}
      <ErrorNotice error={mutation.error} />
      <Button
        variant="danger"
        requiresNetwork
        isBusy={mutation.isPending}
        onClick={() => mutation.mutate()}
      >
        {confirmLabel}
      </Button>
      <Button variant="outline" disabled={mutation.isPending} onClick={onClose}>
        {cancelLabel}
      </Button>
    </Dialog>
  );
}
