import type { MonthSummary, TransactionRecord } from '@finance-habit/contract';
import type { Day } from '@finance-habit/core/calendar';
import {
  withEdit,
  type Ledger,
  type LedgerEdit,
  type LedgerRow,
} from '@finance-habit/core/checkUp';
import { monthFlows, type Flows } from '@finance-habit/core/ledger';
import { fromDecimal, money, toDecimal } from '@finance-habit/core/money';
import type { Records } from './records';

type CurrencyTotals = MonthSummary['otherCurrencies'][number];

// A record is never mutated, so each is converted once.
const rowOfRecord = new WeakMap<TransactionRecord, LedgerRow>();

function rowOf(record: TransactionRecord): LedgerRow {
  let row = rowOfRecord.get(record);
  if (!row) {
    // It lacks only what importing needs to recognise a row again.
    row = { ...record, amount: fromDecimal(record.amount) } as LedgerRow;
    rowOfRecord.set(record, row);
  }
  return row;
}

/** The device's records as core's rules read them, from a day on. */
export function ledgerOf(
  { accounts = [], transactions = [], merchantRules = [] }: Records['lists'],
  from: Day = '',
): Ledger {
  const rows: LedgerRow[] = [];
  for (const record of transactions) {
    if (record.date < from) break;
    rows.push(rowOf(record));
  }
  return {
    accounts: accounts.map(({ currentBalance, ...account }) => ({
      ...account,
      currentBalance:
        currentBalance === null ? null : fromDecimal(currentBalance),
    })),
    rows: rows.reverse(),
    merchantRules: new Map(merchantRules.map(({ id, ...rule }) => [id, rule])),
  };
}

/** Runs the function that the server will run, so that pairs, refunds and the month's totals follow an edit offline. */
export function withLedgerEdit(records: Records, edit: LedgerEdit): Records {
  const { lists, views } = records;
  const before = ledgerOf(lists);
  const after = withEdit(before, edit);
  if (after === before) return records;
  const { rows, merchantRules } = after;
  const last = rows.length - 1;
  return {
    lists: {
      ...lists,
      transactions: lists.transactions?.map((record, index) => {
        const row = rows[last - index] as LedgerRow;
        return row === before.rows[last - index]
          ? record
          : { ...row, amount: record.amount };
      }),
      merchantRules: [...merchantRules].map(([id, rule]) => ({ id, ...rule })),
    },
    views: {
      ...views,
      month: views.month && recounted(views.month, before, after),
    },
  };
}

/** Adds the edit's effect, since on a start from the cache the totals are there before all the rows. */
function recounted(
  month: MonthSummary,
  before: Ledger,
  after: Ledger,
): MonthSummary {
  function moved<Totals extends CurrencyTotals>(totals: Totals): Totals {
    const { currency } = totals;
    const was = monthFlows(before.rows, month.asOf, currency);
    const is = monthFlows(after.rows, month.asOf, currency);
    const sum = (flow: keyof Flows): string =>
      toDecimal(
        money(fromDecimal(totals[flow]) + is[flow] - was[flow]),
        currency,
      );
    return {
      ...totals,
      income: sum('income'),
      spend: sum('spend'),
      refunds: sum('refunds'),
      net: sum('net'),
    };
  }
  return { ...moved(month), otherCurrencies: month.otherCurrencies.map(moved) };
}
