import type { PoseSequence } from '@/canvas/shapes/poseFrames';

/** Inserts a move that changes nothing after `moveIndex`. It shows that pose with no arrows. */
export function insertIdleMove(sequence: PoseSequence, moveIndex: number): PoseSequence {
  const { steps, contactsByMove, clipPointsByMove } = sequence;
  return {
    ...sequence,
    steps: steps.toSpliced(moveIndex + 1, 0, { ...steps[moveIndex], changedLimbs: [] }),
    contactsByMove: contactsByMove.toSpliced(moveIndex + 1, 0, contactsByMove[moveIndex]),
    clipPointsByMove: clipPointsByMove.toSpliced(moveIndex + 1, 0, undefined),
  };
}
