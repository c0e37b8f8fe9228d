import {
  addDays,
  coversDay,
  laterDay,
  overlapOf,
  type Day,
  type DayRange,
} from '../calendar';
import { coveredThrough, type Account } from '../ledger';
import { matchIdentical, matchReworded } from './duplicates';
import {
  hasLapsed,
  isWithdrawn,
  matchHolds,
  matchRevised,
  matchUnmarked,
  POSTS_WITHIN_DAYS,
  settleHold,
} from './holds';
import { bankDate, type LedgerRow } from './ledger';
import { Matching } from './matching';
import { coverageOf, isFarAhead, spanOf } from './period';

export interface Arrival {
  uploadId: string;
  /** The days that it lists in full. Never empty. */
  covered: readonly DayRange[];
  rows: readonly LedgerRow[];
  /** For each posted row that says so, the bank's id of the hold that it settles. */
  settledIds: ReadonlyMap<LedgerRow, string>;
}

export interface Merged {
  kept: LedgerRow[];
  added: LedgerRow[];
  /** Pending rows that have now posted. */
  posted: number;
}

/** Joins one delivery to the rows that its account already holds. */
export function mergeRows(
  account: Account,
  known: readonly LedgerRow[],
  { uploadId, covered, rows, settledIds }: Arrival,
): Merged {
  const days = rows.map((row) => row.date);
  const whole = spanOf(
    covered.flatMap(({ from, to }) => [from, to]),
  ) as DayRange;
  // A row with a stray date says nothing about which holds are still open.
  const span =
    spanOf(days.filter((day) => !isFarAhead(day, whole.to))) ?? whole;
  const knownThrough = coveredThrough(account) ?? whole.to;
  const lastKnown = known
    .map(bankDate)
    .filter((day) => !isFarAhead(day, knownThrough))
    .reduce(laterDay, '');
  for (const row of rows) if (row.pending) row.listedThrough = span.to;

  const matching = new Matching(
    withinReach(known, spanOf(days) ?? whole),
    rows,
  );
  matchIdentical(matching);
  matchReworded(matching, {
    known: overlapOf(account.coverage, [{ from: '', to: lastKnown }]),
    arriving: overlapOf(covered, [span]),
  });
  matchHolds(matching, settledIds);
  matchRevised(matching);
  const unmarked = matchUnmarked(matching);

  const coverage = coverageOf([...account.coverage, ...covered]);
  const lastRow = laterDay(lastKnown, span.to);
  const isGone = (hold: LedgerRow): boolean =>
    isWithdrawn(hold, covered, span.to) ||
    hasLapsed(hold, coverage, lastRow) ||
    // A feed's newest answer is the truth, even when it has no newer rows.
    (hold.uploads.includes(uploadId) && coversDay(covered, hold.date));
  const isStale = (hold: LedgerRow): boolean =>
    isWithdrawn(hold, account.coverage, lastKnown) ||
    hasLapsed(hold, coverage, lastRow);

  const kept: LedgerRow[] = [];
  let posted = 0;
  for (const row of known) {
    const twin = matching.pairs.get(row);
    if (twin) kept.push(seenAgain(row, twin, uploadId, span.to, unmarked));
    else if (!row.pending || !isGone(row)) kept.push(row);
    if (twin && row.pending && !twin.pending) posted++;
  }
  const added = matching.arriving.filter(
    (row) => !row.pending || !isStale(row),
  );
  return { kept, added, posted };
}

// A day's feed must not cost a search of every year before it.
function withinReach(known: readonly LedgerRow[], span: DayRange): LedgerRow[] {
  const from = addDays(span.from, -POSTS_WITHIN_DAYS);
  const to = addDays(span.to, POSTS_WITHIN_DAYS);
  return known.filter(
    (row) => row.pending || (bankDate(row) >= from && row.date <= to),
  );
}

function seenAgain(
  row: LedgerRow,
  twin: LedgerRow,
  uploadId: string,
  lastRow: Day,
  unmarked: ReadonlySet<LedgerRow>,
): LedgerRow {
  if (unmarked.has(row) || isHoldOf(row, twin))
    return settleHold(row, twin, row);
  if (unmarked.has(twin) || isHoldOf(twin, row)) {
    if (!row.hold) return settleHold(twin, row, row);
    const hold = withUpload(row.hold, uploadId);
    return hold === row.hold ? row : { ...row, hold };
  }
  const listed = row.listedThrough !== undefined && row.listedThrough < lastRow;
  return withUpload(
    listed ? { ...row, listedThrough: lastRow } : row,
    uploadId,
  );
}

// Of two posted versions, the smaller is the one from before the tip.
function isHoldOf(row: LedgerRow, other: LedgerRow): boolean {
  return (
    !other.pending &&
    (row.pending || Math.abs(row.amount) < Math.abs(other.amount))
  );
}

function withUpload<Item extends { uploads: readonly string[] }>(
  item: Item,
  uploadId: string,
): Item {
  return item.uploads.includes(uploadId)
    ? item
    : { ...item, uploads: [...item.uploads, uploadId] };
}
