import {
  addDays,
  addMonths,
  DAYS_PER_MONTH,
  daysBetween,
  laterDay,
  monthOf,
  type Day,
} from '../../calendar';
import { booksOf } from '../../goals';
import type { History } from '../../ledger';
import type { Money } from '../../money';
import type { Commitment } from './commitment';
import { inWholeUnits, type Step } from './step';

/** A reminder stays listed this long after its day. */
const PAST_DAYS = 3;
const MONTHLY_PAY_DAYS = 24;

/** Derived from a running step, under its id. */
export interface Reminder {
  id: string;
  goalId: string | null;
  goalName: string | null;
  step: Step;
  due: Day;
  /** Tells one payday from the next, even when pay comes a day off. */
  occasion: string;
  /** To move, or the bill's price. */
  amount: Money;
  /** Two months running brought no transfer, so it stays in the app and sends no notice. */
  isQuiet?: boolean;
}

/** A reminder accepted late falls due the next day. */
export function dueDay(due: Day, acceptedOn: Day): Day {
  return laterDay(due, addDays(acceptedOn, 1));
}

export function reminderFor(
  { id, goalId, step, acceptedOn, isRunning, followUps }: Commitment,
  history: History,
  today: Day,
): Omit<Reminder, 'goalName'> | null {
  if (!isRunning) return null;
  const earliest = laterDay(addDays(today, -PAST_DAYS), acceptedOn);
  if (step.due) {
    const due = dueDay(step.due, acceptedOn);
    const amount = step.kind === 'transfer' ? step.monthly : step.usual;
    return due < earliest
      ? null
      : { id, goalId, step, due, occasion: due, amount };
  }
  if (step.kind !== 'transfer') return null;
  const { share, ...when } = paydayFrom(history, earliest);
  return {
    id,
    goalId,
    step,
    ...when,
    isQuiet:
      followUps.slice(-2).filter(({ result }) => result === 'notMoved')
        .length === 2,
    amount: inWholeUnits(step.monthly * share, history.currency),
  };
}

/** The first payday on or after `day`, with its share of a month. Without regular pay, the first of a month. */
function paydayFrom(
  history: History,
  day: Day,
): { due: Day; occasion: string; share: number } {
  const paydays = booksOf(history).paydays();
  const last = paydays.at(-1);
  if (last) {
    const share =
      last.cycleDays < MONTHLY_PAY_DAYS ? last.cycleDays / DAYS_PER_MONTH : 1;
    if (last.date >= day)
      return { due: last.date, occasion: paydays.at(-2)?.date ?? '', share };
    const next = last.next(1);
    // Pay that is late, or not in the data yet, is still the one to act on.
    if (daysBetween(next, day) < last.cycleDays / 2)
      return { due: next, occasion: last.date, share };
  }
  const due = `${addMonths(monthOf(addDays(day, -1)), 1)}-01`;
  return { due, occasion: due, share: 1 };
}
