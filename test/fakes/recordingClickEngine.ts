import {
  LOOKAHEAD_SECONDS,
  QUEUE_SECONDS,
  type Click,
  type ClickEngine,
  type StreamListener,
} from '@/src/audio/clickEngine';

const REFILL_INTERVAL_SECONDS = 0.04;

/** Records clicks on a simulated audio clock, which starts at time 0 with each stream. */
export class RecordingClickEngine implements ClickEngine {
  rejectsOpen = false;
  private clicks: Click[] = [];
  private listener: StreamListener | null = null;
  private time = 0;

  get isStreaming() {
    return this.listener !== null;
  }

  /** The clicks of the latest stream that the clock has passed. */
  get heardClicks() {
    return this.clicks.filter((click) => click.time < this.time - 1e-9);
  }

  advanceClock(seconds: number) {
    const endTime = this.time + seconds;
    while (this.listener && this.time < endTime) {
      this.time = Math.min(this.time + REFILL_INTERVAL_SECONDS, endTime);
      this.listener.onRefill(this.time + QUEUE_SECONDS);
    }
  }

  async loadSounds() {}

  async openOutput() {
    if (this.rejectsOpen) throw new Error('no output device');
  }

  async closeOutput() {}

  startStream(listener: StreamListener) {
    this.listener = listener;
    this.clicks = [];
    this.time = 0;
    listener.onRefill(QUEUE_SECONDS);
  }

  stopStream() {
    this.listener = null;
  }

  getCurrentTime() {
    return this.time;
  }

  getEditableTime() {
    return this.time + LOOKAHEAD_SECONDS;
  }

  scheduleClick(click: Click) {
    this.clicks.push(click);
  }

  cancelClicksFrom(time: number) {
    this.clicks = this.clicks.filter((click) => click.time < time);
  }
}
