import { habitualRows, usualParts, type RatedReading } from '../compass';
import { categoryOf, type Transaction } from '../ledger';
import { roundMoney, total, type Money } from '../money';
import type { Target } from './baseline';

/**
 * A target's part of the outlook: its bills that are still due, and its usual share of the everyday
 * spending to come. `carried` is `reading` carried on to today, so the parts add up to what is left.
 */
export function stillToComeIn(
  reading: RatedReading,
  { outlook }: RatedReading,
): (target: Target) => Money {
  const habitual = habitualRows(usualParts(reading));
  const perUnit = outlook.everydayLeft / Math.max(1, total(habitual));
  return ({ scope, key }) => {
    const isOwn = (row: Transaction): boolean =>
      (scope === 'category' ? categoryOf(row) : row.merchantKey) === key;
    const bills = total(outlook.due.filter(({ last }) => isOwn(last)));
    return roundMoney(bills + perUnit * total(habitual.filter(isOwn)));
  };
}
