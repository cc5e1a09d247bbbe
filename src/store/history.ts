import type { Climb } from '@/domain/types';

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

export function listSnapshots({ climb, undoStack, redoStack }: History): Climb[] {
  return [climb, ...undoStack, ...redoStack];
}
