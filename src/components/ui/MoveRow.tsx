import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Theme, useStyles } from '@/theme';

import { MoveNumber } from './MoveNumber';
import { Text } from './Text';

interface MoveRowProps extends PropsWithChildren {
  moveIndex: number;
  text: string;
  detail?: string | null;
  isHighlighted?: boolean;
}

/** A numbered step in a list. The children go at the end of the row. */
export function MoveRow({
  moveIndex,
  text,
  detail,
  isHighlighted,
  children,
}: MoveRowProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.row, isHighlighted && styles.highlighted]}>
      <MoveNumber moveIndex={moveIndex} isSelected={isHighlighted} />
      <Text variant="label" style={styles.text}>
        {text}
        {detail ? <Text variant="secondary" color="mutedText">{` · ${detail}`}</Text> : null}
      </Text>
      {children}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.row,
      borderWidth: 1.5,
      borderColor: colors.surface,
      backgroundColor: colors.surface,
    },
    highlighted: { borderColor: colors.accent },
    text: { flex: 1 },
  });
