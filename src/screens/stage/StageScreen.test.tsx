import { screen } from '@testing-library/react-native';

import { GIG_RECORDS } from '@/test/fixtures/songs';
import { renderApp } from '@/test/helpers/renderApp';
import { getButton, pressButton } from '@/test/helpers/ui';

async function openStage() {
  const app = await renderApp(GIG_RECORDS);
  await pressButton(/^Vue scène/);
  return app;
}

it.each(['Morceau 3 sur 6', 'Ballade', '6/8 · Croches · Sur le 1', '95', 'Ensuite : Blues en mi'])(
  'shows "%s"',
  async (text) => {
    await openStage();

    expect(screen.getByText(text)).toBeVisible();
  },
);

it('has no control that edits the tempo', async () => {
  await openStage();

  const controlNames = screen
    .getAllByRole(/button|adjustable/)
    .map((control) => control.props.accessibilityLabel);

  expect(controlNames).toEqual([
    'Fermer la vue scène',
    'Morceau précédent',
    'Démarrer',
    'Morceau suivant',
  ]);
});

it('restarts the bar count and the elapsed time with the next song', async () => {
  const { playFor } = await openStage();
  await pressButton('Démarrer');
  await playFor(10);
  expect(screen.getByText('Mesure 3 · 0:10')).toBeVisible();

  await pressButton('Morceau suivant');
  await playFor(3);

  expect(screen.getByText('Mesure 1 · 0:01')).toBeVisible();
});

it('keeps playing when it is closed', async () => {
  const { engine } = await openStage();
  await pressButton('Démarrer');

  await pressButton('Fermer la vue scène');

  expect(getButton('Mémoriser')).toBeVisible();
  expect(engine.isStreaming).toBe(true);
});
