import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { type MenuAction, MenuSheet } from '@/components/ui';
import type { Beta } from '@/domain/types';
import type { AppNavigation } from '@/routeTypes';
import { useToast } from '@/store/hooks';
import { useAddBeta } from '@/store/useAddBeta';
import { strings } from '@/strings';

import type { MoveActions } from '../hooks/useMoveEditor';
import { isMoveEmpty } from '../rules/moveEditing';

interface MoveMenuProps {
  beta: Beta;
  moveIndex: number;
  actions: MoveActions;
  onNameSection: () => void;
  onClose: () => void;
}

export function MoveMenu({
  beta,
  moveIndex,
  actions,
  onNameSection,
  onClose,
}: MoveMenuProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const addBeta = useAddBeta();
  const { showToast } = useToast();
  const { betaEditor } = strings;

  function copyBetaUpToMove(): void {
    const betaId = addBeta({ source: { ...beta, moves: beta.moves.slice(0, moveIndex + 1) } });
    if (!betaId) return;
    navigation.replace('BetaEditor', { betaId, sourceBetaId: beta.id });
    showToast(betaEditor.betaCopied(moveIndex + 1));
  }

  const { sectionName, protectionId } = beta.moves[moveIndex];
  const routeActions: MenuAction[] = [
    {
      icon: 'bookmark-outline',
      label: sectionName ? betaEditor.renameSection : betaEditor.startSection,
      onPress: onNameSection,
    },
  ];
  if (sectionName) {
    routeActions.push({
      icon: 'remove-circle-outline',
      label: betaEditor.removeSection,
      onPress: () => actions.updateMove({ sectionName: null }),
    });
  }
  if (protectionId) {
    routeActions.push({
      icon: 'unlink-outline',
      label: betaEditor.removeClip,
      onPress: () => actions.updateMove({ protectionId: null }),
    });
  }

  const menuActions: MenuAction[] = [
    {
      icon: 'return-up-back-outline',
      label: betaEditor.insertBefore,
      disabled: moveIndex === 0,
      onPress: () => actions.insertMove(moveIndex),
    },
    {
      icon: 'return-up-forward-outline',
      label: betaEditor.insertAfter,
      onPress: () => actions.insertMove(moveIndex + 1),
    },
    {
      icon: 'arrow-back-outline',
      label: betaEditor.moveEarlier,
      disabled: moveIndex <= 1,
      onPress: () => actions.reorderMove(moveIndex, moveIndex - 1),
    },
    {
      icon: 'arrow-forward-outline',
      label: betaEditor.moveLater,
      disabled: moveIndex === 0 || moveIndex === beta.moves.length - 1,
      onPress: () => actions.reorderMove(moveIndex, moveIndex + 1),
    },
    ...routeActions,
    {
      icon: 'git-branch-outline',
      label: betaEditor.newBetaFromHere,
      disabled: beta.moves.every(isMoveEmpty),
      onPress: copyBetaUpToMove,
    },
    {
      icon: 'trash-outline',
      label: betaEditor.deleteMove,
      isDestructive: true,
      onPress: actions.deleteMove,
    },
  ];
  return (
    <MenuSheet
      title={strings.climbing.moveNumber(moveIndex + 1)}
      actions={menuActions}
      onClose={onClose}
    />
  );
}
