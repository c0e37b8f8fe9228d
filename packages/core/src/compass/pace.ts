import { dayOfMonth, daysInMonth, monthOf, type Day } from '../calendar';
import { roundMoney, type Money } from '../money';
import type { UsualMonth } from './usualMonth';

export const COMPASS_STATES = ['on_track', 'drifting', 'off_course'] as const;

export type CompassState = (typeof COMPASS_STATES)[number];

export const ON_TRACK_PERCENT = 105;
export const DRIFTING_PERCENT = 120;

export interface Pace {
  state: CompassState;
  ratio: number;
  expected: Money;
}

/** Rates `spent` by the end of `day` against the usual month. Null when nothing is usually spent. */
export function paceOf(spent: Money, usual: UsualMonth, day: Day): Pace | null {
  if (usual.spent === 0) return null;
  // Cross-multiplied, so that a ratio of exactly 1.05 or 1.20 is never lost to rounding.
  const days = daysInMonth(monthOf(day));
  const actual = BigInt(spent) * BigInt(usual.over * days);
  const expected = BigInt(usual.spent) * BigInt(usual.times * dayOfMonth(day));
  const isWithin = (percent: number): boolean =>
    BigInt(100) * actual <= BigInt(percent) * expected;
  const warning = isWithin(DRIFTING_PERCENT) ? 'drifting' : 'off_course';
  return {
    state: isWithin(ON_TRACK_PERCENT) ? 'on_track' : warning,
    ratio: Number(actual) / Number(expected),
    expected: roundMoney(Number(expected) / (usual.over * days)),
  };
}
