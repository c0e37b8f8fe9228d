import { byDate, groupBy, type Account } from '../ledger';
import { inCurrencyOf } from './arrivals';
import { coverageOf, type Balance } from './coverage';
import type { AccountSettings, Delivery, Facts } from './facts';
import type { LedgerRow } from './ledger';
import { quietPeriods } from './quietAccounts';

/** Each account with the number, coverage and balance that its deliveries give it. The newest balance wins. */
export function accountsOf(
  { accounts, deliveries }: Facts,
  held: ReadonlyMap<string, readonly LedgerRow[]>,
): Account[] {
  const byAccount = groupBy(deliveries, ({ accountId }) => accountId);
  const quiet = quietPeriods(deliveries, held);
  return accounts.map((account) => {
    const { idleDays = [], ...settings } = account;
    const own = byAccount.get(account.id) ?? [];
    const balances = balancesOf(account, own);
    const periods = [
      ...own.flatMap((one) => [...one.covered, ...(one.idleDays ?? [])]),
      ...idleDays,
      ...(quiet.get(account.id) ?? []),
    ];
    return {
      ...settings,
      mask: own.find(({ mask }) => mask)?.mask ?? '',
      currentBalance: balances.at(-1)?.amount ?? null,
      balanceDate: balances.at(-1)?.date ?? null,
      coverage: coverageOf(periods, held.get(account.id) ?? [], balances),
    };
  });
}

function balancesOf(
  account: AccountSettings,
  deliveries: readonly Delivery[],
): Balance[] {
  return deliveries
    .flatMap((one) =>
      one.balance
        ? {
            ...one.balance,
            amount: inCurrencyOf(account, one.balance.amount, one),
          }
        : [],
    )
    .sort(byDate);
}
