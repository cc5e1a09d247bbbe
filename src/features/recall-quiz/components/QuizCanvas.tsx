import { type ReactElement, useEffect, useMemo } from 'react';

import {
  AutoViewportButton,
  useAnnotationShapes,
  useAutoViewport,
  useLimbDrag,
  WallCanvas,
} from '@/canvas';
import { buildPoseSequence } from '@/canvas/shapes/poseFrames';
import { FIT_VIEWPORT, fitViewportToBounds } from '@/domain/viewport';

import type { Quiz, QuizInput } from '../hooks/useQuizInput';
import { getVisibleMoves, listQuestions } from '../rules/questions';
import { getQuestionBounds } from '../rules/quizBounds';

/** The wall with draggable limbs. It draws only what has been answered or revealed. */
export function QuizCanvas({ quiz, input }: { quiz: Quiz; input: QuizInput }): ReactElement {
  const { climb, beta, sequence, state } = quiz;
  const { moveIndex } = state.questions[state.questionIndex];

  const boundsByMove = useMemo(
    () => getQuestionBounds(sequence, listQuestions(sequence.steps, null)),
    [sequence],
  );
  const bounds = boundsByMove.get(moveIndex);
  const autoViewport = useAutoViewport(climb, (layout) => ({
    ...(bounds ? fitViewportToBounds(bounds, layout) : FIT_VIEWPORT),
    isFollowing: true,
  }));
  const { viewport, setIsManual } = autoViewport;
  useEffect(() => setIsManual(false), [setIsManual, moveIndex, state.missReason]);

  const visibleSequence = useMemo(
    () => ({
      ...buildPoseSequence(climb, getVisibleMoves(beta.moves, moveIndex, state.visibleParts)),
      bodyHeight: sequence.bodyHeight,
      perspectives: sequence.perspectives,
    }),
    [climb, beta.moves, moveIndex, state.visibleParts, sequence],
  );
  const staticShapes = useAnnotationShapes(climb, viewport);
  const { drag, movingShapes } = useLimbDrag({
    wall: climb,
    sequence: visibleSequence,
    moveIndex: visibleSequence.steps.length - 1,
    viewport,
    selectedLimb: input.selectedLimb,
    onDropLimb: input.placeLimb,
  });

  return (
    <WallCanvas
      photoUri={climb.photoUri}
      viewport={viewport}
      staticShapes={staticShapes}
      movingShapes={movingShapes}
      drag={state.missReason ? undefined : drag}
      onTap={input.handleTap}
      onViewportGesture={() => setIsManual(true)}
    >
      <AutoViewportButton autoViewport={autoViewport} />
    </WallCanvas>
  );
}
