import { readFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

/** Reads the bundled sound `name`, resampled to `sampleRate`. */
export function readSound(name: string, sampleRate: number): Float32Array {
  const waveFile = new WaveFile(readFileSync(`assets/sounds/${name}.wav`));
  const format = waveFile.fmt as { sampleRate: number };
  if (format.sampleRate !== sampleRate)
    waveFile.toSampleRate(sampleRate, { method: 'linear', LPF: false });
  return Float32Array.from(waveFile.getSamples(true), (sample) => sample / 0x8000);
}
