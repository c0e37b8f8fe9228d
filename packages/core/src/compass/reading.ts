import {
  covers,
  monthOf,
  monthToDate,
  shiftMonths,
  type Day,
  type DayRange,
} from '../calendar';
import {
  isSpending,
  type Account,
  type History,
  type Transaction,
} from '../ledger';
import type { Money } from '../money';
import { billsOf, NO_BILL_CHOICES, type BillChoices } from '../recurring';
import { groundworkOver, type Groundwork, type Prepare } from './groundwork';
import { outlookOn, type Outlook } from './outlook';
import { paceOf, type Pace } from './pace';
import { usualMonth, type UsualMonth } from './usualMonth';

/** Everything the compass knows at the end of one day. */
export interface Reading {
  day: Day;
  /** The history as it was known on `day`. */
  known: History;
  spent: Money;
  /** Null while learning. */
  usual: UsualMonth | null;
  /** Also null when days of this month are missing, since `spent` is then too low. */
  outlook: Outlook | null;
  /** Also null when nothing is usually spent. */
  pace: Pace | null;
}

export interface RatedReading extends Reading {
  usual: UsualMonth;
  outlook: Outlook;
  pace: Pace;
}

export function isRated(reading: Reading): reading is RatedReading {
  return reading.pace !== null;
}

export type CompassReader = (day: Day) => Reading;

/** Reads days of `range` and of the month before, each from only what was known on it. Days of one month share their preparation. */
export function compassReader(
  history: History,
  range: DayRange,
  choices: BillChoices = NO_BILL_CHOICES,
): CompassReader {
  const preparers = new Map<string, Prepare>();
  const months = new Map<string, { usual: UsualMonth; work: Groundwork }>();

  function prepare(known: History, day: Day): Groundwork {
    const key = idsOf(known.omittedAccounts);
    let preparer = preparers.get(key);
    if (!preparer) {
      const omitted = new Set(known.omittedAccounts.map(({ id }) => id));
      const counts = (row: Transaction): boolean => !omitted.has(row.accountId);
      const spending =
        key === idsOf(history.omittedAccounts)
          ? history.spending
          : history.transactions.filter(
              (row) => isSpending(row) && counts(row),
            );
      const bills = billsOf(history, choices)
        .filter(({ charges }) => charges.slice(0, 1).every(counts))
        .map((bill) => ({ ...bill, charges: bill.charges.filter(counts) }));
      preparer = groundworkOver(spending, bills, {
        from: shiftMonths(range.from, -1),
        to: range.to,
      });
      preparers.set(key, preparer);
    }
    return preparer(known.covered, day);
  }

  return (day) => {
    const known = history.on(day);
    const soFar = monthToDate(day);
    const spent = known.spentIn(soFar);
    const key = `${monthOf(day)} ${idsOf(known.activeAccounts)}/${idsOf(known.omittedAccounts)}`;
    const shared = months.get(key);
    // With three full months behind it, the usual month holds until the next one starts.
    const usual =
      shared?.usual.early === false ? shared.usual : usualMonth(known, day);
    if (!usual || !covers(known.covered, soFar)) {
      return { day, known, spent, usual, outlook: null, pace: null };
    }
    const work = shared?.work ?? prepare(known, day);
    if (!shared) months.set(key, { usual, work });
    const outlook = outlookOn(work, usual, spent, day);
    return {
      day,
      known,
      spent,
      usual,
      outlook,
      pace: paceOf(spent, usual, day),
    };
  };
}

function idsOf(accounts: readonly Account[]): string {
  return accounts.map(({ id }) => id).join();
}
