// The single source of colours. tailwind.config.js turns each token into a class (`bg-card`).

const light = {
  background: '#F8F7FB',
  surface: '#FFFFFF',
  card: '#FFFFFF',
  raised: '#EFEDF5',
  selected: '#FFFFFF',
  border: '#E7E4EF',
  outline: '#C4C0D2',
  foreground: '#16131F',
  muted: '#5F6472',
  accent: '#6D28D9',
  success: '#047857',
  warning: '#B45309',
  danger: '#B91C1C',
  'accent-tint': '#F3EEFE',
  'success-tint': '#E2F6EF',
  'warning-tint': '#FEF5E7',
  'danger-tint': '#FDECEC',
};

const dark: typeof light = {
  background: '#0F1419',
  surface: '#1A1F2E',
  card: '#1E2330',
  raised: '#252B3A',
  selected: '#3B4358',
  border: '#2A3142',
  outline: '#4B5563',
  foreground: '#FFFFFF',
  muted: '#9CA3AF',
  accent: '#A78BFA',
  success: '#34D399',
  warning: '#FBBF24',
  danger: '#F87171',
  'accent-tint': '#2D2B4C',
  'success-tint': '#1C3839',
  'warning-tint': '#332C1C',
  'danger-tint': '#38232A',
};

export const PALETTES = { light, dark };

/** Colours that are the same in both themes. */
export const FIXED_COLORS = {
  transparent: 'transparent',
  white: '#FFFFFF',
  black: '#000000',
  primary: '#7C3AED',
  secondary: '#DB2777',
  positive: '#047857',
  negative: '#B91C1C',
  star: '#F59E0B',
  heart: '#EC4899',
  scrim: 'rgba(15, 20, 25, 0.7)',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

export const PRIMARY_GRADIENT = [FIXED_COLORS.primary, FIXED_COLORS.secondary] as const;

export type ColorToken = keyof typeof light | keyof typeof FIXED_COLORS;
