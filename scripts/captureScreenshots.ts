/** Captures every scene on every device into screenshots/. Run with `npm run screenshots`. */
import { test } from '@playwright/test';

import { openScene, SCENES } from '@/e2e/support/scenes';
import { emulateTextScale } from '@/e2e/support/textScale';

type Device = {
  width: number;
  height: number;
  insets: { top: number; bottom: number };
  textScale?: number;
  /** Restricts the device to the scenes whose name starts with it. */
  scenePrefix?: string;
};

/** Lets the icon font and the fades that a step started finish. */
const SETTLE_DELAY_MS = 250;

const DEVICES: Record<string, Device> = {
  '320x568': { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  '390x844': { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  '430x932': { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  '820x1180': { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  '1180x820': { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
  'android-navigation-bar': { width: 360, height: 800, insets: { top: 28, bottom: 48 } },
  'large-text': { width: 390, height: 844, insets: { top: 47, bottom: 34 }, textScale: 2 },
  'above-keyboard': {
    width: 320,
    height: 315,
    insets: { top: 20, bottom: 0 },
    scenePrefix: 'dialog-n',
  },
};

for (const [deviceName, device] of Object.entries(DEVICES)) {
  const { width, height, insets, textScale, scenePrefix = '' } = device;
  const scenes = Object.entries(SCENES).filter(([sceneName]) => sceneName.startsWith(scenePrefix));

  for (const colorScheme of ['light', 'dark'] as const) {
    test.describe(`${deviceName} ${colorScheme}`, () => {
      test.use({ viewport: { width, height }, colorScheme, deviceScaleFactor: 2 });

      for (const [sceneName, scene] of scenes) {
        test(sceneName, async ({ page, context }) => {
          const devTools = await context.newCDPSession(page);
          await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
          if (textScale) await emulateTextScale(page, textScale);
          await openScene(page, scene);
          await page.waitForTimeout(SETTLE_DELAY_MS);
          await page.screenshot({
            path: `screenshots/${deviceName}/${colorScheme}/${sceneName}.png`,
          });
        });
      }
    });
  }
}
