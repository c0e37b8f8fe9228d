import { monthToDate, type Day } from '../calendar';
import {
  coveredThrough,
  groupBy,
  isRefund,
  isSpending,
  within,
  type Account,
  type History,
  type Transaction,
} from '../ledger';
import { money, total, type Money } from '../money';

export const ACCOUNT_PARTS = ['counted', 'holdingBack', 'omitted'] as const;
export const GROUP_KINDS = [
  'pending',
  'transfers',
  'excluded',
  'refunds',
  'otherCurrency',
] as const;

export interface CountedAccount {
  id: string;
  name: string;
  part: (typeof ACCOUNT_PARTS)[number];
  coveredThrough: Day | null;
}

/** Rows of the month that are treated specially. Only the pending ones are in the compass. */
export interface RowGroup {
  kind: (typeof GROUP_KINDS)[number];
  currency: string;
  amount: Money;
  transactionIds: string[];
}

export function countedAccounts(history: History): CountedAccount[] {
  const { accounts, activeAccounts, omittedAccounts, asOf } = history;
  const isAhead = (account: Account): boolean =>
    asOf !== null && (coveredThrough(account) ?? asOf) > asOf;
  const partOf = (account: Account): CountedAccount['part'] => {
    if (isAmong(omittedAccounts, account.id)) return 'omitted';
    const holdsBack =
      isAmong(activeAccounts, account.id) &&
      !account.closed &&
      !isAhead(account) &&
      activeAccounts.some(isAhead);
    return holdsBack ? 'holdingBack' : 'counted';
  };
  return accounts.map((account) => ({
    id: account.id,
    name: account.name,
    part: partOf(account),
    coveredThrough: coveredThrough(account),
  }));
}

function isAmong(accounts: readonly Account[], id: string): boolean {
  return accounts.some((account) => account.id === id);
}

/** `ledgerRows` are in every currency, sorted by date. */
export function rowGroups(
  known: History,
  ledgerRows: readonly Transaction[],
  day: Day,
): RowGroup[] {
  const soFar = monthToDate(day);
  const rows = within(known.transactions, soFar);
  const outflows = rows.filter((row) => row.amount > 0);
  const foreign = within(ledgerRows, soFar).filter(
    (row) => row.currency !== known.currency && isSpending(row),
  );
  const groups: [RowGroup['kind'], Transaction[]][] = [
    ['pending', within(known.spending, soFar).filter((row) => row.pending)],
    ['transfers', outflows.filter((row) => row.isTransfer)],
    ['excluded', outflows.filter((row) => row.excluded && !row.isTransfer)],
    ['refunds', rows.filter(isRefund)],
  ];
  for (const own of groupBy(foreign, (row) => row.currency).values()) {
    groups.push(['otherCurrency', own]);
  }
  return groups.flatMap(([kind, own]) =>
    own[0]
      ? {
          kind,
          currency: own[0].currency,
          amount: money(Math.abs(total(own))),
          transactionIds: own.map(({ id }) => id),
        }
      : [],
  );
}
