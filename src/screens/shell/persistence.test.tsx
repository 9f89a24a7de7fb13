import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { MemoryStorage } from '@/test/fakes/memoryStorage';
import { SAMPLE_SETLIST } from '@/test/fixtures/songs';
import { renderApp } from '@/test/helpers/renderApp';
import { advanceTimers, getShownBpm, pressButton, setAppState } from '@/test/helpers/ui';

const TOAST_DURATION_MS = 5000;
const CORRUPT_RECORDS = [
  ['mode Simple', { simple: '{"bpm":' }],
  ['entraînement', { training: 'null' }],
  ['setlist', { setlist: '{}' }],
  ['réglages', { prefs: { soundId: 'cowbell' } }],
  [
    'emplacement 3 de la setlist',
    { setlist: SAMPLE_SETLIST.with(2, { ...SAMPLE_SETLIST[2], bpm: 0 }) },
  ],
];

it.each([
  ['simple', { bpm: 120, signatureId: '4/4', subdivisionId: 'quarter', accentId: 'one' }],
  [
    'training',
    {
      exercise: 'accel',
      signatureId: '4/4',
      subdivisionId: 'quarter',
      rampStartBpm: 80,
      rampEndBpm: 120,
      stepBpm: 5,
      barsPerStep: 4,
      ghostBpm: 100,
      ghostStartPct: 10,
      ghostEndPct: 60,
      ghostRampBars: 32,
      pulseBpm: 90,
      steadyBars: 4,
      shiftedBars: 2,
      shiftDirection: 'late',
    },
  ],
  ['setlist', Array(20).fill({ name: null, bpm: null })],
  [
    'prefs',
    {
      schemaVersion: 1,
      soundId: 'wood',
      accentVolume: 100,
      clickVolume: 80,
      flash: false,
      keepAwake: true,
    },
  ],
])('writes the default %s record on first launch', async (key, expectedRecord) => {
  const { storage } = await renderApp();

  expect(storage.readJson(key)).toMatchObject(expectedRecord);
});

it('shows no screen while the records are loading', async () => {
  const storage = new MemoryStorage();
  storage.getItem = () => new Promise(() => {});

  await renderApp(storage);

  expect(screen.queryByText('120')).toBeNull();
});

describe('the notice of a corrupt record', () => {
  it.each(CORRUPT_RECORDS)('names "%s"', async (name, records) => {
    await renderApp(records);

    expect(screen.getByRole('alert')).toHaveTextContent(
      `Données endommagées, remises à zéro : ${name}.`,
    );
  });

  it.each(CORRUPT_RECORDS)(
    'about "%s" does not return on the next launch',
    async (_name, records) => {
      const { relaunchApp } = await renderApp(records);

      await relaunchApp();

      expect(screen.queryByRole('alert')).toBeNull();
    },
  );

  it('stays until it is dismissed', async () => {
    await renderApp({ simple: '{' });
    await advanceTimers(60_000);

    await pressButton('Fermer le message');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('after a rejected read of the setlist', () => {
  function renderWithUnreadableSetlist() {
    const storage = new MemoryStorage({ setlist: SAMPLE_SETLIST });
    storage.keysRejectingReads.add('setlist');
    return renderApp(storage);
  }

  it('says that nothing was erased', async () => {
    await renderWithUnreadableSetlist();

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Impossible de lire : setlist. Rien n’est effacé, relance l’app.',
    );
  });

  it('refuses to save a song over the stored setlist', async () => {
    const { storage } = await renderWithUnreadableSetlist();

    await pressButton('Mémoriser');
    await pressButton('Emplacement 1, Vide');
    await pressButton('Enregistrer');

    expect(screen.getByText('Enregistrement impossible')).toBeVisible();
    expect(storage.readJson('setlist')).toEqual(SAMPLE_SETLIST);
  });

  it('lets "Réinitialiser" replace it', async () => {
    const { storage } = await renderWithUnreadableSetlist();

    await pressButton('Réglages');
    await pressButton('Réinitialiser');
    await pressButton('Tout effacer');

    expect(storage.readJson('setlist')).toMatchObject(Array(20).fill({ bpm: null }));
  });
});

describe('a failed write', () => {
  async function failToSaveTempo() {
    const app = await renderApp();
    app.storage.rejectsWrites = true;
    await pressButton('Augmenter le tempo');
    return app;
  }

  it('shows and announces a toast', async () => {
    await failToSaveTempo();

    expect(screen.getByRole('alert')).toHaveTextContent('Enregistrement impossible');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Enregistrement impossible',
    );
  });

  it('keeps the state in memory', async () => {
    await failToSaveTempo();

    expect(getShownBpm()).toBe(121);
  });

  it('shows no second toast in the same run of failures', async () => {
    await failToSaveTempo();
    await advanceTimers(TOAST_DURATION_MS);

    await pressButton('Augmenter le tempo');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows a new toast after a successful write', async () => {
    const { storage } = await failToSaveTempo();
    await advanceTimers(TOAST_DURATION_MS);
    storage.rejectsWrites = false;
    await pressButton('Augmenter le tempo');

    storage.rejectsWrites = true;
    await pressButton('Augmenter le tempo');

    expect(screen.getByRole('alert')).toBeVisible();
  });

  it('keeps its toast while the app is in the background', async () => {
    await failToSaveTempo();

    await setAppState('background');
    await advanceTimers(60_000);
    await setAppState('active');

    expect(screen.getByRole('alert')).toBeVisible();
  });
});
