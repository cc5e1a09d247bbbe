import { unlinkVideo } from './media';
import { getMoveIndex, updateMove } from './moves';
import { mapChanged, mergeChanges } from '../collections';
import { listTimedMoves } from '../moveTimes';
import type { Beta, Climb, MediaItem, Move } from '../types';

function hasLimbs({ limbs }: Move): boolean {
  return Object.keys(limbs).length > 0;
}

export function findLinkedVideo({ media }: Climb, { videoId }: Beta): MediaItem | undefined {
  return media.find(({ id }) => id === videoId);
}

/** Times in the beta's previous video are removed. Times from an analysed clip are kept. */
export function linkVideo(beta: Beta, videoId: string): Beta {
  const hasOtherVideo = beta.videoId !== null && beta.videoId !== videoId;
  return mergeChanges(hasOtherVideo ? unlinkVideo(beta) : beta, { videoId });
}

export function unlinkMissingVideos(climb: Climb, hasFile: (path: string) => boolean): Climb {
  const betas = mapChanged(climb.betas, (beta) => {
    const video = findLinkedVideo(climb, beta);
    return video && !hasFile(video.uri) ? unlinkVideo(beta) : beta;
  });
  return mergeChanges(climb, { betas });
}

/** Sets the move's time, and removes the time of each move that would then be out of order. */
export function setMoveTime(beta: Beta, moveId: string, videoTimeMs: number): Beta {
  const moveIndex = getMoveIndex(beta, moveId);
  const conflictingMoves = beta.moves.filter(({ videoTimeMs: otherTimeMs }, index) => {
    if (otherTimeMs === null) return false;
    return index < moveIndex ? otherTimeMs > videoTimeMs : otherTimeMs < videoTimeMs;
  });
  let orderedBeta = beta;
  for (const { id } of conflictingMoves) {
    orderedBeta = updateMove(orderedBeta, id, { videoTimeMs: null });
  }
  return updateMove(orderedBeta, moveId, { videoTimeMs });
}

/**
 * Gives `timeMs` to the move if the edit from `previousBeta` added it or set its first limb. A move
 * that would be out of order, or would land with the start, stays untimed.
 */
export function timeAddedMove(
  previousBeta: Beta,
  beta: Beta,
  moveId: string,
  timeMs: number,
): Beta {
  const moveIndex = getMoveIndex(beta, moveId);
  const previousMove = previousBeta.moves.find(({ id }) => id === moveId);
  const isAdded = !previousMove || (!hasLimbs(previousMove) && hasLimbs(beta.moves[moveIndex]));
  const landsWithStart = moveIndex > 0 && timeMs === (beta.moves[0].videoTimeMs ?? 0);
  if (!isAdded || landsWithStart) return beta;

  const isOutOfOrder = listTimedMoves(beta.moves).some(
    (other) =>
      (other.moveIndex < moveIndex && other.timeMs > timeMs) ||
      (other.moveIndex > moveIndex && other.timeMs < timeMs),
  );
  return isOutOfOrder ? beta : updateMove(beta, moveId, { videoTimeMs: timeMs });
}
