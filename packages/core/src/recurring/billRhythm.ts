import { daysBetween, type Day } from '../calendar';
import { categoryIs, categoryOf, type Transaction } from '../ledger';
import { cadenceOf, MONTHLY, SLACK_DAYS, type Cadence } from './cadence';
import { haveOnePrice } from './charges';
import { MIN_CADENCE_DAYS } from './runs';

const MIN_GAP_DAYS = 24;
const MAX_GAP_DAYS = 38;
/** Leaves room for interest and exchange rates. */
const SAME_PRICE_SHARE = 0.02;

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
  // A shop or a cash machine can fall a month apart twice, but seldom at the same price.
  const isBiller = isConfirmed || hasBillCategory(newest);
  const holdsPrice = isBiller
    ? haveOnePrice([newest, middle])
    : isSamePrice(newest, middle);
  const last = daysBetween(middle.date, newest.date);
  if (!oldest) return isMonth(last) && holdsPrice ? MONTHLY : null;

  const before = daysBetween(oldest.date, middle.date);
  if (isMonth(last) && isMonth(before)) {
    const isBill = isBiller || holdsPrice || isSamePrice(middle, oldest);
    return isBill ? MONTHLY : null;
  }
  if (!holdsPrice || Math.abs(last - before) > 2 * SLACK_DAYS) return null;
  const cadence = cadenceOf(latest, (last + before) / 2);
  const counts = isConfirmed
    ? cadence.days >= MIN_CADENCE_DAYS
    : cadence.months > 0;
  return counts ? cadence : null;
}

export function hasBillCategory(row: Transaction): boolean {
  return categoryIs(categoryOf(row), 'bill');
}

function isSamePrice(a: Transaction, b: Transaction): boolean {
  return Math.abs(a.amount - b.amount) <= SAME_PRICE_SHARE * b.amount;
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
