import { addDays, earlierDay, type Day, type DayRange } from '../calendar';
import { coveredFrom, type Account, type Transaction } from '../ledger';

/** An account as it is remembered, so that its removal is noticed and its return recognised. */
export interface SeenAccount {
  id: string;
  /** Equal when the same account is linked again. */
  likeness: string;
  /** The earliest day it ever covered. */
  since: Day;
  /** The last day, from `since`, that it no longer covers because it or its statements were removed. */
  hiddenThrough: Day | null;
  isLinked: boolean;
  wasCard: boolean;
}

/** `seen` brought up to date with the accounts linked `today`. */
export function watchAccounts(
  seen: readonly SeenAccount[],
  accounts: readonly Account[],
  rows: readonly Transaction[],
  today: Day,
): SeenAccount[] {
  const matched = new Set<SeenAccount>();
  const linked = accounts.flatMap((account): SeenAccount[] => {
    const { id, type, mask } = account;
    const from = coveredFrom(account);
    const first = rows.find((row) => row.accountId === id);
    if (!first || !from) return [];
    const likeness = mask || `${first.date} ${first.amount}`;
    const isGone = (one: SeenAccount): boolean =>
      accounts.every((other) => other.id !== one.id);
    const earlier = seen.filter(
      (one) => one.id === id || (one.likeness === likeness && isGone(one)),
    );
    for (const one of earlier) matched.add(one);
    const since = earlier.map((one) => one.since).reduce(earlierDay, from);
    const hiddenThrough = since < from ? addDays(from, -1) : null;
    const wasCard = type === 'credit' || earlier.some((one) => one.wasCard);
    return [{ id, likeness, since, hiddenThrough, isLinked: true, wasCard }];
  });
  const removed = seen
    .filter((one) => !matched.has(one))
    .map((one) =>
      one.isLinked ? { ...one, isLinked: false, hiddenThrough: today } : one,
    );
  return [...linked, ...removed];
}

/** The days on which an account may have carried spending that we can no longer see. */
export function daysHiddenBy(seen: readonly SeenAccount[]): DayRange[] {
  return seen.flatMap(({ since, hiddenThrough }) =>
    hiddenThrough ? [{ from: since, to: hiddenThrough }] : [],
  );
}
