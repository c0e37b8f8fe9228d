import { earlierDay, laterDay, type Day } from '../calendar';
import {
  buildHistory,
  byDate,
  type Account,
  type History,
  type Transaction,
} from '../ledger';
import { roundMoney, type Money } from '../money';

/** Options that make a fast-check property repeatable and quick. */
export const SEEDED = { seed: 20_270_106, numRuns: 100 };

export function dollars(amount: number): Money {
  return roundMoney(amount * 100);
}

let rowsMade = 0;

/** A settled row on the account "checking". `amount` is in dollars, positive for money out. */
export function aRow(
  date: Day,
  amount: number,
  merchant: string = 'Fernleaf Grocer',
  more: Partial<Transaction> = {},
): Transaction {
  return {
    id: `row-${++rowsMade}`,
    accountId: 'checking',
    date,
    amount: dollars(amount),
    currency: 'USD',
    description: merchant.toUpperCase(),
    merchantName: merchant,
    merchantKey: merchant.toLowerCase(),
    category: amount < 0 ? 'income' : 'groceries',
    userCategory: null,
    trait: null,
    pending: false,
    excluded: false,
    isTransfer: false,
    userTransfer: null,
    transferPairId: null,
    refundOfId: null,
    ...more,
  };
}

export function anAccount(
  from: Day,
  to: Day,
  more: Partial<Account> = {},
): Account {
  return {
    id: 'checking',
    itemId: 'item',
    name: 'Everyday',
    mask: '0001',
    type: 'checking',
    currency: 'USD',
    currentBalance: null,
    balanceDate: null,
    coverage: [{ from, to }],
    closed: false,
    newlyOpened: false,
    ...more,
  };
}

/** Without `accounts`, one checking account covers the first row to the last. */
export function aHistory(
  rows: readonly Transaction[],
  accounts?: readonly Account[],
): History {
  const dates = rows.map((row) => row.date);
  return buildHistory(
    accounts ?? [anAccount(dates.reduce(earlierDay), dates.reduce(laterDay))],
    [...rows].sort(byDate),
    'USD',
  );
}
