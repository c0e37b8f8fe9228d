import { performance } from 'node:perf_hooks';
import { setTimeout as pause } from 'node:timers/promises';

const LONGEST_STRETCH_MS = 40;
const TURN_MS = 1;
const QUIET_TURN_MS = 0.3;
const MOST_TURNS = 20;

/**
 * Returns a function to await between steps of long work. A request needs several turns
 * of the event loop, so the pause lasts until the loop falls quiet, within a bound.
 */
export function breather(): () => Promise<void> {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < LONGEST_STRETCH_MS) return;
    for (let turn = 0; turn < MOST_TURNS; turn++) {
      const before = performance.eventLoopUtilization();
      await pause(TURN_MS);
      const { active } = performance.eventLoopUtilization(before);
      if (turn > 0 && active < QUIET_TURN_MS) break;
    }
    since = performance.now();
  };
}
