import type { ReactElement, Ref } from 'react';
import { StyleSheet, type View } from 'react-native';

import { radii, type Theme, useStyles } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` is one of a group; `checkbox` toggles; `button` opens a sheet. */
  role?: 'radio' | 'checkbox' | 'button';
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon?: IconName;
  /** Follows the label, unless it is 0. */
  badgeCount?: number;
  ref?: Ref<View>;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  accessibilityLabel = label,
  icon,
  badgeCount = 0,
  ref,
}: ChipProps): ReactElement {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onSelected' : 'text';
  return (
    <Touchable
      ref={ref}
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="chip" color={color} isCompact style={styles.label}>
        {label}
      </Text>
      {badgeCount > 0 && (
        <Text variant="badge" color="selected" isCompact style={styles.badge}>
          {badgeCount}
        </Text>
      )}
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    chip: {
      maxWidth: 280,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: 14,
      borderRadius: radii.xl,
      borderWidth: 1.5,
      borderColor: colors.border,
      backgroundColor: colors.inset,
    },
    selected: { borderColor: colors.selected, backgroundColor: colors.selected },
    badge: {
      paddingHorizontal: 6,
      paddingVertical: 1,
      borderRadius: radii.md,
      backgroundColor: colors.onSelected,
    },
    label: { flexShrink: 1 },
  });
