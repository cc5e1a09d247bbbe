import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Playback } from '@/canvas';
import { strings } from '@/strings';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '@/theme';

import { SectionMarkers, type SectionMarkersProps } from './SectionMarkers';

interface MoveScrubberProps extends Pick<SectionMarkersProps, 'sections' | 'loopRange'> {
  playback: Playback;
}

export function MoveScrubber({
  playback,
  sections,
  loopRange,
}: MoveScrubberProps): ReactElement | null {
  const { colors } = useTheme();
  const { moveIndex, moveCount, jumpToMove, pausePlaying } = playback;
  if (moveCount === 1) return null;

  // The values are move numbers, not indices, because the slider ignores a `value` of 0.
  return (
    <View style={styles.scrubber}>
      <SectionMarkers sections={sections} loopRange={loopRange} moveCount={moveCount} />
      <Slider
        accessibilityLabel={strings.playback.scrubber}
        aria-valuenow={moveIndex + 1}
        value={moveIndex + 1}
        minimumValue={1}
        maximumValue={moveCount}
        step={1}
        tapToSeek
        onSlidingStart={pausePlaying}
        onValueChange={(moveNumber) => jumpToMove(Math.round(moveNumber) - 1)}
        thumbTintColor={colors.accent}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The margins leave room for the section names without taking height from the wall.
  scrubber: { marginHorizontal: spacing.lg, marginTop: -spacing.xs, marginBottom: spacing.xs },
  slider: { flexGrow: 0, height: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
});
