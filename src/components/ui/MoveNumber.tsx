import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Theme, useStyles } from '@/theme';

import { Text } from './Text';

export function MoveNumber({
  moveIndex,
  isSelected = false,
}: {
  moveIndex: number;
  isSelected?: boolean;
}): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.circle, isSelected && styles.selected]}>
      <Text variant="badge" color={isSelected ? 'onSelected' : 'text'} allowFontScaling={false}>
        {moveIndex + 1}
      </Text>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    circle: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 12,
      backgroundColor: colors.border,
    },
    selected: { backgroundColor: colors.selected },
  });
