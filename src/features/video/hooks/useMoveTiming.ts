import { useEffect, useState } from 'react';

import type { Video } from '@/canvas/video';
import { playLightHaptic } from '@/components/ui';
import { editBeta } from '@/domain/edits/betas';
import { setMoveTime } from '@/domain/edits/video';
import { listTimedMoves } from '@/domain/moveTimes';
import type { Beta } from '@/domain/types';
import { useClimbActions, useToast } from '@/store/hooks';
import { strings } from '@/strings';

/** How long before a mistaken tap the video resumes. */
const REWIND_MS = 2000;
/** A whole run of taps is one undo step. */
const EDIT_OPTIONS = { coalesceKey: 'moveTiming' };

export interface MoveTiming {
  /** The move that the next tap times. It is the move count once every move is timed. */
  moveIndex: number;
  markMove: () => void;
  stepBack: () => void;
}

/** An interrupted run resumes after its last timed move; any other begins at the start. */
function getInitialPosition({ moves }: Beta): { moveIndex: number; timeMs: number } {
  const last = listTimedMoves(moves).at(-1);
  return last && last.moveIndex < moves.length - 1
    ? { moveIndex: last.moveIndex + 1, timeMs: last.timeMs }
    : { moveIndex: 0, timeMs: moves[0].videoTimeMs ?? 0 };
}

export function useMoveTiming(beta: Beta, video: Video): MoveTiming {
  const { applyEdit } = useClimbActions();
  const { showToast } = useToast();
  const [initialPosition] = useState(() => getInitialPosition(beta));
  const [moveIndex, setMoveIndex] = useState(initialPosition.moveIndex);
  // A tap can remove the times of later moves, so stepping back restores the whole beta.
  const [earlierBetas, setEarlierBetas] = useState<Beta[]>([]);
  const { seekToTime } = video;
  useEffect(() => seekToTime(initialPosition.timeMs), [seekToTime, initialPosition]);

  const getTimeMs = (index: number): number => beta.moves[index]?.videoTimeMs ?? 0;

  function saveBeta(nextBeta: Beta): void {
    applyEdit((climb) => editBeta(climb, beta.id, () => nextBeta), EDIT_OPTIONS);
  }

  function markMove(): void {
    const timeMs = video.getDisplayedTimeMs();
    if (timeMs < getTimeMs(moveIndex - 1)) {
      return showToast(strings.video.outOfOrder(moveIndex + 1, moveIndex), 'warning');
    }
    playLightHaptic();
    saveBeta(setMoveTime(beta, beta.moves[moveIndex].id, timeMs));
    setEarlierBetas([...earlierBetas, beta]);
    setMoveIndex(moveIndex + 1);
    if (moveIndex + 1 < beta.moves.length) video.playUntilTime(Infinity);
    else video.pausePlaying();
  }

  function stepBack(): void {
    const previousIndex = moveIndex - 1;
    saveBeta(earlierBetas.at(-1) ?? beta);
    setEarlierBetas(earlierBetas.slice(0, -1));
    setMoveIndex(previousIndex);
    if (previousIndex === 0) return seekToTime(getTimeMs(0));
    seekToTime(Math.max(getTimeMs(previousIndex - 1), getTimeMs(previousIndex) - REWIND_MS));
    video.playUntilTime(Infinity);
  }

  return { moveIndex, markMove, stepBack };
}
