import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { spacing, wallColors } from '@/theme';

/** One line beside the wall that describes the current tap action. */
export function HintStrip({
  hint,
  isWarning,
}: {
  hint: string;
  isWarning?: boolean;
}): ReactElement {
  return (
    <Text
      variant="chip"
      isCompact
      adjustsFontSizeToFit
      style={[styles.hint, isWarning && styles.warning]}
    >
      {hint}
    </Text>
  );
}

const styles = StyleSheet.create({
  hint: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    textAlign: 'center',
    color: wallColors.hintText,
    backgroundColor: wallColors.hintStrip,
  },
  warning: { color: wallColors.warning },
});
