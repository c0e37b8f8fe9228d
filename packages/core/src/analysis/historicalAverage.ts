import { monthRange, monthToDate, type Day, type Month } from '../calendar';
import {
  categoryOf,
  fullMonthsBefore,
  within,
  type Category,
  type History,
} from '../ledger';
import { money, roundMoney, type Money } from '../money';
import { sameDaysIn } from './sameDays';

export const HISTORICAL_MONTHS = 6;

export interface CategoryAverage {
  category: Category;
  /** This month, up to the day asked for. */
  spent: Money;
  /** The mean of the whole months. A covered month without spending counts as zero. */
  average: Money;
  /** The mean of the same days of those months: what `spent` compares with. */
  averageToDate: Money;
  /** How many of those months had any spending in the category. */
  monthsWithSpending: number;
}

export interface HistoricalAverage {
  /** The full months averaged, oldest first. With none, every average is zero and means nothing. */
  months: Month[];
  /** Highest average first. */
  categories: CategoryAverage[];
}

interface Sums {
  spent: number;
  whole: number;
  toDate: number;
  months: number;
  lastMonth?: Month;
}

/** Each category's month so far on `day`, beside up to six earlier full months. */
export function historicalAverage(
  history: History,
  day: Day,
): HistoricalAverage {
  const months = fullMonthsBefore(history.covered, day, HISTORICAL_MONTHS);
  const sums = new Map<Category, Sums>();
  const sumsOf = (category: Category): Sums => {
    let own = sums.get(category);
    if (!own) {
      own = { spent: 0, whole: 0, toDate: 0, months: 0 };
      sums.set(category, own);
    }
    return own;
  };

  for (const month of months) {
    const sameDay = sameDaysIn(month, day).to;
    for (const row of within(history.spending, monthRange(month))) {
      const own = sumsOf(categoryOf(row));
      own.whole += row.amount;
      if (own.lastMonth !== month) own.months += 1;
      own.lastMonth = month;
      if (row.date <= sameDay) own.toDate += row.amount;
    }
  }
  for (const row of within(history.spending, monthToDate(day))) {
    sumsOf(categoryOf(row)).spent += row.amount;
  }

  const count = Math.max(1, months.length);
  const categories = [...sums].map(([category, own]) => ({
    category,
    spent: money(own.spent),
    average: roundMoney(own.whole / count),
    averageToDate: roundMoney(own.toDate / count),
    monthsWithSpending: own.months,
  }));
  categories.sort(
    (a, b) => b.average - a.average || (a.category < b.category ? -1 : 1),
  );
  return { months, categories };
}
