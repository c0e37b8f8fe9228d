import {
  addMonths,
  dayNumber,
  monthOf,
  monthRange,
  type Day,
  type DayRange,
} from '../calendar';
import { areSameRows, fullMonthsBefore, type Transaction } from '../ledger';
import { isKnownIn, latestOf, type Bill } from '../recurring';
import { dailySpend, everydaySpend } from './everyday';
import { HABIT_MONTHS, type PastSpending, type Span } from './remainder';

interface Known {
  bills: readonly Bill[];
  past: PastSpending;
}

/** What every outlook in one month shares, so that a backfill prepares it once. */
export interface Groundwork {
  month: Span;
  on: (day: Day) => Known;
}

/** `covered` runs through some day of the month wanted, and without a gap from that month's first. */
export type Prepare = (covered: readonly DayRange[], day: Day) => Groundwork;

/** `spending` may run past the days asked about, which all lie in `range`. */
export function groundworkOver(
  spending: readonly Transaction[],
  everyBill: readonly Bill[],
  range: DayRange,
): Prepare {
  const daily = dailySpend(
    spending,
    yearTo(range.from).from,
    yearTo(range.to).to,
  );
  return (coverage, someDay) => {
    const month = monthRange(monthOf(someDay));
    const year = yearTo(someDay);
    const all = everyBill.filter(
      (bill) =>
        isKnownIn(bill, month) && latestOf(bill.charges).date >= year.from,
    );
    const months = fullMonthsBefore(coverage, someDay, HABIT_MONTHS)
      .map(monthRange)
      .filter(({ from }) => from >= year.from)
      .map(spanOf)
      .reverse();
    const covered = coverage.map(({ from, to }) =>
      spanOf({ from, to: to >= someDay ? month.to : to }),
    );
    let latest: Known | undefined;
    return {
      month: spanOf(month),
      on(day) {
        const bills = all.filter((bill) =>
          isKnownIn(bill, { from: day, to: day }),
        );
        if (!latest || !areSameRows(latest.bills, bills)) {
          const everyday = everydaySpend(daily, bills, year);
          latest = { bills, past: { everyday, months, covered } };
        }
        return latest;
      },
    };
  };
}

/** The month of `day` and the twelve before it. */
function yearTo(day: Day): DayRange {
  const month = monthOf(day);
  return {
    from: `${addMonths(month, -HABIT_MONTHS)}-01`,
    to: monthRange(month).to,
  };
}

function spanOf({ from, to }: DayRange): Span {
  return { from: dayNumber(from), to: dayNumber(to) };
}
