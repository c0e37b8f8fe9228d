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
 * What put the month above usual (`sign` 1) or below it (−1), largest first. Bill timing is not among them,
 * and a large purchase is weighed with its category, where a big weekly shop cancels out.
 */
export function causesOf(
  breakdown: readonly Contribution[],
  sign: 1 | -1,
): Cause[] {
  const groups = groupBy(
    breakdown.filter(({ kind }) => kind !== 'timing'),
    ({ category }) => category,
  );
  return [...groups.values()]
    .filter((group) => sign * total(group) > 0)
    .sort((a, b) => sign * (total(b) - total(a)))
    .map(causeOf);
}

function causeOf(group: readonly Contribution[]): Cause {
  const amount = total(group);
  const { category, name } = group[0] as Contribution;
  if (category === null) return { kind: 'billChanges', category, name, amount };
  const [largest, ...others] = group.filter(({ kind }) => kind === 'purchase');
  const isDecisive =
    amount > 0 &&
    largest !== undefined &&
    largest.amount >= amount * PURCHASE_SHARE &&
    largest.amount > total(others);
  return isDecisive
    ? { kind: 'purchase', category, name: largest.name, amount: largest.amount }
    : { kind: 'category', category, name: null, amount };
}
