import { DAYS_PER_MONTH, daysBetween } from '../calendar';
import type { Standing } from '../goals';
import { openGoals, type Scene } from './scene';

/** What a sum is worth to one save goal. Both figures are sizes: the card says which way they point. */
export interface Effect {
  goalId: string;
  goalName: string;
  /** How far it moves the arrival. Null when no date can honestly be given. */
  days: number | null;
  /** Of what the goal needs each month, or for a single sum, of what it still needs. */
  percent: number;
}

/** Further past the deadline than this, a small saving moves the arrival by absurd numbers of days. */
const MAX_DAYS_LATE = 365;
const LEAST_PERCENT = 2;

function daysMoved({ goal, arrival }: Standing, days: number): number | null {
  const isTelling =
    arrival !== null && daysBetween(goal.targetDate, arrival) <= MAX_DAYS_LATE;
  const whole = Math.round(Math.abs(days));
  return isTelling && whole >= 1 && whole <= MAX_DAYS_LATE ? whole : null;
}

/** Saving `monthly` more from now on, or less when it is negative: arrival before, less arrival after. */
export function daysGained(standing: Standing, monthly: number): number | null {
  const { remaining, dailyRate } = standing;
  const after = dailyRate + monthly / DAYS_PER_MONTH;
  if (after <= 0) return null;
  return daysMoved(standing, remaining / dailyRate - remaining / after);
}

/** Each goal gets only its share, so that one saving is never counted twice. */
export function effectsOf(
  scene: Scene,
  amount: number,
  period: 'monthly' | 'once' = 'monthly',
): Effect[] {
  return openGoals(scene, 'save')
    .map((standing) => {
      const { goal, share, monthlyNeed, remaining, dailyRate } = standing;
      const part = amount * share;
      const isOnce = period === 'once';
      return {
        goalId: goal.id,
        goalName: goal.name,
        days: isOnce
          ? daysMoved(standing, part / dailyRate)
          : daysGained(standing, part),
        percent: Math.round(
          (100 * Math.abs(part)) / (isOnce ? remaining : monthlyNeed),
        ),
      };
    })
    .filter(({ percent }) => percent >= LEAST_PERCENT);
}
