import type { TextStyle } from 'react-native';

const darkColors = {
  background: '#0f172a',
  surface: '#1e293b',
  bar: '#080d1c',
  track: '#94a3b81c',
  muted: '#334155',
  inputFill: '#162033',
  inputBorder: '#64748b',
  border: '#ffffff14',
  backdrop: '#020617b8',
  text: '#f1f5f9',
  textSecondary: '#94a3b8',
  accent: '#22d3ee',
  primary: '#22d3ee',
  onPrimary: '#0f172a',
  onGradient: '#ffffff',
  headerControl: '#02061747',
  headerControlBorder: '#ffffff40',
  badge: '#dc2626',
  open: '#38bdf8',
  in_progress: '#c4b5fd',
  resolved: '#34d399',
  closed: '#a8b5c7',
  urgent: '#fb8a8a',
  high: '#fbbf24',
  medium: '#60a5fa',
  low: '#94a3b8',
  error: '#fb8a8a',
  warning: '#fbbf24',
  success: '#34d399',
  resolvedBar: '#34d399',
};

/** Every `TicketStatus` and `Priority` value is also a `ColorName`. */
export type ColorName = keyof typeof darkColors;

const lightColors: Record<ColorName, string> = {
  ...darkColors,
  background: '#f1f5f9',
  surface: '#ffffff',
  bar: '#ffffff',
  track: '#e8edf4',
  muted: '#cbd5e1',
  inputFill: '#ffffff',
  border: '#e2e8f0',
  backdrop: '#0f172a8c',
  text: '#0f172a',
  textSecondary: '#475569',
  accent: '#155e75',
  open: '#075985',
  in_progress: '#6d28d9',
  resolved: '#065f46',
  closed: '#475569',
  urgent: '#b91c1c',
  high: '#92400e',
  medium: '#1d4ed8',
  low: '#475569',
  error: '#b91c1c',
  warning: '#92400e',
  success: '#065f46',
  resolvedBar: '#0ea472',
};

export interface Theme {
  scheme: 'dark' | 'light';
  colors: Record<ColorName, string>;
  /** Translucent fills, each for the background of text or an icon in the color of that name. */
  tints: Record<ColorName, string>;
}

/** Both themes tint with the dark theme's colors, because the light theme's turn grey. */
function createTints(alpha: number): Theme['tints'] {
  const entries = Object.entries(darkColors).map(([name, color]) => [
    name,
    applyAlpha(color, alpha),
  ]);
  return Object.fromEntries(entries) as Theme['tints'];
}

export const themes: Record<Theme['scheme'], Theme> = {
  dark: { scheme: 'dark', colors: darkColors, tints: createTints(0.14) },
  light: { scheme: 'light', colors: lightColors, tints: createTints(0.2) },
};

export const gradients = {
  header: ['#0e7490', '#0369a1'],
  primary: ['#22d3ee', '#06b6d4'],
  brand: ['#0ea5e9', '#4f46e5'],
  ownMessage: ['#4f46e5', '#7c3aed'],
} as const;

export const priorityStripeColors = {
  urgent: '#ef4444',
  high: '#f59e0b',
  medium: '#3b82f6',
  low: '#94a3b8',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const radius = {
  chip: 8,
  input: 12,
  tile: 14,
  button: 18,
  card: 20,
  tabBar: 24,
  header: 28,
  sheet: 32,
  full: 999,
} as const;

export const sizes = { touchTarget: 48, control: 52, narrowScreen: 360 } as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;

/** Android ignores `fontWeight` for fonts loaded at run time, so each weight is a family. */
export const fonts = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
} as const;

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 28 },
  cardTitle: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

/** Returns `hexColor` as `#rrggbbaa` with an `alpha` from 0 to 1. */
export function applyAlpha(hexColor: string, alpha = 0.14): string {
  const alphaByte = Math.round(alpha * 255);
  return hexColor.slice(0, '#rrggbb'.length) + alphaByte.toString(16).padStart(2, '0');
}
