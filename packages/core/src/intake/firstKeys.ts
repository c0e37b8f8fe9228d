import { groupBy } from '../ledger';
import type { LedgerRow } from './ledger';

/**
 * New rules may spell a merchant's key another way, while habits, rules and series point at the old
 * one. Gives `Facts.firstKeys`, judged by the rows that both ledgers hold. Where several merchants
 * become one, one that is `pointedAt` lends its key, and any other such keeps the texts that it has.
 */
export function firstKeysAfter(
  before: readonly LedgerRow[],
  after: readonly LedgerRow[],
  pointedAt: ReadonlySet<string>,
): Map<string, string> {
  const keyNow = new Map(after.map((row) => [row.id, row.merchantKey]));
  const alive = new Set(keyNow.values());
  const merchants = groupBy(before, ({ merchantKey }) => merchantKey);
  merchants.delete('');
  const ranked = [...merchants].sort(
    ([a, ofA], [b, ofB]) =>
      Number(pointedAt.has(b)) - Number(pointedAt.has(a)) ||
      ofB.length - ofA.length,
  );
  const firstKeys = new Map<string, string>();
  for (const [key, rows] of ranked) {
    const heir = alive.has(key) ? key : commonestKey(rows, keyNow);
    if (heir && !firstKeys.has(heir)) firstKeys.set(heir, key);
    else if (pointedAt.has(key)) {
      for (const row of rows) firstKeys.set(quoted(row.description), key);
    }
  }
  return new Map([...firstKeys].filter(([heir, key]) => heir !== key));
}

export function firstKeyOf(
  key: string,
  description: string,
  firstKeys: ReadonlyMap<string, string>,
): string {
  if (firstKeys.size === 0) return key;
  return firstKeys.get(quoted(description)) ?? firstKeys.get(key) ?? key;
}

// No key holds a quotation mark.
function quoted(description: string): string {
  return `"${description}`;
}

function commonestKey(
  rows: readonly LedgerRow[],
  keyNow: ReadonlyMap<string, string>,
): string | undefined {
  const groups = [...groupBy(rows, ({ id }) => keyNow.get(id))];
  return groups.sort(([, a], [, b]) => b.length - a.length)[0]?.[0];
}
