import {
  addDays,
  covers,
  coversDay,
  daysBetween,
  eachDay,
  laterDay,
  trailingDays,
  type Day,
  type DayRange,
} from '../calendar';
import { groupBy } from '../ledger';
import { choicesOf } from './choices';
import { MAX_POSTING_DELAY_DAYS, readAlike } from './duplicates';
import { bankDate, type LedgerRow } from './ledger';
import { Matching } from './matching';

export const POSTS_WITHIN_DAYS = 7;
const MAX_TIP_PERCENT = 30;
const AGREEMENT_DAYS = 14;

const isPending = (row: LedgerRow): boolean => row.pending;
/** Some banks number each file's rows from 1. */
const ROW_NUMBER = /^0*\d{0,3}$/;
const neverHeld = (row: LedgerRow): boolean => !row.pending && !row.hold;

/** How a hold may post, and on how many days. Equal amounts go first, so that a tip never claims another visit's charge. */
const POSTINGS: {
  attempts: number;
  isPostingOf: (row: LedgerRow, hold: LedgerRow) => boolean;
}[] = [
  {
    attempts: POSTS_WITHIN_DAYS + 1,
    isPostingOf: (row, hold) => settles(row, hold, 0),
  },
  {
    attempts: POSTS_WITHIN_DAYS + 1,
    isPostingOf: (row, hold) => settles(row, hold, MAX_TIP_PERCENT),
  },
  // A pump or a hotel holds more than it takes.
  { attempts: 1, isPostingOf: (row, hold) => settles(hold, row, Infinity) },
];

/** Pairs pending rows with their posted versions, whichever of the two arrived first. */
export function matchHolds(
  matching: Matching,
  settledIds: ReadonlyMap<LedgerRow, string>,
): void {
  const settling = { known: isPending, arriving: neverHeld };
  matching.apply({
    known: (row) => row.pending && row.bankId !== undefined,
    arriving: (row) => settledIds.has(row),
    keyOf: (row) => row.bankId ?? '',
    lookUp: (row) => settledIds.get(row) ?? '',
  });
  matching.apply({
    ...settling,
    keyOf: (row) => row.bankId ?? '',
    accepts: (hold, row) =>
      hold.bankId !== undefined &&
      readAlike(hold, row) &&
      row.date >= hold.date &&
      row.date <= addDays(hold.date, POSTS_WITHIN_DAYS),
  });
  const byDay = { keyOf: (row: LedgerRow) => row.date };
  for (const { attempts, isPostingOf } of POSTINGS) {
    matching.apply({
      ...byDay,
      attempts,
      known: isPending,
      arriving: (row) => !row.pending && !settledIds.has(row),
      lookUp: (row, days) => addDays(row.date, -days),
      accepts: (hold, row) => isPostingOf(row, hold),
    });
    matching.apply({
      ...byDay,
      attempts,
      known: neverHeld,
      arriving: isPending,
      lookUp: (hold, days) => addDays(hold.date, days),
      accepts: isPostingOf,
    });
  }
}

/** Some banks go on listing a hold after its posted row. A feed says which row settles which, so it needs no guess. */
export function withoutPostedHolds(
  rows: readonly LedgerRow[],
  settledIds: ReadonlyMap<LedgerRow, string>,
): readonly LedgerRow[] {
  const holds = rows.filter(isPending);
  if (holds.length === 0) return rows;
  const matching = new Matching(
    holds,
    rows.filter((row) => !row.pending),
  );
  matchHolds(matching, settledIds);
  return rows.filter((row) => !matching.pairs.has(row));
}

/** A source with no pending mark lists a hold as posted, and later changes its day or adds the tip under the same id. */
export function matchRevised(matching: Matching): void {
  if (matching.known.length === 0 || matching.arriving.length === 0) return;
  const idOf = (row: LedgerRow): string => row.bankId ?? '';
  const sides = [
    [...matching.known, ...matching.pairs.keys()],
    [...matching.arriving, ...matching.pairs.values()],
  ].map((rows) => groupBy(rows, idOf));
  const hasOwnId = (row: LedgerRow): boolean =>
    !ROW_NUMBER.test(idOf(row)) &&
    sides.every((side) => side.get(idOf(row))?.length === 1);
  matching.apply({
    known: hasOwnId,
    arriving: hasOwnId,
    keyOf: idOf,
    accepts: (a, b) =>
      Math.abs(daysBetween(a.date, b.date)) <= MAX_POSTING_DELAY_DAYS &&
      (settles(a, b, MAX_TIP_PERCENT) || settles(b, a, MAX_TIP_PERCENT)),
  });
}

/**
 * A source with neither a pending mark nor ids lists a hold as posted, and in its next download
 * moves its day or adds the tip. Returns the holds: rows that one file lists and the other passes
 * over, although it agrees on a row from a week or more before and has the purchase soon after.
 */
export function matchUnmarked(
  matching: Matching,
  listedWith: (known: LedgerRow) => readonly DayRange[],
): Set<LedgerRow> {
  const holds = new Set<LedgerRow>();
  if (matching.known.length === 0 || matching.arriving.length === 0)
    return holds;
  const agreed = new Set([...matching.pairs.keys()].map(bankDate));
  // Card files are cut by posting date, so only a row that had surely posted shows that both files had begun.
  const bothHadBegun = (known: LedgerRow, hold: LedgerRow): boolean =>
    eachDay(
      trailingDays(addDays(hold.date, -POSTS_WITHIN_DAYS), AGREEMENT_DAYS),
    ).some((day) => agreed.has(day) && coversDay(listedWith(known), day));
  const replaces = (
    row: LedgerRow,
    hold: LedgerRow,
    known: LedgerRow,
  ): boolean => {
    const isSame =
      neverHeld(hold) &&
      !(row.bankId && hold.bankId) &&
      settles(row, hold, MAX_TIP_PERCENT) &&
      bothHadBegun(known, hold);
    if (isSame) holds.add(hold);
    return isSame;
  };
  for (const later of [1, -1]) {
    matching.apply({
      known: (row) => !row.pending,
      arriving: (row) => !row.pending,
      keyOf: bankDate,
      attempts: MAX_POSTING_DELAY_DAYS + 1,
      lookUp: (row, days) => addDays(row.date, -later * days),
      accepts: (known, row) =>
        later > 0 ? replaces(row, known, known) : replaces(known, row, known),
    });
  }
  return holds;
}

function settles(row: LedgerRow, hold: LedgerRow, tipPercent: number): boolean {
  const charged = row.amount * Math.sign(hold.amount);
  const held = Math.abs(hold.amount);
  return (
    charged >= held &&
    charged * 100 <= held * (100 + tipPercent) &&
    readAlike(row, hold)
  );
}

/** One row for both: the bank's facts from `posted`, the purchase date from `hold`, the id and edits from `kept`. */
export function settleHold(
  hold: LedgerRow,
  posted: LedgerRow,
  kept: LedgerRow,
): LedgerRow {
  const { amount, description } = hold;
  return {
    ...posted,
    id: kept.id,
    uploadId: kept.uploadId,
    ...choicesOf(kept),
    date: hold.date,
    ...(posted.date !== hold.date && { postedOn: posted.date }),
    hold: { amount, description },
  };
}

/** True when a source that covers the hold's day and has newer rows no longer lists it. */
export function isWithdrawn(
  hold: LedgerRow,
  covered: readonly DayRange[],
  lastRow: Day,
): boolean {
  return coversDay(covered, hold.date) && lastRow > listedThrough(hold);
}

/** True when the account is known past the last day on which the hold could have posted. */
export function hasLapsed(
  hold: LedgerRow,
  coverage: readonly DayRange[],
  lastRow: Day,
): boolean {
  const lastChance = addDays(hold.date, POSTS_WITHIN_DAYS);
  const to = addDays(laterDay(lastChance, listedThrough(hold)), 1);
  return lastRow >= to && covers(coverage, { from: hold.date, to });
}

function listedThrough(hold: LedgerRow): Day {
  return hold.listedThrough ?? hold.date;
}
