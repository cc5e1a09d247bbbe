import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing, useTheme } from '@/theme';

import { Text } from './Text';

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  onRelease?: (value: number) => void;
}

export function Slider({
  label,
  value,
  min,
  max,
  step,
  onChange,
  onRelease,
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Text variant="label" aria-hidden isCompact style={styles.label}>
        {label}
      </Text>
      <NativeSlider
        accessibilityLabel={label}
        aria-valuenow={value}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        tapToSeek
        onValueChange={onChange}
        onSlidingComplete={onRelease}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { minWidth: 64 },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
