import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import type { TextStyle } from 'react-native';
import { DefaultTheme as PaperTheme, type MD3Theme } from 'react-native-paper';

import type { RiskLevel } from '@/types/permission';

export type Tone = 'primary' | 'success' | 'info' | 'warning' | 'error' | 'neutral';

export interface Palette {
  background: string;
  surface: string;
  muted: string;
  text: string;
  secondaryText: string;
  outline: string;
  homeHeader: string;
  onHomeHeader: string;
  primary: string;
  onPrimary: string;
  figure: string;
  backdrop: string;
  cardShadow: string;
  /** Each foreground has a contrast of at least 4.5:1 on its background and on `surface`. */
  tones: Record<Tone, { foreground: string; background: string }>;
  riskBar: Record<RiskLevel, string>;
}

const RISK_BAR_COLORS = { NONE: '#10B981', LOW: '#3B82F6', MEDIUM: '#F59E0B', HIGH: '#EF4444' };

const LIGHT_PALETTE: Palette = {
  background: '#F9FAFB',
  surface: '#FFFFFF',
  muted: '#F3F4F6',
  text: '#111827',
  secondaryText: '#6B7280',
  outline: '#E5E7EB',
  homeHeader: '#FF8A37',
  onHomeHeader: '#111827',
  primary: '#C2410C',
  onPrimary: '#FFFFFF',
  figure: '#1B365D',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  cardShadow: '0 2px 8px rgba(17, 24, 39, 0.06)',
  tones: {
    primary: { foreground: '#C2410C', background: '#FFF5F2' },
    success: { foreground: '#047857', background: '#D1FAE5' },
    info: { foreground: '#1D4ED8', background: '#DBEAFE' },
    warning: { foreground: '#92400E', background: '#FEF3C7' },
    error: { foreground: '#B91C1C', background: '#FEE2E2' },
    neutral: { foreground: '#111827', background: '#F3F4F6' },
  },
  riskBar: RISK_BAR_COLORS,
};

const DARK_PALETTE: Palette = {
  background: '#0F141C',
  surface: '#1A2230',
  muted: '#252F40',
  text: '#F9FAFB',
  secondaryText: '#9CA3AF',
  outline: '#2B3546',
  homeHeader: '#1B365D',
  onHomeHeader: '#F9FAFB',
  primary: '#FF9A62',
  onPrimary: '#111827',
  figure: '#F9FAFB',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  cardShadow: '0 2px 8px rgba(0, 0, 0, 0.2)',
  tones: {
    primary: { foreground: '#FF9A62', background: '#3A2316' },
    success: { foreground: '#6EE7B7', background: '#0B3B2E' },
    info: { foreground: '#93C5FD', background: '#16305C' },
    warning: { foreground: '#FCD34D', background: '#45320A' },
    error: { foreground: '#FCA5A5', background: '#4C1619' },
    neutral: { foreground: '#F9FAFB', background: '#252F40' },
  },
  riskBar: RISK_BAR_COLORS,
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const RADIUS = { control: 12, card: 16, pill: 24, overlay: 28, homeSheet: 30 } as const;
export const MIN_TOUCH_SIZE = 48;
export const DISABLED_OPACITY = 0.45;
export const MAX_CONTENT_WIDTH = 720;

export const TYPOGRAPHY = {
  display: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

export interface AppTheme extends MD3Theme {
  palette: Palette;
}

// Paper's Babel plugin cannot resolve MD3DarkTheme, and importing it bundles all of Paper.
export function createAppTheme(isDark: boolean, isMotionReduced: boolean): AppTheme {
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const { surface, tones } = palette;
  return {
    ...PaperTheme,
    dark: isDark,
    palette,
    animation: { scale: isMotionReduced ? 0 : 1 },
    colors: {
      ...PaperTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: tones.primary.background,
      onPrimaryContainer: tones.primary.foreground,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: palette.muted,
      onSecondaryContainer: palette.text,
      error: tones.error.foreground,
      onError: palette.onPrimary,
      background: palette.background,
      onBackground: palette.text,
      surface,
      onSurface: palette.text,
      surfaceVariant: palette.muted,
      onSurfaceVariant: palette.secondaryText,
      surfaceDisabled: palette.muted,
      onSurfaceDisabled: palette.secondaryText,
      outline: palette.secondaryText,
      outlineVariant: palette.outline,
      // Overlay draws the backdrop, so that stacked dialogs do not darken it twice.
      backdrop: 'transparent',
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function createNavigationTheme({ dark, palette }: AppTheme): NavigationTheme {
  return {
    ...(dark ? DarkTheme : DefaultTheme),
    colors: {
      primary: palette.primary,
      background: palette.background,
      card: palette.surface,
      text: palette.text,
      border: palette.outline,
      notification: palette.tones.error.foreground,
    },
  };
}
