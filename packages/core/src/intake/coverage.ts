import {
  addDays,
  daysCovered,
  joinRanges,
  lengthOf,
  type DayRange,
} from '../calendar';
import { countThrough, holesIn, within } from '../ledger';
import { total } from '../money';
import { POSTS_WITHIN_DAYS } from './holds';
import { bankDate, type LedgerRow } from './ledger';
import { isOrdinarySilence, RHYTHM_DAYS } from './runs';
import type { SourceAccount } from './source';

export type Balance = NonNullable<SourceAccount['balance']>;

const LONG_WEEKEND_DAYS = 4;

/**
 * An account's coverage: the `periods` of its statements, and the days between them on which
 * the evidence says that nothing happened. `rows` and `balances` are oldest first.
 */
export function coverageOf(
  periods: readonly DayRange[],
  rows: readonly LedgerRow[],
  balances: readonly Balance[],
): DayRange[] {
  const listed = joinRanges(periods);
  // A file starts and ends on a row, so its own days alone make the account look busier than it is.
  const observed = joinRanges(listed, LONG_WEEKEND_DAYS);
  const empty = holesIn(listed).filter(
    (hole) =>
      isOrdinary(hole, observed, rows) || balancesChain(hole, balances, rows),
  );
  return joinRanges([...listed, ...empty]);
}

function isOrdinary(
  hole: DayRange,
  observed: readonly DayRange[],
  rows: readonly LedgerRow[],
): boolean {
  const around = {
    from: addDays(hole.from, -RHYTHM_DAYS),
    to: addDays(hole.to, RHYTHM_DAYS),
  };
  const busyDays = new Set(within(rows, around).map(({ date }) => date));
  return isOrdinarySilence(lengthOf(hole), {
    busyDays: busyDays.size,
    days: daysCovered(observed, around) - daysCovered(observed, hole),
  });
}

/** True when the known rows lead from a balance before the hole to one after it. */
function balancesChain(
  hole: DayRange,
  balances: readonly Balance[],
  rows: readonly LedgerRow[],
): boolean {
  const before = balances[countThrough(balances, addDays(hole.from, -1)) - 1];
  const after = balances[countThrough(balances, hole.to)];
  if (!before || !after) return false;
  const between = within(rows, {
    from: addDays(before.date, -POSTS_WITHIN_DAYS),
    to: after.date,
  }).filter(
    (row) =>
      !row.pending &&
      bankDate(row) > before.date &&
      bankDate(row) <= after.date,
  );
  return before.amount - total(between) === after.amount;
}
