import type { Day, DayRange } from '../calendar';
import type { Category, History } from '../ledger';
import { money, type Money } from '../money';
import { historicalAverage } from './historicalAverage';
import { sameDaysIn } from './sameDays';

export interface Comparison {
  /** The same days of each month that is averaged. Empty without a full month. */
  ranges: DayRange[];
  /** Largest first. */
  categories: {
    category: Category;
    spent: Money;
    average: Money;
    difference: Money;
  }[];
}

/** Each category's month so far beside its average over the same days. */
export function comparisonOn(history: History, day: Day): Comparison {
  const { months, categories } = historicalAverage(history, day);
  if (months.length === 0) return { ranges: [], categories: [] };
  const size = ({ spent, average }: Comparison['categories'][number]): number =>
    Math.max(spent, average);
  return {
    ranges: months.map((month) => sameDaysIn(month, day)),
    categories: categories
      .map(({ category, spent, averageToDate: average }) => ({
        category,
        spent,
        average,
        difference: money(spent - average),
      }))
      .filter((one) => size(one) > 0)
      .sort((a, b) => size(b) - size(a)),
  };
}
