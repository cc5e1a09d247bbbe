import { type ReactElement, useEffect, useMemo } from 'react';

import {
  AutoViewportButton,
  useAnnotationShapes,
  useAutoViewport,
  useLimbDrag,
  WallCanvas,
} from '@/canvas';
import { FIT_VIEWPORT, fitViewportToBounds } from '@/domain/viewport';

import type { Quiz, QuizInput } from '../hooks/useQuizInput';
import { listQuestions } from '../rules/questions';
import { getQuestionBounds } from '../rules/quizBounds';
import { getVisibleSequence } from '../rules/visibleSequence';

/** The wall with draggable limbs. It draws only what has been answered or revealed. */
export function QuizCanvas({ quiz, input }: { quiz: Quiz; input: QuizInput }): ReactElement {
  const { climb, sequence, state } = quiz;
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
    () => getVisibleSequence(sequence, moveIndex, state.visibleParts),
    [sequence, moveIndex, state.visibleParts],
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
