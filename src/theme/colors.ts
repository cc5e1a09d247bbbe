import type { HoldRole, Limb } from '@/domain/types';

/** Colours named `…Text` reach a contrast of 4.5:1 on the page, surface and inset colours. */
export const lightColors = {
  header: '#111827',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#9CA3AF',
  page: '#F6F7F9',
  surface: '#FFFFFF',
  inset: '#F8F9FA',
  border: '#E5E7EB',
  text: '#111827',
  mutedText: '#5F6673',
  selected: '#231F20',
  onSelected: '#FFFFFF',
  primary: '#1ABC9C',
  onPrimary: '#0B0B0F',
  accent: '#1ABC9C',
  accentText: '#0F766E',
  gradeBadge: '#4C5FD5',
  success: '#27AE60',
  successText: '#15753C',
  warning: '#F39C12',
  warningText: '#925A04',
  error: '#E74C3C',
  errorText: '#C0392B',
  destructive: '#C0392B',
  scrim: 'rgba(0,0,0,0.5)',
};

export type ThemeColors = typeof lightColors;

export const darkColors: ThemeColors = {
  ...lightColors,
  header: '#0B0B0F',
  page: '#0B0B0F',
  surface: '#111827',
  inset: '#1F2937',
  border: '#374151',
  text: '#FFFFFF',
  mutedText: '#9CA3AF',
  selected: '#0F766E',
  primary: '#0F766E',
  onPrimary: '#FFFFFF',
  accent: '#0D9488',
  accentText: '#2DD4BF',
  success: '#4CAF50',
  successText: '#4CAF50',
  warning: '#FF9800',
  warningText: '#FF9800',
  error: '#F44336',
  errorText: '#FF7A70',
};

/** The wall looks the same in both themes. */
export const wallColors = {
  background: '#1A1A1A',
  hintStrip: '#2A2A2A',
  hintText: '#9CA3AF',
  warning: '#FFB454',
  blankCanvas: '#1A1A2E',
  grid: '#3A3A5A',
  banner: 'rgba(30,58,95,0.92)',
  sentBadge: '#15753C',
  completedStep: '#4ADE80',
  foreground: '#FFFFFF',
  outline: '#0B0B0F',
  highlight: '#2EF2C9',
  protection: '#FFB454',
  overlay: 'rgba(0,0,0,0.6)',
};

export const limbColors: Record<Limb, string> = {
  LH: '#FF4444',
  RH: '#4488FF',
  LF: '#FFCC00',
  RF: '#22C55E',
};

export const skeletonColors = {
  skin: '#FFFFFF',
  shirt: '#D5F5EE',
  trousers: '#AEBBD0',
  hair: '#6A5140',
  rubber: '#3F4756',
};

/** For the arm or leg that shows a technique. */
export const limbTints: Record<Limb, string> = {
  LH: '#FF9494',
  RH: '#7FB0FF',
  LF: '#FFDE59',
  RF: '#6EDD98',
};

export const holdRoleColors: Record<HoldRole, string> = { start: '#4ADE80', finish: '#F9A8D4' };

/** The two betas of a comparison. They differ from the limb colours, and in lightness. */
export const sideColors = { A: '#2EF2C9', B: '#FF6BD6' };
