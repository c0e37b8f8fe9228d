import { addMonths } from '../../calendar';
import { groupBy, within, type Transaction } from '../../ledger';
import { total } from '../../money';
import type { Judge } from '../badge';
import type { Facts } from '../facts';
import { inapplicable } from '../judges';
import { judgeRun } from '../monthRun';
import { areComparable, type MonthSummary } from '../months';
import { outcomeOf } from '../outcome';

const MONTHS_WITH_FEES = 2;
const LOOKBACK_MONTHS = 6;

/** The month's fees, less those that the bank paid back before it was decided. */
function feesPaid({ history }: Facts, month: MonthSummary): Transaction[] {
  if (month.fees.length === 0) return [];
  const amounts = new Set(month.fees.map(({ amount }) => -amount));
  const keyOf = (row: Transaction): string =>
    `${row.accountId} ${Math.abs(row.amount)}`;
  const settling = { from: month.range.from, to: month.decidedOn };
  const paidBack = groupBy(
    within(history.transactions, settling).filter(
      (row) => amounts.has(row.amount) && !row.isTransfer,
    ),
    keyOf,
  );
  return month.fees.filter((row) => {
    const refund = paidBack.get(keyOf(row))?.pop();
    return !refund || refund.date < row.date;
  });
}

export function feeFree(facts: Facts): Judge {
  const { months, open } = facts;
  const fees = new Map(
    [...months, open].map((month) => [month, feesPaid(facts, month)]),
  );
  const feesIn = (month: MonthSummary): Transaction[] => fees.get(month) ?? [];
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
