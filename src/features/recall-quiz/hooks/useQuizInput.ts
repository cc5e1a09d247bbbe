import { type Dispatch, useState } from 'react';

import type { PoseSequence } from '@/canvas/shapes/poseFrames';
import { hasClips } from '@/domain/gearList';
import { findItemAt, type WallTouch } from '@/domain/snapping';
import type { Beta, Climb, Limb } from '@/domain/types';

import { isTouchOnTarget } from '../rules/isTouchOnTarget';
import type { QuizAction, QuizState } from '../rules/quizState';

/** A quiz with the beta that it is about. */
export interface Quiz {
  climb: Climb;
  beta: Beta;
  sequence: PoseSequence;
  state: QuizState;
  dispatch: Dispatch<QuizAction>;
}

export interface QuizInput {
  /** A selected limb is placed by a tap, which also works for a limb that has no marker yet. */
  selectedLimb: Limb | undefined;
  toggleLimb: (limb: Limb) => void;
  placeLimb: (limb: Limb, touch: WallTouch) => void;
  releaseLimb: () => void;
  handleTap: (touch: WallTouch) => void;
  skipQuestion: () => void;
}

/** Turns touches into answers to the current question. */
export function useQuizInput({ climb, beta, sequence, state, dispatch }: Quiz): QuizInput {
  const [selectedLimb, setSelectedLimb] = useState<Limb>();
  const { moveIndex, pose, changedLimbs } = state.questions[state.questionIndex];
  const { steps, bodyHeight } = sequence;

  function submitAction(action: QuizAction): void {
    setSelectedLimb(undefined);
    dispatch(action);
  }

  function placeLimb(limb: Limb, touch: WallTouch): void {
    const isPending = changedLimbs.includes(limb) && !state.visibleParts.includes(limb);
    const displayedPosition = steps[isPending ? moveIndex - 1 : moveIndex].pose[limb];
    const isOnTarget = isPending && isTouchOnTarget(climb, touch, pose[limb], bodyHeight);
    // Putting a limb back where it is cancels the drag.
    if (!isOnTarget && isTouchOnTarget(climb, touch, displayedPosition, bodyHeight)) return;
    submitAction({ type: 'answer', part: limb, isOnTarget });
  }

  function releaseLimb(): void {
    if (!selectedLimb) return;
    const isOnTarget = pose[selectedLimb]?.state === 'released';
    submitAction({ type: 'answer', part: selectedLimb, isOnTarget });
  }

  function clipProtection(touch: WallTouch): void {
    const protection = findItemAt(climb, climb.protection, touch);
    if (!protection || !hasClips(beta.moves) || state.visibleParts.includes('clip')) return;
    const isOnTarget = protection.id === beta.moves[moveIndex].protectionId;
    submitAction({ type: 'answer', part: 'clip', isOnTarget });
  }

  return {
    selectedLimb,
    toggleLimb: (limb) => setSelectedLimb(limb === selectedLimb ? undefined : limb),
    placeLimb,
    releaseLimb,
    handleTap: (touch) => (selectedLimb ? placeLimb(selectedLimb, touch) : clipProtection(touch)),
    skipQuestion: () => submitAction({ type: 'skip' }),
  };
}
