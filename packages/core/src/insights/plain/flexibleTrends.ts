import { historicalAverage } from '../../analysis';
import { covers, monthRange, trailingDays, type Day } from '../../calendar';
import {
  categoryOf,
  FLEXIBLE_CATEGORIES,
  groupBy,
  within,
  type Category,
  type History,
  type Transaction,
} from '../../ledger';
import { largestOf, sumMoney, total, type Money } from '../../money';

const TREND_DAYS = 30;
const MATERIAL_SHARE = 0.01;
/** Over fewer months, an ordinary bill would look like a one-off. */
const ONE_OFF_MONTHS = 3;

export interface FlexibleTrend {
  category: Category;
  /** The last 30 days, as are `rows`. */
  recent: Money;
  average: Money;
  /** The smallest monthly amount worth mentioning to this member. */
  material: number;
  rows: readonly Transaction[];
}

// Win and Move ask about the same Sunday, both when rechecking and when filling a slot.
const measured = new WeakMap<History, { day: Day; trends: FlexibleTrend[] }>();

/** The flexible categories that the member spends in every month: the only ones that Win and Move judge. */
export function flexibleTrends(history: History, day: Day): FlexibleTrend[] {
  const known = measured.get(history);
  if (known?.day === day) return known.trends;
  const trends = measure(history, day);
  measured.set(history, { day, trends });
  return trends;
}

function measure(history: History, day: Day): FlexibleTrend[] {
  const days = trailingDays(day, TREND_DAYS);
  if (!covers(history.covered, days)) return [];
  const { months, categories } = historicalAverage(history, day);
  const material =
    sumMoney(categories.map(({ average }) => average)) * MATERIAL_SHARE;
  const recentRows = groupBy(within(history.spending, days), categoryOf);
  const averagedRows = groupBy(
    months.flatMap((month) => within(history.spending, monthRange(month))),
    categoryOf,
  );
  // An average that is mostly one purchase would make every later month a win.
  const isOneOff = (rows: readonly Transaction[] = []): boolean =>
    months.length >= ONE_OFF_MONTHS && largestOf(rows) > total(rows) / 2;
  return categories
    .filter(
      ({ category, monthsWithSpending }) =>
        FLEXIBLE_CATEGORIES.includes(category) &&
        // Trips come in bursts: a month without one is no win, and no share of one can be cut.
        category !== 'travel' &&
        monthsWithSpending >= Math.max(1, months.length) &&
        !isOneOff(averagedRows.get(category)),
    )
    .map(({ category, average }) => {
      const rows = recentRows.get(category) ?? [];
      return { category, recent: total(rows), average, material, rows };
    });
}
