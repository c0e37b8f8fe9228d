import {
  countDays,
  daysInMonth,
  monthOf,
  monthRange,
  overlapOf,
  type Day,
  type Month,
} from '../calendar';
import { fullMonthsBefore, type History } from '../ledger';
import { roundMoney, sumMoney, type Money } from '../money';

export const LEARNING_DAYS = 30;
export const AVERAGED_MONTHS = 3;

/** The average month, kept as an exact fraction: `spent × times ÷ over`. */
export interface UsualMonth {
  spent: Money;
  times: number;
  over: number;
  /** The fraction rounded, for display and for thresholds outside the compass. */
  average: Money;
  /** The full months averaged, oldest first. Empty when the covered daily mean stands in. */
  months: Month[];
  /** Based on fewer than three full months. */
  early: boolean;
}

/** What a month usually costs, judged on `day`. Null while still learning. */
export function usualMonth(history: History, day: Day): UsualMonth | null {
  const covered = overlapOf(history.covered, [{ from: '', to: day }]);
  const coveredDays = countDays(covered);
  if (coveredDays < LEARNING_DAYS) return null;
  const months = fullMonthsBefore(covered, day, AVERAGED_MONTHS);
  const hasMonths = months.length > 0;
  const ranges = hasMonths ? months.map(monthRange) : covered;
  const spent = sumMoney(ranges.map(history.spentIn));
  const times = hasMonths ? 1 : daysInMonth(monthOf(day));
  const over = hasMonths ? months.length : coveredDays;
  return {
    spent,
    times,
    over,
    average: roundMoney((spent * times) / over),
    months,
    early: months.length < AVERAGED_MONTHS,
  };
}
