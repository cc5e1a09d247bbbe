import { buildPoseSequence, type PoseSequence } from '@/canvas/shapes/poseFrames';
import type { MoveStep } from '@/domain/moveSteps';
import { getSections, type Section } from '@/domain/sections';
import type { Climb } from '@/domain/types';

import type { MoveEditingState } from './moveSelection';

/** What the Beta Editor displays. */
export interface EditedBeta extends MoveEditingState {
  climb: Climb;
  sequence: PoseSequence;
  sections: Section[];
}

export function deriveEditedBeta(climb: Climb, { beta, selection }: MoveEditingState): EditedBeta {
  const sequence = buildPoseSequence(climb, beta.moves);
  return { climb, beta, selection, sequence, sections: getSections(beta.moves) };
}

export function getSelectedStep({ sequence, selection }: EditedBeta): MoveStep {
  return sequence.steps[selection.moveIndex];
}
