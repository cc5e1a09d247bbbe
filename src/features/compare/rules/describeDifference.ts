import type { Limb, Size } from '@/domain/types';
import { strings } from '@/strings';
import { capitalizeFirstLetter } from '@/strings/capitalizeFirstLetter';

import { isSameTarget, type MoveChange } from './moveChanges';

const { climbing, compare } = strings;

function describeLimbs(limbs: Limb[]): string {
  return limbs.map((limb) => climbing.limbs[limb].toLowerCase()).join(compare.and);
}

function describeTechnique({ technique }: MoveChange): string {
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
function describeTargets(changeA: MoveChange, changeB: MoveChange, canvasSize: Size): string[] {
  const phrases: string[] = [];
  const placedLimbs: Limb[] = [];
  for (const limb of changeA.changedLimbs) {
    const positionA = changeA.pose[limb];
    const positionB = changeB.pose[limb];
    if (!changeB.changedLimbs.includes(limb) || isSameTarget(positionA, positionB, canvasSize)) {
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

function describeClips(changeA: MoveChange, changeB: MoveChange): string[] {
  if (changeA.protectionId === changeB.protectionId) return [];
  if (changeA.protectionId && changeB.protectionId) return [compare.differentProtection];
  return [compare.clippedOnly(changeA.protectionId ? 'A' : 'B')];
}

/** One line about a step. A side with no move there is null. */
export function describeDifference(
  changeA: MoveChange | null,
  changeB: MoveChange | null,
  canvasSize: Size,
): string {
  if (!changeA || !changeB) return compare.onlyOneMove(changeA ? 'A' : 'B');

  const phrases = [
    ...describeUnsharedLimbs(changeA.changedLimbs, changeB.changedLimbs),
    ...describeTargets(changeA, changeB, canvasSize),
    ...describeClips(changeA, changeB),
  ];
  if (changeA.technique !== changeB.technique) {
    phrases.push(
      compare.differentTechniques(describeTechnique(changeA), describeTechnique(changeB)),
    );
  }
  return capitalizeFirstLetter(phrases.join('; ') || compare.sameMove);
}
