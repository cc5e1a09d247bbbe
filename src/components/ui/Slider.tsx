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
  disabled?: boolean;
  onChange?: (value: number) => void;
  onRelease?: (value: number) => void;
}

export function Slider({
  label,
  value,
  min,
  max,
  step,
  disabled,
  onChange,
  onRelease,
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  const tintColor = disabled ? colors.border : colors.accent;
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
        disabled={disabled}
        tapToSeek
        onValueChange={onChange}
        onSlidingComplete={onRelease}
        minimumTrackTintColor={tintColor}
        maximumTrackTintColor={colors.border}
        thumbTintColor={tintColor}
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
