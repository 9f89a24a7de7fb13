import { getAccentPattern } from './accents';
import type { Rhythm } from './rhythm';
import { getBeatSeconds } from './tempo';

/** Keeps the screen at three flashes a second or fewer, the WCAG photosensitivity limit. */
const MIN_FLASH_INTERVAL_SECONDS = 0.334;
const UNACCENTED_OPACITY = 0.45;

/**
 * Returns the peak opacity of the flash on `beatIndex`, or 0 for no flash. When beats are closer
 * together than the limit allows, only downbeats flash.
 */
export function getFlashOpacity(
  rhythm: Rhythm,
  beatIndex: number,
  secondsSinceFlash: number,
): number {
  if (secondsSinceFlash < MIN_FLASH_INTERVAL_SECONDS) return 0;
  if (beatIndex > 0 && getBeatSeconds(rhythm.bpm) < MIN_FLASH_INTERVAL_SECONDS) return 0;
  return getAccentPattern(rhythm.accentId, rhythm.signatureId)[beatIndex] ? 1 : UNACCENTED_OPACITY;
}
