import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fonts, radii, spacing, type Theme, useStyles } from '@/theme';

import { Text } from './Text';

export function GradeBadge({ grade }: { grade: string }): ReactElement | null {
  const styles = useStyles(createStyles);
  if (!grade.trim()) return null;
  return (
    <View style={styles.badge}>
      <Text variant="chip" color="onSelected" isCompact style={styles.text}>
        {grade}
      </Text>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    badge: {
      flexShrink: 1,
      paddingHorizontal: spacing.sm,
      paddingVertical: 3,
      borderRadius: radii.sm,
      backgroundColor: colors.gradeBadge,
    },
    text: { fontFamily: fonts.bold },
  });
