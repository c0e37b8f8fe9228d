import type { Goal } from '../goals';

const LEAST_SHARE_OF_USUAL_MONTH = 0.1;
const LEAST_CUT = 0.05;

/** A goal that asks too little to earn a badge or a milestone. `usualMonth` is zero while there is none. */
export function isTokenGoal(
  goal: Pick<Goal, 'type' | 'targetAmount' | 'baseline'>,
  usualMonth: number,
): boolean {
  return goal.type === 'save'
    ? goal.targetAmount < LEAST_SHARE_OF_USUAL_MONTH * usualMonth
    : goal.targetAmount > (1 - LEAST_CUT) * (goal.baseline ?? 0);
}
