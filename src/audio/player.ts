import { shallow } from 'zustand/vanilla/shallow';

import type { AudioFocus, AudioSession, NowPlaying } from './audioSession';
import type { PlayedBar } from './barSource';
import type { ClickEngine } from './clickEngine';
import type { Program } from './program';
import { Scheduler, type Position, type RunSummary } from './scheduler';

type RunOptions = {
  focus: AudioFocus;
  /** Called from audio events, so also while the screen is locked. */
  onBarStart?: () => void;
  /** Called when the program has played to its end; not after `stopRun` or `startRun`. */
  onComplete?: (summary: RunSummary) => void;
  /** Called when audio could not start or continue. The run is stopped. */
  onFailure: () => void;
};

type Run = RunOptions & { scheduler: Scheduler; heardBar?: PlayedBar; nowPlaying?: NowPlaying };

/**
 * Plays one run at a time. Starting and stopping take effect in call order, however their
 * asynchronous steps overlap, and the device is released whenever no run is left.
 */
export class Player {
  private run: Run | null = null;
  private heldFocus: AudioFocus | null = null;
  private lastTask: Promise<void> = Promise.resolve();

  constructor(
    private readonly engine: ClickEngine,
    private readonly session: AudioSession,
    private readonly getLatencySeconds: () => number,
  ) {}

  /** A failure is not reported here: the next run decodes again and reports its own. */
  preloadSounds(): void {
    this.enqueueTask(() => this.engine.loadSounds());
  }

  /** Replaces the current run, if any. */
  startRun(program: Program, options: RunOptions): void {
    const run: Run = { ...options, scheduler: new Scheduler(this.engine, program) };
    this.run = run;
    this.engine.stopStream();
    this.enqueueTask(() => this.openRun(run).catch((error) => this.failRun(run, error)));
  }

  stopRun(): void {
    this.run = null;
    this.engine.stopStream();
    this.enqueueTask(async () => {
      if (!this.run) await this.releaseDevice();
    });
  }

  setProgram(program: Program): void {
    this.run?.scheduler.setProgram(program);
  }

  /** Updates the lock screen if `nowPlaying` has changed. A failure leaves the click playing. */
  showNowPlaying(nowPlaying: NowPlaying): void {
    const { run } = this;
    if (!run || shallow(run.nowPlaying, nowPlaying)) return;
    run.nowPlaying = nowPlaying;
    this.enqueueTask(async () => {
      if (this.run === run) await this.session.showNowPlaying(nowPlaying);
    });
  }

  /** Returns what will be heard `leadSeconds` from now. */
  getPosition(leadSeconds: number = 0): Position | null {
    return this.run?.scheduler.getPositionAt(this.getHeardTime() + leadSeconds) ?? null;
  }

  private getHeardTime(): number {
    return this.engine.getCurrentTime() - this.getLatencySeconds();
  }

  private enqueueTask(task: () => Promise<void>): void {
    this.lastTask = this.lastTask
      .then(task)
      .catch((error) => console.warn('Audio task failed:', error));
  }

  private async openRun(run: Run): Promise<void> {
    if (this.run !== run) return;
    // Releasing between two runs of the same focus would let another app resume for an instant.
    if (this.heldFocus !== run.focus) await this.releaseDevice();
    this.heldFocus = run.focus;
    await this.session.acquireFocus(run.focus);
    await this.engine.openOutput();
    if (this.run !== run) return;
    this.engine.startStream({
      onRefill: (horizonTime) => this.handleRefill(run, horizonTime),
      onError: (error) => this.failRun(run, error),
    });
  }

  private async releaseDevice(): Promise<void> {
    if (this.heldFocus === null) return;
    this.heldFocus = null;
    try {
      await this.engine.closeOutput();
    } finally {
      await this.session.releaseFocus();
    }
  }

  private handleRefill(run: Run, horizonTime: number): void {
    run.scheduler.scheduleUntil(horizonTime);

    const summary = run.scheduler.getSummaryAt(this.getHeardTime());
    if (summary) {
      this.stopRun();
      run.onComplete?.(summary);
      return;
    }
    const heardBar = this.getPosition()?.bar;
    if (heardBar && heardBar !== run.heardBar) {
      run.heardBar = heardBar;
      run.onBarStart?.();
    }
  }

  private failRun(run: Run, error: unknown): void {
    console.warn('Playback failed:', error);
    if (this.run !== run) return;
    this.stopRun();
    run.onFailure();
  }
}
