import type { Day } from '../calendar';
import { byDate } from '../ledger';
import { total, type Money } from '../money';
import type { SERIES_STATUSES } from '../recurring';

interface Plannable {
  amount: Money;
  nextDate: Day;
  /** Its due dates in the next 30 days. */
  upcoming: readonly Day[];
  status: (typeof SERIES_STATUSES)[number];
}

export interface Payment<Series> {
  date: Day;
  amount: Money;
  series: Series;
}

/** Each list is soonest first. */
export interface Plan<Series> {
  /** A weekly series is listed once for each week. */
  soon: Payment<Series>[];
  soonTotal: Money;
  later: Payment<Series>[];
  ignored: Payment<Series>[];
}

export function planOf<Series extends Plannable>(
  all: readonly Series[],
): Plan<Series> {
  const payments = (
    datesOf: (one: Series) => readonly Day[],
    from: readonly Series[],
  ): Payment<Series>[] =>
    from
      .flatMap((series) =>
        datesOf(series).map((date) => ({
          date,
          amount: series.amount,
          series,
        })),
      )
      .sort((a, b) => byDate(a, b) || b.amount - a.amount);
  const next = (one: Series): Day[] => [one.nextDate];
  const expected = all.filter(({ status }) => status !== 'ignored');
  const soon = payments((one) => one.upcoming, expected);
  return {
    soon,
    soonTotal: total(soon),
    later: payments(
      next,
      expected.filter(({ upcoming }) => upcoming.length === 0),
    ),
    ignored: payments(
      next,
      all.filter(({ status }) => status === 'ignored'),
    ),
  };
}
