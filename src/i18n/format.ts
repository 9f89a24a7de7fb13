import type { Rhythm } from '@/src/rhythm/rhythm';
import { isSong, type SetlistSlot, type Song } from '@/src/setlist/setlist';

import { i18n } from './i18n';

const { t } = i18n;

const INTEGER_FORMAT = new Intl.NumberFormat('fr');

/** Makes `text` wrap as one word. */
function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

export function joinWithDots(...parts: (string | number)[]): string {
  return parts.join(' · ');
}

export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

export function formatBpm(bpm: number): string {
  return t('units.bpm', { value: bpm });
}

export function formatPercent(percent: number): string {
  return t('units.percent', { value: Math.round(percent) });
}

export function formatMilliseconds(milliseconds: number): string {
  return t('units.milliseconds', { value: milliseconds });
}

export function formatTimerMinutes(minutes: number): string {
  return minutes === 0 ? t('common.none') : t('units.minutes', { value: minutes });
}

export function formatBarCount(barCount: number): string {
  return t('units.bars', { count: barCount, value: formatInteger(barCount) });
}

export function formatBarNumber(barNumber: number): string {
  return t('player.bar', { number: formatInteger(barNumber) });
}

function splitSeconds(totalSeconds: number): { hours: number; minutes: number; seconds: number } {
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

/** Formats whole seconds as "1:27" or "1:02:03". */
export function formatClock(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitSeconds(totalSeconds);
  const [first, ...rest] = hours > 0 ? [hours, minutes, seconds] : [minutes, seconds];
  return [first, ...rest.map((part) => String(part).padStart(2, '0'))].join(':');
}

/** Formats a duration with its two largest units: "32 s", "1 min 29 s" or "2 h 43 min". */
export function formatDuration(totalSeconds: number): string {
  const parts = splitSeconds(Math.round(totalSeconds));
  const units =
    parts.hours > 0 ? (['hours', 'minutes'] as const) : (['minutes', 'seconds'] as const);
  return units
    .filter((unit) => parts[unit] > 0)
    .map((unit) => t(`units.${unit}`, { value: parts[unit] }))
    .join(' ');
}

/** Returns the names of the signature, the subdivision and the accent. */
function getPatternNames({ signatureId, subdivisionId, accentId }: Rhythm): string[] {
  const accentName = t(accentId === 'none' ? 'accent.noneInSummary' : `accent.names.${accentId}`);
  return [signatureId, t(`subdivision.names.${subdivisionId}`), accentName];
}

export function formatPattern(rhythm: Rhythm): string {
  return joinWithDots(...getPatternNames(rhythm).map(preventLineBreaks));
}

export function formatRhythm(rhythm: Rhythm): string {
  return joinWithDots(preventLineBreaks(formatBpm(rhythm.bpm)), formatPattern(rhythm));
}

export function formatSongTitle(song: Song): string {
  return joinWithDots(song.index, song.name);
}

export function formatUpNext(nextSong: Song | null): string {
  return nextSong ? t('stage.upNext', { name: nextSong.name }) : t('stage.lastSong');
}

/** Returns the accessible name of a slot, such as "Emplacement 3, Ballade, 95 BPM, 6/8, …". */
export function formatSlotLabel(slot: SetlistSlot, isLoaded: boolean): string {
  const parts: string[] = [t('setlist.slot', { number: slot.index })];
  if (isSong(slot)) parts.push(slot.name, formatBpm(slot.bpm), ...getPatternNames(slot));
  else parts.push(t('setlist.emptySlot'));
  if (isLoaded) parts.push(t('setlist.loaded'));
  return parts.join(', ');
}
