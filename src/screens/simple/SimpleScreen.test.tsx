import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushPromises } from '@/test/helpers/flushPromises';
import { getTimes } from '@/test/helpers/programs';
import { renderApp } from '@/test/helpers/renderApp';
import {
  advanceTimers,
  getButton,
  getRing,
  getShownBpm,
  holdButton,
  performAccessibilityAction,
  pressButton,
  readBeatDots,
  selectOption,
  typeText,
  waitForSheetToClose,
} from '@/test/helpers/ui';

// Jest performs no layout, so the ring has its minimum size, 156.
const RING_TOP = { x: 78, y: 4 };
const RING_RIGHT = { x: 152, y: 78 };
const RING_CENTER = { x: 78, y: 78 };

async function fireGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await act(flushPromises);
}

function dragQuarterTurn() {
  return fireGesture('ring-pan', [
    { state: State.BEGAN, ...RING_TOP },
    { state: State.ACTIVE, ...RING_RIGHT },
  ]);
}

describe('the ring', () => {
  it('raises 120 BPM to 150 over a quarter turn, counted from touch-down', async () => {
    await renderApp();

    await dragQuarterTurn();

    expect(getShownBpm()).toBe(150);
  });

  it('stores the tempo when the drag ends', async () => {
    const { storage } = await renderApp();

    await dragQuarterTurn();

    expect(storage.readJson('simple').bpm).toBe(150);
  });

  it.each([
    ['the centre', true, RING_CENTER],
    ['the ticks', false, RING_TOP],
  ])('on a tap of %s, starts playback: %s', async (_title, expected, point) => {
    const { engine } = await renderApp();

    await fireGesture('ring-tap', [{ state: State.ACTIVE, ...point }]);

    expect(engine.isStreaming).toBe(expected);
  });

  it('opens the tempo dialog on a long press', async () => {
    await renderApp();

    await fireGesture('ring-long-press', [RING_CENTER]);

    expect(screen.getByDisplayValue('120')).toBeVisible();
  });

  it.each([
    ['increment', 121],
    ['decrement', 119],
  ])('stores the tempo of a screen reader’s %s action', async (actionName, expectedBpm) => {
    const { storage } = await renderApp();

    await performAccessibilityAction(getRing(), actionName);

    expect(storage.readJson('simple').bpm).toBe(expectedBpm);
  });
});

describe('the tempo dialog', () => {
  async function submitTempo(text) {
    await renderApp();
    await performAccessibilityAction(getRing(), 'typeTempo');
    typeText(text);
    await pressButton('Valider');
  }

  it('sets the typed tempo', async () => {
    await submitTempo('92,5');

    expect(getShownBpm()).toBe(93);
  });

  it('keeps the tempo and names the range when the text is not a number', async () => {
    await submitTempo('vite');

    expect(screen.getByRole('alert')).toHaveTextContent('Écris un nombre de 30 à 380.');
    expect(getShownBpm()).toBe(120);
  });
});

describe('the plus button', () => {
  it.each([
    [399, 121],
    [450, 122],
    [1450, 132],
  ])('held for %i ms stores %i BPM', async (durationMs, expectedBpm) => {
    const { storage } = await renderApp();

    await holdButton('Augmenter le tempo', durationMs);

    expect(storage.readJson('simple').bpm).toBe(expectedBpm);
  });

  it('stops repeating on release', async () => {
    await renderApp();
    await holdButton('Augmenter le tempo', 450);

    await advanceTimers(2000);

    expect(getShownBpm()).toBe(122);
  });

  it('steps once on a press that has no touch, as from a screen reader', async () => {
    await renderApp();

    fireEvent.press(getButton('Augmenter le tempo'));
    await advanceTimers(2000);

    expect(getShownBpm()).toBe(121);
  });
});

describe('"Tape encore"', () => {
  it('shows after the first tap', async () => {
    await renderApp();

    await pressButton('Tap tempo');

    expect(getButton('Tap tempo')).toHaveTextContent('Tape encore');
  });

  it.each([
    ['the second tap', () => pressButton('Tap tempo')],
    ['the expiry of the buffer', () => advanceTimers(2000)],
  ])('clears on %s', async (_title, triggerEvent) => {
    await renderApp();
    await pressButton('Tap tempo');

    await triggerEvent();

    expect(getButton('Tap tempo')).toHaveTextContent('TAP');
  });
});

it.each([
  [/^Signature/, 13],
  [/^Subdivision/, 9],
  [/^Accent/, 5],
])('lists in the sheet of %s its %i options', async (selectorName, optionCount) => {
  await renderApp();

  await pressButton(selectorName);

  expect(screen.getAllByRole('radio')).toHaveLength(optionCount);
});

it('keeps a choice across a relaunch', async () => {
  const { relaunchApp } = await renderApp();
  await pressButton(/^Accent/);
  await selectOption('Sur 2 et 4');

  await relaunchApp();

  expect(getButton('Accent, Sur 2 et 4')).toBeVisible();
});

describe('a change to 3/4 in the first beat of a bar of 4/4', () => {
  async function changeSignatureWhilePlaying() {
    const app = await renderApp();
    await pressButton('Démarrer');
    await app.playFor(0.2);
    await pressButton(/^Signature/);
    await selectOption('3/4');
    await waitForSheetToClose();
    return app;
  }

  it('shows on the selector at once', async () => {
    await changeSignatureWhilePlaying();

    expect(getButton('Signature, 3/4')).toBeVisible();
  });

  it('is heard from the next bar line', async () => {
    const { engine, playFor } = await changeSignatureWhilePlaying();

    await playFor(5);

    expect(getTimes(engine.heardClicks.filter((click) => click.sound === 'woodAccent'))).toEqual([
      0, 2, 3.5, 5,
    ]);
  });

  it('changes the dots when it is heard', async () => {
    const { playFor } = await changeSignatureWhilePlaying();
    const dotsBeforeBarLine = readBeatDots();

    await playFor(2);

    expect([dotsBeforeBarLine, readBeatDots()]).toEqual(['x...', 'x..']);
  });

  it('shows "À la prochaine mesure" until it is heard', async () => {
    const { playFor } = await changeSignatureWhilePlaying();
    expect(screen.getByText('À la prochaine mesure')).toBeVisible();

    await playFor(2);

    expect(screen.getByText('Mesure 2 · 0:02')).toBeVisible();
  });
});

describe('the caption', () => {
  it('shows the tempo marking when idle', async () => {
    await renderApp();

    expect(screen.getByText('BPM · Allegro')).toBeVisible();
  });

  it.each([
    [0, 'Mesure 44 · 1:27'],
    [5, 'Mesure 44 · reste 3:33'],
  ])('with a timer of %i minutes shows "%s" after 87 s', async (timerMinutes, expectedText) => {
    const { playFor } = await renderApp({ prefs: { timerMinutes } });

    await pressButton('Démarrer');
    await playFor(87.1);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('when audio cannot start', () => {
  async function failToStart() {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const app = await renderApp();
    app.engine.rejectsOpen = true;
    await pressButton('Démarrer');
    return app;
  }

  it('says so and stays idle', async () => {
    await failToStart();

    expect(screen.getByRole('alert')).toHaveTextContent('Le son est indisponible. Réessaie.');
    expect(getButton('Démarrer')).toBeVisible();
  });

  it('plays on the next press', async () => {
    const { engine } = await failToStart();
    engine.rejectsOpen = false;

    await pressButton('Démarrer');

    expect(engine.isStreaming).toBe(true);
  });
});
