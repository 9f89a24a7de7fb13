import { clampToRange } from '@/src/rhythm/numberRange';

import { CHUNK_FRAME_COUNT } from './audioOutput';
import type { SoundVariant } from './sounds';

const SAMPLE_RANGE = { min: -1, max: 1 };

type MixerClick = { startFrame: number; endFrame: number; samples: Float32Array };

/**
 * Renders clicks into chunks. Every sound is shorter than the fastest pulse interval, so clicks
 * never overlap and mixing is a block copy, with no per-sample loop for Hermes to interpret.
 */
export class Mixer {
  private clicks: MixerClick[] = [];
  private readonly scaledSounds = new Map<string, Float32Array>();
  private readonly chunk = new Float32Array(CHUNK_FRAME_COUNT);

  constructor(private readonly sounds: ReadonlyMap<SoundVariant, Float32Array>) {}

  /** Clicks must be added in order of `startFrame`. */
  addClick(startFrame: number, sound: SoundVariant, gain: number): void {
    const samples = this.getScaledSound(sound, gain);
    this.clicks.push({ startFrame, endFrame: startFrame + samples.length, samples });
  }

  removeClicksFrom(frame: number): void {
    this.clicks = this.clicks.filter((click) => click.startFrame < frame);
  }

  removeClicksEndedBy(frame: number): void {
    while (this.clicks[0] && this.clicks[0].endFrame <= frame) this.clicks.shift();
  }

  /** Returns the samples of chunk `chunkIndex`, in an array that the next call overwrites. */
  mixChunk(chunkIndex: number): Float32Array<ArrayBuffer> {
    const chunkStartFrame = chunkIndex * CHUNK_FRAME_COUNT;
    const chunkEndFrame = chunkStartFrame + CHUNK_FRAME_COUNT;
    this.chunk.fill(0);
    for (const { startFrame, endFrame, samples } of this.clicks) {
      if (startFrame >= chunkEndFrame) break;
      if (endFrame <= chunkStartFrame) continue;
      const firstFrame = Math.max(startFrame, chunkStartFrame);
      const part = samples.subarray(firstFrame - startFrame, chunkEndFrame - startFrame);
      this.chunk.set(part, firstFrame - chunkStartFrame);
    }
    return this.chunk;
  }

  private getScaledSound(sound: SoundVariant, gain: number): Float32Array {
    const cacheKey = `${sound}:${gain}`;
    const cachedSamples = this.scaledSounds.get(cacheKey);
    if (cachedSamples) return cachedSamples;

    const samples = this.sounds.get(sound);
    if (!samples) throw new Error(`sound "${sound}" is not decoded; call loadSounds first`);
    // A decoder that resamples can overshoot full scale.
    const scaledSamples = samples.map((sample) => clampToRange(sample * gain, SAMPLE_RANGE));
    this.scaledSounds.set(cacheKey, scaledSamples);
    return scaledSamples;
  }
}
