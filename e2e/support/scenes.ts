import type { Page } from '@playwright/test';

import type { Rhythm } from '@/src/rhythm/rhythm';
import { createSetlist, createSong, GIG_RECORDS, SAMPLE_SETLIST } from '@/test/fixtures/songs';
import type { RecordOverrides } from '@/test/fixtures/storedRecords';

import { openApp, openTab, pressButton } from './app';

type Step =
  | { tab: string }
  | { press: string | RegExp }
  | { type: string }
  | { waitForText: string | RegExp }
  | { rejectWrites: true }
  | { rejectAudio: true };

/** One state of the app: what is stored at launch, and the steps that lead to it. */
type Scene = { records?: RecordOverrides; steps?: Step[] };

const DENSEST_RHYTHM: Rhythm = {
  bpm: 380,
  signatureId: '12/8',
  subdivisionId: 'thirtySecond',
  accentId: 'everyThree',
};
const LONG_NAMES = ['W'.repeat(30), 'Été à Noël au bord de la mer 🥁'];

export const EXTREME_RECORDS: RecordOverrides = {
  setlist: createSetlist(
    Array.from({ length: 10 }, () => LONG_NAMES)
      .flat()
      .map((name, index) => createSong(index + 1, name, DENSEST_RHYTHM)),
  ),
  simple: { ...DENSEST_RHYTHM, bpm: 379 },
  prefs: { loadedSlotNumber: 1, timerMinutes: 60 },
};
export const LONGEST_RAMP_RECORDS: RecordOverrides = {
  training: { exercise: 'decel', rampStartBpm: 380, rampEndBpm: 30, stepBpm: 1, barsPerStep: 16 },
};

const TRAINING: Step = { tab: 'Entraînement' };
const SETLIST: Step = { tab: 'Setlist' };
const SETTINGS: Step = { press: 'Réglages' };
const STAGE: Step = { press: /^Vue scène/ };
const START: Step = { press: 'Démarrer' };
const SLOT_MENU: Step[] = [SETLIST, { press: 'Options de l’emplacement 3' }];

export const SCENES: Record<string, Scene> = {
  'simple-first-launch': {},
  'simple-playing': { records: GIG_RECORDS, steps: [START, { waitForText: 'Mesure 1 · 0:02' }] },
  'simple-tap': {
    records: {
      simple: { bpm: 168, signatureId: '7/8', subdivisionId: 'triplet', accentId: 'everyThree' },
    },
    steps: [START, { press: 'Tap tempo' }],
  },
  'simple-extreme': { records: EXTREME_RECORDS, steps: [START, { waitForText: /^Mesure 1 / }] },
  'simple-pending-change': {
    records: { simple: { bpm: 30 } },
    steps: [START, { waitForText: /^Mesure 1 / }, { press: 'Augmenter le tempo' }],
  },
  'simple-mini-player': { records: GIG_RECORDS, steps: [TRAINING, START, { tab: 'Simple' }] },
  'simple-count-in': {
    records: { simple: { bpm: 60 }, prefs: { countInBars: 2 } },
    steps: [START, { waitForText: 'Décompte' }],
  },
  'sheet-signature': { steps: [{ press: /^Signature/ }] },
  'sheet-subdivision': { steps: [{ press: /^Subdivision/ }] },
  'sheet-accent': { steps: [{ press: /^Accent/ }] },
  'sheet-training': { steps: [TRAINING, { press: /^Signature/ }] },
  'sheet-timer': { steps: [SETTINGS, { press: /^Minuteur/ }] },
  'sheet-latency': { steps: [SETTINGS, { press: /^Retard du casque/ }] },
  'sheet-slot-menu': { records: GIG_RECORDS, steps: SLOT_MENU },
  'dialog-name': {
    records: GIG_RECORDS,
    steps: [{ press: 'Mémoriser' }, { press: /^Emplacement 5,/ }],
  },
  'dialog-name-too-long': {
    steps: [SETLIST, { press: /^Emplacement 1,/ }, { type: 'W'.repeat(31) }],
  },
  'dialog-overwrite': { records: EXTREME_RECORDS, steps: [...SLOT_MENU, { press: /^Remplacer/ }] },
  'dialog-clear': { records: GIG_RECORDS, steps: [...SLOT_MENU, { press: 'Effacer' }] },
  'dialog-number': {
    steps: [TRAINING, { press: /^Tempo de départ/ }, { type: 'vite' }, { press: 'Valider' }],
  },
  'dialog-reset': { steps: [SETTINGS, { press: 'Réinitialiser' }] },
  'notice-write-failed': { steps: [{ rejectWrites: true }, { press: 'Augmenter le tempo' }] },
  'notice-audio-failed': { steps: [{ rejectAudio: true }, START] },
  'notice-corrupt-records': { records: { simple: '{', setlist: SAMPLE_SETLIST.slice(1) } },
  'setlist-empty': { steps: [SETLIST] },
  'setlist-playing': { records: GIG_RECORDS, steps: [START, SETLIST] },
  'setlist-save-mode': { records: GIG_RECORDS, steps: [{ press: 'Mémoriser' }] },
  'setlist-reorder': { records: GIG_RECORDS, steps: [SETLIST, { press: 'Organiser' }] },
  'setlist-extreme': { records: EXTREME_RECORDS, steps: [SETLIST] },
  'settings-idle': { steps: [SETTINGS] },
  'settings-playing': { records: GIG_RECORDS, steps: [START, SETTINGS] },
  'stage-playing': {
    records: GIG_RECORDS,
    steps: [STAGE, START, { waitForText: 'Mesure 1 · 0:02' }],
  },
  'stage-extreme': { records: EXTREME_RECORDS, steps: [STAGE] },
  'training-ramp-ready': { steps: [TRAINING] },
  'training-mini-player': { steps: [START, TRAINING] },
  'training-ramp-running': {
    records: { training: { rampStartBpm: 160, rampEndBpm: 200, stepBpm: 10, barsPerStep: 2 } },
    steps: [TRAINING, START, { waitForText: 'Mesure 5 sur 12' }],
  },
  'training-ramp-finished': {
    records: { training: { rampStartBpm: 280, rampEndBpm: 300, barsPerStep: 1 } },
    steps: [TRAINING, START, { waitForText: 'Exercice terminé' }],
  },
  'training-ramp-invalid': {
    records: { training: { exercise: 'decel', rampStartBpm: 100 } },
    steps: [TRAINING],
  },
  'training-ramp-extreme': {
    records: LONGEST_RAMP_RECORDS,
    steps: [TRAINING, START, { waitForText: 'Palier 1 sur 351' }],
  },
  'training-ghost-ready': { records: { training: { exercise: 'ghost' } }, steps: [TRAINING] },
  'training-ghost-muted': {
    records: {
      training: { exercise: 'ghost', ghostStartPct: 50, ghostEndPct: 90, ghostRampBars: 8 },
    },
    steps: [TRAINING, START, { waitForText: 'Mesure 4' }, { waitForText: 'Silence' }],
  },
  'training-pulse-ready': { records: { training: { exercise: 'pulse' } }, steps: [TRAINING] },
  'training-pulse-shifted': {
    records: {
      training: { exercise: 'pulse', subdivisionId: 'eighth', pulseBpm: 140, steadyBars: 3 },
    },
    steps: [TRAINING, START, { waitForText: 'Clic décalé' }],
  },
  'training-pulse-extreme': {
    records: {
      training: {
        exercise: 'pulse',
        signatureId: '12/8',
        subdivisionId: 'thirtySecond',
        steadyBars: 16,
        shiftedBars: 8,
      },
    },
    steps: [TRAINING, START, { waitForText: 'Clic en place' }],
  },
};

async function performStep(page: Page, step: Step): Promise<void> {
  if ('tab' in step) await openTab(page, step.tab);
  if ('press' in step) await pressButton(page, step.press);
  if ('type' in step) await page.getByRole('textbox').fill(step.type);
  if ('waitForText' in step) {
    await page.getByText(step.waitForText, { exact: true }).last().waitFor();
  }
  if ('rejectWrites' in step) {
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new Error('quota exceeded');
      };
    });
  }
  if ('rejectAudio' in step) {
    await page.evaluate(() => {
      AudioContext.prototype.resume = () => Promise.reject(new Error('no output device'));
    });
  }
}

export async function openScene(page: Page, { records, steps = [] }: Scene): Promise<void> {
  await openApp(page, records);
  for (const step of steps) await performStep(page, step);
  await page.getByTestId('touch-blocker').last().waitFor({ state: 'detached' });
  await page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    await Promise.allSettled(document.getAnimations().map((animation) => animation.finished));
  });
}
