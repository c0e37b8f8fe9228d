import { historicalAverage } from '../../analysis';
import { dayOfMonth, monthToDate, type Day } from '../../calendar';
import {
  categoryIs,
  categoryOf,
  within,
  type Category,
  type History,
} from '../../ledger';
import { largestOf, sumMoney, type Money } from '../../money';
import type { Finding } from './finding';

const FIRST_DAY = 7;
const RISE = 1.3;
const LEAST_SHARE_OF_MONTH = 0.03;
const MIN_PURCHASES = 3;

export interface CategoryRiseFacts {
  rule: 'categoryRise';
  category: Category;
  through: Day;
  spent: Money;
  usual: Money;
  purchases: number;
}

/** Categories well above their historical average for the same days, even without their largest purchase. */
export function categoryRise(
  history: History,
  day: Day,
): Finding<CategoryRiseFacts>[] {
  if (dayOfMonth(day) < FIRST_DAY) return [];
  const { months, categories } = historicalAverage(history, day);
  if (months.length === 0) return [];
  const leastRise =
    sumMoney(categories.map(({ average }) => average)) * LEAST_SHARE_OF_MONTH;
  const thisMonth = within(history.spending, monthToDate(day));
  return categories
    .filter(
      ({ category, spent, averageToDate }) =>
        // Bills are left out: a few days' difference in when they leave is no change.
        categoryIs(category, 'everyday') &&
        spent >= averageToDate * RISE &&
        spent - averageToDate >= leastRise,
    )
    .sort((a, b) => b.spent - b.averageToDate - (a.spent - a.averageToDate))
    .flatMap(({ category, spent, averageToDate: usual }) => {
      const rows = thisMonth.filter((row) => categoryOf(row) === category);
      const largest = largestOf(rows);
      if (rows.length < MIN_PURCHASES || spent - largest <= usual) return [];
      return {
        subject: category,
        facts: {
          rule: 'categoryRise',
          category,
          through: day,
          spent,
          usual,
          purchases: rows.length,
        },
        rows,
      };
    });
}
