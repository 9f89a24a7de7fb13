import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getTimes } from '@/test/helpers/programs';
import { renderApp } from '@/test/helpers/renderApp';
import {
  getButton,
  holdButton,
  openTab,
  pressButton,
  readBeatDots,
  selectOption,
  typeText,
} from '@/test/helpers/ui';

/** One 4 s bar at 60 BPM, then four 3 s bars at 80 BPM. */
const SHORT_RAMP = { rampStartBpm: 60, rampEndBpm: 80, stepBpm: 20, barsPerStep: 1 };

async function openTraining(training = {}, prefs = {}, getRandom = undefined) {
  const app = await renderApp({ training, prefs }, getRandom);
  await openTab('Entraînement');
  return app;
}

async function startExercise(...launchArguments) {
  const app = await openTraining(...launchArguments);
  await pressButton('Démarrer');
  return app;
}

it('shows the length of a ramp before the start', async () => {
  await openTraining({ rampEndBpm: 100, barsPerStep: 2 });

  expect(screen.getByText('12 mesures')).toBeVisible();
  expect(screen.getByText('Environ 32 s')).toBeVisible();
});

it('swaps the tempos when switching to Décélération', async () => {
  await openTraining();

  await selectOption('Décélération');

  expect(getButton('Tempo de départ, 120')).toBeVisible();
});

describe('a field', () => {
  it('repeats while held, up to its limit', async () => {
    const { storage } = await openTraining();

    await holdButton('Augmenter : BPM par palier', 3000);

    expect(storage.readJson('training').stepBpm).toBe(20);
  });

  it.each([
    ['accel', 'BPM par palier', 'De 1 à 20'],
    ['accel', 'Mesures par palier', 'De 1 à 16'],
    ['ghost', 'Probabilité au début', 'De 0 à 50'],
    ['ghost', 'Probabilité à la fin', 'De 10 à 90'],
    ['ghost', 'Mesures de progression', 'De 4 à 128'],
    ['pulse', 'Mesures stables', 'De 2 à 16'],
    ['pulse', 'Mesures décalées', 'De 1 à 8'],
  ])('of %s, "%s", takes a typed value "%s"', async (exercise, label, expectedRange) => {
    await openTraining({ exercise });

    await pressButton(new RegExp(`^${label},`));

    expect(screen.getByText(expectedRange)).toBeVisible();
  });
});

describe('an invalid ramp', () => {
  it('becomes playable on "Inverser"', async () => {
    await openTraining({ rampStartBpm: 120, rampEndBpm: 80 });

    await pressButton('Inverser');

    expect(getButton('Démarrer')).toBeEnabled();
  });

  it('does not offer "Inverser" for equal tempos', async () => {
    await openTraining({ rampStartBpm: 80, rampEndBpm: 80 });

    expect(screen.getByText(/^Pour accélérer/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Inverser' })).toBeNull();
  });

  async function invalidateDuringRun() {
    const app = await startExercise(SHORT_RAMP);
    await pressButton(/^Tempo d’arrivée,/);
    typeText('40');
    await pressButton('Valider');
    return app;
  }

  it('leaves a run on its last valid settings', async () => {
    const { engine, playFor } = await invalidateDuringRun();

    await playFor(6);

    expect(getTimes(engine.heardClicks)).toEqual([0, 1, 2, 3, 4, 4.75, 5.5]);
  });

  it('does not disable Stop', async () => {
    await invalidateDuringRun();

    expect(getButton('Arrêter')).toBeEnabled();
  });
});

describe('the one player', () => {
  it('stops when another exercise is chosen', async () => {
    const { engine } = await startExercise();

    await selectOption('Ghost click');

    expect(engine.isStreaming).toBe(false);
  });

  it('keeps playing when the running exercise is chosen again', async () => {
    const { engine } = await startExercise();

    await selectOption('Accélération');

    expect(engine.isStreaming).toBe(true);
  });

  it.each([
    ['Simple', 'Entraînement', [0, 0.75, 1.5]],
    ['Entraînement', 'Simple', [0, 0.5, 1, 1.5]],
  ])('replaces %s when %s starts', async (firstTab, secondTab, expectedTimes) => {
    const { engine, playFor } = await renderApp();
    await openTab(firstTab);
    await pressButton('Démarrer');

    await openTab(secondTab);
    await pressButton('Démarrer');
    await playFor(2);

    expect(getTimes(engine.heardClicks)).toEqual(expectedTimes);
  });
});

describe('"Exercice terminé"', () => {
  it('is the only announcement of a run', async () => {
    const { playFor } = await startExercise(SHORT_RAMP);

    await playFor(5);
    await playFor(12);

    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
      ['Exercice terminé'],
    ]);
  });

  it('offers to restart from bar 1', async () => {
    const { playFor } = await startExercise(SHORT_RAMP);
    await playFor(17);

    await pressButton('Recommencer');
    await playFor(0.1);

    expect(screen.getByText('Mesure 1 sur 5')).toBeVisible();
  });

  it('does not show after a stop by hand', async () => {
    const { playFor } = await startExercise(SHORT_RAMP);
    await playFor(15.9);

    await pressButton('Arrêter');
    await playFor(1);

    expect(screen.queryByText('Exercice terminé')).toBeNull();
  });

  it('is replaced by the new plan when a field changes', async () => {
    const { playFor } = await startExercise(SHORT_RAMP);
    await playFor(17);

    await pressButton('Augmenter : Mesures par palier');

    expect(screen.getByText('6 mesures')).toBeVisible();
  });

  it('shows when the timer ends an endless exercise', async () => {
    const { playFor } = await startExercise({ exercise: 'ghost' }, { timerMinutes: 1 });

    await playFor(61);

    expect(screen.getByText('Exercice terminé')).toBeVisible();
  });
});

it('shows the timer before an endless exercise starts', async () => {
  await openTraining({ exercise: 'ghost' }, { timerMinutes: 5 });

  expect(screen.getByText('Minuteur : 5 min')).toBeVisible();
});

it('does not apply the timer to a ramp', async () => {
  const { engine, playFor } = await startExercise({}, { timerMinutes: 1 });

  await playFor(80);

  expect(engine.isStreaming).toBe(true);
});

describe('ghost click', () => {
  it('shows the probability of the bar being heard', async () => {
    const { playFor } = await startExercise({ exercise: 'ghost' });

    await playFor(32);

    expect(screen.getByText('Progression : 14 sur 32')).toBeVisible();
    expect(screen.getByText('Probabilité : 32 %')).toBeVisible();
  });

  it('samples its bars again in each run', async () => {
    const getRandom = jest.fn(() => 0);
    const { playFor } = await startExercise({ exercise: 'ghost' }, {}, getRandom);
    await playFor(3);
    expect(screen.getByText('Silence')).toBeVisible();
    await pressButton('Arrêter');

    getRandom.mockReturnValue(0.99);
    await pressButton('Démarrer');
    await playFor(3);

    expect(screen.getByText('Clic audible')).toBeVisible();
  });
});

describe('Garde la pulse', () => {
  it('offers eighths when the shift would be a whole beat', async () => {
    await openTraining({ exercise: 'pulse' });

    await pressButton('Passer en croches');

    expect(screen.getByText('Une croche en retard')).toBeVisible();
  });

  it('keeps the dots on the true pulse in a shifted bar', async () => {
    const { playFor } = await startExercise({
      exercise: 'pulse',
      pulseBpm: 60,
      subdivisionId: 'eighth',
    });

    await playFor(17.1);

    expect(screen.getByText('Clic décalé')).toBeVisible();
    expect(readBeatDots()).toBe('.x..');
  });
});
