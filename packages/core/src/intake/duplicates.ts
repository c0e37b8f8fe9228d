import {
  addDays,
  coversDay,
  overlapOf,
  type Day,
  type DayRange,
} from '../calendar';
import { groupBy } from '../ledger';
import { wordsOf } from '../merchants';
import { bankDate, type LedgerRow } from './ledger';
import { Matching, nearestOffset } from './matching';

export const MAX_POSTING_DELAY_DAYS = 4;
const SHORTEST_TELLING_NAME = 4;
/** This many rows that agree show that two files are layouts of one account. */
const CONVINCING_ROWS = 3;
const CONVINCING_SHARE = 0.8;
const ROWS_TO_SHOW_REPEATS = 50;

/** The days on which each side lists its rows in full. */
export interface Listed {
  known: readonly DayRange[];
  arriving: readonly DayRange[];
}

const posted = (row: LedgerRow): boolean => !row.pending;
const dayAndAmount = (day: Day, row: LedgerRow): string =>
  `${day} ${row.amount}`;
const bankKey = (row: LedgerRow): string => dayAndAmount(bankDate(row), row);

const ON_A_NEARBY_DAY = {
  keyOf: bankKey,
  attempts: 2 * MAX_POSTING_DELAY_DAYS,
  lookUp: (row: LedgerRow, attempt: number): string =>
    dayAndAmount(addDays(row.date, nearestOffset(attempt + 1)), row),
};

/** The same day, amount and text. Each occurrence pairs once, so two identical coffees stay two. */
export function matchIdentical(matching: Matching): void {
  matching.apply({
    keyOf: (row) => `${bankKey(row)} ${row.pending} ${row.description}`,
  });
  matching.apply({
    known: (row) => row.hold !== undefined,
    arriving: (row) => row.pending,
    keyOf: ({ date, amount, description, hold }) =>
      `${date} ${hold?.amount ?? amount} ${hold?.description ?? description}`,
  });
}

/** The same transactions in another layout: CSV after OFX, a cut-off name, or our own export. */
export function matchReworded(matching: Matching, listed: Listed): void {
  const accepts = (known: LedgerRow, arriving: LedgerRow): boolean =>
    known.pending === arriving.pending && readAlike(known, arriving);
  const inBoth = overlapOf(listed.known, listed.arriving);
  matching.apply({ keyOf: bankKey, accepts });
  // Our export gives the purchase date, where the bank gave the posting date.
  matching.apply({
    known: (row) => row.postedOn !== undefined,
    keyOf: (row) => dayAndAmount(row.date, row),
    accepts,
  });
  const missing = (row: LedgerRow): boolean =>
    posted(row) && coversDay(inBoth, bankDate(row));
  // Once the layouts are seen to date rows differently, rows at the files' edges may have moved too.
  if (matchRedated(matching, missing) >= CONVINCING_ROWS) {
    matchRedated(matching, posted);
  }
  matchRenamed(matching, missing);
}

// One layout gives the purchase date and the other the posting date.
function matchRedated(
  matching: Matching,
  eligible: (row: LedgerRow) => boolean,
): number {
  return matching.apply({
    ...ON_A_NEARBY_DAY,
    known: eligible,
    arriving: eligible,
    accepts: (known, arriving) =>
      readAlike(known, arriving) &&
      (known.bankId && arriving.bankId
        ? known.bankId === arriving.bankId
        : known.bankId !== arriving.bankId ||
          known.description !== arriving.description),
  });
}

/**
 * Where files in two layouts barely overlap, no other rows show that they date purchases differently.
 * An amount that its merchant charges only once on each of the `sides` is then one purchase, and a daily fare is not.
 */
export function matchAtSeam(
  matching: Matching,
  sides: readonly (readonly LedgerRow[])[],
  isOtherLayout: (known: LedgerRow) => boolean,
): void {
  if (!matching.known.some(isOtherLayout)) return;
  const byAmount = sides.map((rows) => groupBy(rows, (row) => row.amount));
  const isUnrepeated = (row: LedgerRow): boolean =>
    byAmount.every((side) => {
      const equal = side.get(row.amount)?.slice(-ROWS_TO_SHOW_REPEATS) ?? [];
      return equal.filter((one) => readAlike(one, row)).length <= 1;
    });
  matching.apply({
    ...ON_A_NEARBY_DAY,
    known: (row) => posted(row) && isOtherLayout(row),
    arriving: posted,
    accepts: (known, arriving) =>
      readAlike(known, arriving) && isUnrepeated(known),
  });
}

// Unrelated texts are one transaction only when nearly all that the files disagree on lines up by day and amount.
function matchRenamed(
  matching: Matching,
  missing: (row: LedgerRow) => boolean,
): void {
  const rule = { known: missing, arriving: missing, keyOf: bankKey };
  const agreeing = new Matching(matching.known, matching.arriving).apply(rule);
  const disputed = matching.known.filter(missing).length;
  const convincing =
    agreeing + matching.pairs.size >= CONVINCING_ROWS &&
    agreeing >= disputed * CONVINCING_SHARE;
  if (convincing) matching.apply(rule);
}

/** True when both rows name one merchant, or one's text holds the other's name. */
export function readAlike(a: LedgerRow, b: LedgerRow): boolean {
  if (a.merchantKey === b.merchantKey) {
    return a.merchantKey !== '' || letters(a) === letters(b);
  }
  return mentions(a, b) || mentions(b, a);
}

function letters(row: LedgerRow): string {
  return wordsOf(row.description).join('');
}

function mentions(row: LedgerRow, other: LedgerRow): boolean {
  const name = other.merchantKey.replaceAll(' ', '');
  return name.length >= SHORTEST_TELLING_NAME && letters(row).includes(name);
}
