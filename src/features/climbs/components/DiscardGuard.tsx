import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui';
import { strings } from '@/strings';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface DiscardGuardProps {
  title: string;
  hasChanges: boolean;
}

/** Asks before going back from a form that has unsaved input. */
export function DiscardGuard({ title, hasChanges }: DiscardGuardProps): ReactElement | null {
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
      message={strings.climbForm.discardMessage}
      confirmLabel={strings.climbForm.discard}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
