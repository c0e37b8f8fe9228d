import { addDays, eachMonth, type Day } from '../../calendar';
import { standingsOf, startGoal, type Goal } from '../../goals';
import type { Account, Category, History, Transaction } from '../../ledger';
import { aHistory, anAccount, aRow, dollars } from '../../testing';
import { sceneOn, type Known, type Scene } from '../scene';

const FIRST_DAY = '2026-01-01';

export function monthly(
  dayOfMonth: string,
  row: (day: Day) => Transaction | Transaction[],
  last: string = '2027-06',
): Transaction[] {
  return eachMonth('2026-01', last).flatMap((month) =>
    row(`${month}-${dayOfMonth}`),
  );
}

/** `count` rows, `gap` days apart, ending on `last`. */
export function every(
  gap: number,
  count: number,
  last: Day,
  row: (day: Day) => Transaction,
): Transaction[] {
  return Array.from({ length: count }, (_, index) =>
    row(addDays(last, -gap * index)),
  );
}

export function bought(
  day: Day,
  amount: number,
  category: Category = 'dining',
  merchant: string = 'Copper Kettle',
): Transaction {
  return aRow(day, amount, merchant, { category });
}

export function saved(day: Day, amount: number = 300): Transaction {
  return aRow(day, -amount, 'From checking', {
    accountId: 'savings',
    category: 'transfer',
    isTransfer: true,
  });
}

export const PAY = monthly('25', (day) => aRow(day, -3000, 'Acme Payroll'));
export const RENT = monthly('02', (day) =>
  bought(day, 2000, 'housing', 'Landlord'),
);
export const SAVING = monthly('26', (day) => saved(day));

/** A checking and a savings account, covered from January 2026 through `day`. */
export function historyThrough(
  day: Day,
  rows: readonly Transaction[],
  checking: Partial<Account> = {},
): History {
  return aHistory(
    rows.filter((row) => row.date <= day),
    [
      anAccount(FIRST_DAY, day, checking),
      anAccount(FIRST_DAY, day, { id: 'savings', type: 'savings' }),
    ],
  );
}

export interface Wish {
  target: number;
  category?: Category;
  start?: Day;
  end?: Day;
}

export function goalsOf(history: History, wishes: readonly Wish[]): Goal[] {
  return wishes.map(
    (
      { target, category = null, start = '2026-04-01', end = '2027-04-01' },
      index,
    ) =>
      startGoal(
        { id: `goal-${index}`, createdAt: `${start}T00:00:0${index}Z` },
        {
          name: 'Lisbon',
          type: category ? 'reduce' : 'save',
          category,
          targetAmount: dollars(target),
          targetDate: end,
        },
        history,
        start,
      ),
  );
}

export function knownOf(
  history: History,
  wishes: readonly Wish[],
  more: Partial<Known> = {},
): Known {
  const today = history.asOf as Day;
  const standings = standingsOf(goalsOf(history, wishes), history, today);
  return {
    history,
    today,
    standings,
    cards: [],
    commitments: [],
    habits: [],
    ...more,
  };
}

export function sceneOf(
  day: Day,
  rows: readonly Transaction[],
  wishes: readonly Wish[] = [],
  more: Partial<Known> = {},
): Scene {
  return sceneOn(knownOf(historyThrough(day, rows), wishes, more), day);
}
