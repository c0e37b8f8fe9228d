import { DRIFTING_PERCENT, ON_TRACK_PERCENT, type CompassState } from './pace';

const MOST_DECIMALS = 8;
const FLOORS: Record<CompassState, number> = {
  on_track: -1,
  drifting: ON_TRACK_PERCENT / 100,
  off_course: DRIFTING_PERCENT / 100,
};

/** Two, or as many as it takes for the rounded ratio not to contradict its state: 1.052 is never shown as 1.05. */
export function ratioDecimals(ratio: number, state: CompassState): number {
  let decimals = 2;
  while (
    decimals < MOST_DECIMALS &&
    Number(ratio.toFixed(decimals)) <= FLOORS[state]
  ) {
    decimals++;
  }
  return decimals;
}
