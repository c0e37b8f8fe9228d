import { monthOf, type Day } from '@finance-habit/core/calendar';
import type { Category } from '@finance-habit/core/ledger';

const BILL_MONTHS = 3;
const BILL_SHARE = 0.75;
const FOR_PURCHASES: readonly Category[] = [
  'shopping',
  'dining',
  'groceries',
  'travel',
  'housing',
  'transport',
  'people',
];
const FOR_BILLS: readonly Category[] = [
  'housing',
  'utilities',
  'insurance',
  'subscriptions',
  'debt',
  'people',
];

/** The one-tap choices for a merchant's rows. One that is paid about once a month is probably a bill. */
export function likelyCategories(
  rows: readonly { date: Day }[],
): readonly Category[] {
  const months = new Set(rows.map(({ date }) => monthOf(date))).size;
  const isMonthly = months >= Math.max(BILL_MONTHS, rows.length * BILL_SHARE);
  return isMonthly ? FOR_BILLS : FOR_PURCHASES;
}
