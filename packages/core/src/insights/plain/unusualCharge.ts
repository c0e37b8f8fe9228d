import { findUnusual, isCharge, type UnusualReason } from '../../analysis';
import { addDays, trailingDays, type Day } from '../../calendar';
import { usualMonth } from '../../compass';
import { through, within, type History } from '../../ledger';
import type { Money } from '../../money';
import { RECENT_DAYS, type Finding } from './finding';

const LEAST_EXCESS_SHARE = 0.02;
const RECORD_DAYS = 365;
const MONTH_DAYS = 30;
const EARLIER_CHARGES_SHOWN = 5;

export interface UnusualFacts {
  rule: 'unusualCharge';
  reason: UnusualReason;
  merchantName: string;
  date: Day;
  amount: Money;
  usual: Money;
}

/** The week's unusual charges that are large for this member and top the merchant's past year. */
export function unusualCharge(
  history: History,
  day: Day,
): Finding<UnusualFacts>[] {
  const monthly =
    usualMonth(history, day)?.average ??
    history.spentIn(trailingDays(day, MONTH_DAYS));
  const leastExcess = monthly * LEAST_EXCESS_SHARE;
  const week = trailingDays(day, RECENT_DAYS);
  const merchants = new Set(
    within(history.transactions, week)
      .filter((row) => row.amount >= leastExcess)
      .map((row) => row.merchantKey),
  );
  if (merchants.size === 0) return [];
  const charges = through(history.transactions, day).filter(
    (row) => merchants.has(row.merchantKey) && isCharge(row),
  );
  return findUnusual(charges, history.accounts, week.from)
    .filter(({ row, usual }) => row.amount - usual >= leastExcess)
    .sort((a, b) => b.row.amount - a.row.amount)
    .flatMap(({ row, reason, usual }) => {
      const { date, amount, merchantKey } = row;
      const pastYear = within(
        charges,
        trailingDays(addDays(date, -1), RECORD_DAYS),
      ).filter((other) => other.merchantKey === merchantKey);
      if (pastYear.some((other) => other.amount >= amount)) return [];
      const merchantName = row.merchantName ?? row.description;
      return {
        // Not the row's id, so that a hold and its posted charge alert once.
        subject: `${merchantKey} ${date}`,
        facts: {
          rule: 'unusualCharge',
          reason,
          merchantName,
          date,
          amount,
          usual,
        },
        rows: [row, ...pastYear.slice(-EARLIER_CHARGES_SHOWN)],
      };
    });
}
