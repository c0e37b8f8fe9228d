import { monthOf, monthRange, type Month } from '../calendar';
import {
  categoryOf,
  groupBy,
  nameOf,
  within,
  type Category,
  type Transaction,
} from '../ledger';
import { total, type Money } from '../money';
import { hasBillCategory, type Bill } from '../recurring';
import type { RatedReading } from './reading';

/** A purchase that is this much of the usual month has changed what "usual" means. */
const ONE_OFF_SHARE = 0.25;
/** It must also be this many times anything else paid to that merchant. */
const ONE_OFF_FACTOR = 3;

export interface OneOff {
  month: Month;
  name: string;
  amount: Money;
  transactionId: string;
}

/** The usual month taken apart. The amounts are exact, and add up to it. */
export interface UsualParts {
  billOf: (row: Transaction) => Bill | undefined;
  bills: Map<Bill, number>;
  categories: Map<Category, number>;
  /** What is left of the averaged months without their bills. */
  everydayRows: Transaction[];
  /** The monthly share of rows from the averaged months. */
  perMonth: (rows: readonly { amount: Money }[]) => number;
  oneOffs: OneOff[];
}

export function usualParts(reading: RatedReading): UsualParts {
  const { known, usual, outlook, day } = reading;
  const ranges =
    usual.months.length > 0 ? usual.months.map(monthRange) : known.covered;
  const span = { from: ranges[0]?.from ?? day, to: day };
  const billsByRow = new Map(
    outlook.bills.flatMap((bill) =>
      within(bill.charges, span).map((row) => [row, bill] as const),
    ),
  );
  const billOf = (row: Transaction): Bill | undefined => billsByRow.get(row);
  const perMonth = (rows: readonly { amount: Money }[]): number =>
    (total(rows) * usual.times) / usual.over;
  const averages = <Key>(groups: Map<Key, Transaction[]>): Map<Key, number> =>
    new Map([...groups].map(([key, rows]) => [key, perMonth(rows)]));

  const rows = ranges.flatMap((range) => within(known.spending, range));
  const everydayRows = rows.filter((row) => !billOf(row));
  const billRows = rows.filter(billOf);
  return {
    billOf,
    bills: averages(groupBy(billRows, (row) => billOf(row) as Bill)),
    categories: averages(groupBy(everydayRows, categoryOf)),
    everydayRows,
    perMonth,
    oneOffs:
      usual.months.length > 1 ? oneOffsOf(everydayRows, usual.average) : [],
  };
}

/** The everyday rows that say what more days will bring: no one-off, and no bill that is merely undetected. */
export function habitualRows({
  everydayRows,
  oneOffs,
}: UsualParts): Transaction[] {
  const ids = new Set(oneOffs.map((one) => one.transactionId));
  return everydayRows.filter(
    (row) => !ids.has(row.id) && !hasBillCategory(row),
  );
}

function oneOffsOf(rows: readonly Transaction[], average: Money): OneOff[] {
  const standsAlone = (row: Transaction): boolean =>
    rows.every(
      (other) =>
        other === row ||
        other.merchantKey !== row.merchantKey ||
        other.amount * ONE_OFF_FACTOR <= row.amount,
    );
  return rows
    .filter((row) => row.amount > average * ONE_OFF_SHARE && standsAlone(row))
    .sort((a, b) => b.amount - a.amount)
    .map((row) => ({
      month: monthOf(row.date),
      name: nameOf(row),
      amount: row.amount,
      transactionId: row.id,
    }));
}
