/** The product's acceptance checks. The offline check, number 12, is a browser test. */
import { screen } from '@testing-library/react-native';

import { SAMPLE_SETLIST } from '../fixtures/songs';
import { getTimes } from '../helpers/programs';
import { renderApp } from '../helpers/renderApp';
import {
  advanceTimers,
  getButton,
  getShownBpm,
  holdButton,
  openTab,
  pressButton,
  readBeatDots,
  selectOption,
  typeText,
  waitForSheetToClose,
} from '../helpers/ui';

/** How long the testing library holds a press. */
const PRESS_DURATION_MS = 130;

async function chooseInSheet(selectorName, optionName) {
  await pressButton(selectorName);
  await selectOption(optionName);
  await waitForSheetToClose();
}

async function typeField(label, text) {
  await pressButton(new RegExp(`^${label},`));
  typeText(text);
  await pressButton('Valider');
}

describe('1. a fresh install', () => {
  it('shows 120 BPM, 4/4, quarters and the accent on 1', async () => {
    await renderApp();

    expect(screen.getByText('120')).toBeVisible();
    expect(getButton('Signature, 4/4')).toBeVisible();
    expect(getButton('Subdivision, Noires')).toBeVisible();
    expect(getButton('Accent, Sur le 1')).toBeVisible();
  });

  it('shows 20 empty slots', async () => {
    await renderApp();

    await openTab('Setlist');

    expect(screen.getAllByText('Vide')).toHaveLength(20);
  });
});

it.each([
  [380, 'Augmenter le tempo'],
  [30, 'Diminuer le tempo'],
])('2. stays at %i BPM on "%s"', async (bpm, buttonName) => {
  await renderApp({ simple: { bpm } });

  await pressButton(buttonName);

  expect(getShownBpm()).toBe(bpm);
});

it('3. shows 120 BPM after four taps 500 ms apart', async () => {
  await renderApp({ simple: { bpm: 77 } });

  for (let tapCount = 0; tapCount < 4; tapCount++) {
    await pressButton('Tap tempo');
    await advanceTimers(500 - PRESS_DURATION_MS);
  }

  expect(getShownBpm()).toBe(120);
});

it('4. plays a bar of shuffle at 60 BPM on pulses 1 and 3 of each triplet', async () => {
  const { engine, playFor } = await renderApp({ simple: { bpm: 60 } });
  await chooseInSheet(/^Subdivision/, /^Shuffle/);

  await pressButton('Démarrer');
  await playFor(4);

  expect(getTimes(engine.heardClicks)).toEqual([
    0, 0.666667, 1, 1.666667, 2, 2.666667, 3, 3.666667,
  ]);
});

it('5. accents beats 1, 4 and 7 of each bar of 7/8', async () => {
  const { engine, playFor } = await renderApp({ simple: { bpm: 60 } });
  await chooseInSheet(/^Signature/, '7/8');
  await chooseInSheet(/^Accent/, 'Tous les 3 temps');

  await pressButton('Démarrer');
  await playFor(14);

  const accents = engine.heardClicks.filter((click) => click.sound === 'woodAccent');
  expect(getTimes(accents)).toEqual([0, 3, 6, 7, 10, 13]);
});

it('6. recalls a saved song after a relaunch', async () => {
  const { relaunchApp } = await renderApp({
    simple: { bpm: 95, signatureId: '6/8', subdivisionId: 'eighth' },
  });
  await pressButton('Mémoriser');
  await pressButton('Emplacement 3, Vide');
  typeText('Ballade');
  await pressButton('Enregistrer');
  await openTab('Simple');
  await pressButton('Augmenter le tempo');
  await chooseInSheet(/^Signature/, '3/4');
  await chooseInSheet(/^Subdivision/, /^Triolets/);

  await relaunchApp();
  await openTab('Setlist');
  await pressButton(/^Emplacement 3, Ballade/);

  expect(getShownBpm()).toBe(95);
  expect(getButton('Signature, 6/8')).toBeVisible();
  expect(getButton('Subdivision, Croches')).toBeVisible();
});

it('7. clears a slot from its long-press menu, after a confirmation', async () => {
  await renderApp({ setlist: SAMPLE_SETLIST });
  await openTab('Setlist');

  await holdButton(/^Emplacement 3, Ballade/, 600);
  await pressButton('Effacer');
  await waitForSheetToClose();
  await pressButton('Effacer');

  expect(getButton('Emplacement 3, Vide')).toBeVisible();
});

describe('8. an acceleration from 80 to 100 BPM, by 5 every 2 bars', () => {
  async function startAcceleration() {
    const app = await renderApp();
    await openTab('Entraînement');
    await typeField('Tempo d’arrivée', '100');
    await typeField('Mesures par palier', '2');
    await pressButton('Démarrer');
    return app;
  }

  it.each([
    [80, 2, 5.95],
    [85, 3, 6.01],
    [100, 9, 22.04],
    [100, 12, 31.6],
  ])('shows %i BPM in bar %i', async (bpm, barNumber, time) => {
    const { playFor } = await startAcceleration();

    await playFor(time);

    expect(screen.getByText(`Mesure ${barNumber} sur 12`)).toBeVisible();
    expect(screen.getByTestId('training-tempo')).toHaveTextContent(`${bpm}BPM`);
  });

  it('finishes after bar 12', async () => {
    const { engine, playFor } = await startAcceleration();

    await playFor(40);

    expect(engine.heardClicks).toHaveLength(48);
    expect(engine.heardClicks.at(-1).time).toBeCloseTo(31.033, 3);
    expect(screen.getByText('Exercice terminé')).toBeVisible();
  });
});

it('9. disables the start of a deceleration from 100 to 120 BPM, and says why', async () => {
  await renderApp();
  await openTab('Entraînement');
  await selectOption('Décélération');

  await typeField('Tempo de départ', '100');
  await typeField('Tempo d’arrivée', '120');

  expect(getButton('Démarrer')).toBeDisabled();
  expect(
    screen.getByText('Pour ralentir, le tempo d’arrivée doit être plus bas que celui de départ.'),
  ).toBeVisible();
});

it('10. leaves Simple in 4/4 when Training is set to 3/4', async () => {
  await renderApp();
  await openTab('Entraînement');
  await pressButton(/^Signature/);
  await selectOption('3/4');
  await pressButton('Fermer');
  await waitForSheetToClose();
  expect(getButton('Signature, 3/4 · Noires')).toBeVisible();

  await openTab('Simple');

  expect(getButton('Signature, 4/4')).toBeVisible();
});

describe('11. ghost click from 0% to 90% over 8 bars, with every random sample at 0.5', () => {
  async function startGhostClick() {
    const training = {
      exercise: 'ghost',
      ghostBpm: 240,
      ghostStartPct: 0,
      ghostEndPct: 90,
      ghostRampBars: 8,
    };
    const app = await renderApp({ training }, () => 0.5);
    await openTab('Entraînement');
    await pressButton('Démarrer');
    return app;
  }

  it('plays bar 1, and never mutes two bars in a row', async () => {
    const { engine, playFor } = await startGhostClick();

    await playFor(16);

    const heardBarNumbers = new Set(engine.heardClicks.map((click) => Math.floor(click.time) + 1));
    expect([...heardBarNumbers]).toEqual([1, 2, 3, 4, 6, 8, 10, 12, 14, 16]);
  });

  it('keeps the indicator moving in a muted bar', async () => {
    const { playFor } = await startGhostClick();

    await playFor(4.1);
    const firstDots = readBeatDots();
    await playFor(0.5);

    expect(screen.getByText('Silence')).toBeVisible();
    expect([firstDots, readBeatDots()]).toEqual(['x...', '..x.']);
  });
});
