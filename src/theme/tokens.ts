import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const radius = { control: 10, option: 12, list: 14, card: 20, round: 999 } as const;

export const GUTTER = spacing.lg;
export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;

export const FADE_DURATION_MS = 180;
export const LAYOUT_DURATION_MS = 220;
export const EASING_CONTROL_POINTS = [0.33, 0, 0.2, 1] as const;

export const fontFamilies = {
  light: 'Inter-Light',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const textVariants = {
  readout: { fontSize: 88, weight: 'light', maxFontScale: 1 },
  largeTitle: { fontSize: 34, weight: 'bold', maxFontScale: 1 },
  title: { fontSize: 20, weight: 'semibold', maxFontScale: 1.6 },
  headline: { fontSize: 17, weight: 'semibold', maxFontScale: 2 },
  body: { fontSize: 17, weight: 'regular', maxFontScale: 2 },
  secondary: { fontSize: 15, weight: 'regular', maxFontScale: 2 },
  label: { fontSize: 13, weight: 'regular', maxFontScale: 2 },
  caption: { fontSize: 12, weight: 'medium', maxFontScale: 2 },
} as const;

export type TextVariant = keyof typeof textVariants;

/** Inter is spaced for small sizes, so its tracking tightens as `fontSize` grows. */
export function getFontStyle(fontSize: number, weight: FontWeight): TextStyle {
  const trackingEm = fontSize >= 26 ? -0.035 : -0.02;
  return { fontFamily: fontFamilies[weight], fontSize, letterSpacing: fontSize * trackingEm };
}
