import {
  addMonths,
  earlierDay,
  laterDay,
  monthOf,
  monthRange,
  type Day,
  type DayRange,
} from '../calendar';
import {
  countThrough,
  isSpending,
  type History,
  type Transaction,
} from '../ledger';
import { hasBillCategory, type SeriesDecision } from '../recurring';
import { chargesByMerchant, latestOf } from '../recurring/charges';
import { MIN_CHARGES } from '../recurring/runs';
import { HABIT_MONTHS } from './remainder';

/** A yearly bill is still expected for some days after its month has ended. */
const REMEMBERED_MONTHS = HABIT_MONTHS + 1;

/** True when two rows differ in nothing that a snapshot reads, as after most recategorising. */
export function readsAlike(a: Transaction, b: Transaction): boolean {
  return (
    a.date === b.date &&
    a.amount === b.amount &&
    a.currency === b.currency &&
    a.accountId === b.accountId &&
    a.merchantKey === b.merchantKey &&
    a.pending === b.pending &&
    isSpending(a) === isSpending(b) &&
    hasBillCategory(a) === hasBillCategory(b)
  );
}

/**
 * The days through `last` whose snapshots an edit may have moved, or null when there are none.
 * `changed` holds its rows as they were and as they are. The accounts must be as they were.
 */
export function movedDays(
  history: History,
  changed: readonly Transaction[],
  decisions: readonly SeriesDecision[],
  last: Day,
): DayRange | null {
  const dates = changed.map(({ date }) => date);
  const from = dates.reduce(earlierDay, last);
  if (!dates.includes(from)) return null;
  const merchants = new Set(changed.map(({ merchantKey }) => merchantKey));
  const outlived = outlivedOn(history, merchants, dates.reduce(laterDay));
  const { to } = monthRange(addMonths(monthOf(outlived), REMEMBERED_MONTHS));
  // The history's start, a decision and the year before a gap are read however old they are.
  const isNeverForgotten =
    from <= (history.spending[0]?.date ?? from) ||
    decisions.some(({ merchantKey }) => merchants.has(merchantKey)) ||
    history.accounts.some(({ coverage }) =>
      coverage.some((range) => from <= range.to && range.to < to),
    );
  return { from, to: isNeverForgotten ? last : earlierDay(to, last) };
}

/** A bill is judged on its latest charges, so one of `day` counts until enough have followed it. */
function outlivedOn(
  { spending }: History,
  merchants: ReadonlySet<string>,
  day: Day,
): Day {
  return chargesByMerchant(spending)
    .filter((charges) => merchants.has(latestOf(charges).merchantKey))
    .map((charges) => {
      const later = charges.slice(countThrough(charges, day));
      const posted = later.filter(({ pending }) => !pending);
      return (posted[MIN_CHARGES - 1] ?? latestOf(charges)).date;
    })
    .reduce(laterDay, day);
}
