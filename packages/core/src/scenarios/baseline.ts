import { HISTORICAL_MONTHS, rankBy, rankMerchants } from '../analysis';
import {
  countDays,
  daysInMonth,
  monthOf,
  monthRange,
  overlapOf,
  type Day,
  type DayRange,
} from '../calendar';
import { LEARNING_DAYS } from '../compass';
import {
  categoryOf,
  fullMonthsBefore,
  within,
  type Category,
  type History,
  type Transaction,
} from '../ledger';
import { roundMoney, total, type Money } from '../money';
import type { ScenarioScope } from './change';

/** A category or merchant that a what-if can change. */
export interface Target {
  scope: ScenarioScope;
  /** The category, or the merchant's key. */
  key: string;
  /** Null for a category. */
  name: string | null;
  category: Category;
  monthly: Money;
}

export interface Baseline {
  /** The days averaged. */
  ranges: DayRange[];
  /** How many full months those are. With none, the covered daily mean stands in. */
  months: number;
  monthly: Money;
  /** Categories and then merchants, each largest first. */
  targets: Target[];
}

/** A typical month by the historical average, as the Move card and Analysis quote it. Null while learning. */
export function baselineOn(history: History, day: Day): Baseline | null {
  const covered = overlapOf(history.covered, [{ from: '', to: day }]);
  const months = fullMonthsBefore(covered, day, HISTORICAL_MONTHS);
  const hasMonths = months.length > 0;
  if (!hasMonths && countDays(covered) < LEARNING_DAYS) return null;
  const ranges = hasMonths ? months.map(monthRange) : covered;
  const spending = ranges.flatMap((range) => within(history.spending, range));
  const length = daysInMonth(monthOf(day));
  const span = hasMonths ? months.length : countDays(covered) / length;
  const monthlyOf = (rows: readonly Transaction[]): Money =>
    roundMoney(total(rows) / span);

  const categories = rankBy(spending, categoryOf).map(
    ({ key, rows }): Target => ({
      scope: 'category',
      key,
      name: null,
      category: key,
      monthly: monthlyOf(rows),
    }),
  );
  const merchants = rankMerchants(spending)
    .filter(({ name }) => name !== null)
    .map(({ key, name, category, rows }): Target => ({
      scope: 'merchant',
      key,
      name,
      category,
      monthly: monthlyOf(rows),
    }));
  return {
    ranges,
    months: months.length,
    monthly: monthlyOf(spending),
    targets: [...categories, ...merchants].filter(({ monthly }) => monthly > 0),
  };
}
