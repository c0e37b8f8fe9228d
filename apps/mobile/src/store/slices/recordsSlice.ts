import { hasPremium } from '@finance-habit/core/tiers';
import {
  CACHE_VERSION,
  readCachedRows,
  readCacheHead,
  saveCache,
} from '@/services/cache';
import { applyEffects } from '../effects';
import { withoutPremium, withTransactions, type Records } from '../records';
import {
  getState,
  isCurrent,
  setState,
  type MemberState,
  type QueuedEdit,
  type Session,
} from '../state';
import { upgradeRecord, upgradeRecords } from '../upgrades';
import { purgePremiumReports } from './reportsSlice';

type Cached = Pick<
  MemberState,
  'confirmed' | 'cursor' | 'updatedAt' | 'clockOffset'
>;

/** Each effect reads a whole list, so those that are already on show aren't applied again. */
function shownRecords(
  confirmed: Records,
  outbox: readonly QueuedEdit[],
): Records {
  const before = getState();
  const shown = before.outbox.flatMap((edit) => edit.effects);
  const effects = outbox.flatMap((edit) => edit.effects);
  const onlyAdds =
    confirmed === before.confirmed &&
    shown.every((effect, index) => effect === effects[index]);
  return onlyAdds
    ? applyEffects(before.records, effects.slice(shown.length))
    : applyEffects(confirmed, effects);
}

/** The one way to change `confirmed` or `outbox`: it works out again what screens show. */
export function publish(changes: Partial<MemberState>): void {
  const next = { ...getState(), ...changes };
  const { user } = next.confirmed.views;
  const isPremium = !!user && hasPremium(user, Date.now() + next.clockOffset);
  const confirmed = isPremium ? next.confirmed : withoutPremium(next.confirmed);
  setState({
    ...changes,
    isPremium,
    confirmed,
    records: shownRecords(confirmed, next.outbox),
    // The server may not agree that the trial is over, and wouldn't send these again unasked.
    cursor: confirmed === next.confirmed ? next.cursor : null,
  });
  if (user && !isPremium) purgePremiumReports();
}

/** Ends a trial that has run out, with or without a connection. */
export function enforceTier(): void {
  const { confirmed, isPremium } = getState();
  if (!isPremium) return;
  publish({});
  if (getState().confirmed !== confirmed) void rowsRead.then(saveRecords);
}

let rowsRead: Promise<void> = Promise.resolve();

export function cachedRowsRead(): Promise<void> {
  return rowsRead;
}

/** Resolves once Home can show. The transactions follow: see `cachedRowsRead`. */
export async function restoreRecords(session: Session): Promise<void> {
  const head = await readCacheHead<Cached>(session.memberId);
  if (!head?.rest?.confirmed?.views?.user || !isCurrent(session)) return;
  const isOld = head.version < CACHE_VERSION;
  const confirmed = withTransactions(head.rest.confirmed, head.recent);
  publish({
    ...head.rest,
    ...(isOld
      ? { confirmed: upgradeRecords(confirmed), cursor: null }
      : { confirmed }),
    isLoadingRows: true,
  });
  rowsRead = readCachedRows(head)
    .then(({ transactions, missingThrough }) => {
      if (!isCurrent(session)) return;
      const rows = isOld
        ? transactions.map((row) => upgradeRecord('transactions', row))
        : transactions;
      publish({
        confirmed: withTransactions(getState().confirmed, rows),
        missingThrough,
        isLoadingRows: false,
      });
      if (getState().cursor === null) void saveRecords();
    })
    .catch(() => setState({ cursor: null }));
}

export async function saveRecords(): Promise<void> {
  const { session, confirmed, cursor, updatedAt, clockOffset, missingThrough } =
    getState();
  if (!session) return;
  await saveCache<Cached>(
    session.memberId,
    {
      confirmed: withTransactions(confirmed, []),
      cursor,
      updatedAt,
      clockOffset,
    },
    { transactions: confirmed.lists.transactions ?? [], missingThrough },
  );
}
