import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { AutoViewportButton, type AutoViewportController, PlaybackCanvas } from '@/canvas';
import { VideoSurface } from '@/canvas/video';
import { FallBadge, Text } from '@/components/ui';
import { getVideoFocusRect } from '@/domain/moveTimes';
import type { Climb } from '@/domain/types';
import { strings } from '@/strings';
import { describeMove } from '@/strings/describeMove';
import { spacing, wallColors } from '@/theme';

import { BetaPicker } from './BetaPicker';
import { VideoToggle } from './VideoToggle';
import type { Comparison } from '../hooks/useComparison';
import type { Side } from '../rules/alignMoveSequences';
import { countFalls } from '../rules/comparedBeta';
import { insertIdleMove } from '../rules/insertIdleMove';
import { getDisplayedMoveIndex } from '../rules/stepNavigation';

interface ComparePaneProps {
  side: Side;
  climb: Climb;
  comparison: Comparison;
  autoViewport: AutoViewportController;
}

/** One side: its beta's name, its wall or video, and its move. */
export function ComparePane({
  side,
  climb,
  comparison,
  autoViewport,
}: ComparePaneProps): ReactElement {
  const { sides, steps, playback, videos, chooseBeta } = comparison;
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
  const description = hasMove ? describeMove(sequence.steps[moveIndex]) : strings.compare.noMove;
  // Two walls share one viewport, and so one button.
  const hasViewportButton = side === 'B' || videos.B.isVisible;

  return (
    <View style={styles.pane}>
      <BetaPicker
        side={side}
        climb={climb}
        chosenBeta={beta}
        onChoose={(chosenBeta) => chooseBeta(side, chosenBeta)}
      />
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
      <View style={styles.caption}>
        <FallBadge fallCount={countFalls(sides[side], steps[stepIndex][side])} />
        <Text
          variant="chip"
          color="onHeader"
          isCompact
          numberOfLines={2}
          style={styles.description}
        >
          {description}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  // A fixed height, because two canvases that share a viewport must have the same size.
  caption: {
    height: 46,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    backgroundColor: wallColors.hintStrip,
  },
  description: { flexShrink: 1, textAlign: 'center' },
});
