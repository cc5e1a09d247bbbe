import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { useAnnotationShapes, useJointDrag, useLimbDrag } from '@/canvas';
import { getPoseFrame } from '@/canvas/shapes/poseFrames';
import { hasSkeleton } from '@/canvas/shapes/poseShapes';
import { useUncoveredFigure, type VideoLayout } from '@/canvas/video';
import { findItemAt, type WallTouch } from '@/domain/snapping';
import { EditorCanvas, useEditorViewport } from '@/features/editor-shell';
import { useSetting } from '@/store/hooks';
import { describeMove } from '@/strings/describeMove';

import type { BetaTool } from './BetaTools';
import { useEditedBeta, useMoveActions } from '../hooks/useEditedBeta';
import { getSelectedStep } from '../rules/editedBeta';
import { followClimber, getOpeningViewport } from '../rules/editorViewport';
import { findActiveLimb } from '../rules/moveSelection';

interface BetaCanvasProps {
  activeTool: BetaTool | null;
  videoLayout: VideoLayout;
  onCloseTool: () => void;
}

/** The wall with the selected move's pose. */
export function BetaCanvas({
  activeTool,
  videoLayout,
  onCloseTool,
}: BetaCanvasProps): ReactElement {
  const editedBeta = useEditedBeta((state) => state);
  const actions = useMoveActions();
  const { climb, sequence } = editedBeta;
  const step = getSelectedStep(editedBeta);
  const { move, moveIndex } = step;
  const hasInset = videoLayout === 'wallWithVideo';
  const viewport = useEditorViewport(climb, (layout) =>
    getOpeningViewport(sequence, moveIndex, layout, hasInset),
  );
  const staticShapes = useAnnotationShapes(climb, viewport, sequence);
  const limbDrag = useLimbDrag({
    wall: climb,
    sequence,
    moveIndex,
    viewport,
    selectedLimb: findActiveLimb(editedBeta),
    onDropLimb: actions.dropLimb,
  });
  const [isSkeletonVisible] = useSetting('isSkeletonVisible');
  const frame = getPoseFrame(sequence, moveIndex);
  const isPosing = activeTool === 'skeleton' && isSkeletonVisible && hasSkeleton(frame);
  const jointDrag = useJointDrag(isPosing ? frame : null, viewport, (joints) =>
    actions.updateMove({ joints }),
  );
  const { drag, movingShapes } = isPosing ? jointDrag : limbDrag;

  const panToClimber = useEffectEvent(() => {
    const { isMeasured, settledViewport, layout, animateViewport } = viewport;
    if (!isMeasured) return;
    const next = followClimber(settledViewport, frame, layout, hasInset);
    if (next.x !== settledViewport.x || next.y !== settledViewport.y) animateViewport(next);
  });
  useEffect(() => panToClimber(), [move.id]);
  useUncoveredFigure(frame, viewport);

  function handleTap(touch: WallTouch): void {
    if (!activeTool) return actions.tapWall(touch);
    // A tap beside a text field is the usual way to dismiss the keyboard, and must move no limb.
    if (activeTool !== 'clip') return onCloseTool();
    const protection = findItemAt(climb, climb.protection, touch);
    if (!protection) return;
    actions.updateMove({ protectionId: protection.id });
    onCloseTool();
  }

  const stepper = {
    index: moveIndex,
    count: sequence.steps.length,
    description: describeMove(step),
    onStep: actions.selectMove,
  };
  return (
    <EditorCanvas
      photoUri={climb.photoUri}
      viewport={viewport}
      staticShapes={staticShapes}
      movingShapes={movingShapes}
      // A drag adds a move, which would replace the note that is being typed.
      drag={activeTool === 'note' ? undefined : drag}
      isInset={videoLayout === 'videoWithWall'}
      onTap={handleTap}
      accessibility={{ stepper }}
    />
  );
}
