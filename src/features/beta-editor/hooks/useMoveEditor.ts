import { useEffect, useMemo, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { editBeta } from '@/domain/edits/betas';
import { reorderMove, resetLimb, updateMove } from '@/domain/edits/moves';
import { resolveLimbTarget, type WallTouch } from '@/domain/snapping';
import type { Beta, Climb, Limb, Move } from '@/domain/types';
import type { AppRuntime } from '@/store/appRuntime';
import { useRuntime } from '@/store/hooks';
import type { EditOptions } from '@/store/openClimbStore';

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

// Actions read the stores, not a render's values, so every tap between two renders is applied.
function createMoveActions(
  betaId: string,
  editingStore: StoreApi<MoveEditingState>,
  { services: { createId }, openClimbStore, toastStore }: AppRuntime,
): MoveActions {
  const { applyEdit, getClimb } = openClimbStore.getState();

  function applyTransition(transition: Transition, options?: EditOptions): void {
    try {
      const next = transition(editingStore.getState(), getClimb());
      const isApplied = applyEdit((climb) => editBeta(climb, betaId, () => next.beta), options);
      if (isApplied) editingStore.setState({ selection: next.selection });
    } catch (error) {
      toastStore.getState().reportError(error);
    }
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
  const runtime = useRuntime();
  const { openClimbStore } = runtime;
  const [editingStore] = useState(() => createStore(() => selectMove(beta, beta.moves.length - 1)));
  const actions = useMemo(
    () => createMoveActions(beta.id, editingStore, runtime),
    [beta.id, editingStore, runtime],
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
