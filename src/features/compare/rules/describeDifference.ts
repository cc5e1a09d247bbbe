import type { MoveStep } from '@/domain/moveSteps';
import type { Limb } from '@/domain/types';
import { strings } from '@/strings';
import { capitalizeFirstLetter } from '@/strings/capitalizeFirstLetter';

import type { TargetTest } from './stepEquality';

const { climbing, compare } = strings;

function describeLimbs(limbs: Limb[]): string {
  return limbs.map((limb) => climbing.limbs[limb].toLowerCase()).join(compare.and);
}

function describeTechnique({ move: { technique } }: MoveStep): string {
  return technique ? climbing.techniques[technique].toLowerCase() : compare.noTechnique;
}

/** Covers the limbs that only one of the moves changes. */
function describeUnsharedLimbs(limbsA: Limb[], limbsB: Limb[]): string[] {
  const onlyA = describeLimbs(limbsA.filter((limb) => !limbsB.includes(limb)));
  const onlyB = describeLimbs(limbsB.filter((limb) => !limbsA.includes(limb)));
  if (onlyA && onlyB) return [compare.differentLimbs(onlyA, onlyB)];
  if (onlyA) return [compare.movedOnly(onlyA, 'A')];
  return onlyB ? [compare.movedOnly(onlyB, 'B')] : [];
}

/** Covers the limbs that both moves change. */
function describeTargets(stepA: MoveStep, stepB: MoveStep, isSameTarget: TargetTest): string[] {
  const phrases: string[] = [];
  const placedLimbs: Limb[] = [];
  for (const limb of stepA.changedLimbs) {
    const positionA = stepA.pose[limb];
    const positionB = stepB.pose[limb];
    if (!stepB.changedLimbs.includes(limb) || isSameTarget(positionA, positionB)) {
      continue;
    }
    if (positionA?.state === 'released' || positionB?.state === 'released') {
      const side = positionA?.state === 'released' ? 'A' : 'B';
      phrases.push(compare.releasedOnly(describeLimbs([limb]), side));
    } else {
      placedLimbs.push(limb);
    }
  }
  if (placedLimbs.length === 0) return phrases;
  return [compare.differentTargets(describeLimbs(placedLimbs), placedLimbs.length), ...phrases];
}

function describeClips(stepA: MoveStep, stepB: MoveStep): string[] {
  if (stepA.move.protectionId === stepB.move.protectionId) return [];
  if (stepA.move.protectionId && stepB.move.protectionId) return [compare.differentProtection];
  return [compare.clippedOnly(stepA.move.protectionId ? 'A' : 'B')];
}

/** One line about a step. A side with no move there is null. */
export function describeDifference(
  stepA: MoveStep | null,
  stepB: MoveStep | null,
  isSameTarget: TargetTest,
): string {
  if (!stepA || !stepB) return compare.onlyOneMove(stepA ? 'A' : 'B');

  const phrases = [
    ...describeUnsharedLimbs(stepA.changedLimbs, stepB.changedLimbs),
    ...describeTargets(stepA, stepB, isSameTarget),
    ...describeClips(stepA, stepB),
  ];
  if (stepA.move.technique !== stepB.move.technique) {
    phrases.push(compare.differentTechniques(describeTechnique(stepA), describeTechnique(stepB)));
  }
  return capitalizeFirstLetter(phrases.join('; ') || compare.sameMove);
}
