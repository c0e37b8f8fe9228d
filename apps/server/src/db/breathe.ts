import { setImmediate } from 'node:timers/promises';

const LONGEST_STRETCH_MS = 20;

/** Returns a function to await between steps of long work, so that other members' requests get their turn. */
export function breather(): () => Promise<void> {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < LONGEST_STRETCH_MS) return;
    await setImmediate();
    since = performance.now();
  };
}
