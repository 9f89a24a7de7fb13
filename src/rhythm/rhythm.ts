import type { AccentId } from './accents';
import type { SignatureId } from './signatures';
import type { SubdivisionId } from './subdivisions';

/** The four settings that define a click pattern. */
export type Rhythm = {
  bpm: number;
  signatureId: SignatureId;
  subdivisionId: SubdivisionId;
  accentId: AccentId;
};

/** Copies the rhythm fields out of a wider object, such as a song. */
export function pickRhythm({ bpm, signatureId, subdivisionId, accentId }: Rhythm): Rhythm {
  return { bpm, signatureId, subdivisionId, accentId };
}

export function isSameRhythm(first: Rhythm, second: Rhythm): boolean {
  return (
    first.bpm === second.bpm &&
    first.signatureId === second.signatureId &&
    first.subdivisionId === second.subdivisionId &&
    first.accentId === second.accentId
  );
}
