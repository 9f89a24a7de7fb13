export const MAX_NAME_LENGTH = 30;

type NameError = 'empty' | 'tooLong';

/** Counts the code points of `text` without its surrounding whitespace. */
export function getNameLength(text: string): number {
  return [...text.trim()].length;
}

/** The one rule for song names, shared by the name dialog and the storage schema. */
export function getNameError(text: string): NameError | null {
  const length = getNameLength(text);
  if (length === 0) return 'empty';
  return length > MAX_NAME_LENGTH ? 'tooLong' : null;
}
