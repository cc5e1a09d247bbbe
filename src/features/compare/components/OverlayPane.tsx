import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { AutoViewportButton, type AutoViewportController, WallCanvas } from '@/canvas';
import { Text } from '@/components/ui';
import { clamp } from '@/domain/geometry';
import type { Climb } from '@/domain/types';
import { strings } from '@/strings';
import { radii, spacing, wallColors } from '@/theme';
import { sideColors } from '@/theme/colors';

import type { Comparison } from '../hooks/useComparison';
import { SIDES } from '../rules/alignMoveSequences';
import { describeSideMove } from '../rules/comparedBeta';
import { buildLimbTags, buildOverlayRings, listOverlayTargets } from '../rules/overlayShapes';
import { getDisplayedMoveIndex } from '../rules/stepNavigation';

interface OverlayPaneProps {
  climb: Climb;
  comparison: Comparison;
  autoViewport: AutoViewportController;
}

/** Both betas on one wall. */
export function OverlayPane({ climb, comparison, autoViewport }: OverlayPaneProps): ReactElement {
  const { sides, steps, playback, isSameTarget } = comparison;
  const { moveIndex: stepIndex, moveProgress: stepProgress, goToMove: goToStep } = playback;
  const { viewport, setIsManual } = autoViewport;
  const { canvasPixelsPerScreenPoint, liveTransform } = viewport;
  const targets = useMemo(
    () => listOverlayTargets({ A: sides.A.sequence, B: sides.B.sequence }, isSameTarget),
    [sides.A, sides.B, isSameTarget],
  );
  const rings = useMemo(
    () => buildOverlayRings(targets, canvasPixelsPerScreenPoint),
    [targets, canvasPixelsPerScreenPoint],
  );
  const transitions = SIDES.map((side) => {
    const [from, to] = [Math.max(stepIndex - 1, 0), stepIndex].map(
      (index) => sides[side].sequence.contactsByMove[getDisplayedMoveIndex(steps, index, side)],
    );
    return { side, from, to };
  });
  const limbTags = useDerivedValue(() => {
    const progress = clamp(stepProgress.get() - (stepIndex - 1), 0, 1);
    return transitions.flatMap((transition) =>
      buildLimbTags(transition, progress, 1 / liveTransform.get().scale),
    );
  });
  const { compare } = strings;
  const description = SIDES.map(
    (side) => `${side}: ${describeSideMove(sides[side], steps[stepIndex][side])}`,
  ).join('. ');

  return (
    <WallCanvas
      photoUri={climb.photoUri}
      viewport={viewport}
      staticShapes={rings}
      movingShapes={limbTags}
      accessibility={{
        label: compare.overlayWall,
        stepper: { index: stepIndex, count: steps.length, description, onStep: goToStep },
      }}
      onViewportGesture={() => setIsManual(true)}
    >
      <AutoViewportButton autoViewport={autoViewport} />
      <Text variant="caption" color="onHeader" isCompact numberOfLines={0} style={styles.legend}>
        {SIDES.map((side) => (
          <Text
            key={side}
            variant="caption"
            isCompact
            numberOfLines={0}
            style={{ color: sideColors[side] }}
          >
            {`${compare.onlySide(side)}\n`}
          </Text>
        ))}
        {compare.overlayLegend}
      </Text>
    </WallCanvas>
  );
}

const styles = StyleSheet.create({
  // A narrow column at the edge, since the climbers fill the height of a small wall.
  legend: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: wallColors.hintStrip,
    pointerEvents: 'none',
  },
});
