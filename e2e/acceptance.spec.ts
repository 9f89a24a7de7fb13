import { expect, test } from '@playwright/test';

import {
  collectConsoleProblems,
  getButton,
  getRing,
  openApp,
  openTab,
  pressButton,
  selectOption,
} from './support/app';

test('6. recalls a saved song after a reload', async ({ page }) => {
  await openApp(page, { simple: { bpm: 95, signatureId: '6/8', subdivisionId: 'eighth' } });
  await pressButton(page, 'Mémoriser');
  await pressButton(page, 'Emplacement 3, Vide');
  await page.getByRole('textbox').fill('Ballade');
  await pressButton(page, 'Enregistrer');
  await openTab(page, 'Simple');
  await pressButton(page, 'Augmenter le tempo');
  await pressButton(page, /^Signature/);
  await selectOption(page, '3/4');

  await page.reload();
  await expect(getRing(page)).toHaveAttribute('aria-valuenow', '96');
  await openTab(page, 'Setlist');
  await pressButton(page, /^Emplacement 3, Ballade/);

  await expect(getRing(page)).toHaveAttribute('aria-valuenow', '95');
  await expect(getButton(page, 'Signature, 6/8')).toBeVisible();
  await expect(getButton(page, 'Subdivision, Croches')).toBeVisible();
});

test('12. runs every tab and exercise offline, with no error and no request', async ({
  page,
  context,
  baseURL,
}) => {
  const problems = collectConsoleProblems(page);
  page.on('requestfailed', (request) => problems.push(`request failed: ${request.url()}`));
  page.on('request', (request) => {
    if (!request.url().startsWith(baseURL)) problems.push(`outside request: ${request.url()}`);
  });
  await openApp(page);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await pressButton(page, 'Démarrer');
  await expect(page.getByText(/^Mesure \d+ ·/)).toBeVisible();
  await openTab(page, 'Entraînement');
  for (const [exercise, phase] of [
    ['Décélération', /^Palier/],
    ['Accélération', /^Palier/],
    ['Ghost click', /^Progression/],
    ['Garde la pulse', /^Mesure stable/],
  ]) {
    await selectOption(page, exercise);
    await pressButton(page, 'Démarrer');
    await expect(page.getByText(phase)).toBeVisible();
  }
  await openTab(page, 'Setlist');
  await pressButton(page, 'Emplacement 1, Vide');
  await pressButton(page, 'Enregistrer');
  await pressButton(page, 'Réglages');
  await selectOption(page, 'Bip');

  expect(problems).toEqual([]);
});
