import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { AutoViewportButton, type AutoViewportController, PlaybackCanvas } from '@/canvas';
import { VideoSurface } from '@/canvas/video';
import { getVideoFocusRect } from '@/domain/moveTimes';
import type { Climb } from '@/domain/types';
import { strings } from '@/strings';

import { VideoToggle } from './VideoToggle';
import type { Comparison } from '../hooks/useComparison';
import type { Side } from '../rules/alignMoveSequences';
import { describeSideMove } from '../rules/comparedBeta';
import { insertIdleMove } from '../rules/insertIdleMove';
import { getDisplayedMoveIndex } from '../rules/stepNavigation';

interface ComparePaneProps {
  side: Side;
  climb: Climb;
  comparison: Comparison;
  autoViewport: AutoViewportController;
}

/** One side's wall or video. */
export function ComparePane({
  side,
  climb,
  comparison,
  autoViewport,
}: ComparePaneProps): ReactElement {
  const { sides, steps, playback, videos } = comparison;
  const { beta, sequence } = sides[side];
  const { moveIndex: stepIndex, moveProgress: stepProgress, goToMove: goToStep } = playback;
  const hasMove = steps[stepIndex][side] !== null;
  const latestMoveIndex = getDisplayedMoveIndex(steps, stepIndex, side);
  const displayedSequence = useMemo(
    () => (hasMove ? sequence : insertIdleMove(sequence, latestMoveIndex)),
    [hasMove, sequence, latestMoveIndex],
  );
  const moveIndex = hasMove ? latestMoveIndex : latestMoveIndex + 1;
  const moveProgress = useDerivedValue(() =>
    hasMove ? moveIndex + stepProgress.get() - stepIndex : moveIndex,
  );
  const description = describeSideMove(sides[side], steps[stepIndex][side]);
  // Two walls share one viewport, and so one button.
  const hasViewportButton = side === 'B' || videos.B.isVisible;

  return (
    <View style={styles.pane}>
      {videos[side].isVisible ? (
        <VideoSurface
          video={videos[side].video}
          focusRect={getVideoFocusRect(beta.moves, latestMoveIndex)}
        />
      ) : (
        <PlaybackCanvas
          climb={climb}
          sequence={displayedSequence}
          moveIndex={moveIndex}
          moveProgress={moveProgress}
          autoViewport={autoViewport}
          accessibility={{
            label: strings.compare.wall(side),
            stepper: { index: stepIndex, count: steps.length, description, onStep: goToStep },
          }}
        >
          {hasViewportButton && <AutoViewportButton autoViewport={autoViewport} />}
        </PlaybackCanvas>
      )}
      <VideoToggle side={side} comparedVideo={videos[side]} />
    </View>
  );
}

const styles = StyleSheet.create({ pane: { flex: 1 } });
