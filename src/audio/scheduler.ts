import { getBeatCount } from '@/src/rhythm/signatures';
import { getBeatSeconds } from '@/src/rhythm/tempo';

import { getBarClicks } from './barClicks';
import type { PlayedBar } from './barSource';
import type { ClickEngine } from './clickEngine';
import {
  createNextScheduledBar,
  type Program,
  type ProgramEnd,
  type ScheduledBar,
} from './program';

/** A change that waits longer than this for its bar line is reported in the position. */
const LONG_WAIT_SECONDS = 1;

/** How long a bar is kept after its end. Exceeds the largest output latency setting. */
const BAR_RETENTION_SECONDS = 1;

/** What is being heard, as opposed to what is scheduled ahead. */
export type Position = {
  bar: PlayedBar;
  beatIndex: number;
  /** The stream time at which the beat started. */
  beatTime: number;
  /** Whole seconds since bar 1. */
  elapsedSeconds: number;
  /** Whole seconds left on the timer, or null without one. */
  remainingSeconds: number | null;
  isChangePending: boolean;
};

export type RunSummary = { reason: ProgramEnd; lastBar: PlayedBar; durationSeconds: number };

/** Turns the program of one run into clicks, a bar at a time. */
export class Scheduler {
  private bars: ScheduledBar[] = [];
  private programEnd: ProgramEnd | null = null;
  private hasProgramChanged = false;
  private longWaitEndTime = -Infinity;

  constructor(
    private readonly engine: ClickEngine,
    private program: Program,
  ) {}

  /** Replaces the program from the next editable bar line. The next refill does the work. */
  setProgram(program: Program): void {
    if (program === this.program) return;
    this.program = program;
    this.hasProgramChanged = true;
    const changeTime = this.findEditableBarLine();
    if (changeTime !== null && changeTime - this.engine.getCurrentTime() > LONG_WAIT_SECONDS) {
      this.longWaitEndTime = changeTime;
    }
  }

  scheduleUntil(horizonTime: number): void {
    if (this.hasProgramChanged) this.cancelEditableBars();
    this.hasProgramChanged = false;

    while (this.programEnd === null && this.getScheduledEndTime() < horizonTime) {
      this.scheduleNextBar();
    }
    this.removeExpiredBars();
  }

  /** Returns null until the last bar of the program has ended by `time`. */
  getSummaryAt(time: number): RunSummary | null {
    const last = this.bars.at(-1);
    if (!last || !this.programEnd || time < last.endTime) return null;
    const durationSeconds = last.endTime - last.firstBarTime;
    return { reason: this.programEnd, lastBar: last.bar, durationSeconds };
  }

  /** Returns null before the first bar and after the last. */
  getPositionAt(time: number): Position | null {
    const scheduledBar = this.bars.find((bar) => time >= bar.startTime && time < bar.endTime);
    if (!scheduledBar) return null;

    const { bar, startTime, firstBarTime, timer } = scheduledBar;
    const beatSeconds = getBeatSeconds(bar.rhythm.bpm);
    const lastBeatIndex = getBeatCount(bar.rhythm.signatureId) - 1;
    const beatIndex = Math.min(Math.floor((time - startTime) / beatSeconds), lastBeatIndex);
    return {
      bar,
      beatIndex,
      beatTime: startTime + beatIndex * beatSeconds,
      elapsedSeconds: Math.floor(time - firstBarTime),
      remainingSeconds: timer && Math.max(Math.ceil(timer.endTime - time), 0),
      isChangePending: time < this.longWaitEndTime,
    };
  }

  private getScheduledEndTime(): number {
    return this.bars.at(-1)?.endTime ?? 0;
  }

  private findEditableBarLine(): number | null {
    const editableTime = this.engine.getEditableTime();
    return this.bars.find((bar) => bar.endTime >= editableTime)?.endTime ?? null;
  }

  private cancelEditableBars(): void {
    const changeTime = this.findEditableBarLine();
    if (changeTime === null) return;
    this.bars = this.bars.filter((bar) => bar.startTime < changeTime);
    this.programEnd = null;
    this.engine.cancelClicksFrom(changeTime);
  }

  private scheduleNextBar(): void {
    const next = createNextScheduledBar(this.program, this.bars.at(-1) ?? null);
    if (typeof next === 'string') {
      this.programEnd = next;
      return;
    }
    this.bars.push(next);
    getBarClicks(this.program, next).forEach((click) => this.engine.scheduleClick(click));
  }

  /** The last bar always stays: the next one starts at its end. */
  private removeExpiredBars(): void {
    const expiryTime = this.engine.getCurrentTime() - BAR_RETENTION_SECONDS;
    const lastBar = this.bars.at(-1);
    this.bars = this.bars.filter((bar) => bar.endTime > expiryTime || bar === lastBar);
  }
}
