import { termsOn } from '../../goals';
import { categoryOf, isSpending } from '../../ledger';
import { money, roundMoney } from '../../money';
import type { Facts } from '../facts';
import { isWithinTarget, reduceGoals } from '../families/newNormal';
import { endsOnTrack, spentFigure } from '../monthEnd';
import { spentOn, usualFor, type MonthSummary } from '../months';
import { earningOver } from '../outcome';
import type { Milestone } from './milestone';
import { ofMonth } from './ofMonth';

export function monthsOnTrack({ months }: Facts): Milestone[] {
  let inARow = 0;
  return months.flatMap((month) => {
    inARow = endsOnTrack(month) === 'met' ? inARow + 1 : 0;
    if (inARow === 0) return [];
    const news = {
      kind: 'monthOnTrack' as const,
      count: inARow,
      amount: money(month.spend),
      against: roundMoney(usualFor(month)),
    };
    return ofMonth(month, news, () =>
      earningOver([month], [spentFigure(month)], isSpending),
    );
  });
}

/** A month within a goal to spend less, unless the money only went on other things. */
export function withinTarget(facts: Facts, month: MonthSummary): Milestone[] {
  for (const [goal, category] of reduceGoals(facts)) {
    const before = facts.monthHolding(goal.startDate)?.baseline ?? [];
    const isLower = (key: 'movable' | 'spend'): boolean =>
      before.reduce((sum, one) => sum + one[key] - month[key], 0) > 0;
    if (isWithinTarget(goal, category, month) !== 'met') continue;
    if (!isLower('movable') || !isLower('spend')) continue;
    const { name, targetAmount } = termsOn(goal, month.range.to);
    const amount = money(spentOn(month, category));
    const news = {
      kind: 'withinTarget' as const,
      name,
      category,
      amount,
      against: targetAmount,
    };
    return [
      ofMonth(month, news, () =>
        earningOver(
          [month],
          [
            { label: 'goalTarget', name, amount: targetAmount },
            {
              label: 'monthInCategory',
              month: month.month,
              amount,
              against: goal.baseline ?? undefined,
            },
          ],
          (row) => isSpending(row) && categoryOf(row) === category,
        ),
      ),
    ];
  }
  return [];
}
