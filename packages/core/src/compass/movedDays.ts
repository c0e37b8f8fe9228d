import {
  addMonths,
  earlierDay,
  laterDay,
  monthOf,
  monthRange,
  type Day,
  type DayRange,
} from '../calendar';
import { isSpending, type History, type Transaction } from '../ledger';
import {
  billsOf,
  hasBillCategory,
  isPayAsYouGo,
  type BillChoices,
} from '../recurring';
import { HABIT_MONTHS } from './remainder';

/** True when two rows differ in nothing that a snapshot reads, as after much recategorising. */
export function readsAlike(a: Transaction, b: Transaction): boolean {
  return (
    a.merchantKey === b.merchantKey &&
    a.pending === b.pending &&
    hasBillCategory(a) === hasBillCategory(b) &&
    isPayAsYouGo(a) === isPayAsYouGo(b) &&
    sumsAlike(a, b)
  );
}

export interface Edit {
  before: History;
  after: History;
  /** Each edited row as it was, and then as it is. The accounts must be as they were. */
  changed: readonly Transaction[];
}

/** The days through `last` whose snapshots an edit may have moved, or null when there are none. */
export function movedDays(
  { before, after, changed }: Edit,
  choices: BillChoices,
  last: Day,
): DayRange | null {
  const dates = changed.map(({ date }) => date);
  const from = dates.reduce(earlierDay, last);
  if (!dates.includes(from)) return null;
  if (billsPrint(before, choices) !== billsPrint(after, choices)) {
    return { from, to: last };
  }
  const movesNoSum = changed.every((row, index) =>
    sumsAlike(row, changed[index - (index % 2)] as Transaction),
  );
  if (movesNoSum) return null;
  const month = monthOf(dates.reduce(laterDay));
  const { to } = monthRange(addMonths(month, HABIT_MONTHS + 1));
  // The year before a gap is read however old it is.
  const precedesGap = after.accounts.some(({ coverage }) =>
    coverage.some((range) => from <= range.to && range.to < to),
  );
  return { from, to: precedesGap ? last : earlierDay(to, last) };
}

function sumsAlike(a: Transaction, b: Transaction): boolean {
  return (
    a.date === b.date &&
    a.amount === b.amount &&
    a.currency === b.currency &&
    a.accountId === b.accountId &&
    isSpending(a) === isSpending(b)
  );
}

/** All that snapshots read of the bills. */
function billsPrint(history: History, choices: BillChoices): string {
  return billsOf(history, choices)
    .map(({ charges, terms, until }) =>
      [
        until,
        charges.map(({ id }) => id),
        terms.map(({ date, amount }) => date + amount),
      ].join(),
    )
    .sort()
    .join();
}
