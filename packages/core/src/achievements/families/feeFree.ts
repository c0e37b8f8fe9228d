import { addMonths } from '../../calendar';
import type { Transaction } from '../../ledger';
import { total } from '../../money';
import type { Judge } from '../badge';
import type { Facts } from '../facts';
import { inapplicable } from '../judges';
import { judgeRun } from '../monthRun';
import { areComparable, type MonthSummary } from '../months';
import { outcomeOf } from '../outcome';

const MONTHS_WITH_FEES = 2;
const LOOKBACK_MONTHS = 6;

export function feeFree(facts: Facts): Judge {
  const { months, open } = facts;
  const feesIn = (month: MonthSummary): Transaction[] => month.fees;
  const charged = months.filter((month) => feesIn(month).length > 0);

  /** The charged months that led up to the latest fee before `month`. */
  function chargedBefore(month: MonthSummary): MonthSummary[] {
    const earlier = charged.filter((one) => one.month < month.month);
    const latest = earlier.at(-1)?.month ?? month.month;
    const since = addMonths(latest, -LOOKBACK_MONTHS);
    return earlier.filter((one) => one.month > since);
  }

  const run = judgeRun(facts, {
    outcome(month) {
      const before = chargedBefore(month);
      if (before.length < MONTHS_WITH_FEES) return 'missed';
      if (!before.every((one) => areComparable(one, month))) {
        return 'accountsDiffer';
      }
      return outcomeOf([month], feesIn(month).length === 0);
    },
    figures: (free) =>
      [...chargedBefore(free[0] as MonthSummary), ...free].map((one) => ({
        label: 'monthFees',
        month: one.month,
        amount: total(feesIn(one)),
      })),
    isEvidence: () => false,
    next: {
      kind: feesIn(open).length > 0 ? 'feesCharged' : 'noFeesYet',
      month: open.month,
    },
  });
  const applies = chargedBefore(open).length >= MONTHS_WITH_FEES;

  return {
    earning(tier) {
      const earning = run.earning(tier);
      const first = earning && facts.monthHolding(earning.period.from);
      if (!earning || !first) return undefined;
      return { ...earning, rows: chargedBefore(first).flatMap(feesIn) };
    },
    standing: (applies ? run : inapplicable('noFees')).standing,
  };
}
