import type { Day } from '../calendar';
import { isSpending, type Transaction } from '../ledger';
import { medianAmount, roundMoney, total, type Money } from '../money';
import { scheduleOf, type Cadence, type Schedule } from './cadence';
import { haveOnePrice, isNearAmount, isSamePrice, latestOf } from './charges';
import { isPunctual, MIN_PAYMENTS } from './rhythm';

/** What is known of a bill after one of its charges. */
export interface Terms {
  /** The day of that charge. */
  date: Day;
  /** The latest charge that counts as spending. */
  last: Transaction;
  cadence: Cadence;
  schedule: Schedule;
  /** The next two due dates. A bill that misses both has ended. */
  due: readonly [Day, Day];
  /** The mean at today's price, or the median of the latest three when it varies. */
  amount: Money;
  varies: boolean;
  /** The latest charges were all but equal. */
  isFixed: boolean;
  /** Three charges in a row have come within three days of one interval. */
  wasPunctual: boolean;
  /** Too few charges have come to be sure. Only the outlook counts on it. */
  isGuess: boolean;
}

/** A yearly bill cannot wait three years to be believed. */
const YEARLY_CHARGES = 2;
const JUDGED_CHARGES = 12;

/** `charges` are oldest first, and the first is spending. */
export function termsOf(
  charges: readonly Transaction[],
  cadence: Cadence,
  isAdded: boolean,
  earlier?: Terms,
): Terms {
  const counted = charges.slice(-JUDGED_CHARGES).filter(isSpending);
  if (!counted[0]) counted.push((earlier as Terms).last);
  const latest = counted.slice(-MIN_PAYMENTS);
  const last = latestOf(latest);
  const varies = !holdsItsPrice(counted);
  const current = haveOnePrice(latest)
    ? latest
    : latest.filter(({ amount }) => isNearAmount(amount, last.amount));
  const schedule = scheduleOf(charges, cadence);
  const posted = counted.length - latest.filter((row) => row.pending).length;
  const needed = cadence.name === 'yearly' ? YEARLY_CHARGES : MIN_PAYMENTS;
  return {
    date: latestOf(charges).date,
    last,
    cadence,
    schedule,
    due: [schedule(1), schedule(2)],
    amount: roundMoney(
      varies && latest.length === MIN_PAYMENTS
        ? medianAmount(latest)
        : total(current) / current.length,
    ),
    varies,
    isFixed:
      latest.length > 1 &&
      latest.every(({ amount }) => isSamePrice(amount, last.amount)),
    wasPunctual: earlier?.wasPunctual || isPunctual(charges),
    isGuess: !isAdded && posted < needed && earlier?.isGuess !== false,
  };
}

// Either the latest agree, or three did until the last one or two moved to a new price.
function holdsItsPrice(charges: readonly Transaction[]): boolean {
  if (haveOnePrice(charges.slice(-MIN_PAYMENTS))) return true;
  return [1, 2].some((sinceChange) => {
    const end = charges.length - sinceChange;
    return (
      end >= MIN_PAYMENTS &&
      haveOnePrice(charges.slice(end - MIN_PAYMENTS, end)) &&
      haveOnePrice(charges.slice(end))
    );
  });
}
