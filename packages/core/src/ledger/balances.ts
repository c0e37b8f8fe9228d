import { addDays, type Day } from '../calendar';
import { money, type Money } from '../money';
import type { Account } from './account';
import { runningTotal, type RangeTotal } from './runningTotal';
import type { Transaction } from './transaction';

/** Posted money in an account at the end of a day, negative for debt. Null when it cannot be known. */
export type BalanceOn = (account: Account, day: Day) => Money | null;

/**
 * Walks from an account's stated balance through its posted rows, never across a gap in coverage.
 * `rows` are sorted by date. Build it once: each answer then takes constant time.
 */
export function balancesFrom(rows: readonly Transaction[]): BalanceOn {
  const outflows = new Map<string, RangeTotal>();
  return (account, day) => {
    const { id, currentBalance, balanceDate } = account;
    if (currentBalance === null || balanceDate === null) return null;
    if (day === balanceDate) return currentBalance;
    if (!isReachable(account, balanceDate, day)) return null;
    const outflow =
      outflows.get(id) ??
      runningTotal(rows.filter((row) => row.accountId === id && !row.pending));
    outflows.set(id, outflow);
    const undone = outflow({ from: addDays(day, 1), to: balanceDate });
    const since = outflow({ from: addDays(balanceDate, 1), to: day });
    return money(currentBalance + undone - since);
  };
}

// A balance stated during the day after coverage ends includes that day's rows so far, as the source does.
function isReachable(account: Account, stated: Day, day: Day): boolean {
  return account.coverage.some(({ from, to }) => {
    const opening = addDays(from, -1);
    const holdsStated = opening <= stated && stated <= addDays(to, 1);
    return holdsStated && opening <= day && day <= to;
  });
}

/** What `accounts` hold together, less what they owe. Null when any of them is unknown. */
export function combinedBalance(
  balanceOn: BalanceOn,
  accounts: readonly Account[],
  day: Day,
): Money | null {
  let sum = 0;
  for (const account of accounts) {
    const balance = balanceOn(account, day);
    if (balance === null) return null;
    sum += balance;
  }
  return money(sum);
}

/** The account with the balance that it had on `day`, so that a replay never sees a later one. */
export function withBalanceOn(
  balanceOn: BalanceOn,
  account: Account,
  day: Day,
): Account {
  if (account.balanceDate === null || account.balanceDate <= day) {
    return account;
  }
  const currentBalance = balanceOn(account, day);
  const balanceDate = currentBalance === null ? null : day;
  return { ...account, currentBalance, balanceDate };
}
