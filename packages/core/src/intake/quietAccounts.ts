import { daysBetween, type DayRange } from '../calendar';
import { countThrough, groupBy } from '../ledger';
import type { Delivery } from './facts';
import type { LedgerRow } from './ledger';

const UPLOADS_TO_RECALL = 6;
/** After this long, the member may just as well have stopped exporting the account. */
const LONGEST_QUIET_DAYS = 62;

/**
 * An export of several accounts leaves out one that had no rows. Gives, for each account,
 * the periods of the exports that usually hold it and did not.
 */
export function quietPeriods(
  deliveries: readonly Delivery[],
  held: ReadonlyMap<string, readonly LedgerRow[]>,
): Map<string, DayRange[]> {
  const periods = new Map<string, DayRange[]>();
  const files = deliveries.filter(({ layout }) => layout !== '');
  for (const alike of groupBy(files, ({ layout }) => layout).values()) {
    const earlier: Set<string>[] = [];
    for (const upload of groupBy(alike, ({ uploadId }) => uploadId).values()) {
      const present = new Set(upload.map(({ accountId }) => accountId));
      const covered = upload.flatMap((one) => one.covered);
      const quiet = usualCompany(present, earlier).filter((id) =>
        wasUsedLately(held.get(id) ?? [], covered),
      );
      for (const id of quiet) {
        periods.set(id, [...(periods.get(id) ?? []), ...covered]);
      }
      earlier.push(new Set([...present, ...quiet]));
    }
  }
  return periods;
}

/** The absent accounts that most of the recent exports with these accounts held too. */
function usualCompany(
  present: ReadonlySet<string>,
  earlier: readonly Set<string>[],
): string[] {
  const related = earlier
    .filter((ids) => [...present].some((id) => ids.has(id)))
    .slice(-UPLOADS_TO_RECALL);
  // A file of one account may be an export of just that one, unless exporting all is a habit.
  const needed = Math.max(present.size > 1 ? 1 : 2, (related.length + 1) / 2);
  const absent = related.flatMap((ids) =>
    [...ids].filter((id) => !present.has(id)),
  );
  return [...groupBy(absent, (id) => id)]
    .filter(([, times]) => times.length >= needed)
    .map(([id]) => id);
}

function wasUsedLately(
  rows: readonly LedgerRow[],
  covered: readonly DayRange[],
): boolean {
  const { from } = covered[0] as DayRange;
  const { to } = covered.at(-1) as DayRange;
  const last = rows[countThrough(rows, from) - 1];
  return last !== undefined && daysBetween(last.date, to) <= LONGEST_QUIET_DAYS;
}
