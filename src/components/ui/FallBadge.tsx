import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, type Theme, useStyles } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface FallBadgeProps {
  fallCount: number;
  style?: StyleProp<ViewStyle>;
}

/** Marks a move where attempts ended. The control around it carries the accessibility label. */
export function FallBadge({ fallCount, style }: FallBadgeProps): ReactElement | null {
  const styles = useStyles(createStyles);
  if (fallCount === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Icon name="arrow-down" size={11} color="onSelected" />
      <Text variant="badge" color="onSelected" allowFontScaling={false}>
        {fallCount}
      </Text>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    badge: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: 2,
      paddingRight: 5,
      borderRadius: radii.sm,
      backgroundColor: colors.destructive,
    },
  });
