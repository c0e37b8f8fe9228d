import {
  addMonths,
  eachMonth,
  earlierDay,
  monthOf,
  monthRange,
  type Day,
  type DayRange,
  type Month,
} from '../calendar';
import {
  categoryOf,
  isSpending,
  within,
  type Category,
  type History,
} from '../ledger';
import { total, type Money } from '../money';
import { coverageKindOf, type CoverageKind } from './coverageKind';
import { rankBy } from './ranking';

export const TREND_MONTHS = 12;

export interface TrendMonth extends DayRange {
  month: Month;
  /** The month under way is partial. */
  coverage: CoverageKind;
  spend: Money;
  categories: Partial<Record<Category, Money>>;
}

/** The twelve months that end on `day`, oldest first, without those before the first data. */
export function spendingTrend(history: History, day: Day): TrendMonth[] {
  const last = monthOf(day);
  const known = history.on(day);
  const months = eachMonth(addMonths(last, 1 - TREND_MONTHS), last).map(
    (month): TrendMonth => {
      const whole = monthRange(month);
      const rows = within(known.transactions, whole).filter(isSpending);
      return {
        month,
        from: whole.from,
        to: earlierDay(whole.to, day),
        coverage: coverageKindOf(known.covered, whole, rows),
        spend: total(rows),
        categories: Object.fromEntries(
          rankBy(rows, categoryOf).map(({ key, amount }) => [key, amount]),
        ),
      };
    },
  );
  const first = months.findIndex(({ coverage }) => coverage !== 'none');
  return first < 0 ? [] : months.slice(first);
}
