import type { Rhythm } from '@/src/rhythm/rhythm';

export const SLOT_COUNT = 20;

/** A filled slot. `index` is the stored name of the slot number, so it counts from 1. */
export type Song = Rhythm & { index: number; name: string; updatedAt: string };

type EmptySlot = { index: number } & Record<Exclude<keyof Song, 'index'>, null>;

export type SetlistSlot = Song | EmptySlot;

/** Always `SLOT_COUNT` slots, ordered by `index`. */
export type Setlist = readonly SetlistSlot[];

export type SkipDirection = 'previous' | 'next';

/** A move of one slot; the slots between the two numbers shift by one. */
export type SlotMove = { fromSlotNumber: number; toSlotNumber: number };

export function isSlotNumber(value: number): boolean {
  return Number.isInteger(value) && value >= 1 && value <= SLOT_COUNT;
}

function assertSlotNumber(slotNumber: number): void {
  if (!isSlotNumber(slotNumber)) {
    throw new RangeError(`slotNumber must be in [1, ${SLOT_COUNT}]; received ${slotNumber}`);
  }
}

export function isSong(slot: SetlistSlot): slot is Song {
  return slot.bpm !== null;
}

export function createEmptySlot(slotNumber: number): SetlistSlot {
  return {
    index: slotNumber,
    name: null,
    bpm: null,
    signatureId: null,
    subdivisionId: null,
    accentId: null,
    updatedAt: null,
  };
}

export function createEmptySetlist(): Setlist {
  return Array.from({ length: SLOT_COUNT }, (_, index) => createEmptySlot(index + 1));
}

export function getSongs(setlist: Setlist): Song[] {
  return setlist.filter(isSong);
}

export function findSong(setlist: Setlist, slotNumber: number | null): Song | null {
  return getSongs(setlist).find((song) => song.index === slotNumber) ?? null;
}

/** Returns the nearest song before or after `slotNumber`, skipping empty slots. */
export function findAdjacentSong(
  setlist: Setlist,
  slotNumber: number,
  direction: SkipDirection,
): Song | null {
  const songs = getSongs(setlist);
  const song =
    direction === 'next'
      ? songs.find(({ index }) => index > slotNumber)
      : songs.findLast(({ index }) => index < slotNumber);
  return song ?? null;
}

export function replaceSlot(setlist: Setlist, replacement: SetlistSlot): Setlist {
  assertSlotNumber(replacement.index);
  return setlist.map((slot) => (slot.index === replacement.index ? replacement : slot));
}

export function getSlotNumberAfterMove(slotNumber: number, move: SlotMove): number {
  const { fromSlotNumber, toSlotNumber } = move;
  if (slotNumber === fromSlotNumber) return toSlotNumber;
  if (slotNumber > fromSlotNumber && slotNumber <= toSlotNumber) return slotNumber - 1;
  if (slotNumber < fromSlotNumber && slotNumber >= toSlotNumber) return slotNumber + 1;
  return slotNumber;
}

export function moveSlot(setlist: Setlist, move: SlotMove): Setlist {
  assertSlotNumber(move.fromSlotNumber);
  assertSlotNumber(move.toSlotNumber);
  return setlist
    .map((slot) => ({ ...slot, index: getSlotNumberAfterMove(slot.index, move) }))
    .sort((first, second) => first.index - second.index);
}
