import { addDays, covers, type Day, type DayRange } from '../calendar';
import {
  categoryOf,
  isSpending,
  LAST_DAY,
  nameOf,
  type Category,
  type History,
  type Transaction,
} from '../ledger';
import { roundMoney, type Money } from '../money';
import { isSetAside } from './bills';
import { chargesPerMonth, SLACK_DAYS } from './cadence';
import { latestOf } from './charges';
import type { AddedSeries, Trail } from './follow';
import { MIN_PAYMENTS, slackOf } from './rhythm';
import type { Terms } from './terms';
import { trailsOf } from './trails';

const MISSES_TO_LAPSE = 2;

/** A bill as it stands on the history's last day. */
export interface Series
  extends
    Pick<Terms, 'cadence' | 'schedule' | 'amount' | 'varies'>,
    Pick<Trail, 'isAdded'> {
  /** The id of its first charge. */
  id: string;
  merchantKey: string;
  merchantName: string;
  category: Category;
  /** Posted, oldest first, through any price changes. */
  charges: readonly Transaction[];
  monthlyAmount: Money;
  /** Covered due dates that passed without a charge since the latest one: at most two. */
  missed: Day[];
  /** The day the second miss became certain. Null while the series is alive. */
  lapsedOn: Day | null;
  /** The next three due dates. The first may be a few days overdue. Empty once it lapses or its account closes. */
  nextDates: Day[];
}

const found = new WeakMap<History, Series[]>();

/** Three or more posted charges at a steady interval and price, lapsed ones too. */
export function findSeries(history: History): readonly Series[] {
  const series =
    found.get(history) ??
    standing(history, [])
      .filter(({ terms }) => latestOf(terms).wasPunctual)
      .map((trail) => seriesOf(trail, history))
      .filter(
        ({ varies, charges }) => !varies && charges.length >= MIN_PAYMENTS,
      );
  found.set(history, series);
  return series;
}

/** The bills to come: every live series, those that vary or come yearly, and those that the member added. */
export function plannedSeries(
  history: History,
  additions: readonly AddedSeries[],
): Series[] {
  return standing(history, additions)
    .map((trail) => seriesOf(trail, history))
    .filter(({ nextDates }) => nextDates.length > 0);
}

/** Each day in `range` on which a live series is due. */
export function dueDates(series: Series, { from, to }: DayRange): Day[] {
  const { nextDates, schedule } = series;
  const [next] = nextDates;
  if (!next) return [];
  const dates: Day[] = [];
  for (let nth = 1; schedule(nth) <= to; nth++) dates.push(schedule(nth));
  return dates.filter((date) => date >= next && date >= from);
}

function standing(history: History, added: readonly AddedSeries[]): Trail[] {
  if (history.asOf === null) return [];
  return trailsOf(history, added).filter(
    (trail) =>
      trail.until === LAST_DAY && !trail.wasResumed && !isSetAside(trail),
  );
}

function seriesOf(trail: Trail, history: History): Series {
  const terms = latestOf(trail.terms);
  const { last, cadence, schedule, amount, varies } = terms;
  const account = history.accounts.find(({ id }) => id === last.accountId);
  const slack = terms.wasPunctual ? SLACK_DAYS : slackOf(cadence.days);
  const missed: Day[] = [];
  let next = 1;
  for (; missed.length < MISSES_TO_LAPSE; next++) {
    const due = schedule(next);
    const window = { from: addDays(due, -slack), to: addDays(due, slack) };
    if (window.to > (history.asOf as Day)) break;
    if (covers(account?.coverage ?? [], window)) missed.push(due);
  }
  const lapsed = missed[MISSES_TO_LAPSE - 1];
  return {
    id: (trail.charges[0] as Transaction).id,
    merchantKey: last.merchantKey,
    merchantName: nameOf(last),
    category: categoryOf(last),
    charges: trail.charges.filter((row) => isSpending(row) && !row.pending),
    cadence,
    schedule,
    amount,
    varies,
    isAdded: trail.isAdded,
    monthlyAmount: roundMoney(amount * chargesPerMonth(cadence)),
    missed,
    lapsedOn: lapsed ? addDays(lapsed, slack) : null,
    nextDates:
      lapsed || account?.closed ? [] : [next, next + 1, next + 2].map(schedule),
  };
}
