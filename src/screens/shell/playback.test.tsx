import { screen } from '@testing-library/react-native';

import { wakeLockTags } from '@/test/fakes/fakeKeepAwake';
import { GIG_RECORDS } from '@/test/fixtures/songs';
import { renderApp } from '@/test/helpers/renderApp';
import { getButton, openTab, pressButton, readBeatDots, setAppState } from '@/test/helpers/ui';

jest.mock('expo-keep-awake', () => jest.requireActual('@/test/fakes/fakeKeepAwake'));

async function startSimple(records = {}) {
  const app = await renderApp(records);
  await pressButton('Démarrer');
  return app;
}

/** React gives a host element a new props object each time it renders. */
function collectHostProps(root) {
  return root
    .findAll((element) => typeof element.type === 'string')
    .map((element) => element.props);
}

it.each(['Simple', 'Entraînement'])(
  'renders nothing but the beat indicator on a beat of %s',
  async (tabName) => {
    const { playFor } = await renderApp({ prefs: { flash: true } });
    await openTab(tabName);
    await pressButton('Démarrer');
    await playFor(0.1);
    const propsBefore = new Set(collectHostProps(screen.UNSAFE_root));

    await playFor(0.7);

    const indicators = screen.getAllByTestId('beat-indicator', { includeHiddenElements: true });
    const indicatorProps = new Set(indicators.flatMap(collectHostProps));
    const renderedProps = collectHostProps(screen.UNSAFE_root).filter(
      (props) => !propsBefore.has(props),
    );
    expect(readBeatDots()).toBe('.x..');
    expect(renderedProps.filter((props) => !indicatorProps.has(props)).length).toBe(0);
  },
);

describe('in the background', () => {
  async function playInBackground() {
    const { playFor } = await startSimple();
    await playFor(0.1);
    await setAppState('background');
    await playFor(61);
  }

  it('does not update the screen', async () => {
    await playInBackground();

    expect(screen.getByText('Mesure 1 · 0:00')).toBeVisible();
  });

  it('is right on return, before any animation frame', async () => {
    await playInBackground();

    await setAppState('active');

    expect(screen.getByText('Mesure 31 · 1:01')).toBeVisible();
  });
});

it('stops when the app is closed', async () => {
  const { engine } = await startSimple();

  screen.unmount();

  expect(engine.isStreaming).toBe(false);
});

describe('the wake lock', () => {
  it('is not taken while idle', async () => {
    await renderApp();

    expect(wakeLockTags.size).toBe(0);
  });

  it('is not taken with the setting off', async () => {
    await startSimple({ prefs: { keepAwake: false } });

    expect(wakeLockTags.size).toBe(0);
  });

  it('is held while playing, on any screen', async () => {
    await startSimple();

    await pressButton('Réglages');

    expect(wakeLockTags.size).toBe(1);
  });

  it('is released on stop', async () => {
    await startSimple();

    await pressButton('Arrêter');

    expect(wakeLockTags.size).toBe(0);
  });
});

it.each([
  [true, 1],
  [false, 0],
])('with the flash setting %s, mounts %i flash', async (flash, expectedCount) => {
  await startSimple({ prefs: { flash } });

  expect(screen.queryAllByTestId('edge-flash')).toHaveLength(expectedCount);
});

describe('the mini player', () => {
  it('is absent from the screen that plays', async () => {
    await startSimple();

    expect(screen.queryByRole('button', { name: /^En cours/ })).toBeNull();
  });

  it('stops playback from another tab', async () => {
    const { engine } = await startSimple();
    await openTab('Setlist');

    await pressButton('Arrêter');

    expect(engine.isStreaming).toBe(false);
  });

  it('names the song and leads back to its screen', async () => {
    await startSimple(GIG_RECORDS);
    await openTab('Setlist');
    await pressButton('Réglages');

    await pressButton('En cours, Ballade, 95 BPM');

    expect(screen.getByRole('heading', { name: 'Simple' })).toBeVisible();
  });
});

describe('the count-in', () => {
  it('shows the number of the beat', async () => {
    const { playFor } = await startSimple({ prefs: { countInBars: 1 } });

    await playFor(1.1);

    expect(getButton('Arrêter le décompte')).toHaveTextContent('Décompte120 BPM · 4/43');
  });

  it('is replaced by bar 1', async () => {
    const { playFor } = await startSimple({ prefs: { countInBars: 1 } });

    await playFor(2.1);

    expect(screen.queryByText('Décompte')).toBeNull();
    expect(screen.getByText('Mesure 1 · 0:00')).toBeVisible();
  });

  it('is cancelled by Stop', async () => {
    const { engine, playFor } = await startSimple({ prefs: { countInBars: 1 } });
    await playFor(0.6);

    await pressButton('Arrêter le décompte');
    await playFor(5);

    expect(engine.heardClicks).toHaveLength(2);
  });
});
