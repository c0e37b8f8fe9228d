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

/** How many of the latest charges `billCadence` reads. */
export const RHYTHM_CHARGES = 4;

export interface RhythmContext {
  /** The first day of the member's history. */
  start: Day;
  isConfirmed: boolean;
}

/**
 * How often `latest` come, if they are a bill. Looser than a series, since a forecast must
 * expect the power bill too. Weekly charges are left to habit unless the member confirms them.
 */
export function billCadence(
  latest: readonly Transaction[],
  { start, isConfirmed }: RhythmContext,
): Cadence | null {
  const gapAgo = (ago: number): number | null => {
    const from = latest[latest.length - ago - 2];
    const to = latest[latest.length - ago - 1];
    return from && to ? daysBetween(from.date, to.date) : null;
  };
  const last = gapAgo(0);
  const before = gapAgo(1);
  if (last === null) return isFirstBill(latest[0], start) ? MONTHLY : null;
  if (before === null) {
    return isMonth(last) && haveOnePrice(latest) ? MONTHLY : null;
  }
  if (isMonth(last) && isMonth(before)) {
    // A shop visited at will can fall a month apart twice, but not at one price.
    const wasBusier = (gapAgo(2) ?? Infinity) < MIN_GAP_DAYS;
    return !wasBusier || haveOnePrice(latest.slice(-2)) ? MONTHLY : null;
  }
  if (Math.abs(last - before) > 2 * SLACK_DAYS) return null;
  const cadence = snapCadence((last + before) / 2);
  const counts =
    cadence.months > 0 || (isConfirmed && cadence.days >= MIN_CADENCE_DAYS);
  return counts && haveOnePrice(latest.slice(-2)) ? cadence : null;
}

export function hasBillCategory(row: Transaction): boolean {
  return BILL_CATEGORIES.includes(categoryOf(row));
}

function isMonth(gap: number): boolean {
  return gap >= MIN_GAP_DAYS && gap <= MAX_GAP_DAYS;
}

// A history's first rent has had no chance to repeat, so its category has to speak for it.
function isFirstBill(charge: Transaction | undefined, start: Day): boolean {
  return (
    charge !== undefined &&
    daysBetween(start, charge.date) <= MAX_GAP_DAYS &&
    hasBillCategory(charge)
  );
}
