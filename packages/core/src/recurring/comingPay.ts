import {
  addDays,
  earlierDay,
  laterDay,
  trailingDays,
  type Day,
} from '../calendar';
import { coveredThrough, within, type History } from '../ledger';
import type { Money } from '../money';
import { SLACK_DAYS } from './cadence';
import { findPaydays, LONGEST_CYCLE_DAYS, RHYTHM_WINDOW_DAYS } from './pay';

export interface ComingPay {
  accountId: string;
  payerKey: string;
  amount: Money;
  /** The latest payday in the data. */
  last: Day;
  /** The paydays through today that the data does not reach yet. */
  unseen: Day[];
  /** The first payday after today. */
  next: Day;
}

/** Null when pay is irregular, or the latest is more than a few days overdue. */
export function comingPay(history: History, today: Day): ComingPay | null {
  const recent = trailingDays(today, RHYTHM_WINDOW_DAYS + LONGEST_CYCLE_DAYS);
  const payday = findPaydays(within(history.transactions, recent)).at(-1);
  if (!payday) return null;
  const { accountId, merchantKey } = payday.deposit;
  const account = history.accounts.find(({ id }) => id === accountId);
  const known = earlierDay(
    (account && coveredThrough(account)) ?? today,
    today,
  );
  if (payday.next(1) < addDays(known, -SLACK_DAYS)) return null;
  const unseen: Day[] = [];
  let next = laterDay(payday.next(1), addDays(known, 1));
  while (next <= today) next = payday.next(unseen.push(next) + 1);
  return {
    accountId,
    payerKey: merchantKey,
    amount: payday.usualPay,
    last: payday.date,
    unseen,
    next,
  };
}
