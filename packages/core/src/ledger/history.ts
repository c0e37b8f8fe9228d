import { earlierDay, overlapOf, type Day, type DayRange } from '../calendar';
import { money, ZERO } from '../money';
import type { Account } from './account';
import { balancesFrom, withBalanceOn, type BalanceOn } from './balances';
import { sharedCoverage } from './coverage';
import { groupBy, through } from './rows';
import { runningTotal, type RangeTotal } from './runningTotal';
import { accountRoles, earliestEnd } from './spendingAccounts';
import { isSpending, type Transaction } from './transaction';

/** A member's ledger in their main currency: what every rule reads. */
export interface History {
  currency: string;
  /** With the balances they had on the history's last day. */
  accounts: readonly Account[];
  /** Oldest first. May run past `asOf`. */
  transactions: readonly Transaction[];
  /** The rows that count as spending, oldest first, without those of `omittedAccounts`. */
  spending: readonly Transaction[];
  /** The sum of `spending` over a range, in constant time. */
  spentIn: RangeTotal;
  balanceOn: BalanceOn;
  activeAccounts: readonly Account[];
  omittedAccounts: readonly Account[];
  /** The days that every active account covers. Anything else is unknown, not zero. */
  covered: readonly DayRange[];
  /** The day that figures are computed at. Null before any data. */
  asOf: Day | null;
  /** The history as it was known at the end of `day`. Cheap enough to call for every day of a replay. */
  on: (day: Day) => History;
}

const LAST_DAY: Day = '2199-12-31';

/** `rows` are sorted by date, and may hold other currencies. */
export function buildHistory(
  allAccounts: readonly Account[],
  rows: readonly Transaction[],
  currency: string,
): History {
  const transactions = rows.filter((row) => row.currency === currency);
  const spending = transactions.filter(isSpending);
  const totals = new Map<string, RangeTotal>();
  for (const [id, own] of groupBy(spending, (row) => row.accountId)) {
    totals.set(id, runningTotal(own));
  }
  const spentFrom = (account: Account): RangeTotal =>
    totals.get(account.id) ?? (() => ZERO);
  const balances = once(() => balancesFrom(transactions));
  const ownAccounts = allAccounts.filter((one) => one.currency === currency);

  function knownOn(day: Day): History {
    const accounts = ownAccounts
      .map((account) => accountOn(account, day))
      .filter((account) => account.coverage.length > 0);
    const { active, omitted } = accountRoles(accounts, spentFrom);
    const omittedIds = new Set(omitted.map((account) => account.id));
    const counted = [...totals].filter(([id]) => !omittedIds.has(id));
    const knownRows = once(() => through(transactions, day));
    const knownSpending = once(() => {
      const known = through(spending, day);
      return omitted.length === 0
        ? known
        : known.filter((row) => !omittedIds.has(row.accountId));
    });
    const withBalances = once(() =>
      accounts.map((account) => {
        const whole = ownAccounts.find(
          ({ id }) => id === account.id,
        ) as Account;
        if ((whole.balanceDate ?? day) <= day) return account;
        const { coverage } = account;
        return { ...withBalanceOn(balances(), whole, day), coverage };
      }),
    );
    return {
      currency,
      get accounts() {
        return withBalances();
      },
      balanceOn: (account, at) => (at > day ? null : balances()(account, at)),
      get transactions() {
        return knownRows();
      },
      get spending() {
        return knownSpending();
      },
      spentIn: ({ from, to }) => {
        const range = { from, to: earlierDay(to, day) };
        return money(counted.reduce((sum, [, of]) => sum + of(range), 0));
      },
      activeAccounts: active,
      omittedAccounts: omitted,
      covered: sharedCoverage(active),
      asOf: earliestEnd(active),
      on: (earlier) => knownOn(earlierDay(earlier, day)),
    };
  }
  return knownOn(LAST_DAY);
}

function accountOn(account: Account, day: Day): Account {
  if (account.coverage.every(({ to }) => to <= day)) return account;
  const coverage = overlapOf(account.coverage, [{ from: '', to: day }]);
  return { ...account, coverage };
}

function once<Value>(compute: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= compute());
}

/** The currency with the most transactions. */
export function commonestCurrency(rows: readonly Transaction[]): string | null {
  const counts = [...groupBy(rows, (row) => row.currency)];
  counts.sort(([a, x], [b, y]) => y.length - x.length || (a < b ? -1 : 1));
  return counts[0]?.[0] ?? null;
}
