import { monthOf, monthRange } from '@finance-habit/core/calendar';
import { call } from '@/services/api';
import { eraseCache } from '@/services/cache';
import { afterPaint } from '@/services/frames';
import { mergePage, newestFirst, withTransactions } from '../records';
import { getState, isCurrent, setState, type Session } from '../state';
import { changeOutbox, replayOutbox } from './outboxSlice';
import { cachedRowsRead, publish, saveRecords } from './recordsSlice';

interface Run {
  session: Session;
  done: Promise<void>;
  isWantedAgain: boolean;
}

let run: Run | null = null;

/**
 * Sends queued edits, then fetches what changed. Resolves once everything that the server held
 * when it was called has arrived, or the attempt has failed. It never rejects: see `syncError`.
 */
export function sync(): Promise<void> {
  const { session } = getState();
  if (!session) return Promise.resolve();
  if (run?.session === session) {
    run.isWantedAgain = true;
    return run.done;
  }
  const mine: Run = { session, isWantedAgain: true, done: Promise.resolve() };
  run = mine;
  mine.done = repeat(mine);
  return mine.done;
}

/** Replaces everything on the device with the server's copy. Queued edits are kept. */
export function syncAfresh(): Promise<void> {
  setState({ cursor: null, reports: {} });
  return sync();
}

async function repeat(mine: Run): Promise<void> {
  const { session } = mine;
  let syncError: Error | null = null;
  const note = (error: Error): void => void (syncError = error);
  setState({ isSyncing: true });
  await cachedRowsRead();
  while (mine.isWantedAgain && isCurrent(session)) {
    mine.isWantedAgain = false;
    syncError = null;
    await replayOutbox(session).catch(note);
    // An edit that the server keeps failing on must not hold back new data.
    if (isCurrent(session) && !(syncError && getState().isOffline)) {
      await pull(session).catch(note);
    }
  }
  if (run === mine) run = null;
  if (isCurrent(session)) {
    setState({ isSyncing: false, isLoadingRows: false, syncError });
  }
}

async function pull(session: Session): Promise<void> {
  for (let hasMore = true; hasMore;) {
    const { cursor } = getState();
    const query = { cursor: cursor ?? undefined };
    const page = await call('GET /sync', { query });
    if (!isCurrent(session)) return;
    // Told meanwhile to start afresh, which this page's cursor would undo.
    if (getState().cursor !== cursor) continue;
    if (page.reset) void eraseCache();
    hasMore = page.hasMore;
    publish({
      confirmed: mergePage(getState().confirmed, page),
      cursor: page.cursor,
      updatedAt: page.serverTime,
      clockOffset: Date.parse(page.serverTime) - Date.now(),
      isLoadingRows: hasMore,
      ...(page.reset && { missingThrough: null }),
    });
  }
  await afterPaint();
  if (!isCurrent(session)) return;
  // The cache first, so that a restart in between still shows the edits.
  await saveRecords();
  if (isCurrent(session) && getState().outbox.some(({ isSent }) => isSent)) {
    await changeOutbox((outbox) => outbox.filter(({ isSent }) => !isSent));
  }
  await fetchMissingMonths(session);
}

async function fetchMissingMonths(session: Session): Promise<void> {
  const { missingThrough } = getState();
  if (!missingThrough) return;
  const { transactions: older } = await call('GET /transactions', {
    query: { to: monthRange(missingThrough).to },
  });
  if (!isCurrent(session)) return;
  const { confirmed } = getState();
  const newer = (confirmed.lists.transactions ?? []).filter(
    (row) => monthOf(row.date) > missingThrough,
  );
  publish({
    confirmed: withTransactions(confirmed, newer.concat(newestFirst(older))),
    missingThrough: null,
  });
  await saveRecords();
}
