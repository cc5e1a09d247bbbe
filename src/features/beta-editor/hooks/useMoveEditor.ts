import { useEffect, useMemo, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { putBeta } from '@/domain/edits/betas';
import { reassignLimb, reorderMove, resetLimb, updateMove } from '@/domain/edits/moves';
import { timeAddedMove } from '@/domain/edits/video';
import { resolveLimbTarget, type WallTouch } from '@/domain/snapping';
import type { Beta, Climb, Limb, Move } from '@/domain/types';
import type { AppRuntime } from '@/store/appRuntime';
import { useRuntime } from '@/store/hooks';
import type { EditOptions, OpenClimbState } from '@/store/openClimbStore';

import { deriveEditedBeta, type EditedBeta } from '../rules/editedBeta';
import {
  deleteSelectedMove,
  dropLimb,
  editLimb,
  insertEmptyMove,
  tapTarget,
} from '../rules/moveEditing';
import {
  findActiveLimb,
  type MoveEditingState,
  type MoveSelection,
  resolveSelection,
  selectMove,
} from '../rules/moveSelection';

export interface MoveActions {
  selectMove: (moveIndex: number) => void;
  /** While `limb` is picked, the next tap sets it in the selected move. */
  togglePickedLimb: (limb: Limb) => void;
  endStart: () => void;
  tapWall: (touch: WallTouch) => void;
  dropLimb: (limb: Limb, touch: WallTouch) => void;
  /** Gives the selected move's target for `fromLimb` to `toLimb`. */
  reassignLimb: (fromLimb: Limb, toLimb: Limb) => void;
  releaseLimb: () => void;
  resetLimb: (limb: Limb) => void;
  /** By default, at the end. */
  insertMove: (moveIndex?: number) => void;
  reorderMove: (fromIndex: number, toIndex: number) => void;
  updateMove: (changes: Partial<Omit<Move, 'id'>>, options?: EditOptions) => void;
  deleteMove: () => void;
}

export interface MoveEditor {
  editingStore: StoreApi<EditedBeta>;
  actions: MoveActions;
}

type Transition = (state: MoveEditingState, climb: Climb) => MoveEditingState;

// Actions read the stores, not a render's values, so every tap between two renders is applied.
function createMoveActions(
  editingStore: StoreApi<EditedBeta>,
  { services: { createId }, openClimbStore, toastStore }: AppRuntime,
  getVideoTimeMs: () => number | null,
): MoveActions {
  const { applyEdit, getClimb } = openClimbStore.getState();

  function applyTransition(transition: Transition, options?: EditOptions): void {
    try {
      const state = editingStore.getState();
      const { beta: editedBeta, selection } = transition(state, getClimb());
      const timeMs = getVideoTimeMs();
      const beta =
        timeMs === null
          ? editedBeta
          : timeAddedMove(state.beta, editedBeta, selection.moveId, timeMs);
      const isApplied = beta === state.beta || applyEdit((climb) => putBeta(climb, beta), options);
      if (isApplied) editingStore.setState({ selection });
    } catch (error) {
      toastStore.getState().reportError(error);
    }
  }

  function editSelectedMove(
    edit: (beta: Beta, moveId: string) => Beta,
    options?: EditOptions,
  ): void {
    applyTransition(
      ({ beta, selection }) => ({ beta: edit(beta, selection.moveId), selection }),
      options,
    );
  }

  function updateSelection(changes: Partial<MoveSelection>): void {
    editingStore.setState(({ selection }) => ({ selection: { ...selection, ...changes } }));
  }

  return {
    selectMove: (moveIndex) => applyTransition(({ beta }) => selectMove(beta, moveIndex)),
    togglePickedLimb: (limb) => {
      const isPicked = limb === editingStore.getState().selection.pickedLimb;
      updateSelection({ pickedLimb: isPicked ? null : limb });
    },
    endStart: () => updateSelection({ isStartEnded: true, pickedLimb: null }),
    tapWall: (touch) =>
      applyTransition((state, climb) =>
        tapTarget(state, climb, resolveLimbTarget(climb, touch), createId()),
      ),
    dropLimb: (limb, touch) =>
      applyTransition((state, climb) =>
        dropLimb(state, limb, resolveLimbTarget(climb, touch), createId()),
      ),
    reassignLimb: (fromLimb, toLimb) =>
      editSelectedMove((beta, moveId) => reassignLimb(beta, moveId, fromLimb, toLimb)),
    releaseLimb: () =>
      applyTransition((state) => {
        const limb = findActiveLimb(state);
        return limb ? editLimb(state, limb, { state: 'released' }) : state;
      }),
    resetLimb: (limb) => {
      editSelectedMove((beta, moveId) => resetLimb(beta, moveId, limb));
      updateSelection({ pickedLimb: null });
    },
    insertMove: (moveIndex) =>
      applyTransition((state) =>
        insertEmptyMove(state, moveIndex ?? state.beta.moves.length, createId()),
      ),
    reorderMove: (fromIndex, toIndex) =>
      applyTransition((state) => {
        const move = state.beta.moves[fromIndex];
        const beta = reorderMove(state.beta, move.id, toIndex);
        return selectMove(beta, beta.moves.indexOf(move));
      }),
    updateMove: (changes, options) =>
      editSelectedMove((beta, moveId) => updateMove(beta, moveId, changes), options),
    deleteMove: () => applyTransition(deleteSelectedMove),
  };
}

/**
 * The Beta Editor's state and its stable actions. The selection starts at the move that the editor
 * last showed, or else at the last move. `draft` is the beta before its first edit.
 * `getVideoTimeMs` must be stable, and returns null if no video is displayed.
 */
export function useMoveEditor(
  initialBeta: Beta,
  draft: Beta | undefined,
  getVideoTimeMs: () => number | null,
): MoveEditor {
  const runtime = useRuntime();
  const { openClimbStore, editorStore } = runtime;
  const [editingStore] = useState(() => {
    const { moves } = initialBeta;
    const moveIndex = moves.findIndex(({ id }) => id === editorStore.getState().moveId);
    const state = selectMove(initialBeta, moveIndex < 0 ? moves.length - 1 : moveIndex);
    return createStore(() => deriveEditedBeta(openClimbStore.getState().getClimb(), state));
  });

  // Each undo or redo is compared with the version just before it, not with the last action's.
  useEffect(() => {
    function syncWithClimb({ history }: OpenClimbState): void {
      const state = editingStore.getState();
      const latestBeta = history?.climb.betas.find(({ id }) => id === state.beta.id) ?? draft;
      if (!history || !latestBeta || history.climb === state.climb) return;
      const latestState = { beta: latestBeta, selection: resolveSelection(state, latestBeta) };
      editingStore.setState(deriveEditedBeta(history.climb, latestState));
    }
    syncWithClimb(openClimbStore.getState());
    return openClimbStore.subscribe(syncWithClimb);
  }, [openClimbStore, editingStore, draft]);

  const { beta, selection } = useStore(editingStore);
  useEffect(
    () =>
      editorStore.setState({ betaId: beta.id, videoId: beta.videoId, moveId: selection.moveId }),
    [editorStore, beta.id, beta.videoId, selection.moveId],
  );

  return useMemo(
    () => ({ editingStore, actions: createMoveActions(editingStore, runtime, getVideoTimeMs) }),
    [editingStore, runtime, getVideoTimeMs],
  );
}
