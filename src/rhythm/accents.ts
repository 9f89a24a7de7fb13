import { getBeatCount, type SignatureId } from './signatures';

export const ACCENT_IDS = ['none', 'one', 'oneThree', 'twoFour', 'everyThree'] as const;

export type AccentId = (typeof ACCENT_IDS)[number];

/** Returns the accented beat numbers, counted from 1, in a bar of `beatCount` beats. */
export function getAccentedBeats(accentId: AccentId, beatCount: number): number[] {
  switch (accentId) {
    case 'none':
      return [];
    case 'one':
      return [1];
    case 'oneThree':
      return beatCount < 4 ? [1] : [1, 3];
    case 'twoFour':
      return beatCount < 4 ? [2] : [2, 4];
    case 'everyThree':
      return Array.from({ length: Math.ceil(beatCount / 3) }, (_, index) => index * 3 + 1);
  }
}

/** Returns one entry per beat of the bar, true where the beat is accented. */
export function getAccentPattern(accentId: AccentId, signatureId: SignatureId): boolean[] {
  const beatCount = getBeatCount(signatureId);
  const accentedBeats = getAccentedBeats(accentId, beatCount);
  return Array.from({ length: beatCount }, (_, beatIndex) => accentedBeats.includes(beatIndex + 1));
}
