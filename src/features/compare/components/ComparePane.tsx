import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { Text } from '@/components/ui';
import type { Climb } from '@/domain/types';
import { type AutoViewportController, PlaybackCanvas } from '@/features/playback';
import { strings } from '@/strings';
import { describeMove } from '@/strings/describeMove';
import { spacing, wallColors } from '@/theme';

import { BetaPicker } from './BetaPicker';
import type { Comparison } from '../hooks/useComparison';
import type { Side } from '../rules/alignMoveSequences';
import { getShownMoveIndex } from '../rules/stepNavigation';

interface ComparePaneProps extends PropsWithChildren {
  side: Side;
  climb: Climb;
  comparison: Comparison;
  autoViewport: AutoViewportController;
}

/** One side: its beta's name, its wall and its move. The children are laid over the wall. */
export function ComparePane({
  side,
  climb,
  comparison,
  autoViewport,
  children,
}: ComparePaneProps): ReactElement {
  const { sides, steps, playback, chooseBeta } = comparison;
  const { beta, sequence } = sides[side];
  const { moveIndex: stepIndex, moveProgress: stepProgress, goToMove: goToStep } = playback;
  const hasMove = steps[stepIndex][side] !== null;
  const moveIndex = getShownMoveIndex(steps, stepIndex, side);
  const moveProgress = useDerivedValue(() =>
    hasMove ? moveIndex + stepProgress.get() - stepIndex : moveIndex,
  );
  const description = hasMove
    ? describeMove(climb, beta.moves, sequence.poses, moveIndex)
    : strings.compare.noMove;

  return (
    <View style={styles.pane}>
      <BetaPicker
        side={side}
        betas={climb.betas}
        chosenBeta={beta}
        onChoose={(chosenBeta) => chooseBeta(side, chosenBeta)}
      />
      <PlaybackCanvas
        climb={climb}
        sequence={sequence}
        moveIndex={moveIndex}
        moveProgress={moveProgress}
        autoViewport={autoViewport}
        accessibility={{
          label: strings.compare.wall(side),
          stepper: { index: stepIndex, count: steps.length, description, onStep: goToStep },
        }}
      >
        {children}
      </PlaybackCanvas>
      <View style={styles.caption}>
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
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    backgroundColor: wallColors.hintStrip,
  },
  description: { textAlign: 'center' },
});
