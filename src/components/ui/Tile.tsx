import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, type Theme, useStyles } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TileProps {
  icon: IconName;
  label: string;
  /** Without it, the tile is a button. */
  isSelected?: boolean;
  onPress: () => void;
  disabled?: boolean;
}

/** One large choice in a row of choices. */
export function Tile({ icon, label, isSelected, onPress, disabled }: TileProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <Icon name={icon} size={28} color={isSelected ? 'onSelected' : 'accentText'} />
      <Text variant="label" color={isSelected ? 'onSelected' : 'text'} isCompact>
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tile: {
      flex: 1,
      maxWidth: 140,
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      borderRadius: radii.xl,
      borderWidth: 1.5,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.selected, backgroundColor: colors.selected },
  });
