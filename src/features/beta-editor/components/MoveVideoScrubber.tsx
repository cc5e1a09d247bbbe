import { type ReactElement, useMemo } from 'react';

import { type StudyRate, type Video, VideoRateButton, VideoScrubber } from '@/canvas/video';
import { IconButton } from '@/components/ui';
import { putBeta } from '@/domain/edits/betas';
import { setMoveTime } from '@/domain/edits/video';
import { listTimedMoves } from '@/domain/moveTimes';
import { useClimbActions, useToast } from '@/store/hooks';
import { strings } from '@/strings';
import { formatVideoTime } from '@/strings/formatVideoTime';

import { useEditedBeta } from '../hooks/useEditedBeta';

interface MoveVideoScrubberProps {
  video: Video;
  rate: StudyRate;
  onRateChange: (rate: StudyRate) => void;
}

/** The video's controls, with a button that gives the selected move the displayed frame. */
export function MoveVideoScrubber({
  video,
  rate,
  onRateChange,
}: MoveVideoScrubberProps): ReactElement {
  const beta = useEditedBeta((state) => state.beta);
  const moveIndex = useEditedBeta(({ selection }) => selection.moveIndex);
  const { applyEdit } = useClimbActions();
  const { showToast } = useToast();
  const markerTimesMs = useMemo(
    () => listTimedMoves(beta.moves).map(({ timeMs }) => timeMs),
    [beta.moves],
  );

  function setSelectedMoveTime(): void {
    const timeMs = video.getDisplayedTimeMs();
    const timedBeta = setMoveTime(beta, beta.moves[moveIndex].id, timeMs);
    if (!applyEdit((climb) => putBeta(climb, timedBeta))) return;
    const clearedCount = timedBeta.moves.filter(
      (move, index) => index !== moveIndex && move !== beta.moves[index],
    ).length;
    showToast(
      strings.video.moveTimeSet(moveIndex + 1, formatVideoTime(timeMs), clearedCount),
      clearedCount > 0 ? 'warning' : 'success',
    );
  }

  return (
    <VideoScrubber video={video} markerTimesMs={markerTimesMs}>
      <VideoRateButton rate={rate} onChange={onRateChange} />
      <IconButton
        variant="header"
        icon="stopwatch-outline"
        label={strings.video.setMoveTime(moveIndex + 1)}
        disabled={video.status !== 'ready'}
        onPress={setSelectedMoveTime}
      />
    </VideoScrubber>
  );
}
