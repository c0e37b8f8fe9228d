import { covers, type Day, type DayRange } from '../calendar';
import { coveredFrom, type Account, type Transaction } from '../ledger';

/** An account as it is remembered, so that its removal is noticed and its return recognised. */
export interface SeenAccount {
  id: string;
  /** Equal when the same account is linked again. */
  likeness: string;
  coverage: DayRange[];
  wasCard: boolean;
  removedOn: Day | null;
}

/** `seen` brought up to date with the accounts linked `today`. */
export function watchAccounts(
  seen: readonly SeenAccount[],
  accounts: readonly Account[],
  rows: readonly Transaction[],
  today: Day,
): SeenAccount[] {
  const linked = accounts.flatMap((account): SeenAccount[] => {
    const { id, type, coverage } = account;
    const first = rows.find((row) => row.accountId === id);
    if (!first || !coveredFrom(account)) return [];
    const wasCard =
      type === 'credit' || seen.some((one) => one.id === id && one.wasCard);
    const likeness = account.mask || `${first.date} ${first.amount}`;
    return [{ id, likeness, wasCard, coverage, removedOn: null }];
  });
  const isBack = (gone: SeenAccount): boolean =>
    linked.some(
      ({ id, likeness, coverage }) =>
        id === gone.id ||
        (likeness === gone.likeness &&
          gone.coverage.every((range) => covers(coverage, range))),
    );
  const removed = seen
    .filter((account) => !isBack(account))
    .map((account) => ({ ...account, removedOn: account.removedOn ?? today }));
  return [...linked, ...removed];
}

/** The days on which a removed account may have carried spending that we can no longer see. */
export function daysHiddenBy(seen: readonly SeenAccount[]): DayRange[] {
  return seen.flatMap(({ coverage: [first], removedOn }) =>
    first && removedOn ? [{ from: first.from, to: removedOn }] : [],
  );
}
