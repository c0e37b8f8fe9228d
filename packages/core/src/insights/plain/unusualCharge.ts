import { findUnusual, isCharge, type UnusualReason } from '../../analysis';
import { addDays, trailingDays, type Day } from '../../calendar';
import { usualMonth } from '../../compass';
import {
  nameOf,
  through,
  within,
  type History,
  type Transaction,
} from '../../ledger';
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
  const chargesAt = (
    rows: readonly Transaction[],
    merchants: readonly string[],
  ): Transaction[] =>
    rows.filter((row) => merchants.includes(row.merchantKey) && isCharge(row));
  const yearBefore = ({ date }: Transaction): Transaction[] =>
    within(history.transactions, trailingDays(addDays(date, -1), RECORD_DAYS));

  // Tested first, because few charges pass and the merchant's whole history is then seldom read.
  const records = within(history.transactions, week).filter(
    (row) =>
      row.amount >= leastExcess &&
      yearBefore(row).every(
        (other) =>
          other.amount < row.amount ||
          other.merchantKey !== row.merchantKey ||
          !isCharge(other),
      ),
  );
  if (records.length === 0) return [];
  const charges = chargesAt(
    through(history.transactions, day),
    records.map((row) => row.merchantKey),
  );
  return findUnusual(charges, history.accounts, week.from)
    .filter(
      ({ row, usual }) =>
        records.includes(row) && row.amount - usual >= leastExcess,
    )
    .sort((a, b) => b.row.amount - a.row.amount)
    .map(({ row, reason, usual }) => {
      const { date, amount, merchantKey } = row;
      const pastYear = chargesAt(yearBefore(row), [merchantKey]);
      const merchantName = nameOf(row);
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
