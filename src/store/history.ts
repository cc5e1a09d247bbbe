import { shallow } from 'zustand/vanilla/shallow';

import { rebaseSnapshot } from '@/domain/edits/rebaseSnapshot';
import type { Climb, PhotoAlignment } from '@/domain/types';

const MAX_UNDO_STEP_COUNT = 50;

export interface History {
  climb: Climb;
  undoStack: Climb[];
  redoStack: Climb[];
}

export function createHistory(climb: Climb): History {
  return { climb, undoStack: [], redoStack: [] };
}

export function pushStep(history: History, climb: Climb): History {
  const undoStack = [...history.undoStack, history.climb].slice(-MAX_UNDO_STEP_COUNT);
  return { climb, undoStack, redoStack: [] };
}

export function undoStep(history: History): History {
  const climb = history.undoStack.at(-1);
  if (!climb) return history;
  return {
    climb,
    undoStack: history.undoStack.slice(0, -1),
    redoStack: [...history.redoStack, history.climb],
  };
}

export function redoStep(history: History): History {
  const climb = history.redoStack.at(-1);
  if (!climb) return history;
  return {
    climb,
    undoStack: [...history.undoStack, history.climb],
    redoStack: history.redoStack.slice(0, -1),
  };
}

/** Maps the canvas of `climb` to that of the adjacent `snapshot`; null if they are the same. */
type AlignmentGetter = (climb: Climb, snapshot: Climb) => PhotoAlignment | null;

const getRedoAlignment: AlignmentGetter = (climb, { photoAlignment }) =>
  photoAlignment === climb.photoAlignment ? null : photoAlignment;

const getUndoAlignment: AlignmentGetter = (climb, snapshot) => {
  const alignment = getRedoAlignment(snapshot, climb);
  return alignment && { fromPoints: alignment.toPoints, toPoints: alignment.fromPoints };
};

function hasSameContent(climb: Climb, otherClimb: Climb): boolean {
  const otherFields: Record<string, unknown> = { ...otherClimb, updatedAt: climb.updatedAt };
  return Object.entries(climb).every(([name, value]) => shallow(value, otherFields[name]));
}

function rebaseStack(
  stack: Climb[],
  climb: Climb,
  editedClimb: Climb,
  getAlignment: AlignmentGetter,
): Climb[] {
  const rebasedStack: Climb[] = [];
  let [before, after] = [climb, editedClimb];
  for (const snapshot of stack.toReversed()) {
    const rebasedSnapshot = rebaseSnapshot(snapshot, before, after, getAlignment(before, snapshot));
    // A step is empty if the edit deleted all that it changed.
    if (!hasSameContent(rebasedSnapshot, after)) rebasedStack.unshift(rebasedSnapshot);
    [before, after] = [snapshot, rebasedSnapshot];
  }
  return rebasedStack;
}

/** Makes `climb` current without a step: its edit is repeated on every snapshot. */
export function rebaseHistory(history: History, climb: Climb): History {
  return {
    climb,
    undoStack: rebaseStack(history.undoStack, history.climb, climb, getUndoAlignment),
    redoStack: rebaseStack(history.redoStack, history.climb, climb, getRedoAlignment),
  };
}

export function listSnapshots({ climb, undoStack, redoStack }: History): Climb[] {
  return [climb, ...undoStack, ...redoStack];
}
