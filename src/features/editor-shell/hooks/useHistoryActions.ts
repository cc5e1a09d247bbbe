import { useNavigation, useRoute } from '@react-navigation/native';

import type { AppNavigation } from '@/routeTypes';
import { useClimbActions, useRuntime, useToast } from '@/store/hooks';
import type { OpenClimbActions } from '@/store/openClimbStore';
import { strings } from '@/strings';

import { findChange } from '../rules/findChange';

/** Undo and redo for an editor. Each opens the editor and the beta in which its change shows. */
export function useHistoryActions(): Pick<OpenClimbActions, 'undoEdit' | 'redoEdit'> {
  const navigation = useNavigation<AppNavigation>();
  const isWallEditor = useRoute().name === 'WallEditor';
  const { editorStore } = useRuntime();
  const { getClimb, undoEdit, redoEdit } = useClimbActions();
  const { showToast } = useToast();

  function applyAndShow(applyStep: () => void): void {
    const shownBetaId = isWallEditor ? undefined : editorStore.getState().betaId;
    const previousClimb = getClimb();
    applyStep();
    if (getClimb() === previousClimb) return;

    const change = findChange(previousClimb, getClimb(), shownBetaId);
    if (change?.type === 'removedBeta') {
      showToast(strings.wall.betaRemoved(change.betaName));
    } else if (change?.type === 'wall') {
      const parameters = { changedPoint: change.point && { ...change.point } };
      if (isWallEditor) navigation.setParams(parameters);
      else navigation.replace('WallEditor', parameters);
    } else if (change && change.betaId !== shownBetaId) {
      editorStore.setState({ moveId: change.moveId });
      navigation.replace('BetaEditor', { betaId: change.betaId });
    }
  }

  return { undoEdit: () => applyAndShow(undoEdit), redoEdit: () => applyAndShow(redoEdit) };
}
