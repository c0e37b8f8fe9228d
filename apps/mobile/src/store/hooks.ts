import type { ListName, Lists, ViewName, Views } from '@finance-habit/contract';
import { dayFromNumber, type Day } from '@finance-habit/core/calendar';
import type { Ledger } from '@finance-habit/core/checkUp';
import { useMemo } from 'react';
import { ledgerOf } from './ledger';
import { useStore, type State } from './state';

const NOTHING: readonly never[] = [];
const MS_PER_DAY = 86_400_000;

export function listOf<Name extends ListName>(
  state: State,
  name: Name,
): readonly Lists[Name][] {
  return state.records.lists[name] ?? NOTHING;
}

export function viewOf<Name extends ViewName>(
  state: State,
  name: Name,
): Views[Name] | null {
  return state.records.views[name] ?? null;
}

/** Transactions are newest first. Other lists are in no particular order. */
export function useList<Name extends ListName>(
  name: Name,
): readonly Lists[Name][] {
  return useStore((state) => listOf(state, name));
}

export function useRecord<Name extends ListName>(
  name: Name,
  id: string | null | undefined,
): Lists[Name] | undefined {
  const list = useList(name);
  return id ? list.find((record) => record.id === id) : undefined;
}

/** For core's rules, from a day on. */
export function useLedger(from: Day): Ledger {
  const accounts = useList('accounts');
  const transactions = useList('transactions');
  const merchantRules = useList('merchantRules');
  return useMemo(
    () => ledgerOf({ accounts, transactions, merchantRules }, from),
    [accounts, transactions, merchantRules, from],
  );
}

export function useView<Name extends ViewName>(name: Name): Views[Name] | null {
  return useStore((state) => viewOf(state, name));
}

/** The member's day at the last sync, and the UTC day before the first. */
export function todayOf(state: State): Day {
  return (
    viewOf(state, 'user')?.today ??
    dayFromNumber(Math.floor(Date.now() / MS_PER_DAY))
  );
}

export function useToday(): Day {
  return useStore(todayOf);
}

/** The currency that the server's figures are in, which a queued change of it doesn't alter. */
export function currencyOf(state: State): string {
  return state.confirmed.views.user?.currency ?? 'USD';
}

export function useCurrency(): string {
  return useStore(currencyOf);
}

/** False until the cache or the first sync has arrived: show skeletons. */
export function useIsLoaded(): boolean {
  return useStore((state) => state.updatedAt !== null);
}

/** Never true before sign-in, when no sync runs that could find the way back. */
export function useIsOffline(): boolean {
  return useStore((state) => state.isOffline && state.session !== null);
}

export function useIsPremium(): boolean {
  return useStore((state) => state.isPremium);
}

export function useUnsentCount(): number {
  return useStore(
    (state) => state.outbox.filter(({ isSent }) => !isSent).length,
  );
}
