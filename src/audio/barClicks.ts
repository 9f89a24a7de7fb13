import type { Pulse } from '@/src/rhythm/bar';

import type { Click } from './clickEngine';
import type { Program, ScheduledBar } from './program';
import type { SoundId } from './sounds';

const SUBDIVISION_GAIN = 0.6;

/** The count-in never uses the sound of the click that it introduces. */
const COUNT_IN_SOUNDS: Record<SoundId, SoundId> = { wood: 'stick', beep: 'stick', stick: 'beep' };

export function getBarClicks(program: Program, { bar, startTime, endTime }: ScheduledBar): Click[] {
  const soundId = bar.kind === 'countIn' ? COUNT_IN_SOUNDS[program.soundId] : program.soundId;
  const clickGain = program.clickVolume / 100;
  const voices: Record<Exclude<Pulse, 'silence'>, Omit<Click, 'time'>> = {
    accent: { gain: program.accentVolume / 100, sound: `${soundId}Accent` },
    beat: { gain: clickGain, sound: soundId },
    subdivision: { gain: clickGain * SUBDIVISION_GAIN, sound: soundId },
  };
  const pulseSeconds = (endTime - startTime) / bar.pulses.length;
  return bar.pulses.flatMap((pulse, pulseIndex) =>
    pulse === 'silence' ? [] : { time: startTime + pulseIndex * pulseSeconds, ...voices[pulse] },
  );
}
