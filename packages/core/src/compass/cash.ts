import {
  addDays,
  earlierDay,
  eachDay,
  trailingDays,
  type Day,
} from '../calendar';
import { coveredThrough, isFresh, type Account, type History } from '../ledger';
import { money, total, type Money } from '../money';
import type { BillChoices, ComingPay } from '../recurring';
import { cashMovesOf } from './cashMoves';
import { roughly } from './rounding';

const JUDGED_MONTHS = 3;
const MONTH_DAYS = 30;

/** The account that pay goes into, projected with its bills and usual spending to the eve of the next pay. */
export interface CashOutlook {
  accountId: string;
  accountName: string;
  lastPayday: Day;
  payday: Day;
  /** The lowest balance from today on, and its day. */
  low: Money;
  lowOn: Day;
  /** Zero, or the usual low of a member who lives in an overdraft. */
  floor: Money;
  isShort: boolean;
  /** The most that a day may cost, bills aside, for the balance to hold the floor. */
  perDay: Money;
  /** A payday has passed since the data ends, so even the pay in it is an estimate. */
  assumesPay: boolean;
}

/** Null unless it is a current account with a recent balance. */
export function cashOutlook(
  history: History,
  choices: BillChoices,
  pay: ComingPay,
  today: Day,
): CashOutlook | null {
  const account = history.accounts.find(({ id }) => id === pay.accountId);
  if (account?.type !== 'checking' || account.closed) return null;
  const known = earlierDay(coveredThrough(account) ?? today, today);
  const posted = history.balanceOn(account, known);
  if (posted === null || !isFresh(known, today)) return null;

  const eve = addDays(pay.next, -1);
  const { dated, everyday, elsewhere } = cashMovesOf(history, choices, pay, {
    from: known,
    to: eve,
  });
  const pending = history.transactions.filter(
    (row) => row.pending && row.accountId === account.id,
  );
  const floor = floorOf(history, account, known);
  const days = eachDay({ from: known, to: eve });
  const daysUnseen = days.indexOf(today);
  let lowest = { balance: Infinity, on: today };
  let perDay = Infinity;
  for (const [index, on] of days.entries()) {
    if (on < today) continue;
    const moved = total([
      ...pending,
      ...dated.filter(({ date }) => date <= on),
    ]);
    const balance = posted - moved - everyday * index;
    if (balance < lowest.balance) lowest = { balance, on };
    const ahead = index - daysUnseen;
    if (ahead > 0 || on === eve) {
      perDay = Math.min(
        perDay,
        everyday + (balance - floor) / Math.max(1, ahead),
      );
    }
  }
  const isShort = lowest.balance < floor;
  return {
    accountId: account.id,
    accountName: account.name,
    lastPayday: pay.last,
    payday: pay.next,
    low: money(Math.sign(lowest.balance) * roughly(Math.abs(lowest.balance))),
    lowOn: lowest.on,
    floor,
    isShort,
    // What goes on a card is paid for after payday.
    perDay: money(Math.floor(Math.max(0, perDay) + (isShort ? 0 : elsewhere))),
    assumesPay: pay.unseen.length > 0,
  };
}

/** Overdrawn in most recent months is a way of living, and only a deeper low is news. */
function floorOf(history: History, account: Account, known: Day): Money {
  const lows = Array.from({ length: JUDGED_MONTHS }, (_, index) => {
    const month = trailingDays(
      addDays(known, -1 - index * MONTH_DAYS),
      MONTH_DAYS,
    );
    return Math.min(
      ...eachDay(month).map(
        (day) => history.balanceOn(account, day) ?? Infinity,
      ),
    );
  });
  const overdrawn = lows.filter((low) => low < 0);
  return money(2 * overdrawn.length > JUDGED_MONTHS ? Math.min(...lows) : 0);
}
