export { limbColors, type ThemeColors, wallColors } from './colors';
export { type Theme, ThemeProvider, useStyles, useTheme } from './ThemeContext';
export { fonts, MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, radii, spacing, typography } from './tokens';
