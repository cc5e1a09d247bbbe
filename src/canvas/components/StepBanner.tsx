import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { radii, spacing, wallColors } from '@/theme';

interface Step {
  text: string;
  isCompleted: boolean;
}

export function StepBanner({ steps }: { steps: Step[] }): ReactElement {
  return (
    <View style={styles.banner}>
      {steps.map(({ text, isCompleted }) => {
        const color = isCompleted ? wallColors.completedStep : wallColors.foreground;
        return (
          <View key={text} style={styles.step}>
            <Ionicons
              aria-hidden
              name={isCompleted ? 'checkmark-circle' : 'ellipse-outline'}
              size={16}
              color={color}
            />
            <Text variant="chip" maxFontSizeMultiplier={1.3} style={[styles.text, { color }]}>
              {text}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
    backgroundColor: wallColors.banner,
  },
  step: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
