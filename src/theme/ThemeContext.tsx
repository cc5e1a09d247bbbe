import { createContext, type PropsWithChildren, type ReactElement, use } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors, type ThemeColors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

const LIGHT_THEME: Theme = { isDark: false, colors: lightColors };
const DARK_THEME: Theme = { isDark: true, colors: darkColors };

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

const lightStyles = new WeakMap();
const darkStyles = new WeakMap();

function getStyles<Styles>(createStyles: (theme: Theme) => Styles, theme: Theme): Styles {
  const stylesByFactory = theme.isDark ? darkStyles : lightStyles;
  if (!stylesByFactory.has(createStyles)) stylesByFactory.set(createStyles, createStyles(theme));
  return stylesByFactory.get(createStyles);
}

/** `createStyles` runs once for each theme, and all instances of a component share its result. */
export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  return getStyles(createStyles, useTheme());
}
