import {
  addDays,
  earlierDay,
  type Day,
  type DayRange,
} from '@finance-habit/core/calendar';
import type { Ledger } from '@finance-habit/core/intake';
import { coveredFrom, type Account } from '@finance-habit/core/ledger';

type MaybeDay = Day | null | undefined;

/** The earliest day whose rows or coverage differ, or null when none does. */
export function firstChangedDay(before: Ledger, after: Ledger): Day | null {
  if (before === after) return null;
  const ids = new Set([...before.accounts, ...after.accounts].map((a) => a.id));
  const find = ({ accounts }: Ledger, id: string): Account | undefined =>
    accounts.find((account) => account.id === id);
  return earliest([
    firstChangedRow(before, after),
    ...[...ids].map((id) => accountChange(find(before, id), find(after, id))),
  ]);
}

export function firstDayOf(ledger: Ledger): Day | null {
  return earliest([ledger.rows[0]?.date, ...ledger.accounts.map(coveredFrom)]);
}

function earliest(days: MaybeDay[]): Day | null {
  const known = days.filter((day) => typeof day === 'string');
  return known.length > 0 ? known.reduce(earlierDay) : null;
}

function firstChangedRow(before: Ledger, after: Ledger): MaybeDay {
  const length = Math.max(before.rows.length, after.rows.length);
  let index = 0;
  while (index < length && before.rows[index] === after.rows[index]) index++;
  return earliest([before.rows[index]?.date, after.rows[index]?.date]);
}

function accountChange(before?: Account, after?: Account): MaybeDay {
  const isSameKind =
    before &&
    after &&
    before.type === after.type &&
    before.closed === after.closed &&
    before.newlyOpened === after.newlyOpened;
  if (isSameKind) return coverageChange(before.coverage, after.coverage);
  return earliest([before?.coverage[0]?.from, after?.coverage[0]?.from]);
}

function coverageChange(before: DayRange[], after: DayRange[]): MaybeDay {
  for (let index = 0; index < Math.max(before.length, after.length); index++) {
    const [was, is] = [before[index], after[index]];
    if (!was || !is || was.from !== is.from) {
      return earliest([was?.from, is?.from]);
    }
    if (was.to !== is.to) return addDays(earlierDay(was.to, is.to), 1);
  }
  return null;
}
