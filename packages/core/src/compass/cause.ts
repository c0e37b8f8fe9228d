import { groupBy, type Category } from '../ledger';
import { total, type Money } from '../money';
import type { Contribution } from './breakdown';

/** A purchase is named in place of its category once it is this much of the category's excess. */
const PURCHASE_SHARE = 0.6;

export interface Cause {
  kind: 'category' | 'purchase' | 'billChanges';
  category: Category | null;
  name: string | null;
  amount: Money;
}

/**
 * What did most to put the month above usual (`sign` 1) or below it (−1). Bill timing never counts,
 * and a large purchase is weighed with its category, where a big weekly shop cancels out.
 */
export function mainCause(
  breakdown: readonly Contribution[],
  sign: 1 | -1,
): Cause | null {
  const groups = groupBy(
    breakdown.filter(({ kind }) => kind !== 'timing'),
    ({ category }) => category,
  );
  const [main] = [...groups.values()]
    .filter((group) => sign * total(group) > 0)
    .sort((a, b) => sign * (total(b) - total(a)));
  if (!main?.[0]) return null;
  const amount = total(main);
  const { category, name } = main[0];
  if (category === null) return { kind: 'billChanges', category, name, amount };
  const purchases = main.filter(({ kind }) => kind === 'purchase');
  const [largest] = purchases;
  const others = total(purchases.slice(1));
  const isDecisive =
    sign > 0 &&
    largest !== undefined &&
    largest.amount >= amount * PURCHASE_SHARE &&
    largest.amount > others;
  return isDecisive
    ? { kind: 'purchase', category, name: largest.name, amount: largest.amount }
    : { kind: 'category', category, name: null, amount };
}
