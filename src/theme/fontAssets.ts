import { fontFamilies } from './tokens';

/** Inter 3: from version 4, the tabular "1" has a foot serif that does not suit the readouts. */
export const FONT_ASSETS: Record<string, number> = {
  [fontFamilies.light]: require('@/assets/fonts/Inter-Light.ttf'),
  [fontFamilies.regular]: require('@/assets/fonts/Inter-Regular.ttf'),
  [fontFamilies.medium]: require('@/assets/fonts/Inter-Medium.ttf'),
  [fontFamilies.semibold]: require('@/assets/fonts/Inter-SemiBold.ttf'),
  [fontFamilies.bold]: require('@/assets/fonts/Inter-Bold.ttf'),
};
