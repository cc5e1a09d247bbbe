import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface DiscardGuardProps {
  title: string;
  message: string;
  confirmLabel: string;
  hasChanges: boolean;
}

/** Asks before going back from a form that has unsaved input. */
export function DiscardGuard({
  title,
  message,
  confirmLabel,
  hasChanges,
}: DiscardGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setBlockedAction(action);
    else navigation.dispatch(action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title={title}
      message={message}
      confirmLabel={confirmLabel}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
