import { addDays } from '../calendar';
import { categoryOf, within, type History } from '../ledger';
import { latestOf } from './charges';
import type { Series } from './series';

/** A newcomer costing less than this share of the old price is no replacement. */
const REPLACEMENT_SHARE = 0.5;

/**
 * True when a lapsed series' money went on being spent: before it lapsed, the same merchant
 * charged a new price, or a merchant not seen while it ran appeared in its category.
 */
export function wasReplaced(series: Series, history: History): boolean {
  if (series.lapsedOn === null) return false;
  const last = latestOf(series.charges).date;
  const whileRunning = within(history.spending, {
    from: addDays(last, -2 * series.cadence.days),
    to: addDays(last, -1),
  });
  const known = new Set(whileRunning.map((row) => row.merchantKey));
  const since = { from: addDays(last, 1), to: series.lapsedOn };
  return within(history.spending, since).some((row) => {
    if (row.amount < series.amount * REPLACEMENT_SHARE) return false;
    if (row.merchantKey !== series.merchantKey) {
      return categoryOf(row) === series.category && !known.has(row.merchantKey);
    }
    return !whileRunning.some(
      (earlier) =>
        earlier.merchantKey === row.merchantKey &&
        earlier.amount === row.amount &&
        !series.charges.includes(earlier),
    );
  });
}
