import { getUnion } from './geometry';
import type { Move, Rect } from './types';

/** The spacing of untimed moves before the first timed move and after the last. */
const DEFAULT_MOVE_DURATION_MS = 2000;
/** Added to each side of the climber's bounds, as a fraction of their size. */
const FOCUS_PADDING_FRACTION = 0.2;

interface TimedMove {
  moveIndex: number;
  timeMs: number;
}

/** The largest set of stored times that are in order: a longest non-decreasing subsequence. */
export function listTimedMoves(moves: Move[]): TimedMove[] {
  interface Node extends TimedMove {
    previous?: Node;
  }
  // tails[i] is the earliest last node of a subsequence of length i + 1.
  const tails: Node[] = [];
  moves.forEach(({ videoTimeMs: timeMs }, moveIndex) => {
    if (timeMs === null) return;
    const previousIndex = tails.findLastIndex((tail) => tail.timeMs <= timeMs);
    tails[previousIndex + 1] = { moveIndex, timeMs, previous: tails[previousIndex] };
  });

  const timedMoves: TimedMove[] = [];
  for (let node = tails.at(-1); node; node = node.previous) {
    timedMoves.push({ moveIndex: node.moveIndex, timeMs: node.timeMs });
  }
  return timedMoves.reverse();
}

/** Times for the first and last move. With no timed move, they span the whole video. */
function getEndTimes(timedMoves: TimedMove[], lastIndex: number, maxTimeMs: number): number[] {
  if (timedMoves.length === 0) return [0, maxTimeMs];
  const first = timedMoves[0];
  const last = timedMoves[timedMoves.length - 1];
  return [
    Math.max(0, first.timeMs - first.moveIndex * DEFAULT_MOVE_DURATION_MS),
    Math.min(maxTimeMs, last.timeMs + (lastIndex - last.moveIndex) * DEFAULT_MOVE_DURATION_MS),
  ];
}

/**
 * The time at which each move lands, from 0 to `maxTimeMs` and never decreasing. A move whose time
 * is missing or out of order is spaced evenly between its timed neighbours.
 */
export function getMoveTimes(moves: Move[], maxTimeMs: number): number[] {
  const timedMoves = listTimedMoves(moves).map(({ moveIndex, timeMs }) => ({
    moveIndex,
    timeMs: Math.min(timeMs, maxTimeMs),
  }));
  const lastIndex = moves.length - 1;
  const [firstTimeMs, lastTimeMs] = getEndTimes(timedMoves, lastIndex, maxTimeMs);

  const timesMs = [firstTimeMs];
  for (const { moveIndex, timeMs } of [
    ...timedMoves,
    { moveIndex: lastIndex, timeMs: lastTimeMs },
  ]) {
    const previousTimeMs = timesMs[timesMs.length - 1];
    const stepCount = moveIndex - timesMs.length + 1;
    for (let step = 1; step <= stepCount; step += 1) {
      timesMs.push(Math.round(previousTimeMs + ((timeMs - previousTimeMs) * step) / stepCount));
    }
  }
  return timesMs;
}

/** The move that is in progress at `timeMs`, or that lands exactly then. */
export function getMoveIndexAtTime(moveTimesMs: number[], timeMs: number): number {
  const moveIndex = moveTimesMs.findIndex((moveTimeMs) => moveTimeMs >= timeMs);
  return moveIndex >= 0 ? moveIndex : moveTimesMs.length - 1;
}

/** The part of the frame that has the climber throughout the move; null if that is unknown. */
export function getVideoFocusRect(moves: Move[], moveIndex: number): Rect | null {
  const rects = moves.map(({ videoRect }) => videoRect);
  const earlierRect = rects.slice(0, Math.max(1, moveIndex)).findLast((rect) => rect !== null);
  const laterRect = rects.slice(moveIndex).find((rect) => rect !== null);
  if (!laterRect) return null;

  const { x, y, width, height } = getUnion([earlierRect ?? laterRect, laterRect]);
  return {
    x: x - width * FOCUS_PADDING_FRACTION,
    y: y - height * FOCUS_PADDING_FRACTION,
    width: width * (1 + 2 * FOCUS_PADDING_FRACTION),
    height: height * (1 + 2 * FOCUS_PADDING_FRACTION),
  };
}
