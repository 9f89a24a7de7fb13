/** Longer than any zero crossing inside a sound, and shorter than the gap at the fastest pulse. */
const MIN_SILENCE_FRAMES = 48;

export type Onset = { frame: number; peak: number; frameCount: number };

/** Returns a function that scans rendered blocks in order, and calls `onOnset` for each click. */
export function createOnsetDetector(onOnset: (onset: Onset) => void) {
  let onset: Onset = { frame: -Infinity, peak: 0, frameCount: 0 };

  return function scanBlock(samples: Float32Array, startFrame: number) {
    for (let index = 0; index < samples.length; index++) {
      const sample = samples[index]!;
      if (sample === 0) continue;
      const frame = startFrame + index;
      if (frame - (onset.frame + onset.frameCount) >= MIN_SILENCE_FRAMES) {
        onset = { frame, peak: 0, frameCount: 0 };
        onOnset(onset);
      }
      onset.frameCount = frame - onset.frame + 1;
      const amplitude = sample < 0 ? -sample : sample;
      if (amplitude > onset.peak) onset.peak = amplitude;
    }
  };
}
