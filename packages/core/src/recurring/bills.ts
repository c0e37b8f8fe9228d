import { addDays, type Day, type DayRange } from '../calendar';
import {
  byDate,
  countThrough,
  isSpending,
  nameOf,
  type History,
  type Transaction,
} from '../ledger';
import type { Money } from '../money';
import { isPayAsYouGo, latestOf } from './charges';
import { statusOf, type BillChoices } from './decision';
import type { Trail } from './follow';
import { slackOf } from './rhythm';
import type { Terms } from './terms';
import { trailsOf } from './trails';

const MOST_GRACE_DAYS = 7;

/** A bill that the outlook counts on. Its charges and terms may run past the day being judged. */
export interface Bill extends Pick<Trail, 'terms' | 'until'> {
  name: string;
  knownFrom: Day;
  /** Those that count as spending. A bill that has ended keeps them, since they say nothing about habits. */
  charges: readonly Transaction[];
}

export interface DueBill {
  bill: Bill;
  /** Up to seven days past, for a late one. */
  date: Day;
  amount: Money;
  varies: boolean;
  /** Its latest charge. */
  last: Transaction;
}

/** The bills of every day of `history`, less those that the member ignores. */
export function billsOf(history: History, choices: BillChoices): Bill[] {
  return trailsOf(history, choices.additions).flatMap((trail) => {
    const { terms, until } = trail;
    const first = terms[0] as Terms;
    const status = statusOf(trail, choices);
    // A weekly shop is regular for a few weeks at a time, and usual spending already holds it.
    const isHabit = isPayAsYouGo(first.last) && first.cadence.months === 0;
    if (status === 'ignored' || (isHabit && status !== 'confirmed')) return [];
    return {
      name: nameOf(first.last),
      knownFrom: first.date,
      until,
      terms,
      charges: trail.charges.filter(isSpending),
    };
  });
}

export function isKnownIn(bill: Bill, { from, to }: DayRange): boolean {
  return bill.knownFrom <= to && from < bill.until;
}

/** What is still to be paid after `day` and by `last`, soonest first. */
export function stillDue(
  bills: readonly Bill[],
  day: Day,
  last: Day,
): DueBill[] {
  const due: DueBill[] = [];
  for (const bill of bills) {
    const terms = bill.terms[countThrough(bill.terms, day) - 1];
    if (!terms || day >= bill.until || terms.due[0] > last) continue;
    const grace = Math.min(MOST_GRACE_DAYS, slackOf(terms.cadence.days));
    const lateBefore = addDays(day, -grace);
    // One missed month is enough to stop counting on it, since a cancelled mortgage would swamp the outlook.
    const isMissed = terms.due[terms.cadence.months > 0 ? 0 : 1] < lateBefore;
    if (isMissed || isSetAside(bill, terms)) continue;
    const { amount, varies } = terms;
    for (let nth = 1, date = terms.due[0]; date <= last;) {
      if (date >= lateBefore) {
        due.push({ bill, date, amount, varies, last: terms.last });
      }
      date = ++nth === 2 ? terms.due[1] : terms.schedule(nth);
    }
  }
  return due.sort(byDate);
}

/** Its last two payments were both set aside, so the next will be too. */
export function isSetAside(
  { terms }: Pick<Trail, 'terms'>,
  current: Terms = latestOf(terms),
): boolean {
  return terms[terms.indexOf(current) - 2]?.last === current.last;
}
