import { DAYS_PER_MONTH, daysBetween } from '../calendar';
import { type Standing } from '../goals';
import { roundMoney } from '../money';
import type { Effect } from './facts';

/** Further past the deadline than this, a small saving moves the arrival by absurd numbers of days. */
const MAX_DAYS_LATE = 365;

export function isArriving({ goal, arrival }: Standing): boolean {
  return (
    arrival !== null && daysBetween(goal.targetDate, arrival) <= MAX_DAYS_LATE
  );
}

function effectOf(standing: Standing, amount: number, days: number): Effect {
  const whole = Math.round(days);
  const isTelling = isArriving(standing) && whole >= 1;
  return { amount: roundMoney(amount), days: isTelling ? whole : null };
}

/** Saving `monthly` more from now on: arrival before, less arrival after. */
export function monthlyEffect(standing: Standing, monthly: number): Effect {
  const { remaining, dailyRate } = standing;
  const faster = dailyRate + monthly / DAYS_PER_MONTH;
  return effectOf(
    standing,
    monthly,
    remaining / dailyRate - remaining / faster,
  );
}

export function oneOffEffect(standing: Standing, amount: number): Effect {
  return effectOf(standing, amount, amount / standing.dailyRate);
}

/** What is left over is counted wherever it sits, so moving it only gains days for a savings goal. */
export function transferEffect(standing: Standing, amount: number): Effect {
  return standing.goal.method === 'savings'
    ? oneOffEffect(standing, amount)
    : { amount: roundMoney(amount), days: null };
}
