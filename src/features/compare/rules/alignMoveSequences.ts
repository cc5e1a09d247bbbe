import type { MoveStep } from '@/domain/moveSteps';
import { LIMBS } from '@/domain/types';

import { isSameStep, type TargetTest } from './stepEquality';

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
  stepsA: MoveStep[],
  stepsB: MoveStep[],
  isSameTarget: TargetTest,
): ComparisonStep[] {
  return Array.from({ length: Math.max(stepsA.length, stepsB.length) }, (_, index) => {
    const stepA = stepsA.at(index);
    const stepB = stepsB.at(index);
    const isDifferent = !stepA || !stepB || !isSameStep(stepA, stepB, isSameTarget);
    return { A: stepA ? index : null, B: stepB ? index : null, isDifferent };
  });
}

/** `limbMask` has a bit for each changed limb, since up to 40,000 pairs of steps are compared. */
type MaskedStep = MoveStep & { limbMask: number };

function addLimbMask(step: MoveStep): MaskedStep {
  const limbMask = step.changedLimbs.reduce((mask, limb) => mask | (1 << LIMBS.indexOf(limb)), 0);
  return { ...step, limbMask };
}

function getPairCost(stepA: MaskedStep, stepB: MaskedStep, isSameTarget: TargetTest): number {
  if (stepA.limbMask !== stepB.limbMask) return OTHER_LIMBS_COST;
  return isSameStep(stepA, stepB, isSameTarget) ? 0 : SAME_LIMBS_COST;
}

/** `costs[indexA][indexB]` is the least cost of aligning the moves from those indices onward. */
function computeCosts(
  stepsA: MaskedStep[],
  stepsB: MaskedStep[],
  isSameTarget: TargetTest,
): Uint16Array[] {
  const countA = stepsA.length;
  const countB = stepsB.length;
  const costs = Array.from({ length: countA + 1 }, () => new Uint16Array(countB + 1));
  costs[countA] = costs[countA].map((_, indexB) => (countB - indexB) * GAP_COST);
  for (let indexA = countA - 1; indexA >= 0; indexA -= 1) {
    const row = costs[indexA];
    const nextRow = costs[indexA + 1];
    row[countB] = nextRow[countB] + GAP_COST;
    for (let indexB = countB - 1; indexB >= 0; indexB -= 1) {
      row[indexB] = Math.min(
        nextRow[indexB + 1] + getPairCost(stepsA[indexA], stepsB[indexB], isSameTarget),
        nextRow[indexB] + GAP_COST,
        row[indexB + 1] + GAP_COST,
      );
    }
  }
  return costs;
}

/** Needleman–Wunsch alignment, so that an inserted move marks one step and not all that follow. */
export function alignMoveSequences(
  sequenceA: MoveStep[],
  sequenceB: MoveStep[],
  isSameTarget: TargetTest,
): ComparisonStep[] {
  const stepsA = sequenceA.map(addLimbMask);
  const stepsB = sequenceB.map(addLimbMask);
  const costs = computeCosts(stepsA, stepsB, isSameTarget);
  // The two starts always share the first step, so each side has a pose at every step.
  const steps = pairMovesByIndex([stepsA[0]], [stepsB[0]], isSameTarget);
  let indexA = 1;
  let indexB = 1;
  while (indexA < stepsA.length || indexB < stepsB.length) {
    const stepA = stepsA.at(indexA);
    const stepB = stepsB.at(indexB);
    const cost = costs[indexA][indexB];
    const pairCost = stepA && stepB ? getPairCost(stepA, stepB, isSameTarget) : null;
    if (pairCost !== null && cost === costs[indexA + 1][indexB + 1] + pairCost) {
      steps.push({ A: indexA++, B: indexB++, isDifferent: pairCost > 0 });
    } else if (stepA && cost === costs[indexA + 1][indexB] + GAP_COST) {
      steps.push({ A: indexA++, B: null, isDifferent: true });
    } else {
      steps.push({ A: null, B: indexB++, isDifferent: true });
    }
  }
  return steps;
}
