export const MAX_NAME_LENGTH = 30;

/** Whitespace and zero-width characters only. */
const INVISIBLE_TEXT_PATTERN = /^[\s\u200b-\u200f\u2060]*$/;

type NameError = 'empty' | 'tooLong';

/** Counts the code points of `text` without its surrounding whitespace. */
export function getNameLength(text: string): number {
  return [...text.trim()].length;
}

/** The one rule for song names, shared by the name dialog and the storage schema. */
export function getNameError(text: string): NameError | null {
  if (INVISIBLE_TEXT_PATTERN.test(text)) return 'empty';
  return getNameLength(text) > MAX_NAME_LENGTH ? 'tooLong' : null;
}
