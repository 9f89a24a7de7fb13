const lightColors = {
  background: '#F2F2F7',
  surface: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  controlBackground: '#E9E9EE',
  text: '#000000',
  textSecondary: '#66666B',
  onFill: '#FFFFFF',
  divider: '#C6C6C8',
  inactiveIndicator: '#C7C7CC',
  primary: '#0062D1',
  primaryFill: '#0A6FE0',
  primaryTint: '#007AFF1A',
  danger: '#CF0014',
  dangerFill: '#DE2F26',
  mutedBar: '#A04E00',
  shiftedBar: '#8944AB',
  success: '#1B7330',
  backdrop: '#00000066',
  shadow: '#00000014',
};

export type ColorToken = keyof typeof lightColors;
export type Colors = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  background: '#000000',
  surface: '#1C1C1E',
  raisedSurface: '#2C2C2E',
  controlBackground: '#2C2C2E',
  text: '#FFFFFF',
  textSecondary: '#98989F',
  onFill: '#FFFFFF',
  divider: '#38383A',
  inactiveIndicator: '#48484A',
  primary: '#409CFF',
  primaryFill: '#0A6FE0',
  primaryTint: '#0A84FF33',
  danger: '#FF6961',
  dangerFill: '#DE2F26',
  mutedBar: '#FFD60A',
  shiftedBar: '#DA8FFF',
  success: '#30D158',
  backdrop: '#00000099',
  shadow: '#00000066',
};

export const PALETTES: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** Returns the #RRGGBB `color` at 14% opacity: a background for content of the same colour. */
export function getTint(color: string): string {
  return `${color}24`;
}
