import type { MoveStep } from '@/domain/moveSteps';
import { isInRange, type MoveRange } from '@/domain/sections';
import type { Limb } from '@/domain/types';

/** A limb that a move changes, or its clip. */
export type MovePart = Limb | 'clip';

/** Every part must be answered, in any order. */
export function listMoveParts({ changedLimbs, clip }: MoveStep): MovePart[] {
  return clip ? [...changedLimbs, 'clip'] : changedLimbs;
}

/** The start is given, and a move that changes no limb and clips nothing is not asked. */
export function listQuestions(steps: MoveStep[], range: MoveRange | null): MoveStep[] {
  return steps
    .slice(1)
    .filter(
      (step) => listMoveParts(step).length > 0 && (!range || isInRange(step.moveIndex, range)),
    );
}
