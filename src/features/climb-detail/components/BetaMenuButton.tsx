import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  ItemMenuButton,
  type MenuAction,
  useBetaMenuActions,
  useLinkVideoAction,
} from '@/components/ui';
import { listBetaAttempts } from '@/domain/attempts';
import { mergeChanges, removeById } from '@/domain/collections';
import { deleteBeta, editBeta } from '@/domain/edits/betas';
import { TEXT_LIMITS } from '@/domain/limits';
import type { Beta } from '@/domain/types';
import type { AppNavigation } from '@/routeTypes';
import { useClimbActions, useOpenClimb } from '@/store/hooks';
import { useAddBeta } from '@/store/useAddBeta';
import { strings } from '@/strings';

import { getCopyName } from '../rules/getCopyName';
import { isBetaNameUsed } from '../rules/isBetaNameUsed';

export function BetaMenuButton({ beta }: { beta: Beta }): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const openClimb = useOpenClimb();
  const { applyEdit } = useClimbActions();
  const addBeta = useAddBeta();
  const betaActions = useBetaMenuActions(beta);
  const linkVideoAction = useLinkVideoAction(beta);
  const { climbDetail } = strings;
  const betaId = beta.id;

  function duplicateBeta(): void {
    addBeta({ name: getCopyName(beta.name, openClimb.betas), source: beta });
  }

  function getNameError(name: string): string | undefined {
    const otherBetas = removeById(openClimb.betas, betaId);
    return isBetaNameUsed(name, otherBetas) ? climbDetail.betaNameInUse : undefined;
  }

  function renameBeta(name: string): void {
    applyEdit((climb) => editBeta(climb, betaId, (current) => mergeChanges(current, { name })), {
      isUndoable: false,
    });
  }

  const actions: MenuAction[] = [
    ...betaActions,
    {
      icon: 'footsteps-outline',
      label: climbDetail.editBeta,
      onPress: () => navigation.navigate('BetaEditor', { betaId }),
    },
    linkVideoAction,
    { icon: 'copy-outline', label: climbDetail.duplicateBeta, onPress: duplicateBeta },
    {
      icon: 'share-outline',
      label: climbDetail.exportBeta,
      onPress: () => navigation.navigate('Export', { betaId }),
    },
  ];

  return (
    <ItemMenuButton
      name={beta.name}
      actions={actions}
      renameDialog={{
        label: climbDetail.betaName,
        maxLength: TEXT_LIMITS.betaName,
        getError: getNameError,
        onSubmit: renameBeta,
      }}
      deleteDialog={{
        title: climbDetail.deleteBetaTitle(beta.name),
        message: climbDetail.deleteBetaMessage(listBetaAttempts(openClimb, betaId).length),
        confirmLabel: climbDetail.deleteBeta,
        onConfirm: () => applyEdit((climb) => deleteBeta(climb, betaId), { isUndoable: false }),
      }}
    />
  );
}
