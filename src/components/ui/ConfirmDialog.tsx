import type { ReactElement } from 'react';

import { Dialog, DialogButtons } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  /** Names the destructive action. */
  confirmLabel: string;
  onConfirm: () => void;
  /** Also called before `onConfirm`. */
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <Dialog title={title} message={message} onClose={onClose}>
      <DialogButtons
        isDestructive
        confirmLabel={confirmLabel}
        onConfirm={handleConfirm}
        onCancel={onClose}
      />
    </Dialog>
  );
}
