import { dayOfMonth, daysInMonth, monthOf, type Day } from '../calendar';
import { money, roundMoney, type Money } from '../money';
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
    expected: expectedBy(day, usual),
  };
}

/** The state that a month would end in, with this `total`. */
export function finishOf(total: number, usual: UsualMonth): CompassState {
  if (isWithinPercent(total, usual, ON_TRACK_PERCENT)) return 'on_track';
  return isWithinPercent(total, usual, DRIFTING_PERCENT)
    ? 'drifting'
    : 'off_course';
}

/** True when a whole month's `total` is at most `percent` of the usual month. */
export function isWithinPercent(
  total: number,
  usual: UsualMonth,
  percent: number,
): boolean {
  return total <= limitOf(usual, percent);
}

/** The most that a month may cost and still be within `percent` of the usual one. */
export function limitOf(usual: UsualMonth, percent: number): Money {
  const scaled = BigInt(usual.spent) * BigInt(usual.times * percent);
  return money(Number(scaled / BigInt(usual.over * 100)));
}

/** How much of its month has passed by the end of `day`. */
export function monthShare(day: Day): number {
  return dayOfMonth(day) / daysInMonth(monthOf(day));
}

/** The usual month spread evenly up to `day`, rounded for display. */
export function expectedBy(day: Day, usual: UsualMonth): Money {
  return roundMoney(
    (usual.spent * usual.times * dayOfMonth(day)) /
      (usual.over * daysInMonth(monthOf(day))),
  );
}
