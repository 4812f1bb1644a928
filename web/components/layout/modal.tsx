import {
  useLayoutEffect,
  useRef,
  type ComponentProps,
  type ReactNode,
} from 'react';

interface ModalProps extends Omit<ComponentProps<'dialog'>, 'onClose'> {
  /** Called for Escape and for a click on the backdrop. */
  onClose: () => void;
}

/** An unstyled `<dialog>` that is open while it is mounted. The browser traps the focus and restores it. */
export function Modal({ onClose, ...dialogProps }: ModalProps): ReactNode {
  const dialogRef = useRef<HTMLDialogElement>(null);

  // A layout effect's cleanup runs while the element is still in the document.
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  return (
    <dialog
      ref={dialogRef}
      // React bubbles `cancel`, which would also close a dialog that opened this one.
      onCancel={(event) => {
        event.stopPropagation();
        onClose();
      }}
      onClick={({ target, currentTarget }) => {
        if (target === currentTarget) onClose();
      }}
      {...dialogProps}
    />
  );
}
