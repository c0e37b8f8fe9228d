import type {
  ListName,
  Lists,
  SyncPage,
  TransactionRecord,
  ViewName,
  Views,
} from '@finance-habit/contract';

/** The device's copy of everything that `GET /sync` carries. Transactions are newest first. */
export interface Records {
  lists: { [Name in ListName]?: readonly Lists[Name][] };
  views: { [Name in ViewName]?: Views[Name] | null };
}

export interface AnyRecord {
  id: string;
}

/** The same, for code that treats every list and view alike. */
export interface AnyRecords {
  lists: Record<string, readonly AnyRecord[] | undefined>;
  views: Record<string, unknown>;
}

export const NO_RECORDS: Records = { lists: {}, views: {} };

/** Whatever the page leaves alone keeps its identity, so that its screens don't draw again. */
export function mergePage(records: Records, page: SyncPage): Records {
  const { cursor, hasMore, reset, serverTime, deleted, ...changes } = page;
  const base: AnyRecords = reset ? NO_RECORDS : records;
  const lists = { ...base.lists };
  const views = { ...base.views };
  for (const [name, change] of Object.entries<unknown>(changes)) {
    if (Array.isArray(change)) {
      lists[name] = mergeList(lists[name], change, deleted[name as ListName]);
    } else if (JSON.stringify(change) !== JSON.stringify(views[name])) {
      views[name] = change;
    }
  }
  const merged = { lists, views } as Records;
  return page.transactions.length > 0
    ? withTransactions(merged, newestFirst(merged.lists.transactions ?? []))
    : merged;
}

export function withTransactions(
  records: Records,
  transactions: readonly TransactionRecord[],
): Records {
  return { ...records, lists: { ...records.lists, transactions } };
}

function byNewest(a: TransactionRecord, b: TransactionRecord): number {
  if (a.date !== b.date) return a.date < b.date ? 1 : -1;
  return a.id < b.id ? 1 : -1;
}

export function newestFirst(
  rows: readonly TransactionRecord[],
): readonly TransactionRecord[] {
  // An edit moves no row, and not every engine sorts a sorted list in one pass.
  const isSorted = rows.every((row, index) => {
    const next = rows[index + 1];
    return !next || byNewest(row, next) < 0;
  });
  return isSorted ? rows : [...rows].sort(byNewest);
}

function mergeList(
  list: readonly AnyRecord[] = [],
  changed: readonly AnyRecord[],
  deletedIds: readonly string[] = [],
): readonly AnyRecord[] {
  if (changed.length === 0 && deletedIds.length === 0) return list;
  const byId = new Map(list.map((record) => [record.id, record]));
  for (const id of deletedIds) byId.delete(id);
  for (const record of changed) byId.set(record.id, record);
  return [...byId.values()];
}

function isPremiumRecord(record: unknown): boolean {
  return (record as { premium?: boolean } | null)?.premium === true;
}

/** Returns `records` itself when it holds nothing premium. */
export function withoutPremium(records: Records): Records {
  const { lists, views }: AnyRecords = records;
  const free: AnyRecords = { lists: { ...lists }, views: { ...views } };
  let isChanged = false;
  for (const [name, list] of Object.entries(lists)) {
    if (!list?.some(isPremiumRecord)) continue;
    free.lists[name] = list.filter((record) => !isPremiumRecord(record));
    isChanged = true;
  }
  for (const [name, view] of Object.entries(views)) {
    if (!isPremiumRecord(view)) continue;
    free.views[name] = null;
    isChanged = true;
  }
  return isChanged ? (free as Records) : records;
}
