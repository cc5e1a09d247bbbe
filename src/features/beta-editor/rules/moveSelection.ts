import { type Beta, type Limb, LIMBS } from '@/domain/types';

export interface MoveSelection {
  moveId: string;
  moveIndex: number;
  /** The limb that the next tap sets in the selected move. */
  pickedLimb: Limb | null;
  /** True once the user has ended a start that has unset limbs. */
  isStartEnded: boolean;
}

/** `selection` refers to a move of `beta`. */
export interface MoveEditingState {
  beta: Beta;
  selection: MoveSelection;
}

export function selectMove(beta: Beta, moveIndex: number): MoveEditingState {
  const moveId = beta.moves[moveIndex].id;
  return { beta, selection: { moveId, moveIndex, pickedLimb: null, isStartEnded: false } };
}

/** The next limb of the start; undefined once the start has ended. */
export function findStartLimb({ beta, selection }: MoveEditingState): Limb | undefined {
  if (beta.moves.length > 1 || selection.isStartEnded) return undefined;
  return LIMBS.find((limb) => !beta.moves[0].limbs[limb]);
}

/** The limb that the next tap sets in the selected move; undefined if a tap adds a move. */
export function findActiveLimb(state: MoveEditingState): Limb | undefined {
  return state.selection.pickedLimb ?? findStartLimb(state);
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
  return selectMove(beta, findAffectedMoveIndex(previous, beta)).selection;
}
