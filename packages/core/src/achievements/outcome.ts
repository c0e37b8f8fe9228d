import {
  addDays,
  addMonths,
  dayOfMonth,
  lengthOf,
  monthRange,
  type Day,
  type DayRange,
} from '../calendar';
import type { Transaction } from '../ledger';
import { money } from '../money';
import type { Earning, Figure, Hold, Note, Standing, Step } from './badge';
import type { Facts } from './facts';
import { SETTLING_DAYS, type MonthSummary } from './months';

export type Outcome = 'met' | 'missed' | Hold;

/** A flaw in any of `months` outweighs their figures. */
export function outcomeOf(
  months: readonly MonthSummary[],
  isMet: boolean,
): Outcome {
  const flaw = months.find((month) => month.flaw !== null)?.flaw;
  return flaw ?? (isMet ? 'met' : 'missed');
}

export function holdOf(
  outcome: Outcome | undefined,
  summary?: MonthSummary,
): Note<Hold> | undefined {
  if (!outcome || outcome === 'met' || outcome === 'missed') return undefined;
  if (outcome === 'uncovered' && summary?.isFirst) return undefined;
  return { kind: outcome, month: summary?.month };
}

/** The step of closing a gap of `amount`, when there still is one. */
export function shortBy(kind: Step, amount: number): Note<Step> {
  return amount > 0
    ? { kind, amount: money(Math.ceil(amount)) }
    : { kind: 'figuresMet' };
}

/** `months` must not be empty. */
export function spanOf(months: readonly MonthSummary[]): DayRange {
  const first = months[0] as MonthSummary;
  const last = months[months.length - 1] as MonthSummary;
  return { from: first.range.from, to: last.range.to };
}

export function earningOver(
  months: readonly MonthSummary[],
  figures: Figure[],
  isEvidence: (row: Transaction, month: MonthSummary) => boolean,
): Earning {
  const rows = months.flatMap((month) =>
    month.rows.filter((row) => isEvidence(row, month)),
  );
  return { period: spanOf(months), figures, rows };
}

/** Each stretch of `length` neighbours, oldest first. */
export function windowsOf<Item>(
  items: readonly Item[],
  length: number,
): Item[][] {
  return items
    .slice(length - 1)
    .map((_, index) => items.slice(index, index + length));
}

/** The soonest day on which `missing` more whole months can have been decided. */
export function decisionAfter({ open }: Facts, missing: number): Day {
  const month = addMonths(open.month, missing - (open.flaw ? 0 : 1));
  return addDays(monthRange(month).to, SETTLING_DAYS);
}

/** The standing of a badge that counts months. The open month adds its elapsed part while it is going well. */
export function monthsStanding(
  facts: Facts,
  tier: number,
  have: number,
  next: Note<Step>,
  isGoingWell: boolean,
): Standing {
  const { open, asOf } = facts;
  const elapsed =
    asOf > open.range.to ? 1 : dayOfMonth(asOf) / lengthOf(open.range);
  return {
    have,
    share: (have + (isGoingWell && !open.flaw ? elapsed : 0)) / tier,
    next: open.flaw ? { kind: 'moreMonths', count: tier - have } : next,
    hold: holdOf(open.flaw ?? undefined, open),
    decidedOn: decisionAfter(facts, tier - have),
  };
}

/** The standing of a badge that reads the last `needed` months, until that many in a row can be judged. */
export function moreMonthsStanding(
  facts: Facts,
  needed: number,
): Standing | undefined {
  const latest = facts.months.slice(-needed).reverse();
  const flawed = latest.find((month) => month.flaw !== null);
  const count = needed - (flawed ? latest.indexOf(flawed) : latest.length);
  if (count === 0) return undefined;
  return {
    have: null,
    next: { kind: 'moreMonths', count },
    hold: holdOf(flawed?.flaw ?? undefined, flawed),
    decidedOn: decisionAfter(facts, count),
  };
}
