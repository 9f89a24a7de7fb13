import { expect, test } from '@playwright/test';

import { createSetlist, createSong } from '@/test/fixtures/songs';
import { getIntervals } from '@/test/helpers/programs';

import { openApp, pressButton } from './support/app';
import { installAudioProbe, readClicks, waitForClicks } from './support/audioProbe';

const ACCENT_MIN_PEAK = 0.8;

function getClickIntervals(clicks) {
  return getIntervals(clicks.map(({ time }) => time));
}

/** Asserts that every interval is within 0.05 ms of `seconds`. */
function expectSteadyIntervals(clicks, seconds) {
  expect(getClickIntervals(clicks)).toEqual(
    Array(clicks.length - 1).fill(expect.closeTo(seconds, 4)),
  );
}

test.beforeEach(({ page }) => installAudioProbe(page));

test('renders sixteenths at 133 BPM at even intervals', async ({ page }) => {
  await openApp(page, { simple: { bpm: 133, subdivisionId: 'sixteenth' } });

  await pressButton(page, 'Démarrer');

  expectSteadyIntervals(await waitForClicks(page, 48), 0.112782);
});

test('renders the first accent, a subdivision and a beat at their own levels', async ({ page }) => {
  await openApp(page, { simple: { subdivisionId: 'eighth' } });

  await pressButton(page, 'Démarrer');

  const clicks = await waitForClicks(page, 3);
  expect(clicks.map(({ peak }) => peak.toFixed(2))).toEqual(['0.89', '0.43', '0.71']);
});

test('loses and moves no click while JS is blocked for 2 s', async ({ page }) => {
  await openApp(page, { simple: { bpm: 240 } });
  await pressButton(page, 'Démarrer');
  await waitForClicks(page, 2);

  await page.evaluate(() => {
    const endTimeMs = performance.now() + 2000;
    while (performance.now() < endTimeMs);
  });

  expectSteadyIntervals(await waitForClicks(page, 24), 0.25);
});

test('renders no click after Stop', async ({ page }) => {
  await openApp(page, { simple: { bpm: 240 } });
  await pressButton(page, 'Démarrer');
  await waitForClicks(page, 2);

  await pressButton(page, 'Arrêter');
  const stopTime = await page.evaluate(() => window.audioProbe.context.currentTime);
  await page.waitForTimeout(1000);

  expect((await readClicks(page)).filter(({ time }) => time > stopTime)).toEqual([]);
});

test('plays a 15-song set with gaps from the stage view, changing song on bar lines', async ({
  page,
}) => {
  const slotNumbers = [1, 2, 4, 5, 6, 8, 9, 10, 13, 14, 15, 16, 18, 19, 20];
  const songs = slotNumbers.map((slotNumber) =>
    createSong(slotNumber, `Titre ${slotNumber}`, { bpm: 240 + 7 * slotNumber }),
  );
  await openApp(page, {
    setlist: createSetlist(songs),
    simple: { bpm: 247 },
    prefs: { loadedSlotNumber: 1 },
  });
  await pressButton(page, /^Vue scène/);

  async function readBeats() {
    const clicks = await readClicks(page);
    return getClickIntervals(clicks).map((seconds, index) => ({
      bpm: Math.round(60 / seconds),
      isDownbeat: clicks[index].peak > ACCENT_MIN_PEAK && index % 4 === 0,
    }));
  }

  for (const [songIndex, { bpm }] of songs.entries()) {
    await pressButton(page, songIndex === 0 ? 'Démarrer' : 'Morceau suivant');
    await expect.poll(async () => (await readBeats()).at(-1)?.bpm, { intervals: [100] }).toBe(bpm);
  }

  const tempoChanges = (await readBeats()).filter(
    (beat, index, beats) => beat.bpm !== beats[index - 1]?.bpm,
  );
  expect(tempoChanges).toEqual(songs.map(({ bpm }) => ({ bpm, isDownbeat: true })));
  await expect(page.getByText('Morceau 15 sur 15')).toBeVisible();
});
