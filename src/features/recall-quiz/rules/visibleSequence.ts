import type { PoseSequence } from '@/canvas/shapes/poseFrames';
import type { MoveStep } from '@/domain/moveSteps';
import type { Limb } from '@/domain/types';

import { listMoveParts, type MovePart } from './questions';

type ByLimb<Value> = Partial<Record<Limb, Value>>;

/** The values of `next` for `limbs`, and those of `previous` for the others. */
function mergeLimbs<Value>(
  previous: ByLimb<Value>,
  next: ByLimb<Value>,
  limbs: Limb[],
): ByLimb<Value> {
  const values = { ...previous };
  for (const limb of limbs) {
    if (next[limb]) values[limb] = next[limb];
    else delete values[limb];
  }
  return values;
}

function sliceSequence(sequence: PoseSequence, moveCount: number): PoseSequence {
  return {
    ...sequence,
    steps: sequence.steps.slice(0, moveCount),
    contactsByMove: sequence.contactsByMove.slice(0, moveCount),
    clipPointsByMove: sequence.clipPointsByMove.slice(0, moveCount),
  };
}

/** The moves before `moveIndex`, followed by `visibleParts` of that move if there are any. */
export function getVisibleSequence(
  sequence: PoseSequence,
  moveIndex: number,
  visibleParts: MovePart[],
): PoseSequence {
  if (visibleParts.length === 0) return sliceSequence(sequence, moveIndex);
  const visibleSequence = sliceSequence(sequence, moveIndex + 1);
  const { steps, contactsByMove, clipPointsByMove } = visibleSequence;
  const [previous, step] = steps.slice(-2);
  if (listMoveParts(step).every((part) => visibleParts.includes(part))) return visibleSequence;

  const limbs = step.changedLimbs.filter((limb) => visibleParts.includes(limb));
  const clip = visibleParts.includes('clip') ? step.clip : null;
  const partialStep: MoveStep = {
    ...step,
    move: {
      ...step.move,
      limbs: mergeLimbs({}, step.move.limbs, limbs),
      protectionId: clip && step.move.protectionId,
    },
    pose: mergeLimbs(previous.pose, step.pose, limbs),
    changedLimbs: limbs,
    clip,
    activeTechniques: mergeLimbs(previous.activeTechniques, step.activeTechniques, limbs),
    listPhrases: () => [],
  };
  steps[moveIndex] = partialStep;
  contactsByMove[moveIndex] = mergeLimbs(
    contactsByMove[moveIndex - 1],
    contactsByMove[moveIndex],
    limbs,
  );
  if (!clip) clipPointsByMove[moveIndex] = undefined;
  return visibleSequence;
}
