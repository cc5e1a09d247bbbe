import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { type ThemeColors, useTheme } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof ThemeColors;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
