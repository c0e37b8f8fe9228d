import { dayInMonth, monthRange, type Month } from '../calendar';
import { median, type Money } from '../money';
import { breakdownOf } from './breakdown';
import { causesOf, type Cause } from './cause';
import type { CompassState } from './pace';
import { isRated, type CompassReader } from './reading';
import { usualParts } from './usualParts';

export const MONTH_ENDS = 12;
const JUDGED_DAY = 15;
const MIN_JUDGED_MONTHS = 3;

export interface MonthEnd {
  month: Month;
  spent: Money;
  /** Null, like the state and ratio, for a month with nothing before it to compare. */
  average: Money | null;
  state: CompassState | null;
  ratio: number | null;
  cause: Cause | null;
  /** What the outlook said on the 15th. */
  midMonthForecast: Money | null;
}

export interface Accuracy {
  /** Half of the 15th's forecasts came at least this close to the outcome. */
  withinPercent: number;
  months: number;
}

export function monthEndOf(read: CompassReader, month: Month): MonthEnd {
  const reading = read(monthRange(month).to);
  // Without an earlier full month, the month would only be compared with itself.
  const rated =
    isRated(reading) && reading.usual.months.length > 0 ? reading : null;
  const midMonth = read(dayInMonth(month, JUDGED_DAY));
  return {
    month,
    spent: reading.spent,
    average: rated && rated.usual.average,
    state: rated && rated.pace.state,
    ratio: rated && rated.pace.ratio,
    cause:
      rated &&
      (causesOf(
        breakdownOf(rated, usualParts(rated)),
        rated.pace.ratio > 1 ? 1 : -1,
      )[0] ??
        null),
    midMonthForecast: midMonth.outlook?.forecast ?? null,
  };
}

export function accuracyOf(ends: readonly MonthEnd[]): Accuracy | null {
  const errors = ends.flatMap(({ spent, midMonthForecast }) =>
    midMonthForecast === null || spent === 0
      ? []
      : Math.abs(midMonthForecast - spent) / spent,
  );
  if (errors.length < MIN_JUDGED_MONTHS) return null;
  return {
    withinPercent: Math.max(1, Math.ceil(100 * median(errors))),
    months: errors.length,
  };
}
