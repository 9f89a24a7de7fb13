import type { SoundVariant } from './sounds';

/** How far ahead of the audio clock a click is final. */
export const LOOKAHEAD_SECONDS = 0.1;

/** How much audio stays queued, and so the longest JS stall that loses no click. */
export const QUEUE_SECONDS = 3;

/** `time` is stream time: seconds on the audio clock since the stream's first bar line. */
export type Click = { time: number; gain: number; sound: SoundVariant };

export type StreamListener = {
  /** Called from audio events. Must schedule every click before `horizonTime`. */
  onRefill(horizonTime: number): void;
  onError(error: unknown): void;
};

/** Plays clicks at exact times on the audio clock, one stream at a time. */
export interface ClickEngine {
  /** Decodes the sounds, unless that has already succeeded. */
  loadSounds(): Promise<void>;
  openOutput(): Promise<void>;
  closeOutput(): Promise<void>;
  /** Starts a stream whose time 0 is `LOOKAHEAD_SECONDS` from now. The output must be open. */
  startStream(listener: StreamListener): void;
  /** Silences the stream at once. */
  stopStream(): void;
  getCurrentTime(): number;
  /** Returns the earliest time at which clicks can still be cancelled or scheduled. */
  getEditableTime(): number;
  /** Call from `onRefill`, in order of `click.time`. */
  scheduleClick(click: Click): void;
  /** Call from `onRefill`, with a `time` at or after `getEditableTime()`. */
  cancelClicksFrom(time: number): void;
}
