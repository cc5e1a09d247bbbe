import type { Size } from '@/domain/types';

import { isSameChange, type MoveChange } from './moveChanges';

// Any pair costs less than leaving both moves unpaired, and a pair that moves the same limbs least.
const GAP_COST = 2;
const SAME_LIMBS_COST = 2;
const OTHER_LIMBS_COST = 3;

export const SIDES = ['A', 'B'] as const;
export type Side = (typeof SIDES)[number];

/** One column of a comparison: each side's move index, or null if it has no move there. */
export interface ComparisonStep extends Record<Side, number | null> {
  isDifferent: boolean;
}

export function pairMovesByIndex(
  changesA: MoveChange[],
  changesB: MoveChange[],
  canvasSize: Size,
): ComparisonStep[] {
  return Array.from({ length: Math.max(changesA.length, changesB.length) }, (_, index) => {
    const changeA = changesA.at(index);
    const changeB = changesB.at(index);
    const isDifferent = !changeA || !changeB || !isSameChange(changeA, changeB, canvasSize);
    return { A: changeA ? index : null, B: changeB ? index : null, isDifferent };
  });
}

function getPairCost(changeA: MoveChange, changeB: MoveChange, canvasSize: Size): number {
  if (changeA.limbMask !== changeB.limbMask) return OTHER_LIMBS_COST;
  return isSameChange(changeA, changeB, canvasSize) ? 0 : SAME_LIMBS_COST;
}

/** `costs[indexA][indexB]` is the least cost of aligning the moves from those indices onward. */
function computeCosts(
  changesA: MoveChange[],
  changesB: MoveChange[],
  canvasSize: Size,
): Uint16Array[] {
  const countA = changesA.length;
  const countB = changesB.length;
  const costs = Array.from({ length: countA + 1 }, () => new Uint16Array(countB + 1));
  costs[countA] = costs[countA].map((_, indexB) => (countB - indexB) * GAP_COST);
  for (let indexA = countA - 1; indexA >= 0; indexA -= 1) {
    const row = costs[indexA];
    const nextRow = costs[indexA + 1];
    row[countB] = nextRow[countB] + GAP_COST;
    for (let indexB = countB - 1; indexB >= 0; indexB -= 1) {
      row[indexB] = Math.min(
        nextRow[indexB + 1] + getPairCost(changesA[indexA], changesB[indexB], canvasSize),
        nextRow[indexB] + GAP_COST,
        row[indexB + 1] + GAP_COST,
      );
    }
  }
  return costs;
}

/** Needleman–Wunsch alignment, so that an inserted move marks one step and not all that follow. */
export function alignMoveSequences(
  changesA: MoveChange[],
  changesB: MoveChange[],
  canvasSize: Size,
): ComparisonStep[] {
  const costs = computeCosts(changesA, changesB, canvasSize);
  // The two starts always share the first step, so each side has a pose at every step.
  const steps = pairMovesByIndex([changesA[0]], [changesB[0]], canvasSize);
  let indexA = 1;
  let indexB = 1;
  while (indexA < changesA.length || indexB < changesB.length) {
    const changeA = changesA.at(indexA);
    const changeB = changesB.at(indexB);
    const cost = costs[indexA][indexB];
    const pairCost = changeA && changeB ? getPairCost(changeA, changeB, canvasSize) : null;
    if (pairCost !== null && cost === costs[indexA + 1][indexB + 1] + pairCost) {
      steps.push({ A: indexA++, B: indexB++, isDifferent: pairCost > 0 });
    } else if (changeA && cost === costs[indexA + 1][indexB] + GAP_COST) {
      steps.push({ A: indexA++, B: null, isDifferent: true });
    } else {
      steps.push({ A: null, B: indexB++, isDifferent: true });
    }
  }
  return steps;
}
