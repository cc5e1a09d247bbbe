import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FallBadge, Text } from '@/components/ui';
import { spacing, wallColors } from '@/theme';

import type { Comparison } from '../hooks/useComparison';
import { SIDES } from '../rules/alignMoveSequences';
import { countFalls, describeSideMove } from '../rules/comparedBeta';

/** Each side's move. They share a row, because two canvases with one viewport need one height. */
export function CaptionRow({ comparison }: { comparison: Comparison }): ReactElement {
  const { sides, steps, playback } = comparison;
  const step = steps[playback.moveIndex];
  return (
    <ScrollView tabIndex={0} style={styles.scroller} contentContainerStyle={styles.row}>
      {SIDES.map((side) => (
        <View key={side} style={styles.caption}>
          <FallBadge fallCount={countFalls(sides[side], step[side])} />
          <Text variant="chip" color="onHeader" style={styles.description}>
            {describeSideMove(sides[side], step[side])}
          </Text>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The height is constant, so that a step does not resize the walls.
  scroller: { flexGrow: 0, flexShrink: 0, height: 62, backgroundColor: wallColors.hintStrip },
  row: { flexGrow: 1, flexDirection: 'row' },
  caption: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  description: { flexShrink: 1, textAlign: 'center' },
});
