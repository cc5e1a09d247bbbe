import { createMove, deleteMove, insertMove, setLimbPosition } from '@/domain/edits/moves';
import { getPose, isSamePosition } from '@/domain/pose';
import { type Beta, type Limb, type LimbPosition, LIMBS, type LimbTarget } from '@/domain/types';

export interface MoveSelection {
  moveId: string;
  moveIndex: number;
  limb: Limb;
}

/** `selection` refers to a move of `beta`. */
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

function findSetLimb(beta: Beta, moveIndex: number): Limb | undefined {
  return LIMBS.find((limb) => beta.moves[moveIndex].limbs[limb]);
}

/** Selects the move, with a limb that is still unset, or else with the limb that it changes. */
export function selectMove(
  beta: Beta,
  moveIndex: number,
  defaultLimb: Limb = 'LH',
): MoveEditingState {
  const limb = findUnsetLimb(beta, moveIndex) ?? findSetLimb(beta, moveIndex) ?? defaultLimb;
  return { beta, selection: createSelection(beta, moveIndex, limb) };
}

/** The move that shows the difference between two versions of a beta. */
function findAffectedMoveIndex(previous: MoveEditingState, { moves }: Beta): number {
  const previousMoves = previous.beta.moves;
  if (moves.length < previousMoves.length) {
    const removedIndex = previousMoves.findIndex((move, index) => move !== moves[index]);
    return Math.max(0, removedIndex - 1);
  }

  const isChangedAt = (index: number): boolean => moves[index] !== previousMoves[index];
  const selectedIndex = moves.findIndex(({ id }) => id === previous.selection.moveId);
  if (moves.length === previousMoves.length && isChangedAt(selectedIndex)) return selectedIndex;
  const changedIndex = moves.findIndex((_move, index) => isChangedAt(index));
  return changedIndex >= 0 ? changedIndex : selectedIndex;
}

/** The selection once an undo, a redo or a deletion has turned `previous.beta` into `beta`. */
export function resolveSelection(previous: MoveEditingState, beta: Beta): MoveSelection {
  if (beta.moves === previous.beta.moves) return previous.selection;

  const { moveId, limb } = previous.selection;
  const moveIndex = findAffectedMoveIndex(previous, beta);
  return beta.moves[moveIndex].id === moveId
    ? createSelection(beta, moveIndex, findUnsetLimb(beta, moveIndex) ?? limb)
    : selectMove(beta, moveIndex, limb).selection;
}

export function deleteSelectedMove(state: MoveEditingState): MoveEditingState {
  const beta = deleteMove(state.beta, state.selection.moveId);
  return { beta, selection: resolveSelection(state, beta) };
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

  const isSelectedMoveEmpty = !findSetLimb(state.beta, moveIndex);
  const { beta, selection } = isSelectedMoveEmpty
    ? state
    : insertEmptyMove(state, moveIndex + 1, newMoveId);
  return {
    beta: setLimbPosition(beta, selection.moveId, limb, target),
    selection: { ...selection, limb },
  };
}
