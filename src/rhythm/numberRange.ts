/** Inclusive integer bounds. */
export type NumberRange = { readonly min: number; readonly max: number };

const TYPED_NUMBER_PATTERN = /^([+-]?(?:\d+\.?\d*|\.\d+))(?:bpm|%|ms|min)?$/i;

export function clampToRange(value: number, range: NumberRange): number {
  return Math.min(Math.max(value, range.min), range.max);
}

/**
 * Parses typed text into an integer within `range`, or returns null when it is not a number.
 * Accepts spaces, a decimal comma and a trailing unit.
 */
export function parseTypedNumber(text: string, range: NumberRange): number | null {
  const normalizedText = text.normalize('NFKC').replace(/\s/g, '').replace(',', '.');
  const match = TYPED_NUMBER_PATTERN.exec(normalizedText);
  return match ? clampToRange(Math.round(Number(match[1])), range) : null;
}
