import { type ReactElement, useState } from 'react';

import { ConfirmDialog, IconButton } from '@/components/ui';

interface DeleteButtonProps {
  label: string;
  confirmationTitle: string;
  /** What else the deletion affects. If that is nothing, it needs no confirmation. */
  listWarnings: () => string[];
  onDelete: () => void;
}

export function DeleteButton({
  label,
  confirmationTitle,
  listWarnings,
  onDelete,
}: DeleteButtonProps): ReactElement {
  const [warningText, setWarningText] = useState('');

  function requestDeletion(): void {
    const warnings = listWarnings();
    if (warnings.length === 0) onDelete();
    else setWarningText(warnings.join(' '));
  }

  return (
    <>
      <IconButton
        variant="destructive"
        icon="trash-outline"
        label={label}
        onPress={requestDeletion}
      />
      {warningText !== '' && (
        <ConfirmDialog
          title={confirmationTitle}
          message={warningText}
          confirmLabel={label}
          onConfirm={onDelete}
          onClose={() => setWarningText('')}
        />
      )}
    </>
  );
}
