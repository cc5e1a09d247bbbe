import { createContext, use } from 'react';

import type { PoseSequence } from '@/canvas/shapes/poseFrames';
import type { MoveStep } from '@/domain/moveSteps';
import type { Section } from '@/domain/sections';
import type { Climb } from '@/domain/types';

import type { MoveActions } from './useMoveEditor';
import type { MoveEditingState } from '../rules/moveSelection';

export interface EditedBeta extends MoveEditingState {
  climb: Climb;
  sequence: PoseSequence;
  sections: Section[];
  /** The selected move's. */
  step: MoveStep;
  actions: MoveActions;
}

/** The controls read this themselves, so that an edit does not render the layout around them. */
export const EditedBetaContext = createContext<EditedBeta | null>(null);

export function useEditedBeta(): EditedBeta {
  const editedBeta = use(EditedBetaContext);
  if (!editedBeta) throw new Error('useEditedBeta was called outside EditedBetaContext');
  return editedBeta;
}
