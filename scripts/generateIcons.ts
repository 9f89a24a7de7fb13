/** Renders the icon and splash PNGs from assets/icon/icon.svg. Run with `npm run generate:icons`. */
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from '@/e2e/support/chromium';

const IMAGE_SIZE = 1024;
/** Keeps the ring inside the circle that every Android launcher mask leaves visible. */
const ANDROID_SAFE_ZONE_SCALE = 0.66;

const LIGHT_COLORS = '--accent: #0A6FE0; --track: #D1D1D6; --foreground: #1C1C1E';
const DARK_COLORS = '--accent: #409CFF; --track: #3A3A3C; --foreground: #FFFFFF';
const MONOCHROME_COLORS = '--accent: #FFFFFF; --track: #FFFFFF40; --foreground: #FFFFFF';

const VARIANTS: Record<string, { colors: string; background?: string; scale?: number }> = {
  'ios-light': { colors: LIGHT_COLORS, background: 'linear-gradient(#FFFFFF, #ECECF3)' },
  'ios-dark': { colors: DARK_COLORS },
  'ios-tinted': { colors: MONOCHROME_COLORS, background: '#000000' },
  'android-foreground': { colors: LIGHT_COLORS, scale: ANDROID_SAFE_ZONE_SCALE },
  'android-monochrome': { colors: MONOCHROME_COLORS, scale: ANDROID_SAFE_ZONE_SCALE },
  'splash-light': { colors: LIGHT_COLORS },
  'splash-dark': { colors: DARK_COLORS },
};

async function renderIcons(): Promise<void> {
  const svg = readFileSync('assets/icon/icon.svg', 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [name, { colors, background = 'none', scale = 1 }] of Object.entries(VARIANTS)) {
    await page.setContent(`
      <style>svg { display: block; scale: ${scale}; ${colors} }</style>
      <body style="margin: 0; background: ${background}">${svg}</body>`);
    await page.screenshot({ path: `assets/icon/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
