import { type Dispatch, useState } from 'react';

import type { PoseSequence } from '@/canvas/shapes/poseFrames';
import { hasClips } from '@/domain/gearList';
import type { WallTouch } from '@/domain/snapping';
import type { Beta, Climb, Limb } from '@/domain/types';

import type { QuizAction, QuizState } from '../rules/quizState';
import { findTapTarget, isTouchOnLimb, isTouchOnTarget } from '../rules/quizTouches';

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
  const { protectionId } = beta.moves[moveIndex];
  const pendingLimbs = changedLimbs.filter((limb) => !state.visibleParts.includes(limb));
  const displayedPose = { ...pose };
  for (const limb of pendingLimbs) displayedPose[limb] = steps[moveIndex - 1].pose[limb];

  function submitAction(action: QuizAction): void {
    setSelectedLimb(undefined);
    dispatch(action);
  }

  function isLimbOnTarget(limb: Limb, touch: WallTouch): boolean {
    const movement = { from: displayedPose[limb], to: pose[limb] };
    return pendingLimbs.includes(limb) && isTouchOnTarget(climb, touch, movement, bodyHeight);
  }

  function placeLimb(limb: Limb, touch: WallTouch): void {
    const isOnTarget = isLimbOnTarget(limb, touch);
    // Putting a limb back where it is cancels the drag.
    if (!isOnTarget && isTouchOnLimb(climb, touch, displayedPose[limb])) return;
    submitAction({ type: 'answer', part: limb, isOnTarget });
  }

  function releaseLimb(): void {
    if (!selectedLimb) return;
    const isOnTarget = pose[selectedLimb]?.state === 'released';
    submitAction({ type: 'answer', part: selectedLimb, isOnTarget });
  }

  function handleTap(touch: WallTouch): void {
    if (state.missReason) return;
    const target = findTapTarget(climb, touch, displayedPose, protectionId);
    const canClip = hasClips(beta.moves) && !state.visibleParts.includes('clip');
    const clippedId =
      canClip && target && 'protectionId' in target ? target.protectionId : undefined;
    const isExpectedClip = clippedId === protectionId;

    if (selectedLimb && (!isExpectedClip || isLimbOnTarget(selectedLimb, touch))) {
      placeLimb(selectedLimb, touch);
    } else if (clippedId) {
      submitAction({ type: 'answer', part: 'clip', isOnTarget: isExpectedClip });
    } else if (target && 'limb' in target) {
      setSelectedLimb(target.limb);
    }
  }

  return {
    selectedLimb,
    toggleLimb: (limb) => setSelectedLimb(limb === selectedLimb ? undefined : limb),
    placeLimb,
    releaseLimb,
    handleTap,
    skipQuestion: () => submitAction({ type: 'skip' }),
  };
}
