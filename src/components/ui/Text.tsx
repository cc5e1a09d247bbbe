import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type Theme, type ThemeColors, typography, useStyles } from '@/theme';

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
  const colorStyles = useStyles(createStyles);
  return (
    <NativeText
      numberOfLines={isCompact ? 1 : undefined}
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : undefined}
      {...props}
      style={[variantStyles[variant], colorStyles[color], style]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
  );
