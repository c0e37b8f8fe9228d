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
import type { Figures } from './figures';
import { tallyOf, type Tally } from './tally';
import { countsFrom, typeOn, type Terms } from './terms';

/** Late rows arrive for this long, so a period is judged only once these days are covered too. */
export const SETTLING_DAYS = 3;
const MIN_TRANSACTIONS = 5;
const SUSPECT_SILENCE_DAYS = 14;

/** One calendar month, from what was known on the day it was decided. */
export interface MonthSummary extends Tally {
  month: Month;
  range: DayRange;
  decidedOn: Day;
  /** False until the data reaches `decidedOn`. The figures then cover the month so far. */
  isDecided: boolean;
  /** The history starts in it, so days missing from it are no fault. */
  isFirst: boolean;
  /** Why it can earn nothing. */
  flaw: Hold | null;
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
  terms: Terms;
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
      if (summary.activity >= MIN_TRANSACTIONS) whole.push(summary);
      if (isQuiet(summary)) summary.flaw = 'quiet';
    }
    if (summary.range.from < countsFrom(sources.terms)) {
      summary.flaw = 'newCurrency';
    }
    return summary;
  });
}

function summarise(
  month: Month,
  isFirst: boolean,
  { history, terms, asOf }: MonthSources,
): MonthSummary {
  const range = monthRange(month);
  const decidedOn = addDays(range.to, SETTLING_DAYS);
  const judged = { from: range.from, to: earlierDay(decidedOn, asOf) };
  const soFar = { from: range.from, to: earlierDay(range.to, asOf) };
  const known = history.on(judged.to);
  const savingsIds = history.accounts
    .map(({ id }) => id)
    .filter((id) => typeOn(terms, id, range.from) === 'savings');
  return {
    ...tallyOf(within(history.transactions, soFar), savingsIds),
    month,
    range,
    decidedOn,
    isDecided: decidedOn <= asOf,
    isFirst,
    flaw: covers(known.covered, judged) ? null : 'uncovered',
    covered: overlapOf(known.covered, [range]),
    spendingIds: known.activeAccounts
      .filter(({ coverage }) => touches(coverage, range))
      .map(({ id }) => id),
    wholeIds: history.accounts
      .filter(({ coverage }) => covers(coverage, soFar))
      .map(({ id }) => id),
    baseline: [],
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
  const { activity, spend, silence, baseline } = summary;
  const isUnusuallySilent =
    silence >= SUSPECT_SILENCE_DAYS &&
    baseline.every((earlier) => silence >= 2 * earlier.silence);
  return activity < MIN_TRANSACTIONS || spend === 0 || isUnusuallySilent;
}

/** The average month that `summary` is held against. Zero without one. */
export function usualFor({ baseline }: MonthSummary): number {
  return mean(baseline.map((month) => month.spend));
}

/** Spent so far, as Home counts it. Pending purchases earn nothing, but they do use up a month's room. */
export function spentSoFar(
  { rows }: MonthSummary,
  isOwn: (row: Transaction) => boolean = () => true,
): number {
  return total(rows.filter((row) => isSpending(row) && isOwn(row)));
}

export function spentOn(
  month: Figures,
  category: keyof Figures['byCategory'],
): number {
  return month.byCategory[category] ?? 0;
}

export function sumOver(
  months: readonly MonthSummary[],
  key: Exclude<keyof Figures, 'byCategory'>,
): number {
  return months.reduce((sum, month) => sum + month[key], 0);
}
