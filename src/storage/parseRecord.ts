import type { z } from 'zod';

import type { Setlist } from '@/src/setlist/setlist';

import {
  DEFAULT_RECORDS,
  prefsSchema,
  simpleSchema,
  slotSchema,
  trainingSchema,
  type RecordKey,
  type Records,
} from './records';

type ParsedRecord<Value> = {
  value: Value;
  /** Setlist slots that were invalid or missing, and are empty in `value`. */
  resetSlotNumbers: number[];
};

function parseObject<Value>(schema: z.ZodType<Value>, json: unknown): ParsedRecord<Value> | null {
  const result = schema.safeParse(json);
  return result.success ? { value: result.data, resetSlotNumbers: [] } : null;
}

function parseSetlist(json: unknown): ParsedRecord<Setlist> | null {
  if (!Array.isArray(json)) return null;
  const validSlots = json.flatMap((entry) => slotSchema.safeParse(entry).data ?? []);
  if (validSlots.length === 0) return null;

  const slotsByNumber = new Map(validSlots.map((slot) => [slot.index, slot]));
  const emptySlots = DEFAULT_RECORDS.setlist;
  return {
    value: emptySlots.map((emptySlot) => slotsByNumber.get(emptySlot.index) ?? emptySlot),
    resetSlotNumbers: emptySlots
      .map((emptySlot) => emptySlot.index)
      .filter((slotNumber) => !slotsByNumber.has(slotNumber)),
  };
}

const PARSERS: { [Key in RecordKey]: (json: unknown) => ParsedRecord<Records[Key]> | null } = {
  simple: (json) => parseObject(simpleSchema, json),
  training: (json) => parseObject(trainingSchema, json),
  setlist: parseSetlist,
  prefs: (json) => parseObject(prefsSchema, json),
};

/** Parses and validates the stored `text` of `key`. Returns null when none of it is usable. */
export function parseRecord<Key extends RecordKey>(
  key: Key,
  text: string,
): ParsedRecord<Records[Key]> | null {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return null;
  }
  return PARSERS[key](json);
}
