import { addDays, trailingDays, type Day } from '../calendar';
import { categoryIs, categoryOf, through, type Transaction } from '../ledger';
import { money, type Money } from '../money';
import {
  findSeries,
  latestOf,
  MONTHLY,
  plannedSeries,
  scheduleOf,
} from '../recurring';
import { perScene } from './scene';
import { merchantSubject, type Subject } from './subject';

const LOOK_BACK_DAYS = 270;
const GRACE_DAYS = 10;
/** Two payments this close are one price. A bill that varies with use has none. */
const STEADY_SHARE = 0.004;
const GYM_CHARGES = 7;

export interface MonthlyBill {
  subject: Subject;
  /** Oldest first. */
  charges: Transaction[];
  last: Transaction;
  /** The days on which its next two charges are certain to have been missed. */
  missedOn: [Day, Day];
}

/** The monthly bills of the last nine months as they stood on the scene's day: ended ones, and those that vary, too. */
export const monthlyBills = perScene((scene): MonthlyBill[] => {
  const { history, day } = scene;
  const { from } = trailingDays(day, LOOK_BACK_DAYS);
  const all = [...findSeries(history), ...plannedSeries(history, [])];
  return [
    ...new Map(all.map((series) => [series.id, series])).values(),
  ].flatMap((series) => {
    const charges = through(series.charges, day).filter(
      ({ pending }) => !pending,
    );
    if (series.cadence.months !== 1 || (charges.at(-1)?.date ?? '') < from)
      return [];
    const last = latestOf(charges);
    if (!isCommitment(charges)) return [];
    const due = scheduleOf(charges, MONTHLY);
    return {
      subject: merchantSubject(last),
      charges,
      last,
      missedOn: [addDays(due(1), GRACE_DAYS), addDays(due(2), GRACE_DAYS)],
    };
  });
});

/** A takeaway or a haircut can fall monthly for a while, but nobody signed up for it. */
function isCommitment(charges: readonly Transaction[]): boolean {
  const category = categoryOf(latestOf(charges));
  if (!categoryIs(category, 'everyday')) return true;
  return (
    categoryIs(category, 'reviewable') &&
    charges.length >= (category === 'personal_care' ? GYM_CHARGES : 1)
  );
}

export interface NewLevel {
  before: Money;
  after: Money;
  /** The payments at the new level, and the two before it. */
  since: Transaction[];
  earlier: Transaction[];
}

/**
 * The latest move from one steady amount to another, of at least `share`. It takes two payments at each,
 * so an extra purchase or a bonus is none. One odd payment may lie between them.
 */
export function newLevelOf(
  rows: readonly Transaction[],
  share: number,
): NewLevel | null {
  const size = (row: Transaction | undefined): number =>
    Math.abs(row?.amount ?? NaN);
  const isSame = (a: number, b: number): boolean =>
    Math.abs(size(rows[a]) - size(rows[b])) <= size(rows[b]) * STEADY_SHARE;
  const last = rows.length - 1;
  let first = last;
  while (isSame(first - 1, last)) first--;
  const end = [first - 1, first - 2].find((index) => isSame(index - 1, index));
  if (first === last || end === undefined) return null;
  const [before, after] = [size(rows[end]), size(rows[last])];
  if (Math.abs(after - before) < before * share) return null;
  return {
    before: money(before),
    after: money(after),
    since: rows.slice(first),
    earlier: rows.slice(end - 1, end + 1),
  };
}
