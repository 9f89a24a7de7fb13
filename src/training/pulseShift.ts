import { getBarPulses, type Bar, type Pulse } from '@/src/rhythm/bar';

import { getTrainingRhythm, type TrainingSettings } from './trainingSettings';

/** A cycle is a steady section followed by a shifted section. */
type CyclePosition = { isShifted: boolean; barNumberInSection: number };

export type PulseBar = Bar & CyclePosition & { kind: 'pulse'; settings: TrainingSettings };

const PULSE_STRENGTHS: Record<Pulse, number> = { silence: 0, subdivision: 1, beat: 2, accent: 3 };

export function getSectionBarCount(settings: TrainingSettings, isShifted: boolean): number {
  return isShifted ? settings.shiftedBars : settings.steadyBars;
}

/** Returns how many pulses late a shifted click is: 1, or -1 when it is early. */
export function getPulseOffset(settings: TrainingSettings): number {
  return settings.shiftDirection === 'late' ? 1 : -1;
}

function getNextPosition(
  settings: TrainingSettings,
  previous: CyclePosition | null,
): CyclePosition {
  if (!previous) return { isShifted: false, barNumberInSection: 1 };
  const { isShifted, barNumberInSection } = previous;
  return barNumberInSection < getSectionBarCount(settings, isShifted)
    ? { isShifted, barNumberInSection: barNumberInSection + 1 }
    : { isShifted: !isShifted, barNumberInSection: 1 };
}

/**
 * Returns the pulses heard during the second of three consecutive bars, each of which plays
 * `pattern` moved by its entry in `pulseOffsets`. A shifted click can cross a bar line; where two
 * clicks coincide, the stronger one is kept.
 */
function overlayBars(pattern: readonly Pulse[], pulseOffsets: readonly number[]): Pulse[] {
  const pulses = pattern.map((): Pulse => 'silence');
  pulseOffsets.forEach((pulseOffset, barIndex) => {
    pattern.forEach((pulse, pulseIndex) => {
      const targetIndex = (barIndex - 1) * pattern.length + pulseIndex + pulseOffset;
      const existingPulse = pulses[targetIndex];
      if (existingPulse && PULSE_STRENGTHS[pulse] > PULSE_STRENGTHS[existingPulse]) {
        pulses[targetIndex] = pulse;
      }
    });
  });
  return pulses;
}

/** Returns the bar after `previous`. Only clicks move: bar lines stay on the true pulse. */
export function getNextPulseBar(settings: TrainingSettings, previous: PulseBar | null): PulseBar {
  const position = getNextPosition(settings, previous);
  const pulseOffsets = [previous, position, getNextPosition(settings, position)].map((bar) =>
    bar?.isShifted ? getPulseOffset(settings) : 0,
  );
  const rhythm = getTrainingRhythm(settings, settings.pulseBpm);
  return {
    kind: 'pulse',
    settings,
    ...position,
    barNumber: (previous?.barNumber ?? 0) + 1,
    rhythm,
    pulses: overlayBars(getBarPulses(rhythm), pulseOffsets),
  };
}
