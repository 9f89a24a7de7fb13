import { expect, test } from '@playwright/test';

import { GIG_RECORDS } from '@/test/fixtures/songs';

import {
  dragRing,
  getBounds,
  getButton,
  getRing,
  openApp,
  openTab,
  pressButton,
} from './support/app';

for (const [area, radiusRatio] of [
  ['ticks', 0.9],
  ['disc', 0.6],
] as const) {
  test(`a quarter turn on the ${area} gives 150 BPM and does not start playback`, async ({
    page,
  }) => {
    await openApp(page);

    await dragRing(page, 90, radiusRatio);

    await expect(getRing(page)).toHaveAttribute('aria-valuenow', '150');
    await expect(getButton(page, 'Démarrer')).toBeVisible();
  });
}

test('a press on the centre of the ring starts playback', async ({ page }) => {
  await openApp(page);

  await getRing(page).click();

  await expect(getButton(page, 'Arrêter')).toBeVisible();
});

test('a long press on the centre of the ring lets a tempo be typed', async ({ page }) => {
  await openApp(page);

  await getRing(page).click({ delay: 900 });
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.type('92,5');
  await page.keyboard.press('Enter');

  await expect(getRing(page)).toHaveAttribute('aria-valuenow', '93');
});

test('a slow press of Stop stops playback', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Démarrer');

  await getButton(page, 'Arrêter').click({ delay: 900 });

  await expect(getButton(page, 'Démarrer')).toBeVisible();
});

test('a double tap on a song does not start playback through the ring that replaces it', async ({
  page,
}) => {
  await openApp(page, GIG_RECORDS);
  await openTab(page, 'Setlist');

  await getButton(page, /^Emplacement 6,/).dblclick({ delay: 40 });

  await expect(getRing(page)).toHaveAttribute('aria-valuenow', '210');
  await expect(getButton(page, 'Démarrer')).toBeVisible();
});

test('a quick press of plus is one step', async ({ page }) => {
  await openApp(page);

  await pressButton(page, 'Augmenter le tempo');

  await expect(getRing(page)).toHaveAttribute('aria-valuenow', '121');
});

test('a press on the backdrop closes a sheet', async ({ page }) => {
  await openApp(page);
  await pressButton(page, /^Accent/);
  await getButton(page, 'Fermer').hover();

  await page.mouse.click(100, 100);

  await expect(page.getByRole('radio')).toHaveCount(0);
});

test('dragging songs by their handles reorders the setlist', async ({ page }) => {
  await openApp(page, GIG_RECORDS);
  await openTab(page, 'Setlist');
  await pressButton(page, 'Organiser');

  /** The list ignores a touch until it has measured its rows and finished the previous drop. */
  async function startDrag(slotNumber) {
    const row = page.getByRole('group', { name: `Emplacement ${slotNumber},` });
    await expect(async () => {
      await page.mouse.up();
      await page.getByTestId(`drag-handle-${slotNumber}`).hover();
      const { width } = await getBounds(row);
      await page.mouse.down();
      await expect
        .poll(async () => (await getBounds(row)).width, { timeout: 1000 })
        .toBeCloseTo(width * 1.02, 0);
    }).toPass();
  }

  async function dragSong(fromSlotNumber, toSlotNumber) {
    const targetHandle = page.getByTestId(`drag-handle-${toSlotNumber}`);
    await startDrag(fromSlotNumber);
    const { centerX, centerY } = await getBounds(targetHandle);
    await page.mouse.move(centerX, centerY, { steps: 20 });
    await expect.poll(async () => (await getBounds(targetHandle)).centerY).not.toBe(centerY);
    await page.mouse.up();
  }

  await dragSong(1, 3);
  await dragSong(4, 1);
  await pressButton(page, 'Terminé');

  await expect(getButton(page, /^Emplacement [1-4],/)).toContainText([
    'Blues en mi',
    'Funk du jeudi',
    'Ballade',
    'Ouverture',
  ]);
});
