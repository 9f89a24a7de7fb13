import type { SoundAsset } from './sounds';

export const CHUNK_FRAME_COUNT = 2048;

/** A mono queue of chunks that play back to back on the device's audio clock. */
export interface AudioOutput {
  readonly sampleRate: number;
  /** Decodes `asset` to mono samples at `sampleRate`. */
  decodeSound(asset: SoundAsset): Promise<Float32Array>;
  resumeClock(): Promise<void>;
  suspendClock(): Promise<void>;
  getCurrentFrame(): number;
  /** Sets the function that is called each time a chunk has played to its end. */
  setChunkEndedListener(listener: () => void): void;
  /** Makes the next enqueued chunk play at `startFrame`. The queue must be empty. */
  startQueue(startFrame: number): void;
  /** Appends a copy of `samples`, `CHUNK_FRAME_COUNT` frames long, and returns its chunk id. */
  enqueueChunk(samples: Float32Array<ArrayBuffer>): string;
  /** Removes `chunkId`, which must be the last chunk of the queue. */
  dequeueChunk(chunkId: string): void;
  clearQueue(): void;
}
