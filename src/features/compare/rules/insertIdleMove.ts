import type { PoseSequence } from '@/canvas/shapes/poseFrames';

/** Inserts a move that changes nothing after `moveIndex`. It shows that pose with no arrows. */
export function insertIdleMove(sequence: PoseSequence, moveIndex: number): PoseSequence {
  const { poses, contactsByMove, clipPointsByMove } = sequence;
  return {
    ...sequence,
    poses: poses.toSpliced(moveIndex + 1, 0, poses[moveIndex]),
    contactsByMove: contactsByMove.toSpliced(moveIndex + 1, 0, contactsByMove[moveIndex]),
    clipPointsByMove: clipPointsByMove.toSpliced(moveIndex + 1, 0, undefined),
  };
}
