import { setImmediate } from 'node:timers/promises';

/** Waits until every pending promise callback has run. Unaffected by Jest's fake timers. */
export function flushPromises() {
  return setImmediate();
}
