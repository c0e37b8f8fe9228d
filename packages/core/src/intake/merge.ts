import {
  addDays,
  coversDay,
  joinRanges,
  laterDay,
  overlapOf,
  type Day,
  type DayRange,
} from '../calendar';
import { byDate } from '../ledger';
import { withoutCorrected } from './corrections';
import { matchAtSeam, matchIdentical, matchReworded } from './duplicates';
import type { BankRow, Delivery } from './facts';
import {
  hasLapsed,
  isWithdrawn,
  matchHolds,
  matchRevised,
  matchUnmarked,
  POSTS_WITHIN_DAYS,
  settleHold,
  withoutPostedHolds,
} from './holds';
import { bankDate, type LedgerRow } from './ledger';
import { Matching } from './matching';
import { isFarAhead, spanOf } from './period';

export interface Arrival {
  delivery: Delivery;
  bankRows: readonly BankRow[];
  /** One for each of `bankRows`. */
  rows: readonly LedgerRow[];
}

export interface Merged {
  /** Oldest first. */
  rows: LedgerRow[];
  added: LedgerRow[];
  /** From each known row to the arriving row that is the same transaction. */
  pairs: ReadonlyMap<LedgerRow, LedgerRow>;
}

/** Joins one delivery to the rows that its account holds from the `earlier` ones. */
export function mergeRows(
  held: readonly LedgerRow[],
  earlier: readonly Delivery[],
  arrival: Arrival,
): Merged {
  const { delivery, rows } = arrival;
  const { covered, uploadId } = delivery;
  const known = withoutCorrected(held, [delivery]);
  const days = rows.map((row) => row.date);
  const whole = spanOf(
    covered.flatMap(({ from, to }) => [from, to]),
  ) as DayRange;
  // A row with a stray date says nothing about which holds are still open.
  const span =
    spanOf(days.filter((day) => !isFarAhead(day, whole.to))) ?? whole;
  for (const row of rows) if (row.pending) row.listedThrough = span.to;
  if (delivery.isMerged) return mergeById(known, arrival, span.to);

  // A hold's fate shows although a few days between two statements are missing.
  const listed = joinRanges(
    earlier.flatMap((one) => one.covered),
    POSTS_WITHIN_DAYS,
  );
  const knownThrough = listed.at(-1)?.to ?? whole.to;
  const lastKnown = known
    .map(bankDate)
    .filter((day) => !isFarAhead(day, knownThrough))
    .reduce(laterDay, '');
  const settledIds = byRow(arrival, 'settlesBankId');
  const uploads = new Map(earlier.map((one) => [one.uploadId, one]));
  const sourceOf = (row: LedgerRow): Delivery =>
    uploads.get(row.uploadId) as Delivery;

  const matching = new Matching(
    withinReach(known, spanOf(days) ?? whole),
    withoutPostedHolds(withoutCorrected(rows, earlier), settledIds),
  );
  matchIdentical(matching);
  matchReworded(matching, {
    known: overlapOf(listed, [{ from: '', to: lastKnown }]),
    arriving: overlapOf(covered, [span]),
  });
  matchHolds(matching, settledIds);
  matchRevised(matching);
  const unmarked = matchUnmarked(matching, (row) => sourceOf(row).covered);
  matchAtSeam(
    matching,
    [known, rows],
    (row) => sourceOf(row).layout !== delivery.layout,
  );

  const coverage = joinRanges([...listed, ...covered], POSTS_WITHIN_DAYS);
  const lastRow = laterDay(lastKnown, span.to);
  const isGone = (hold: LedgerRow): boolean =>
    isWithdrawn(hold, covered, span.to) ||
    hasLapsed(hold, coverage, lastRow) ||
    // A feed's newest answer is the truth, even when it has no newer rows.
    (hold.uploadId === uploadId && coversDay(covered, hold.date));
  const isStale = (hold: LedgerRow): boolean =>
    isWithdrawn(hold, listed, lastKnown) || hasLapsed(hold, coverage, lastRow);

  const { pairs } = matching;
  const kept: LedgerRow[] = [];
  for (const row of known) {
    const twin = pairs.get(row);
    if (twin) kept.push(seenAgain(row, twin, span.to, unmarked));
    else if (!row.pending || !isGone(row)) kept.push(row);
  }
  const added = matching.arriving.filter(
    (row) => !row.pending || !isStale(row),
  );
  return joined(kept, added, pairs, arrival);
}

function mergeById(
  known: readonly LedgerRow[],
  arrival: Arrival,
  lastRow: Day,
): Merged {
  const ids = byRow(arrival, 'knownAs');
  const matching = new Matching(known, arrival.rows);
  matching.apply({ keyOf: (row) => ids.get(row) ?? row.id });
  const kept = known.map((row) => {
    const twin = matching.pairs.get(row);
    return twin ? seenAgain(row, twin, lastRow) : row;
  });
  return joined(kept, [...matching.arriving], matching.pairs, arrival);
}

function joined(
  kept: LedgerRow[],
  added: LedgerRow[],
  pairs: Merged['pairs'],
  arrival: Arrival,
): Merged {
  const knownIds = byRow(arrival, 'knownAs');
  if (knownIds.size > 0) {
    const taken = new Set(kept.map(({ id }) => id));
    for (const row of added) {
      const id = knownIds.get(row);
      if (id && !taken.has(id)) taken.add((row.id = id));
    }
  }
  return { rows: kept.concat(added).sort(byDate), added, pairs };
}

function byRow(
  { bankRows, rows }: Arrival,
  field: 'knownAs' | 'settlesBankId',
): Map<LedgerRow, string> {
  const values = new Map<LedgerRow, string>();
  rows.forEach((row, place) => {
    const value = bankRows[place]?.[field];
    if (value) values.set(row, value);
  });
  return values;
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
  lastRow: Day,
  unmarked?: ReadonlySet<LedgerRow>,
): LedgerRow {
  if (unmarked?.has(row) || isHoldOf(row, twin)) {
    return settleHold(row, twin, row);
  }
  if (unmarked?.has(twin) || isHoldOf(twin, row)) {
    return row.hold ? row : settleHold(twin, row, row);
  }
  const isListedLater =
    row.listedThrough !== undefined && row.listedThrough < lastRow;
  return isListedLater ? { ...row, listedThrough: lastRow } : row;
}

// Of two posted versions, the smaller is the one from before the tip.
function isHoldOf(row: LedgerRow, other: LedgerRow): boolean {
  return (
    !other.pending &&
    (row.pending || Math.abs(row.amount) < Math.abs(other.amount))
  );
}
