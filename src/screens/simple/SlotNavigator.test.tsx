import { screen } from '@testing-library/react-native';

import { GIG_RECORDS } from '@/test/fixtures/songs';
import { renderApp } from '@/test/helpers/renderApp';
import { getButton, getShownBpm, pressButton } from '@/test/helpers/ui';

it.each([
  [4, 'Morceau suivant', 210],
  [6, 'Morceau précédent', 76],
])(
  'from slot %i, skips the empty slot 5 on "%s"',
  async (loadedSlotNumber, buttonName, expectedBpm) => {
    await renderApp({ ...GIG_RECORDS, prefs: { loadedSlotNumber } });

    await pressButton(buttonName);

    expect(getShownBpm()).toBe(expectedBpm);
  },
);

it.each([
  [1, 'Morceau précédent'],
  [7, 'Morceau suivant'],
])('on slot %i, disables "%s"', async (loadedSlotNumber, buttonName) => {
  await renderApp({ ...GIG_RECORDS, prefs: { loadedSlotNumber } });

  expect(getButton(buttonName)).toBeDisabled();
});

it('says "modifié" only while the settings differ from the slot', async () => {
  await renderApp(GIG_RECORDS);
  await pressButton('Augmenter le tempo');
  expect(screen.getByText('modifié')).toBeVisible();

  await pressButton('Diminuer le tempo');

  expect(screen.queryByText('modifié')).toBeNull();
});

it('keeps the loaded song across a relaunch', async () => {
  const { relaunchApp } = await renderApp(GIG_RECORDS);
  await pressButton('Morceau suivant');

  await relaunchApp();

  expect(screen.getByText('4 · Blues en mi')).toBeVisible();
});
