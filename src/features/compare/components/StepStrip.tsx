import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { spacing } from '@/theme';

import { BADGE_MARGIN, STEP_COLUMN_SIZE, StepColumn } from './StepColumn';
import type { Comparison } from '../hooks/useComparison';
import { type ComparisonStep, SIDES } from '../rules/alignMoveSequences';

/** Two rows of moves, with the current step in the middle. */
export function StepStrip({ comparison }: { comparison: Comparison }): ReactElement {
  const listRef = useRef<FlashListRef<ComparisonStep>>(null);
  const [listWidth, setListWidth] = useState(0);
  const { sides, steps, playback } = comparison;
  const stepIndex = playback.moveIndex;

  useEffect(() => {
    if (listWidth === 0) return;
    const offset = Math.max(0, (stepIndex + 0.5) * STEP_COLUMN_SIZE.width - listWidth / 2);
    listRef.current?.scrollToOffset({ offset, animated: true });
  }, [stepIndex, listWidth, steps]);

  return (
    <View style={styles.strip}>
      <View aria-hidden style={styles.sideLabels}>
        {SIDES.map((side) => (
          <Text key={side} variant="strong" color="accentText" allowFontScaling={false}>
            {side}
          </Text>
        ))}
      </View>
      <View
        style={styles.list}
        onLayout={({ nativeEvent }) => setListWidth(nativeEvent.layout.width)}
      >
        <FlashList
          ref={listRef}
          horizontal
          data={steps}
          drawDistance={STEP_COLUMN_SIZE.width}
          renderItem={({ item, index }) => (
            <StepColumn
              sideA={sides.A}
              sideB={sides.B}
              step={item}
              stepIndex={index}
              isSelected={index === stepIndex}
              onSelect={playback.playSingleMove}
            />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          showsHorizontalScrollIndicator={false}
        />
      </View>
    </View>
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
