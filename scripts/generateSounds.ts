/** Synthesises the click sounds into assets/sounds. Run with `npm run generate:sounds`. */
import { writeFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import { SOUND_IDS, SOUND_SAMPLE_RATE, type SoundId, type SoundVariant } from '@/src/audio/sounds';

/** Shorter than the fastest pulse interval, 19.7 ms, so that clicks never overlap. */
const DURATION_SECONDS = 0.018;
const FADE_OUT_SECONDS = 0.006;
const PEAK_AMPLITUDE = 10 ** (-1 / 20);
/** An accent is a perfect fifth higher. */
const ACCENT_PITCH_RATIO = 1.5;
/** Makes the first sample non-zero, so that the onset is exactly the first frame. */
const START_PHASE_RADIANS = 0.15;

type Resonance = { frequencyHz: number; amplitude: number; decaySeconds: number };

type Timbre = {
  resonances: Resonance[];
  /** Gain into the soft clipper, which raises the loudness at a given peak. */
  drive: number;
};

const TIMBRES: Record<SoundId, Timbre> = {
  // A hollow block: one strong mode under a short inharmonic attack.
  wood: {
    drive: 1.5,
    resonances: [
      { frequencyHz: 1050, amplitude: 1, decaySeconds: 0.0055 },
      { frequencyHz: 1690, amplitude: 0.45, decaySeconds: 0.003 },
      { frequencyHz: 2870, amplitude: 0.4, decaySeconds: 0.002 },
      { frequencyHz: 4480, amplitude: 0.25, decaySeconds: 0.001 },
    ],
  },
  // A sustained tone with a weak third harmonic.
  beep: {
    drive: 0.6,
    resonances: [
      { frequencyHz: 1760, amplitude: 1, decaySeconds: 0.08 },
      { frequencyHz: 5280, amplitude: 0.12, decaySeconds: 0.02 },
    ],
  },
  // Two sticks: dense, bright modes that decay quickly.
  stick: {
    drive: 1.3,
    resonances: [
      { frequencyHz: 1430, amplitude: 0.4, decaySeconds: 0.003 },
      { frequencyHz: 2580, amplitude: 1, decaySeconds: 0.0042 },
      { frequencyHz: 3170, amplitude: 0.7, decaySeconds: 0.0035 },
      { frequencyHz: 4310, amplitude: 0.6, decaySeconds: 0.0025 },
      { frequencyHz: 5930, amplitude: 0.5, decaySeconds: 0.0016 },
      { frequencyHz: 7790, amplitude: 0.35, decaySeconds: 0.001 },
    ],
  },
};

function calculateSample(timbre: Timbre, pitchRatio: number, time: number): number {
  let sum = 0;
  for (const { frequencyHz, amplitude, decaySeconds } of timbre.resonances) {
    const phase = START_PHASE_RADIANS + 2 * Math.PI * frequencyHz * pitchRatio * time;
    sum += amplitude * Math.exp(-time / decaySeconds) * Math.sin(phase);
  }
  const fadeOutGain = Math.min((DURATION_SECONDS - time) / FADE_OUT_SECONDS, 1) ** 2;
  return Math.tanh(sum * timbre.drive) * fadeOutGain;
}

function writeSound(variant: SoundVariant, timbre: Timbre, pitchRatio: number): void {
  const frameCount = Math.round(DURATION_SECONDS * SOUND_SAMPLE_RATE);
  const samples = Array.from({ length: frameCount }, (_, frame) =>
    calculateSample(timbre, pitchRatio, frame / SOUND_SAMPLE_RATE),
  );
  const scale = (PEAK_AMPLITUDE * 0x7fff) / Math.max(...samples.map(Math.abs));
  const pcmSamples = samples.map((sample) => Math.round(sample * scale));

  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SOUND_SAMPLE_RATE, '16', pcmSamples);
  writeFileSync(`assets/sounds/${variant}.wav`, waveFile.toBuffer());
}

for (const soundId of SOUND_IDS) {
  writeSound(soundId, TIMBRES[soundId], 1);
  writeSound(`${soundId}Accent`, TIMBRES[soundId], ACCENT_PITCH_RATIO);
}
