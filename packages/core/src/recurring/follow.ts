import { addDays, daysBetween, type Day } from '../calendar';
import { byDate, isSpending, LAST_DAY, type Transaction } from '../ledger';
import { EVEN_CADENCES, type AddedCadence } from './cadence';
import { hasBillCategory, isNearAmount, latestOf } from './charges';
import { pays } from './claim';
import { openingOf, type Opening } from './opening';
import { rhythmOf, slackOf } from './rhythm';
import { termsOf, type Terms } from './terms';

/** A member's word that one charge will come again. */
export interface AddedSeries {
  /** The id of that charge. */
  id: string;
  cadence: AddedCadence;
}

/** One bill through time. What it says of any day rests only on the charges up to that day. */
export interface Trail {
  /** Oldest first. One that was set aside is here too, since it paid the bill all the same. */
  charges: Transaction[];
  /** Oldest first, from the charge that showed it to be a bill. */
  terms: Terms[];
  /** The first day on which it no longer looked like one. */
  until: Day;
  isAdded: boolean;
  /** It had ended, and then the merchant charged its price again. */
  wasResumed: boolean;
}

/** Reads one merchant's payments in order. Each pays a bill, opens one, or is a stray. */
export function follow(
  payments: readonly Transaction[],
  start: Day,
  additions: readonly AddedSeries[],
): Trail[] {
  const trails: Trail[] = [];
  let standing: Trail[] = [];
  let strays: Transaction[] = [];

  function open({ charges, cadence }: Opening, isAdded: boolean): void {
    const terms = [termsOf(charges, cadence, isAdded)];
    const trail = {
      charges,
      terms,
      until: LAST_DAY,
      isAdded,
      wasResumed: false,
    };
    trails.push(trail);
    standing.push(trail);
    strays = strays.filter((row) => !charges.includes(row));
  }

  function drop(trail: Trail, day: Day): void {
    trail.until = day;
    standing = standing.filter((one) => one !== trail);
    strays = [...strays, ...trail.charges.filter(isPosted)].sort(byDate);
  }

  function dropMissedGuesses(day: Day): void {
    for (const trail of standing) {
      const { isGuess, due, cadence } = latestOf(trail.terms);
      if (!isGuess) continue;
      const missedOn = addDays(due[0], slackOf(cadence.days) + 1);
      if (missedOn <= day) drop(trail, missedOn);
    }
  }

  function noteStray(row: Transaction): void {
    for (const trail of standing) {
      const terms = latestOf(trail.terms);
      const isAlike = isNearAmount(row.amount, terms.amount);
      if (displaces(row, trail)) {
        drop(trail, row.date);
        const charges = [...trail.charges.slice(0, -1), row];
        return open({ charges, cadence: terms.cadence }, trail.isAdded);
      }
      if (trail.isAdded || (hasBillCategory(terms.last) && !terms.isGuess)) {
        trail.wasResumed ||= isAlike && row.date > terms.due[1];
      } else if (isAlike || !(terms.isFixed || terms.isGuess)) {
        drop(trail, row.date);
      }
    }
    strays.push(row);
    const opening = openingOf(strays, start);
    if (opening) open(opening, false);
  }

  for (const row of payments) {
    dropMissedGuesses(row.date);
    const bill = billPaidBy(row, standing, strays.at(-1)?.date ?? '');
    const added = additions.find(({ id }) => id === row.id);
    if (added && isPosted(row) && (!bill || latestOf(bill.terms).isGuess)) {
      if (bill) drop(bill, row.date);
      open({ charges: [row], cadence: EVEN_CADENCES[added.cadence] }, true);
    } else if (bill) extend(bill, row);
    else if (isPosted(row)) noteStray(row);
  }
  dropMissedGuesses(LAST_DAY);
  return trails;
}

function isPosted(row: Transaction): boolean {
  return isSpending(row) && !row.pending;
}

/** Of two bills that expect it, the nearer in price. */
function billPaidBy(
  row: Transaction,
  standing: readonly Trail[],
  lastStrayOn: Day,
): Trail | undefined {
  const distance = ({ terms }: Trail): number =>
    Math.abs(latestOf(terms).amount - row.amount);
  return standing
    .filter(({ terms, isAdded }) =>
      pays(row, { terms: latestOf(terms), isAdded, lastStrayOn }),
    )
    .sort((a, b) => distance(a) - distance(b))[0];
}

function extend({ charges, terms, isAdded }: Trail, row: Transaction): void {
  const earlier = latestOf(terms);
  charges.push(row);
  const cadence = (!isAdded && rhythmOf(charges)) || earlier.cadence;
  terms.push(termsOf(charges, cadence, isAdded, earlier));
}

/** A purchase was taken for the bill at a new price, and `row`, days later at the old one, is the bill itself. */
function displaces(row: Transaction, { terms }: Trail): boolean {
  const [before, after] = terms.slice(-2);
  return (
    before !== undefined &&
    after !== undefined &&
    isNearAmount(row.amount, before.amount) &&
    !isNearAmount(after.last.amount, before.amount) &&
    daysBetween(before.due[0], row.date) <= slackOf(before.cadence.days)
  );
}
