import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { radii, spacing, type Theme, useStyles } from '@/theme';

interface CheckboxRowProps {
  title: string;
  subtitle: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({
  title,
  subtitle,
  isChecked,
  onChange,
}: CheckboxRowProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="checkbox"
      aria-label={`${title}, ${subtitle}`}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon name={isChecked ? 'checkbox' : 'square-outline'} color="accentText" />
      <View style={styles.texts}>
        <Text variant="strong">{title}</Text>
        <Text variant="secondary" color="mutedText">
          {subtitle}
        </Text>
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.row,
      backgroundColor: colors.surface,
    },
    texts: { flex: 1 },
  });
