import { daysBetween, type Day } from '../calendar';
import { categoryOf, type Category, type Transaction } from '../ledger';
import { MONTHLY, SLACK_DAYS, snapCadence, type Cadence } from './cadence';
import { haveOnePrice } from './charges';
import { MIN_CADENCE_DAYS } from './runs';

const MIN_GAP_DAYS = 24;
const MAX_GAP_DAYS = 38;
const BILL_CATEGORIES: readonly Category[] = [
  'housing',
  'utilities',
  'insurance',
  'childcare',
  'debt',
  'subscriptions',
];

export interface RhythmContext {
  /** The first day of the member's history. */
  start: Day;
  isConfirmed: boolean;
}

/**
 * How often up to three `latest` charges come, if they are a bill. Looser than a series, since a forecast must
 * expect the power bill too. Weekly charges are left to habit unless the member confirms them.
 */
export function billCadence(
  latest: readonly Transaction[],
  { start, isConfirmed }: RhythmContext,
): Cadence | null {
  const [newest, middle, oldest] = [...latest].reverse();
  if (!newest) return null;
  if (!middle) return isFirstBill(newest, start) ? MONTHLY : null;
  const last = daysBetween(middle.date, newest.date);
  if (!oldest) return isMonth(last) && haveOnePrice(latest) ? MONTHLY : null;
  const before = daysBetween(oldest.date, middle.date);
  if (isMonth(last) && isMonth(before)) {
    // A shop or a cash machine can fall a month apart twice, but seldom at one price.
    const isBill =
      hasBillCategory(newest) ||
      haveOnePrice([newest, middle]) ||
      haveOnePrice([middle, oldest]);
    return isBill ? MONTHLY : null;
  }
  if (Math.abs(last - before) > 2 * SLACK_DAYS) return null;
  const cadence = snapCadence((last + before) / 2);
  const counts =
    cadence.months > 0 || (isConfirmed && cadence.days >= MIN_CADENCE_DAYS);
  return counts && haveOnePrice([newest, middle]) ? cadence : null;
}

export function hasBillCategory(row: Transaction): boolean {
  return BILL_CATEGORIES.includes(categoryOf(row));
}

function isMonth(gap: number): boolean {
  return gap >= MIN_GAP_DAYS && gap <= MAX_GAP_DAYS;
}

// A history's first rent has had no chance to repeat, so its category has to speak for it.
function isFirstBill(charge: Transaction, start: Day): boolean {
  return (
    daysBetween(start, charge.date) <= MAX_GAP_DAYS && hasBillCategory(charge)
  );
}
