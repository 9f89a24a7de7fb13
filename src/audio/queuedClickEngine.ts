import { CHUNK_FRAME_COUNT, type AudioOutput } from './audioOutput';
import {
  LOOKAHEAD_SECONDS,
  QUEUE_SECONDS,
  type Click,
  type ClickEngine,
  type StreamListener,
} from './clickEngine';
import { Mixer } from './mixer';
import { SOUND_VARIANTS, type SoundAsset, type SoundVariant } from './sounds';

/** With less audio than this queued, the queue can drain before the next chunk reaches it. */
const UNDERRUN_MARGIN_SECONDS = 0.025;

/**
 * Mixes clicks into chunks and keeps `QUEUE_SECONDS` of them on the output's queue. The output's
 * own events drive the refill, so no JS timer is in the audio path.
 */
export class QueuedClickEngine implements ClickEngine {
  private readonly sounds = new Map<SoundVariant, Float32Array>();
  private readonly chunkSeconds: number;
  private mixer = new Mixer(this.sounds);
  private listener: StreamListener | null = null;
  /** The output frame of stream time 0, where chunk 0 starts. */
  private originFrame = 0;
  private nextChunkIndex = 0;
  private queuedChunkIds: string[] = [];

  constructor(
    private readonly output: AudioOutput,
    private readonly assets: Record<SoundVariant, SoundAsset>,
  ) {
    this.chunkSeconds = CHUNK_FRAME_COUNT / output.sampleRate;
    output.setChunkEndedListener(() => this.handleChunkEnded());
  }

  async loadSounds(): Promise<void> {
    const missingSounds = SOUND_VARIANTS.filter((sound) => !this.sounds.has(sound));
    await Promise.all(
      missingSounds.map(async (sound) => {
        this.sounds.set(sound, await this.output.decodeSound(this.assets[sound]));
      }),
    );
  }

  async openOutput(): Promise<void> {
    await this.loadSounds();
    await this.output.resumeClock();
  }

  closeOutput(): Promise<void> {
    return this.output.suspendClock();
  }

  startStream(listener: StreamListener): void {
    this.listener = listener;
    this.mixer = new Mixer(this.sounds);
    this.originFrame = this.output.getCurrentFrame() + this.convertToFrames(LOOKAHEAD_SECONDS);
    this.restartQueue(0);
    this.refillQueue(listener);
  }

  stopStream(): void {
    this.listener = null;
    this.output.clearQueue();
  }

  getCurrentTime(): number {
    return (this.output.getCurrentFrame() - this.originFrame) / this.output.sampleRate;
  }

  getEditableTime(): number {
    return this.getEditableChunkIndex() * this.chunkSeconds;
  }

  scheduleClick({ time, sound, gain }: Click): void {
    this.mixer.addClick(this.convertToFrames(time), sound, gain);
  }

  cancelClicksFrom(time: number): void {
    const frame = this.convertToFrames(time);
    this.mixer.removeClicksFrom(frame);

    const staleChunkCount = this.nextChunkIndex - Math.floor(frame / CHUNK_FRAME_COUNT);
    if (staleChunkCount <= 0) return;
    const staleChunkIds = this.queuedChunkIds.splice(-staleChunkCount);
    staleChunkIds.reverse().forEach((chunkId) => this.output.dequeueChunk(chunkId));
    this.nextChunkIndex -= staleChunkCount;
  }

  private convertToFrames(seconds: number): number {
    return Math.round(seconds * this.output.sampleRate);
  }

  private getEditableChunkIndex(): number {
    return Math.ceil((this.getCurrentTime() + LOOKAHEAD_SECONDS) / this.chunkSeconds);
  }

  private restartQueue(chunkIndex: number): void {
    this.nextChunkIndex = chunkIndex;
    this.queuedChunkIds = [];
    this.output.clearQueue();
    this.output.startQueue(this.originFrame + chunkIndex * CHUNK_FRAME_COUNT);
  }

  private handleChunkEnded(): void {
    const { listener } = this;
    if (!listener) return;
    try {
      this.refillQueue(listener);
    } catch (error) {
      // The audio library swallows exceptions thrown by its event handlers.
      listener.onError(error);
    }
  }

  private refillQueue(listener: StreamListener): void {
    const currentTime = this.getCurrentTime();
    const queueChunkCount = Math.ceil(QUEUE_SECONDS / this.chunkSeconds);
    const horizonChunkIndex = Math.round(currentTime / this.chunkSeconds) + queueChunkCount;
    // Events that accumulated during a stall find the queue full. Skipping them limits rescheduling
    // to once per chunk: the library drops commands when more than 1,023 are pending.
    if (this.nextChunkIndex >= horizonChunkIndex) return;

    listener.onRefill(horizonChunkIndex * this.chunkSeconds);
    if (this.listener !== listener) return;

    const queuedSeconds = this.nextChunkIndex * this.chunkSeconds - this.getCurrentTime();
    if (queuedSeconds < UNDERRUN_MARGIN_SECONDS) {
      // Skip the chunks that were missed, so that the click resumes on its original grid.
      this.restartQueue(this.getEditableChunkIndex());
      this.refillQueue(listener);
      return;
    }

    this.mixer.removeClicksEndedBy(this.convertToFrames(currentTime));
    while (this.nextChunkIndex < horizonChunkIndex) {
      this.queuedChunkIds.push(this.output.enqueueChunk(this.mixer.mixChunk(this.nextChunkIndex)));
      this.nextChunkIndex += 1;
    }
    this.queuedChunkIds = this.queuedChunkIds.slice(-queueChunkCount);
  }
}
