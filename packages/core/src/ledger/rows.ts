import type { Day, DayRange } from '../calendar';
import { money, type Money } from '../money';
import {
  isIncome,
  isRefund,
  isSpending,
  type Countable,
  type Transaction,
} from './transaction';

interface Dated {
  date: Day;
}

function countWhile(
  rows: readonly Dated[],
  holds: (date: Day) => boolean,
): number {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (holds((rows[middle] as Dated).date)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** `rows` must be sorted by date, here and in `through`. */
export function within<Row extends Dated>(
  rows: readonly Row[],
  { from, to }: DayRange,
): Row[] {
  return rows.slice(
    countWhile(rows, (date) => date < from),
    countWhile(rows, (date) => date <= to),
  );
}

export function through<Row extends Dated>(
  rows: readonly Row[],
  last: Day,
): Row[] {
  return rows.slice(0, countThrough(rows, last));
}

export function countThrough(rows: readonly Dated[], last: Day): number {
  return countWhile(rows, (date) => date <= last);
}

export function byDate(a: Dated, b: Dated): number {
  if (a.date === b.date) return 0;
  return a.date < b.date ? -1 : 1;
}

/** What to call a row: its merchant, or else the bank's own text. */
export function nameOf(
  row: Pick<Transaction, 'merchantName' | 'description'>,
): string {
  return row.merchantName ?? row.description;
}

/** `Map.groupBy`, which Node 20 and Hermes lack. */
export function groupBy<Row, Key>(
  rows: readonly Row[],
  keyOf: (row: Row) => Key,
): Map<Key, Row[]> {
  const groups = new Map<Key, Row[]>();
  for (const row of rows) {
    const key = keyOf(row);
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return groups;
}

/** All positive, except that `net` is negative when more left than came in. */
export interface Flows {
  income: Money;
  spend: Money;
  refunds: Money;
  net: Money;
}

/** `rows` must share one currency. */
export function flowsOf(rows: readonly Countable[]): Flows {
  let income = 0;
  let spend = 0;
  let refunds = 0;
  for (const row of rows) {
    if (isSpending(row)) spend += row.amount;
    else if (isRefund(row)) refunds -= row.amount;
    else if (isIncome(row)) income -= row.amount;
  }
  return {
    income: money(income),
    spend: money(spend),
    refunds: money(refunds),
    net: money(income + refunds - spend),
  };
}
