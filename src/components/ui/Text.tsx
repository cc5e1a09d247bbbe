import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ThemeColors, typography, useTheme } from '@/theme';

/** Text in bars of a fixed size grows only this much with the system's text size. */
const COMPACT_FONT_SCALE = 1.3;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: keyof ThemeColors;
  /** One line with limited scaling, for headers, tool bars and badges. */
  isCompact?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCompact = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      numberOfLines={isCompact ? 1 : undefined}
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : undefined}
      {...props}
      style={[typography[variant], { color: colors[color] }, style]}
    />
  );
}
