import Slider from '@react-native-community/slider';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DEFAULT_RECORDS, RECORD_KEYS } from '@/src/storage/records';
import { GIG_RECORDS } from '@/test/fixtures/songs';
import { flushPromises } from '@/test/helpers/flushPromises';
import { renderApp } from '@/test/helpers/renderApp';
import {
  getButton,
  performAccessibilityAction,
  pressButton,
  readBeatDots,
  selectOption,
  setAppState,
  toggleSwitch,
  typeText,
  waitForSheetToClose,
} from '@/test/helpers/ui';

async function openSettings(records = {}) {
  const app = await renderApp(records);
  await pressButton('Réglages');
  return app;
}

async function openSettingsWhilePlaying(records = {}) {
  const app = await renderApp(records);
  await pressButton('Démarrer');
  await app.playFor(0.2);
  await pressButton('Réglages');
  return app;
}

async function releaseSlider(name, value) {
  fireEvent(
    within(screen.getByRole('adjustable', { name })).UNSAFE_getByType(Slider),
    'slidingComplete',
    value,
  );
  await act(flushPromises);
}

describe('the sound', () => {
  it('plays a one-bar sample when chosen while idle', async () => {
    const { engine, playFor } = await openSettings();

    await selectOption('Bip');
    await playFor(5);

    expect(engine.heardClicks.map((click) => click.sound)).toEqual(['beepAccent', 'beep', 'beep']);
  });

  it('changes at the next bar when chosen while playing', async () => {
    const { engine, playFor } = await openSettingsWhilePlaying();

    await selectOption('Baguettes');
    await playFor(2.4);

    expect(engine.heardClicks.map((click) => click.sound)).toEqual([
      'woodAccent',
      'wood',
      'wood',
      'wood',
      'stickAccent',
      'stick',
    ]);
  });
});

it.each([
  ['Volume de l’accent', [0.35, 0.8, 0.8]],
  ['Volume du clic', [1, 0.35, 0.35]],
])('plays a sample when "%s" is released at 35', async (sliderName, expectedGains) => {
  const { engine, playFor } = await openSettings();

  await releaseSlider(sliderName, 35);
  await playFor(5);

  expect(engine.heardClicks.map((click) => click.gain)).toEqual(expectedGains);
});

it('lets a screen reader step a volume', async () => {
  const { storage } = await openSettings();

  await performAccessibilityAction(
    screen.getByRole('adjustable', { name: 'Volume du clic' }),
    'decrement',
  );

  expect(storage.readJson('prefs').clickVolume).toBe(70);
});

it.each([
  ['Flash sur le temps', { flash: true }],
  ['Garder l’écran allumé', { keepAwake: false }],
  ['Jouer sur la musique', { mixWithOthers: true }],
])('stores the switch "%s"', async (name, expectedPrefs) => {
  const { storage } = await openSettings();

  await toggleSwitch(name);

  expect(storage.readJson('prefs')).toMatchObject(expectedPrefs);
});

it('says what "Jouer sur la musique" does on this phone', async () => {
  await openSettings();

  expect(
    screen.getByText(Platform.select({ ios: /écran verrouillé/, android: /son volume baisse/ })),
  ).toBeVisible();
});

it('stores the count-in', async () => {
  const { storage } = await openSettings();

  await selectOption('2 mes.');

  expect(storage.readJson('prefs').countInBars).toBe(2);
});

it('sets the timer to a typed number of minutes', async () => {
  await openSettings();
  await pressButton('Minuteur, Aucun');
  await selectOption('Autre…');
  await waitForSheetToClose();

  typeText('7');
  await pressButton('Valider');

  expect(getButton('Minuteur, 7 min')).toBeVisible();
});

it('applies the dark theme to the app and to the native views', async () => {
  const { display } = await openSettings();

  await selectOption('Sombre');

  expect(screen.getByRole('heading', { name: 'Réglages' })).toHaveStyle({ color: '#FFFFFF' });
  expect(display.applyTheme).toHaveBeenLastCalledWith('dark');
});

describe('the headphone latency', () => {
  it.each([
    [0.68, 'x...'],
    [0.71, '.x..'],
  ])('of 200 ms shows, %f s into a bar at 120 BPM, the dots %s', async (time, expectedDots) => {
    const { playFor } = await renderApp({ prefs: { latencyMs: 200 } });

    await pressButton('Démarrer');
    await playFor(time);

    expect(readBeatDots()).toBe(expectedDots);
  });

  it('is set against a click and a blinking dot', async () => {
    const { engine, playFor } = await openSettings();

    await pressButton(/^Retard du casque/);
    await playFor(1);

    expect(engine.heardClicks).toHaveLength(2);
    expect(readBeatDots()).toBe('.x');
  });

  it.each([
    ['the sheet closes', () => pressButton('Fermer').then(waitForSheetToClose)],
    ['the app leaves the foreground', () => setAppState('background')],
  ])('stops its click when %s', async (_title, triggerEvent) => {
    const { engine } = await openSettings();
    await pressButton(/^Retard du casque/);

    await triggerEvent();

    expect(engine.isStreaming).toBe(false);
  });

  it('leaves Simple playing when the sheet closes', async () => {
    await openSettingsWhilePlaying();
    await pressButton(/^Retard du casque/);

    await pressButton('Fermer');
    await waitForSheetToClose();

    expect(getButton('En cours, Métronome, 120 BPM')).toBeVisible();
  });
});

describe('"Réinitialiser"', () => {
  const STORED_RECORDS = { ...GIG_RECORDS, training: { stepBpm: 9 } };

  it('rewrites the defaults', async () => {
    const { storage } = await openSettings(STORED_RECORDS);

    await pressButton('Réinitialiser');
    await pressButton('Tout effacer');

    expect(Object.fromEntries(RECORD_KEYS.map((key) => [key, storage.readJson(key)]))).toEqual(
      DEFAULT_RECORDS,
    );
  });

  it('stops playback', async () => {
    const { engine } = await openSettingsWhilePlaying();

    await pressButton('Réinitialiser');
    await pressButton('Tout effacer');

    expect(engine.isStreaming).toBe(false);
  });

  it('changes nothing when cancelled', async () => {
    const { storage } = await openSettings(STORED_RECORDS);
    const entriesBefore = new Map(storage.entries);

    await pressButton('Réinitialiser');
    await pressButton('Annuler');

    expect(storage.entries).toEqual(entriesBefore);
  });
});
