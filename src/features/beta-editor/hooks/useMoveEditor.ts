import { useEffect, useMemo, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { getById } from '@/domain/collections';
import { editBeta } from '@/domain/edits/betas';
import { reorderMove, resetLimb, updateMove } from '@/domain/edits/moves';
import { resolveLimbTarget, type WallTouch } from '@/domain/snapping';
import type { Beta, Climb, Limb, Move } from '@/domain/types';
import { useClimbActions, useRuntime, useServices } from '@/store/hooks';
import type { EditOptions, OpenClimbActions } from '@/store/openClimbStore';

import {
  deleteSelectedMove,
  dropLimb,
  insertEmptyMove,
  type MoveEditingState,
  type MoveSelection,
  placeSelectedLimb,
  resolveSelection,
  selectMove,
} from '../rules/moveEditing';

export interface MoveActions {
  selectMove: (moveIndex: number) => void;
  selectLimb: (limb: Limb) => void;
  placeLimb: (touch: WallTouch) => void;
  dropLimb: (limb: Limb, touch: WallTouch) => void;
  releaseLimb: () => void;
  resetLimb: () => void;
  insertMove: (moveIndex: number) => void;
  reorderMove: (fromIndex: number, toIndex: number) => void;
  updateMove: (changes: Partial<Omit<Move, 'id'>>, options?: EditOptions) => void;
  deleteMove: () => void;
}

type Transition = (state: MoveEditingState, climb: Climb) => MoveEditingState;

// Actions read the stores, not a render's values, so taps that arrive between renders all land.
function createMoveActions(
  betaId: string,
  editingStore: StoreApi<MoveEditingState>,
  applyEdit: OpenClimbActions['applyEdit'],
  createId: () => string,
): MoveActions {
  function applyTransition(transition: Transition, options?: EditOptions): void {
    applyEdit((climb) => {
      const beta = getById(climb.betas, betaId);
      const next = transition(
        { beta, selection: resolveSelection(editingStore.getState(), beta) },
        climb,
      );
      editingStore.setState(next);
      return editBeta(climb, betaId, () => next.beta);
    }, options);
  }

  function editSelectedMove(
    edit: (beta: Beta, selection: MoveSelection) => Beta,
    options?: EditOptions,
  ): void {
    applyTransition(({ beta, selection }) => ({ beta: edit(beta, selection), selection }), options);
  }

  return {
    selectMove: (moveIndex) =>
      applyTransition(({ beta, selection }) => selectMove(beta, moveIndex, selection.limb)),
    selectLimb: (limb) =>
      editingStore.setState(({ selection }) => ({ selection: { ...selection, limb } })),
    placeLimb: (touch) =>
      applyTransition((state, climb) =>
        placeSelectedLimb(state, resolveLimbTarget(climb, state.beta, touch)),
      ),
    dropLimb: (limb, touch) =>
      applyTransition((state, climb) =>
        dropLimb(state, limb, resolveLimbTarget(climb, state.beta, touch), createId()),
      ),
    releaseLimb: () => applyTransition((state) => placeSelectedLimb(state, { state: 'released' })),
    resetLimb: () => editSelectedMove((beta, { moveId, limb }) => resetLimb(beta, moveId, limb)),
    insertMove: (moveIndex) =>
      applyTransition((state) => insertEmptyMove(state, moveIndex, createId())),
    reorderMove: (fromIndex, toIndex) =>
      applyTransition(({ beta }) =>
        selectMove(reorderMove(beta, beta.moves[fromIndex].id, toIndex), toIndex),
      ),
    updateMove: (changes, options) =>
      editSelectedMove((beta, { moveId }) => updateMove(beta, moveId, changes), options),
    deleteMove: () => applyTransition(deleteSelectedMove),
  };
}

/** The Beta Editor's selection, which starts at the last move, and its stable actions. */
export function useMoveEditor(beta: Beta): { selection: MoveSelection; actions: MoveActions } {
  const { applyEdit } = useClimbActions();
  const { createId } = useServices();
  const { openClimbStore } = useRuntime();
  const [editingStore] = useState(() => createStore(() => selectMove(beta, beta.moves.length - 1)));
  const actions = useMemo(
    () => createMoveActions(beta.id, editingStore, applyEdit, createId),
    [beta.id, editingStore, applyEdit, createId],
  );

  // Each undo or redo is compared with the version just before it, not with the last action's.
  useEffect(
    () =>
      openClimbStore.subscribe(({ history }) => {
        const latestBeta = history?.climb.betas.find(({ id }) => id === beta.id);
        if (!latestBeta) return;
        editingStore.setState((state) => ({
          beta: latestBeta,
          selection: resolveSelection(state, latestBeta),
        }));
      }),
    [openClimbStore, editingStore, beta.id],
  );

  return { selection: resolveSelection(useStore(editingStore), beta), actions };
}
