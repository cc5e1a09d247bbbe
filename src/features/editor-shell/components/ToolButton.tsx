import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '@/components/ui';
import { radii, type Theme, useStyles } from '@/theme';

interface ToolButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Given for a tool that stays active; left out for a one-time action. */
  isSelected?: boolean;
  isAccented?: boolean;
}

export function ToolButton({
  icon,
  label,
  onPress,
  isSelected,
  isAccented,
}: ToolButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  const idleColor = isAccented ? 'accentText' : 'text';
  const color = isSelected ? 'onSelected' : idleColor;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selected]}
    >
      <Icon name={icon} size={20} color={color} />
      <Text
        variant="caption"
        color={color}
        maxFontSizeMultiplier={1.1}
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      flexGrow: 1,
      flexShrink: 1,
      maxHeight: 72,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 1,
      paddingVertical: 2,
      borderRadius: radii.sm,
    },
    selected: { backgroundColor: colors.selected },
    label: { lineHeight: 13, textAlign: 'center' },
  });
