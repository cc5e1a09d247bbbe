import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import {
  ConfirmDialog,
  IconButton,
  type MenuAction,
  MenuSheet,
  PromptDialog,
} from '@/components/ui';
import { mergeChanges } from '@/domain/collections';
import { deleteBeta, editBeta } from '@/domain/edits/betas';
import { TEXT_LIMITS } from '@/domain/limits';
import type { Beta } from '@/domain/types';
import type { AppNavigation } from '@/routeTypes';
import { useClimbActions, useOpenClimb } from '@/store/hooks';
import { useAddBeta } from '@/store/useAddBeta';
import { strings } from '@/strings';

import { getCopyName } from '../rules/getCopyName';

/** A beta's "…" button, with its menu and the dialogs that the menu leads to. */
export function BetaMenuButton({ beta }: { beta: Beta }): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const { betas } = useOpenClimb();
  const { applyEdit } = useClimbActions();
  const addBeta = useAddBeta();
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const { climbDetail, common } = strings;
  const betaId = beta.id;

  function duplicateBeta(): void {
    addBeta({ isUndoable: false, name: getCopyName(beta.name, betas), sourceMoves: beta.moves });
  }

  function renameBeta(name: string): void {
    applyEdit((climb) => editBeta(climb, betaId, (current) => mergeChanges(current, { name })), {
      isUndoable: false,
    });
  }

  const actions: MenuAction[] = [
    {
      icon: 'footsteps-outline',
      label: climbDetail.editBeta,
      onPress: () => navigation.navigate('BetaEditor', { betaId }),
    },
    { icon: 'copy-outline', label: climbDetail.duplicateBeta, onPress: duplicateBeta },
    { icon: 'text-outline', label: common.rename, onPress: () => setOverlay('rename') },
    {
      icon: 'download-outline',
      label: climbDetail.exportBeta,
      onPress: () => navigation.navigate('Export', { betaId }),
    },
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
        label={common.moreActions(beta.name)}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <MenuSheet title={beta.name} actions={actions} onClose={closeOverlay} />
      )}
      {overlay === 'rename' && (
        <PromptDialog
          title={climbDetail.renameBetaTitle}
          label={climbDetail.betaName}
          initialValue={beta.name}
          maxLength={TEXT_LIMITS.betaName}
          onSubmit={renameBeta}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title={climbDetail.deleteBetaTitle(beta.name)}
          message={climbDetail.deleteBetaMessage}
          confirmLabel={climbDetail.deleteBeta}
          onConfirm={() => applyEdit((climb) => deleteBeta(climb, betaId), { isUndoable: false })}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
