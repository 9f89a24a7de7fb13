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
