import type { PoseSequence } from '@/canvas/shapes/poseFrames';
import type { Hold, LimbPosition } from '@/domain/types';

import { createTargetTest, SAME_POINT_DISTANCE, type TargetTest } from './stepEquality';

/** More than a row can have, so that a cell's key is its row times this, plus its column. */
const ROW_STRIDE = 2 ** 10;
const NEIGHBOR_OFFSETS = [-ROW_STRIDE, 0, ROW_STRIDE].flatMap((row) => [row - 1, row, row + 1]);
/** For a limb that is not on the wall. */
const OFF_WALL_KEY = -2 * ROW_STRIDE;

type Position = LimbPosition | undefined;

export interface TargetMatcher {
  isSameTarget: TargetTest;
  /** For each of `positionsA`, the indices in `positionsB` of the same target, in no order. */
  matchTargets(positionsA: Position[], positionsB: Position[]): number[][];
}

/** Sorts positions into a grid, since two betas can have 40,000 pairs of moves. */
export function createTargetMatcher(
  holds: Hold[],
  sequence: Pick<PoseSequence, 'canvasSize' | 'bodyHeight'>,
): TargetMatcher {
  const isSameTarget = createTargetTest(holds, sequence);
  const holdsById = new Map(holds.map((hold) => [hold.id, hold]));
  const { width, height } = sequence.canvasSize;
  const cellSize = Math.max(SAME_POINT_DISTANCE * sequence.bodyHeight, (2 * width) / ROW_STRIDE);

  function getCellKey(position: Position): number {
    if (!position || position.state === 'released') return OFF_WALL_KEY;
    const point = position.state === 'onHold' ? holdsById.get(position.holdId) : position;
    if (!point) return OFF_WALL_KEY;
    const row = Math.floor((point.y * height) / cellSize);
    return row * ROW_STRIDE + Math.floor((point.x * width) / cellSize);
  }

  return {
    isSameTarget,
    matchTargets(positionsA, positionsB) {
      const indicesByCell = new Map<number, number[]>();
      positionsB.forEach((position, index) => {
        const key = getCellKey(position);
        indicesByCell.set(key, [...(indicesByCell.get(key) ?? []), index]);
      });
      return positionsA.map((position) => {
        const key = getCellKey(position);
        const nearIndices: number[] = [];
        for (const offset of NEIGHBOR_OFFSETS) {
          const indices = indicesByCell.get(key + offset);
          if (indices) nearIndices.push(...indices);
        }
        return nearIndices.filter((index) => isSameTarget(position, positionsB[index]));
      });
    },
  };
}
