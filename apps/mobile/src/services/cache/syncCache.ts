import type { TransactionRecord } from '@finance-habit/contract';
import { monthOf, type Month } from '@finance-habit/core/calendar';
import { areSameRows, groupBy } from '@finance-habit/core/ledger';
import { afterPaint } from '../frames';
import { pack, unpack, type Packed } from './packing';
import { eraseStored, inTurn, readStored, writeStored } from './storage';

/** Raise it when a synced record changes shape, and see to older ones in store/upgrades.ts. */
export const CACHE_VERSION = 2;
// AsyncStorage holds 6 MB on Android and 5 MB on the web. Reports take the rest of our 4 MB.
const BUDGET_CHARACTERS = 3_500_000;
const RECENT_ROWS = 20;
const MONTHS_AT_ONCE = 48;

const PREFIX = 'member:cache:';
const HEAD_KEY = `${PREFIX}head`;
const monthKey = (month: Month): string => PREFIX + month;

/** Everything but the transactions, so that Home can show before they are read. */
export interface CacheHead<Rest> {
  version: number;
  memberId: string;
  rest: Rest;
  recent: TransactionRecord[];
  /** Newest first. */
  months: Month[];
  /** This month and those before it are not on the device. */
  missingThrough: Month | null;
}

export interface CachedRows {
  /** Newest first. */
  transactions: readonly TransactionRecord[];
  missingThrough: Month | null;
}

// What storage holds, so that a save writes only the months that changed.
const stored = new Map<Month, { rows: TransactionRecord[]; size: number }>();

export function readCacheHead<Rest>(
  memberId: string,
): Promise<CacheHead<Rest> | null> {
  return inTurn(async () => {
    stored.clear();
    const head = await readStored<CacheHead<Rest>>(HEAD_KEY);
    return head?.memberId === memberId && head.version <= CACHE_VERSION
      ? head
      : null;
  });
}

/** Stops at the first month that cannot be read, which is then fetched again with the older ones. */
export async function readCachedRows(
  head: CacheHead<unknown>,
): Promise<CachedRows> {
  const transactions: TransactionRecord[] = [];
  for (const [index, month] of head.months.entries()) {
    // Home draws first, and then stays quick to the touch.
    if (index % MONTHS_AT_ONCE === 0) await afterPaint();
    const packed = await readStored<Packed>(monthKey(month));
    if (!Array.isArray(packed?.rows))
      return { transactions, missingThrough: month };
    const rows = unpack<TransactionRecord>(packed);
    stored.set(month, { rows, size: JSON.stringify(packed).length });
    for (const row of rows) transactions.push(row);
  }
  return { transactions, missingThrough: head.missingThrough };
}

/** The head holds the cursor and is written last, so an interrupted save only repeats some changes. */
export function saveCache<Rest>(
  memberId: string,
  rest: Rest,
  { transactions, missingThrough }: CachedRows,
): Promise<void> {
  return inTurn(async () => {
    const headOf = (months: Month[], missing: Month | null): string =>
      JSON.stringify({
        version: CACHE_VERSION,
        memberId,
        rest,
        recent: transactions.slice(0, RECENT_ROWS),
        months,
        missingThrough: missing,
      } satisfies CacheHead<Rest>);

    const months: Month[] = [];
    let missing = missingThrough;
    let room = BUDGET_CHARACTERS - JSON.stringify(rest).length;
    for (const [month, rows] of byMonth(transactions)) {
      if (missing && month <= missing) break;
      room -= await saveMonth(month, rows, room);
      if (room < 0) missing = month;
      else months.push(month);
    }
    await keepOnly(months);
    while (!(await writeStored(HEAD_KEY, headOf(months, missing)))) {
      const oldest = months.pop();
      if (!oldest) return eraseAll();
      missing = oldest;
      await keepOnly(months);
    }
  });
}

export function eraseCache(): Promise<void> {
  return inTurn(eraseAll);
}

/** Makes room for something that matters more. Call it in turn. */
export function evictCachedRows(): Promise<void> {
  return keepOnly([]);
}

/** Call it in turn. */
export function eraseAll(): Promise<void> {
  stored.clear();
  return eraseStored((key) => key.startsWith(PREFIX));
}

function keepOnly(months: readonly Month[]): Promise<void> {
  const kept = new Set([HEAD_KEY, ...months.map(monthKey)]);
  for (const month of stored.keys()) {
    if (!kept.has(monthKey(month))) stored.delete(month);
  }
  return eraseStored((key) => key.startsWith(PREFIX) && !kept.has(key));
}

/** Returns the room that the month takes, which is endless when it doesn't fit. */
async function saveMonth(
  month: Month,
  rows: TransactionRecord[],
  room: number,
): Promise<number> {
  const known = stored.get(month);
  if (known && areSameRows(known.rows, rows)) return known.size;
  const json = JSON.stringify(pack(rows));
  if (json.length > room || !(await writeStored(monthKey(month), json))) {
    return Infinity;
  }
  stored.set(month, { rows, size: json.length });
  return json.length;
}

// Most syncs bring no rows, and leave the very same list to save.
const grouped = new WeakMap<object, Map<Month, TransactionRecord[]>>();

function byMonth(
  rows: readonly TransactionRecord[],
): Map<Month, TransactionRecord[]> {
  const months = grouped.get(rows) ?? groupBy(rows, (row) => monthOf(row.date));
  grouped.set(rows, months);
  return months;
}
