import { isIncome, isSpending } from '../../ledger';
import { money } from '../../money';
import type { Judge } from '../badge';
import type { Facts } from '../facts';
import { judgeRun } from '../monthRun';
import { spentSoFar } from '../months';
import { outcomeOf } from '../outcome';

export function inTheBlack(facts: Facts): Judge {
  const { open } = facts;
  const leftOver = open.income - spentSoFar(open);
  return judgeRun(facts, {
    outcome: (month) => outcomeOf([month], month.income > month.spend),
    figures: (run) =>
      run.map(({ month, income, spend }) => ({
        label: 'monthLeftOver',
        month,
        amount: money(income),
        against: money(spend),
      })),
    isEvidence: (row) => isIncome(row) || isSpending(row),
    next: {
      kind: leftOver > 0 ? 'ahead' : 'behind',
      month: open.month,
      amount: money(Math.abs(leftOver)),
    },
  });
}
