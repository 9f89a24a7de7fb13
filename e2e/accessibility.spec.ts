import { expect, test } from '@playwright/test';
import { source as axeSource } from 'axe-core';

import { collectConsoleProblems } from './support/app';
import { openScene, SCENES } from './support/scenes';

async function findViolations(page) {
  await page.addScriptTag({ content: axeSource });
  const { violations } = await page.evaluate(() =>
    window.axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
      // A selector's name is its title and value, without the captions drawn around them.
      rules: { 'label-content-name-mismatch': { enabled: false } },
    }),
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    for (const [sceneName, scene] of Object.entries(SCENES)) {
      test(`${sceneName} has no WCAG violation and a clean console`, async ({ page }) => {
        const problems = collectConsoleProblems(page);

        await openScene(page, scene);

        expect(await findViolations(page)).toEqual([]);
        expect(problems).toEqual(
          sceneName === 'notice-audio-failed' ? [expect.stringContaining('no output device')] : [],
        );
      });
    }
  });
}
