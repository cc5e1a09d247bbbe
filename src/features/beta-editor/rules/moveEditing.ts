import { createMove, insertMove, setLimbPosition } from '@/domain/edits/moves';
import { clamp } from '@/domain/geometry';
import { getChangedLimbs, getPose, isSamePosition } from '@/domain/pose';
import { type Beta, type Limb, type LimbPosition, LIMBS, type LimbTarget } from '@/domain/types';

export interface MoveSelection {
  moveId: string;
  /** Where the move was when it was selected, in case an undo or a deletion removes it. */
  moveIndex: number;
  limb: Limb;
}

/** `selection` is resolved against `beta`. */
export interface MoveEditingState {
  beta: Beta;
  selection: MoveSelection;
}

function createSelection(beta: Beta, moveIndex: number, limb: Limb): MoveSelection {
  return { moveId: beta.moves[moveIndex].id, moveIndex, limb };
}

function findUnsetLimb(beta: Beta, moveIndex: number): Limb | undefined {
  const pose = getPose(beta.moves, moveIndex);
  return LIMBS.find((limb) => !pose[limb]);
}

function getChangedLimbsAt(beta: Beta, moveIndex: number): Limb[] {
  return getChangedLimbs(getPose(beta.moves, moveIndex - 1), getPose(beta.moves, moveIndex));
}

/** Follows the selected move by id. If it is gone, selects the move that was before it. */
export function resolveSelection(beta: Beta, selection: MoveSelection): MoveSelection {
  const moveIndex = beta.moves.findIndex(({ id }) => id === selection.moveId);
  const fallbackIndex = clamp(selection.moveIndex - 1, 0, beta.moves.length - 1);
  return createSelection(beta, moveIndex >= 0 ? moveIndex : fallbackIndex, selection.limb);
}

/** Selects the move, with a limb that is still unset, or else with the limb that it changes. */
export function selectMove(
  beta: Beta,
  moveIndex: number,
  defaultLimb: Limb = 'LH',
): MoveEditingState {
  const limb =
    findUnsetLimb(beta, moveIndex) ?? getChangedLimbsAt(beta, moveIndex).at(0) ?? defaultLimb;
  return { beta, selection: createSelection(beta, moveIndex, limb) };
}

/** A tap: edits the selected move, then selects the next unset limb if there is one. */
export function placeSelectedLimb(
  { beta, selection }: MoveEditingState,
  position: LimbPosition,
): MoveEditingState {
  const editedBeta = setLimbPosition(beta, selection.moveId, selection.limb, position);
  const limb = findUnsetLimb(editedBeta, selection.moveIndex) ?? selection.limb;
  return { beta: editedBeta, selection: { ...selection, limb } };
}

export function insertEmptyMove(
  { beta, selection }: MoveEditingState,
  moveIndex: number,
  newMoveId: string,
): MoveEditingState {
  return selectMove(insertMove(beta, moveIndex, createMove(newMoveId)), moveIndex, selection.limb);
}

/** A drag: adds a move after the selected one, or fills the selected one if it changes no limb. */
export function dropLimb(
  state: MoveEditingState,
  limb: Limb,
  target: LimbTarget,
  newMoveId: string,
): MoveEditingState {
  const { moveIndex } = state.selection;
  if (isSamePosition(getPose(state.beta.moves, moveIndex)[limb], target)) return state;

  const isSelectedMoveEmpty = getChangedLimbsAt(state.beta, moveIndex).length === 0;
  const { beta, selection } = isSelectedMoveEmpty
    ? state
    : insertEmptyMove(state, moveIndex + 1, newMoveId);
  return {
    beta: setLimbPosition(beta, selection.moveId, limb, target),
    selection: { ...selection, limb },
  };
}
