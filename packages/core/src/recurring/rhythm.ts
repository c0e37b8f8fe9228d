import { daysBetween, type Day } from '../calendar';
import { median } from '../money';
import { cadenceOf, MONTHLY, SLACK_DAYS, type Cadence } from './cadence';

export const MIN_PAYMENTS = 3;
const MIN_INTERVAL_DAYS = 6;
const JUDGED_GAPS = 5;
const MOST_SLACK_DAYS = 14;

interface Dated {
  date: Day;
}

/**
 * The one definition of "regular", for bills, pay and savings alike: how often `payments` come, or null.
 * They are oldest first, and at least three. Most of the latest gaps must keep one interval, so pay that
 * comes early for a holiday changes nothing.
 */
export function rhythmOf(payments: readonly Dated[]): Cadence | null {
  const latest = payments.slice(-JUDGED_GAPS - 1);
  const gaps = latest.slice(1).map((_, index) => gapBefore(latest, index + 1));
  if (gaps.length < MIN_PAYMENTS - 1) return null;
  const judged = [gaps, gaps.slice(1 - MIN_PAYMENTS)].find(keepInterval);
  if (!judged) return null;
  const interval = median(judged);
  const isEven = Math.max(...judged) - Math.min(...judged) <= 1;
  // Four weeks only counts when it is exact: February makes a monthly bill look much the same.
  return isAboutAMonth(interval) && !isEven
    ? MONTHLY
    : cadenceOf(payments, interval);
}

/** The stricter test of a series: the latest three came within three days of one interval. */
export function isPunctual(payments: readonly Dated[]): boolean {
  const count = payments.length;
  if (count < MIN_PAYMENTS) return false;
  const [a, b] = [
    gapBefore(payments, count - 2),
    gapBefore(payments, count - 1),
  ];
  return a + b >= 2 * MIN_INTERVAL_DAYS && Math.abs(a - b) <= 2 * SLACK_DAYS;
}

/** How many days a regular payment may fall from its date: 3 in a week, 5 in a fortnight, 7 in a month. */
export function slackOf(intervalDays: number): number {
  return Math.min(MOST_SLACK_DAYS, Math.floor(Math.sqrt(2 * intervalDays)));
}

export function isAboutAMonth(days: number): boolean {
  return Math.abs(days - 31) <= slackOf(MONTHLY.days);
}

function gapBefore(payments: readonly Dated[], index: number): number {
  return daysBetween(
    (payments[index - 1] as Dated).date,
    (payments[index] as Dated).date,
  );
}

function keepInterval(gaps: readonly number[]): boolean {
  const interval = median(gaps);
  if (interval < MIN_INTERVAL_DAYS) return false;
  const slack = slackOf(interval);
  const offs = gaps.map((gap) => gap - interval);
  const isKept = (off: number): boolean => Math.abs(off) <= slack;
  // One early payment makes a short gap and then a long one, which together keep the rhythm.
  const kept = offs.filter(
    (off, index) => isKept(off) || isKept(off + (offs[index - 1] ?? 0)),
  );
  return (
    offs.some(isKept) &&
    2 * kept.length > gaps.length &&
    isKept((offs.at(-1) as number) / 2)
  );
}
