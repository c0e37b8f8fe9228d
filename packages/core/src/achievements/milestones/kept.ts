import { median, money } from '../../money';
import type { Figure } from '../badge';
import type { MonthSummary } from '../months';

const WINDFALL_TIMES_TYPICAL = 1.4;

export function keptIn({ income, spend }: MonthSummary): number {
  return income - spend;
}

export function keptFigure(one: MonthSummary): Figure {
  const [amount, against] = [money(keptIn(one)), money(one.income)];
  return { label: 'monthKept', month: one.month, amount, against };
}

/** Money left from a windfall, or from an extra payday in the month, is not the member's doing. */
export function isWindfall(
  month: MonthSummary,
  earlier: readonly MonthSummary[],
): boolean {
  const typical = median(earlier.map(({ income }) => income));
  return month.income > WINDFALL_TIMES_TYPICAL * typical;
}
