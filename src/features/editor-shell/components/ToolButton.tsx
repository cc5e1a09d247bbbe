import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon, type IconName, Text, Touchable, useStableCallback } from '@/components/ui';
import { radii, type Theme, useStyles } from '@/theme';

const NARROW_SCREEN_WIDTH = 340;

interface ToolButtonProps {
  icon: IconName;
  label: string;
  /** The part of `label` to show on a narrow screen. */
  narrowLabel?: string;
  onPress: () => void;
  /** Given for a tool that stays active; left out for a one-time action. */
  isSelected?: boolean;
  isAccented?: boolean;
  disabled?: boolean;
}

export function ToolButton({
  icon,
  label,
  narrowLabel = label,
  onPress,
  isSelected,
  isAccented,
  disabled,
}: ToolButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  const handlePress = useStableCallback(onPress);
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const idleColor = isAccented ? 'accentText' : 'text';
  const color = isSelected ? 'onSelected' : idleColor;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => handlePress()}
      style={[
        styles.button,
        label.includes(' ') && styles.wrappable,
        isSelected && styles.selected,
      ]}
    >
      <Icon name={icon} size={20} color={color} />
      <Text
        variant={isNarrow ? 'badge' : 'caption'}
        color={color}
        maxFontSizeMultiplier={1.1}
        numberOfLines={2}
        style={styles.label}
      >
        {isNarrow ? narrowLabel : label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      flexGrow: 1,
      maxHeight: 72,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 1,
      paddingVertical: 2,
      borderRadius: radii.sm,
    },
    wrappable: { flexShrink: 1 },
    selected: { backgroundColor: colors.selected },
    label: { maxWidth: 80, lineHeight: 13, textAlign: 'center' },
  });
