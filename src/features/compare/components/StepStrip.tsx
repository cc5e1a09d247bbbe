import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, useStripScroll } from '@/components/ui';
import { spacing } from '@/theme';

import { BADGE_MARGIN, SelectedStepContext, STEP_COLUMN_SIZE, StepColumn } from './StepColumn';
import type { Comparison } from '../hooks/useComparison';
import { type ComparisonStep, SIDES } from '../rules/alignMoveSequences';

/** Two rows of moves, which keep the current step in view. */
export function StepStrip({ comparison }: { comparison: Comparison }): ReactElement {
  const { sides, steps, playback } = comparison;
  const { moveIndex: stepIndex, playSingleMove } = playback;
  const { listProps, onLayout } = useStripScroll<ComparisonStep>(
    STEP_COLUMN_SIZE.width,
    steps.length,
    stepIndex,
  );

  return (
    <SelectedStepContext value={stepIndex}>
      <View style={styles.strip}>
        <View aria-hidden style={styles.sideLabels}>
          {SIDES.map((side) => (
            <Text key={side} variant="strong" color="accentText" allowFontScaling={false}>
              {side}
            </Text>
          ))}
        </View>
        <View style={styles.list} onLayout={onLayout}>
          <FlashList
            {...listProps}
            data={steps}
            drawDistance={STEP_COLUMN_SIZE.width / 2}
            renderItem={({ item, index }) => (
              <StepColumn
                sideA={sides.A}
                sideB={sides.B}
                step={item}
                stepIndex={index}
                onSelect={playSingleMove}
              />
            )}
          />
        </View>
      </View>
    </SelectedStepContext>
  );
}

const styles = StyleSheet.create({
  strip: { height: STEP_COLUMN_SIZE.height, flexDirection: 'row', marginTop: -BADGE_MARGIN },
  sideLabels: {
    marginVertical: BADGE_MARGIN,
    justifyContent: 'space-between',
    paddingLeft: spacing.md,
    padding: spacing.xs,
  },
  list: { flex: 1 },
});
