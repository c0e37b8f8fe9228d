import {
  addDays,
  covers,
  eachMonth,
  earlierDay,
  monthOf,
  monthRange,
  overlapOf,
  touches,
  type Day,
  type DayRange,
  type Month,
} from '../calendar';
import { AVERAGED_MONTHS } from '../compass';
import {
  coveredFrom,
  isSpending,
  within,
  type History,
  type Transaction,
} from '../ledger';
import { mean, total } from '../money';
import type { Hold } from './badge';
import type { Banked, Difference } from './banked';
import { bankedFigures, type Figures } from './figures';
import { tallyOf, type Tally } from './tally';

/** Late rows arrive for this long, so a period is judged only once these days are covered too. */
export const SETTLING_DAYS = 3;
const MIN_TRANSACTIONS = 5;
const MIN_SHARE_OF_USUAL = 0.25;

/** The member's own figures, or the bank's: see `asBanked`. */
export type View = 'edited' | 'banked';

/** One calendar month, from what was known on the day it was decided. */
export interface MonthSummary extends Record<View, Figures> {
  month: Month;
  range: DayRange;
  decidedOn: Day;
  /** False until the data reaches `decidedOn`. The figures then cover the month so far. */
  isDecided: boolean;
  /** The history starts in it, so days missing from it are no fault. */
  isFirst: boolean;
  /** Why it can earn nothing. */
  flaw: Hold | null;
  differences: Difference[];
  tally: Tally;
  /** Its days that every spending account covers. */
  covered: DayRange[];
  spendingIds: string[];
  /** The accounts whose rows we hold for all of it. */
  wholeIds: string[];
  /** Those of the last three covered months that it can be compared with. */
  baseline: MonthSummary[];
}

export interface MonthSources {
  history: History;
  banked: Banked;
  savingsIds: ReadonlySet<string>;
  hidden: readonly DayRange[];
  asOf: Day;
}

/** Every month from the first covered day to `asOf`, oldest first. */
export function summariseMonths(sources: MonthSources): MonthSummary[] {
  const { history, asOf } = sources;
  const first = history.accounts
    .map((account) => coveredFrom(account) ?? asOf)
    .reduce(earlierDay, asOf);
  const whole: MonthSummary[] = [];
  return eachMonth(monthOf(first), monthOf(asOf)).map((month) => {
    const summary = summarise(month, month === monthOf(first), sources);
    summary.baseline = whole
      .slice(-AVERAGED_MONTHS)
      .filter((earlier) => areComparable(earlier, summary));
    if (summary.flaw === null && summary.isDecided) {
      if (summary.banked.activity >= MIN_TRANSACTIONS) whole.push(summary);
      if (isQuiet(summary)) summary.flaw = 'quiet';
    }
    return summary;
  });
}

function summarise(
  month: Month,
  isFirst: boolean,
  sources: MonthSources,
): MonthSummary {
  const { history, savingsIds, hidden, asOf } = sources;
  const range = monthRange(month);
  const decidedOn = addDays(range.to, SETTLING_DAYS);
  const judged = { from: range.from, to: earlierDay(decidedOn, asOf) };
  const soFar = { from: range.from, to: earlierDay(range.to, asOf) };
  const known = history.on(judged.to);
  const tally = tallyOf(within(history.transactions, soFar), savingsIds);
  const differences = within(sources.banked.differences, soFar);
  const gap = covers(known.covered, judged) ? null : 'uncovered';
  return {
    month,
    range,
    decidedOn,
    isDecided: decidedOn <= asOf,
    isFirst,
    flaw: touches(hidden, range) ? 'accountRemoved' : gap,
    differences,
    tally,
    covered: overlapOf(known.covered, [range]),
    spendingIds: known.activeAccounts
      .filter(({ coverage }) => touches(coverage, range))
      .map(({ id }) => id),
    wholeIds: history.accounts
      .filter(({ coverage }) => covers(coverage, soFar))
      .map(({ id }) => id),
    baseline: [],
    edited: tally.figures,
    banked: bankedFigures(tally.figures, differences, savingsIds),
  };
}

/** True when each month holds, in full, every account that the other was spent from. */
export function areComparable(a: MonthSummary, b: MonthSummary): boolean {
  return (
    a.spendingIds.every((id) => b.wholeIds.includes(id)) &&
    b.spendingIds.every((id) => a.wholeIds.includes(id))
  );
}

// A month this empty more likely means missing data than thrift.
function isQuiet(summary: MonthSummary): boolean {
  const { activity, spend } = summary.banked;
  const least = MIN_SHARE_OF_USUAL * usualFor(summary, 'banked');
  return activity < MIN_TRANSACTIONS || spend === 0 || spend < least;
}

/** The average month that `summary` is held against. Zero without one. */
export function usualFor({ baseline }: MonthSummary, view: View): number {
  return mean(baseline.map((month) => month[view].spend));
}

/** Spent so far, as Home counts it. Pending purchases earn nothing, but they do use up a month's room. */
export function spentSoFar(
  { tally }: MonthSummary,
  isOwn: (row: Transaction) => boolean = () => true,
): number {
  return total(tally.rows.filter((row) => isSpending(row) && isOwn(row)));
}

/** The usual month as a yardstick for balances and targets, which no edit can shrink. */
export function yardstickFor(summary: MonthSummary): number {
  return Math.max(usualFor(summary, 'edited'), usualFor(summary, 'banked'));
}

export function sumOver(
  months: readonly MonthSummary[],
  view: View,
  key: Exclude<keyof Figures, 'byCategory'>,
): number {
  return months.reduce((sum, month) => sum + month[view][key], 0);
}
