import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, Text, useIsLandscape } from '@/components/ui';
import { strings } from '@/strings';
import { spacing } from '@/theme';

import type { Comparison } from '../hooks/useComparison';
import { findMoveStep } from '../rules/comparedBeta';
import { describeDifference } from '../rules/describeDifference';
import { findNextDifference } from '../rules/stepNavigation';

/** Describes the difference at the current step, and navigates to the next step that differs. */
export function DifferenceSummary({ comparison }: { comparison: Comparison }): ReactElement {
  const isLandscape = useIsLandscape();
  const { sides, steps, playback } = comparison;
  const stepIndex = playback.moveIndex;
  const step = steps[stepIndex];
  const differenceCount = steps.filter(({ isDifferent }) => isDifferent).length;
  const nextDifferenceIndex = findNextDifference(steps, stepIndex);
  const { compare } = strings;

  return (
    <>
      <View style={styles.heading}>
        <Text variant="chip" color="mutedText" isCompact style={styles.fill}>
          {`${compare.stepOfTotal(stepIndex + 1, steps.length)} · ${compare.differenceCount(differenceCount)}`}
        </Text>
        <Button
          variant="text"
          label={compare.nextDifference}
          disabled={nextDifferenceIndex === -1 || nextDifferenceIndex === stepIndex}
          onPress={() => playback.playSingleMove(nextDifferenceIndex)}
        />
      </View>
      <View style={isLandscape ? styles.fill : styles.twoLines}>
        <ScrollView key={stepIndex} tabIndex={0} contentContainerStyle={styles.description}>
          <Text variant="strong" color={step.isDifferent ? 'text' : 'mutedText'}>
            {describeDifference(
              findMoveStep(sides.A, step.A),
              findMoveStep(sides.B, step.B),
              sides.A.sequence.canvasSize,
            )}
          </Text>
        </ScrollView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  fill: { flex: 1 },
  twoLines: { height: 50 },
  description: { paddingHorizontal: spacing.md },
});
