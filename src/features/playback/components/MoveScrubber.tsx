import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { strings } from '@/strings';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '@/theme';

import type { Playback } from '../hooks/usePlayback';

export function MoveScrubber({ playback }: { playback: Playback }): ReactElement | null {
  const { colors } = useTheme();
  const { moveIndex, moveCount, goToMove, pausePlaying } = playback;
  if (moveCount === 1) return null;

  // The values are move numbers, not indices, because the slider ignores a `value` of 0.
  return (
    <Slider
      accessibilityLabel={strings.playback.scrubber}
      aria-valuenow={moveIndex + 1}
      value={moveIndex + 1}
      minimumValue={1}
      maximumValue={moveCount}
      step={1}
      tapToSeek
      onSlidingStart={pausePlaying}
      onValueChange={(moveNumber) => goToMove(Math.round(moveNumber) - 1)}
      thumbTintColor={colors.accent}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.border}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: {
    flexGrow: 0,
    height: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: spacing.lg,
  },
});
