import { getAccentPattern } from './accents';
import type { Rhythm } from './rhythm';
import { getBeatCount } from './signatures';
import { SUBDIVISIONS } from './subdivisions';
import { getBeatSeconds } from './tempo';

export type Pulse = 'accent' | 'beat' | 'subdivision' | 'silence';

export type Bar = {
  barNumber: number;
  rhythm: Rhythm;
  /** Evenly spaced over the bar, the first one on the bar line. */
  pulses: Pulse[];
};

export function getBarSeconds(rhythm: Pick<Rhythm, 'bpm' | 'signatureId'>): number {
  return getBeatCount(rhythm.signatureId) * getBeatSeconds(rhythm.bpm);
}

export function getBarPulses(rhythm: Rhythm): Pulse[] {
  const { pulsesPerBeat, silentPulses } = SUBDIVISIONS[rhythm.subdivisionId];
  return getAccentPattern(rhythm.accentId, rhythm.signatureId).flatMap((isAccented) =>
    Array.from({ length: pulsesPerBeat }, (_, pulseIndex): Pulse => {
      if (pulseIndex === 0) return isAccented ? 'accent' : 'beat';
      return silentPulses.includes(pulseIndex) ? 'silence' : 'subdivision';
    }),
  );
}
