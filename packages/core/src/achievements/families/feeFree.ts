import { addMonths } from '../../calendar';
import { categoryOf, isSpending } from '../../ledger';
import { money } from '../../money';
import type { Figure, Judge } from '../badge';
import type { Facts } from '../facts';
import { inapplicable } from '../judges';
import { judgeRun } from '../monthRun';
import { areComparable, type MonthSummary, type View } from '../months';
import { outcomeOf, rowsOf } from '../outcome';

const MONTHS_WITH_FEES = 2;
const LOOKBACK_MONTHS = 6;

function feesIn(month: MonthSummary, view: View): number {
  return month[view].byCategory.fees ?? 0;
}

function feesFigure(summary: MonthSummary): Figure {
  const amount = money(feesIn(summary, 'edited'));
  return { label: 'monthFees', month: summary.month, amount };
}

export function feeFree(facts: Facts): Judge {
  const { months, open } = facts;
  const charged = months.filter(
    (month) => feesIn(month, 'edited') > 0 && feesIn(month, 'banked') > 0,
  );

  /** The charged months that led up to the latest fee before `month`. */
  function chargedBefore(month: MonthSummary): MonthSummary[] {
    const earlier = charged.filter((one) => one.month < month.month);
    const latest = earlier[earlier.length - 1]?.month ?? month.month;
    const since = addMonths(latest, -LOOKBACK_MONTHS);
    return earlier.filter((one) => one.month > since);
  }

  function hasFeesToLose(month: MonthSummary): boolean {
    return chargedBefore(month).length >= MONTHS_WITH_FEES;
  }

  const run = judgeRun(facts, {
    outcome(month) {
      if (!hasFeesToLose(month)) return 'missed';
      if (!chargedBefore(month).every((one) => areComparable(one, month))) {
        return 'accountsDiffer';
      }
      return outcomeOf([month], (view) => feesIn(month, view) === 0);
    },
    figures: (free) =>
      [...chargedBefore(free[0] as MonthSummary), ...free].map(feesFigure),
    isEvidence: () => false,
    next: {
      kind: feesIn(open, 'edited') > 0 ? 'feesCharged' : 'noFeesYet',
      month: open.month,
    },
  });

  return {
    earning(tier) {
      const earning = run.earning(tier);
      const first = earning && facts.monthHolding(earning.period.from);
      if (!earning || !first) return undefined;
      const rows = rowsOf(chargedBefore(first)).filter(
        (row) => isSpending(row) && categoryOf(row) === 'fees',
      );
      return { ...earning, rows };
    },
    standing: (hasFeesToLose(open) ? run : inapplicable('noFees')).standing,
  };
}
