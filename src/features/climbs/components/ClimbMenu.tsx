import { type ReactElement, useState } from 'react';

import { ConfirmDialog, type MenuAction, MenuSheet } from '@/components/ui';
import type { Climb } from '@/domain/types';
import { useClimbActions, useRuntime, useToast } from '@/store/hooks';
import { strings } from '@/strings';

type MenuClimb = Pick<Climb, 'id' | 'name' | 'mediaDirectory' | 'isArchived'>;

interface ClimbMenuProps {
  /** Null while the menu is closed. The component stays mounted, as its dialog outlasts the menu. */
  climb: MenuClimb | null;
  /** True on Climb Detail. */
  isClimbOpen?: boolean;
  /** Listed before Archive and Delete. */
  actions?: MenuAction[];
  /** Called as the climb leaves the list, archived or deleted. */
  onRemove?: () => void;
  onClose: () => void;
}

export function ClimbMenu({
  climb,
  isClimbOpen,
  actions = [],
  onRemove,
  onClose,
}: ClimbMenuProps): ReactElement {
  const { refreshClimbs, deleteClimb } = useRuntime().climbListStore.getState();
  const { openClimb, applyEditToClimb, flushEdits } = useClimbActions();
  const { showToast, reportError } = useToast();
  const [climbToDelete, setClimbToDelete] = useState<MenuClimb | null>(null);
  const { climbList } = strings;

  async function setArchived(target: MenuClimb, isArchived: boolean): Promise<void> {
    await applyEditToClimb(target, (current) => ({ ...current, isArchived }), {
      isUndoable: false,
    });
    await refreshClimbs();
  }

  async function toggleArchived(target: MenuClimb): Promise<void> {
    // The store keeps the last opened climb, which an import can have changed since.
    if (!isClimbOpen) await openClimb(target.id);
    await setArchived(target, !target.isArchived);
    if (target.isArchived) return showToast(climbList.unarchived(target.name));
    onRemove?.();
    showToast(climbList.archived(target.name), 'success', {
      label: strings.wall.undo,
      onPress: () => setArchived(target, false).catch(reportError),
    });
  }

  async function confirmDeletion(target: MenuClimb): Promise<void> {
    onRemove?.();
    await flushEdits();
    await deleteClimb(target);
  }

  return (
    <>
      {climb && (
        <MenuSheet
          title={climb.name}
          actions={[
            ...actions,
            {
              icon: 'archive-outline',
              label: climb.isArchived ? climbList.unarchive : climbList.archive,
              onPress: () => toggleArchived(climb).catch(reportError),
            },
            {
              icon: 'trash-outline',
              label: strings.common.delete,
              isDestructive: true,
              onPress: () => setClimbToDelete(climb),
            },
          ]}
          onClose={onClose}
        />
      )}
      {climbToDelete && (
        <ConfirmDialog
          title={climbList.deleteTitle(climbToDelete.name)}
          message={climbList.deleteMessage}
          confirmLabel={climbList.deleteClimb}
          onConfirm={() => confirmDeletion(climbToDelete).catch(reportError)}
          onClose={() => setClimbToDelete(null)}
        />
      )}
    </>
  );
}
