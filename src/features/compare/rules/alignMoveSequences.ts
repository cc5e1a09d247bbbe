import type { MoveStep } from '@/domain/moveSteps';
import type { LimbPosition } from '@/domain/types';

import { isSameStep, type TargetTest } from './stepEquality';
import type { TargetMatcher } from './targetMatcher';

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

function getLimbKey({ changedLimbs }: MoveStep): string {
  return changedLimbs.join();
}

function getFirstTarget({ pose, changedLimbs }: MoveStep): LimbPosition | undefined {
  return changedLimbs.length > 0 ? pose[changedLimbs[0]] : undefined;
}

/** By [indexA][indexB]. */
function computePairCosts(
  stepsA: MoveStep[],
  stepsB: MoveStep[],
  { isSameTarget, matchTargets }: TargetMatcher,
): Uint8Array[] {
  const limbKeysB = stepsB.map(getLimbKey);
  const rowsByLimbKey = new Map<string, Uint8Array>();
  const candidates = matchTargets(stepsA.map(getFirstTarget), stepsB.map(getFirstTarget));
  return stepsA.map((stepA, indexA) => {
    const limbKey = getLimbKey(stepA);
    const limbCosts =
      rowsByLimbKey.get(limbKey) ??
      Uint8Array.from(limbKeysB, (key) => (key === limbKey ? SAME_LIMBS_COST : OTHER_LIMBS_COST));
    rowsByLimbKey.set(limbKey, limbCosts);
    const row = limbCosts.slice();
    for (const indexB of candidates[indexA]) {
      if (isSameStep(stepA, stepsB[indexB], isSameTarget)) row[indexB] = 0;
    }
    return row;
  });
}

/** `costs[indexA][indexB]` is the least cost of aligning the moves from those indices onward. */
function computeCosts(pairCosts: Uint8Array[], countB: number): Uint16Array[] {
  const countA = pairCosts.length;
  const costs = Array.from({ length: countA + 1 }, () => new Uint16Array(countB + 1));
  costs[countA] = costs[countA].map((_, indexB) => (countB - indexB) * GAP_COST);
  for (let indexA = countA - 1; indexA >= 0; indexA -= 1) {
    const row = costs[indexA];
    const nextRow = costs[indexA + 1];
    const pairCostRow = pairCosts[indexA];
    let costAfterPair = nextRow[countB];
    let cost = costAfterPair + GAP_COST;
    row[countB] = cost;
    for (let indexB = countB - 1; indexB >= 0; indexB -= 1) {
      const costAfterA = nextRow[indexB];
      const costWithGap = (costAfterA < cost ? costAfterA : cost) + GAP_COST;
      const costWithPair = costAfterPair + pairCostRow[indexB];
      cost = costWithPair < costWithGap ? costWithPair : costWithGap;
      row[indexB] = cost;
      costAfterPair = costAfterA;
    }
  }
  return costs;
}

/** Needleman–Wunsch alignment, so that an inserted move marks one step and not all that follow. */
export function alignMoveSequences(
  stepsA: MoveStep[],
  stepsB: MoveStep[],
  matcher: TargetMatcher,
): ComparisonStep[] {
  const pairCosts = computePairCosts(stepsA, stepsB, matcher);
  const costs = computeCosts(pairCosts, stepsB.length);
  // The two starts always share the first step, so each side has a pose at every step.
  const steps = pairMovesByIndex([stepsA[0]], [stepsB[0]], matcher.isSameTarget);
  let indexA = 1;
  let indexB = 1;
  while (indexA < stepsA.length || indexB < stepsB.length) {
    const stepA = stepsA.at(indexA);
    const stepB = stepsB.at(indexB);
    const cost = costs[indexA][indexB];
    const pairCost = stepA && stepB ? pairCosts[indexA][indexB] : null;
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
