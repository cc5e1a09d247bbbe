import { type ReactElement, useState } from 'react';

import { strings } from '@/strings';

import { ConfirmDialog } from './ConfirmDialog';
import { IconButton } from './IconButton';
import { type MenuAction, MenuSheet } from './MenuSheet';
import { PromptDialog, type PromptFormProps } from './PromptDialog';

interface ItemMenuButtonProps {
  name: string;
  /** Listed before Rename and Delete. */
  actions?: MenuAction[];
  renameDialog: Pick<PromptFormProps, 'label' | 'maxLength' | 'getError' | 'onSubmit'>;
  deleteDialog: { title: string; message: string; confirmLabel: string; onConfirm: () => void };
}

/** A row's "…" button, with its menu and the dialogs that rename and delete the item. */
export function ItemMenuButton({
  name,
  actions = [],
  renameDialog,
  deleteDialog,
}: ItemMenuButtonProps): ReactElement {
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const { common } = strings;
  const menuActions: MenuAction[] = [
    ...actions,
    { icon: 'text-outline', label: common.rename, onPress: () => setOverlay('rename') },
    {
      icon: 'trash-outline',
      label: common.delete,
      isDestructive: true,
      onPress: () => setOverlay('delete'),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={common.moreActions(name)}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <MenuSheet title={name} actions={menuActions} onClose={closeOverlay} />
      )}
      {overlay === 'rename' && (
        <PromptDialog
          {...renameDialog}
          title={common.rename}
          initialValue={name}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && <ConfirmDialog {...deleteDialog} onClose={closeOverlay} />}
    </>
  );
}
