import type { Locator, Page } from '@playwright/test';

import { createStorageEntries, type RecordOverrides } from '@/test/fixtures/storedRecords';

/** Opens the preview with `records` in storage. A reload keeps what the app has stored since. */
export async function openApp(page: Page, records: RecordOverrides = {}): Promise<void> {
  await page.addInitScript((entries) => {
    if (localStorage.length > 0) return;
    entries.forEach(([key, text]) => localStorage.setItem(key, text));
  }, createStorageEntries(records));
  await page.goto('/');
  await getRing(page).waitFor();
}

export function getRing(page: Page): Locator {
  return page.getByRole('slider', { name: 'Tempo' });
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).click();
}

export async function selectOption(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function getBounds(
  locator: Locator,
): Promise<{ centerX: number; centerY: number; width: number }> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator.toString()} has no bounding box`);
  return { centerX: box.x + box.width / 2, centerY: box.y + box.height / 2, width: box.width };
}

/** Returns an array that collects the page's exceptions, console errors and console warnings. */
export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) problems.push(message.text());
  });
  return problems;
}

/** Drags clockwise from the top of the ring, at `radiusRatio` of its radius, in steps of 3°. */
export async function dragRing(page: Page, degrees: number, radiusRatio = 0.9): Promise<void> {
  await getRing(page).hover();
  const { centerX, centerY, width } = await getBounds(getRing(page));
  const radius = (radiusRatio * width) / 2;
  await page.mouse.move(centerX, centerY - radius);
  await page.mouse.down();
  for (let angleDegrees = 3; angleDegrees <= degrees; angleDegrees += 3) {
    const angle = (angleDegrees * Math.PI) / 180;
    await page.mouse.move(centerX + radius * Math.sin(angle), centerY - radius * Math.cos(angle));
  }
  await page.mouse.up();
}
