import { getBarSeconds } from '@/src/rhythm/bar';
import { createCountInBar } from '@/src/rhythm/countIn';

import type { BarSource, PlayedBar } from './barSource';
import type { SoundId } from './sounds';

/** Absorbs the floating-point error of summed bar durations. */
const TIME_TOLERANCE_SECONDS = 1e-6;

/** Everything that determines what is heard during a run. */
export type Program = {
  source: BarSource;
  countInBars: number;
  /** Zero means no timer. */
  timerSeconds: number;
  soundId: SoundId;
  accentVolume: number;
  clickVolume: number;
};

export type ProgramEnd = 'completed' | 'timerElapsed';

type Timer = { seconds: number; endTime: number };

/** A bar with its position in stream time. */
export type ScheduledBar = {
  bar: PlayedBar;
  startTime: number;
  endTime: number;
  /** The start of bar 1, from which the elapsed time counts. */
  firstBarTime: number;
  timer: Timer | null;
};

function getNextBar(program: Program, previous: PlayedBar | null): PlayedBar | null {
  let countInBars = program.countInBars;
  if (previous) countInBars = previous.kind === 'countIn' ? previous.remainingBarCount : 0;

  const bar = program.source(previous);
  return bar && countInBars > 0 ? createCountInBar(bar.rhythm, countInBars - 1) : bar;
}

/** A timer that is set or changed during a run counts from the bar line where it takes effect. */
function getTimer(seconds: number, startTime: number, runningTimer: Timer | null): Timer | null {
  if (seconds === 0) return null;
  return runningTimer?.seconds === seconds
    ? runningTimer
    : { seconds, endTime: startTime + seconds };
}

/** Returns the bar that follows `previous`, or returns the reason why there is none. */
export function createNextScheduledBar(
  program: Program,
  previous: ScheduledBar | null,
): ScheduledBar | ProgramEnd {
  const bar = getNextBar(program, previous?.bar ?? null);
  if (!bar) return 'completed';

  const startTime = previous?.endTime ?? 0;
  const timerSeconds = bar.kind === 'countIn' ? 0 : program.timerSeconds;
  const timer = getTimer(timerSeconds, startTime, previous?.timer ?? null);
  if (timer && startTime >= timer.endTime - TIME_TOLERANCE_SECONDS) return 'timerElapsed';

  return {
    bar,
    startTime,
    endTime: startTime + getBarSeconds(bar.rhythm),
    firstBarTime: previous && bar.barNumber > 1 ? previous.firstBarTime : startTime,
    timer,
  };
}
