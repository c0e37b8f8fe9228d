import { addDays, covers, type Day, type DayRange } from '../calendar';
import {
  categoryOf,
  nameOf,
  within,
  type Category,
  type History,
  type Transaction,
} from '../ledger';
import { roundMoney, total, type Money } from '../money';
import {
  chargesPerMonth,
  scheduleOf,
  SLACK_DAYS,
  type Cadence,
  type Schedule,
} from './cadence';
import {
  chargesByMerchant,
  haveOnePrice,
  isNearAmount,
  latestOf,
} from './charges';
import { MIN_CHARGES, runsOf, type Run } from './runs';

const MISSES_TO_LAPSE = 2;

/** Three or more charges by one merchant, at a steady interval and price. */
export interface Series {
  /** The id of its first charge. */
  id: string;
  merchantKey: string;
  merchantName: string;
  category: Category;
  /** Posted, oldest first, through any price changes. */
  charges: readonly Transaction[];
  cadence: Cadence;
  /** The mean of the latest charges at today's price. */
  amount: Money;
  monthlyAmount: Money;
  /** Covered due dates that passed without a charge since the latest one: at most two. */
  missed: Day[];
  /** The day the second miss became certain. Null while the series is alive. */
  lapsedOn: Day | null;
  /** The next three due dates. The first may be up to three days overdue. Empty once it lapses or its account closes. */
  nextDates: Day[];
}

const found = new WeakMap<History, Series[]>();

/** Every series in `history`, lapsed ones too. It reads all rows, once for each history. */
export function findSeries(history: History): readonly Series[] {
  const { asOf } = history;
  if (asOf === null) return [];
  const series =
    found.get(history) ??
    chargesByMerchant(history.spending)
      .flatMap(runsOf)
      .map((run) => seriesOf(run, history, asOf));
  found.set(history, series);
  return series;
}

/** Each day in `range` on which a live series is due. */
export function dueDates(series: Series, { from, to }: DayRange): Day[] {
  const [next] = series.nextDates;
  if (!next) return [];
  const schedule = scheduleOf(series.charges, series.cadence);
  const dates: Day[] = [];
  for (let nth = 1; schedule(nth) <= to; nth++) dates.push(schedule(nth));
  return dates.filter((date) => date >= next && date >= from);
}

export function seriesOf(run: Run, history: History, asOf: Day): Series {
  const { charges, cadence } = run;
  const last = latestOf(charges);
  const latest = charges.slice(-MIN_CHARGES);
  const current = haveOnePrice(latest)
    ? latest
    : latest.filter((charge) => isNearAmount(charge.amount, last.amount));
  const amount = roundMoney(total(current) / current.length);
  const schedule = scheduleOf(charges, cadence);
  const account = history.accounts.find(({ id }) => id === last.accountId);
  const coverage = account?.coverage ?? [];
  const { missed, next } = missesOf(last, schedule, history, coverage, asOf);
  const lapsed = missed[MISSES_TO_LAPSE - 1];
  return {
    id: (charges[0] as Transaction).id,
    merchantKey: last.merchantKey,
    merchantName: nameOf(last),
    category: categoryOf(last),
    charges,
    cadence,
    amount,
    monthlyAmount: roundMoney(amount * chargesPerMonth(cadence)),
    missed,
    lapsedOn: lapsed ? addDays(lapsed, SLACK_DAYS) : null,
    nextDates:
      lapsed || account?.closed ? [] : [next, next + 1, next + 2].map(schedule),
  };
}

function missesOf(
  last: Transaction,
  schedule: Schedule,
  history: History,
  coverage: readonly DayRange[],
  asOf: Day,
): { missed: Day[]; next: number } {
  const missed: Day[] = [];
  let next = 1;
  for (; missed.length < MISSES_TO_LAPSE; next++) {
    const due = schedule(next);
    const window = {
      from: addDays(due, -SLACK_DAYS),
      to: addDays(due, SLACK_DAYS),
    };
    const isHeld = within(history.spending, window).some(
      (row) => row.pending && row.merchantKey === last.merchantKey,
    );
    if (isHeld) continue;
    if (window.to > asOf) break;
    if (covers(coverage, window)) missed.push(due);
  }
  return { missed, next };
}
