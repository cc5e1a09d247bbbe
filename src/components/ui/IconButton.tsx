import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { radii, type Theme, useStyles, wallColors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'text',
  destructive: 'errorText',
  header: 'onHeader',
  overlay: 'onHeader',
  primary: 'onPrimary',
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `overlay` lies on a photo. `primary` is the large round action of a screen. */
  variant?: keyof typeof ICON_COLORS;
  controlKey?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  controlKey,
  disabled,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  const isPrimary = variant === 'primary';
  return (
    <Touchable
      aria-label={label}
      controlKey={controlKey}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'overlay' && styles.overlay,
        isPrimary && styles.primary,
        style,
      ]}
    >
      <Icon name={icon} size={isPrimary ? 28 : 22} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
    overlay: { backgroundColor: wallColors.overlay },
    primary: { width: 56, height: 56, backgroundColor: colors.primary },
  });
