import { expect, test } from '@playwright/test';

import { getBounds, getButton, pressButton } from './support/app';
import { openScene, SCENES } from './support/scenes';

const CONTROL_SELECTOR = '[role=button], [role=radio], [role=switch], [role=tab]';

for (const [width, height] of [
  [320, 568],
  [390, 844],
  [430, 932],
  [820, 1180],
  [1180, 820],
]) {
  test.describe(`at ${width}×${height}`, () => {
    test.use({ viewport: { width, height } });

    for (const sceneName of ['simple-extreme', 'simple-mini-player']) {
      test(`${sceneName} fits without scrolling`, async ({ page }) => {
        await openScene(page, SCENES[sceneName]);

        await expect(getButton(page, 'Mémoriser')).toBeInViewport({ ratio: 1 });
        await expect(getButton(page, /^Accent/)).toBeInViewport({ ratio: 1 });
      });
    }

    test('Training keeps its start button on screen', async ({ page }) => {
      await openScene(page, SCENES['training-pulse-ready']);

      await expect(getButton(page, 'Démarrer')).toBeInViewport({ ratio: 1 });
    });

    test('the setlist is beside the metronome from 768 wide only', async ({ page }) => {
      await openScene(page, SCENES['simple-first-launch']);

      await expect(getButton(page, /^Emplacement/)).toHaveCount(width >= 768 ? 20 : 0);
    });
  });
}

for (const sceneName of [
  'simple-mini-player',
  'sheet-training',
  'setlist-playing',
  'settings-idle',
  'stage-extreme',
]) {
  test(`${sceneName} has no control under 44 points on the smallest phone`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openScene(page, SCENES[sceneName]);

    const smallControls = await page
      .locator(CONTROL_SELECTOR)
      .filter({ visible: true })
      .evaluateAll((controls) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
          .map((control) => control.ariaLabel),
      );

    expect(smallControls).toEqual([]);
  });
}

test('Training shows Stop where Start was, when it replaces Simple', async ({ page }) => {
  await openScene(page, SCENES['training-mini-player']);
  const startBounds = await getBounds(getButton(page, 'Démarrer'));

  await pressButton(page, 'Démarrer');

  expect(await getBounds(getButton(page, 'Arrêter'))).toEqual(startBounds);
});
