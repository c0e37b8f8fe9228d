import type { SourceAccount, SourceRow } from '@finance-habit/core/intake';
import type { AccountType } from '@finance-habit/core/ledger';
import { money } from '@finance-habit/core/money';
import { groupsOf, oldestFirst } from './blocks';
import { checkOccurrences, checkRowCount, MAX_ROWS } from './limits';
import { decideOutflow, type SignedRow } from './outflow';
import type {
  Layout,
  Outflow,
  ReadOptions,
  ShownRow,
  Statement,
} from './reading';
import { refuseValue } from './stop';
import {
  AMOUNTS_TO_SAMPLE,
  decimalMarkOf,
  requireMoney,
  takeAmountApart,
  type WrittenAmount,
} from './values/amount';
import { dateReader, type DateReadings } from './values/date';
import {
  dateEvidenceOf,
  decideDateOrder,
  type PartOrder,
} from './values/dateOrder';
import { spreadOf } from './values/tally';
import { tidy } from './values/text';
import { accountTypeOf, balanceRowKind } from './words/rows';

interface QifRecord {
  row: number;
  account: { name: string | null; type: AccountType | null };
  /** By the letter that starts the line. */
  fields: Partial<Record<string, string>>;
}

/** The other sections list categories, memorised payees, prices and share trades. */
const NOT_TRANSACTIONS =
  /^!type: ?(cat|class|memorized|prices|security|tag|template|invitem|invst|port|budget)/i;
const LINES_PER_RECORD = 10;

function recordsIn(text: string): QifRecord[] {
  const records: QifRecord[] = [];
  let section: 'transactions' | 'account' | 'other' = 'transactions';
  let account: QifRecord['account'] = { name: null, type: null };
  let fields: QifRecord['fields'] = {};
  const endRecord = (): void => {
    const isDated = /^\d/.test(fields.D ?? '') && /\d/.test(fields.T ?? '');
    if (section === 'account' && !isDated && fields.N)
      account = { name: tidy(fields.N), type: null };
    if (
      section === 'transactions'
        ? (fields.T ?? fields.U)
        : section === 'account' && isDated
    ) {
      checkRowCount(records.push({ row: records.length + 1, account, fields }));
    }
    fields = {};
  };
  text.split(/[\r\n]+/).forEach((untrimmed) => {
    const line = untrimmed.trim();
    const letter = line.charAt(0);
    if (
      letter === '^' ||
      letter === '!' ||
      (/^D ?\d/.test(line) && fields.D && fields.T)
    )
      endRecord();
    if (letter >= 'A' && letter <= 'Z') fields[letter] ??= line.slice(1).trim();
    if (letter !== '!') return;
    if (/^!account/i.test(line)) section = 'account';
    if (!/^!type/i.test(line)) return;
    section = NOT_TRANSACTIONS.test(line) ? 'other' : 'transactions';
    account = {
      name: account.name,
      type: accountTypeOf(`${account.name ?? ''} ${line}`),
    };
  });
  endRecord();
  return records;
}

/** A record that is a transaction, with its fields taken apart. */
interface Item extends ShownRow, SignedRow {
  record: QifRecord;
  readings: DateReadings;
  written: WrittenAmount | null;
}

function itemsIn(text: string): Item[] {
  const dateIn = dateReader();
  const items: Item[] = [];
  recordsIn(text).forEach((record) => {
    const { D = '', P, M, L, T, U } = record.fields;
    const description = tidy(P || M || L || '');
    if (balanceRowKind(description)) return;
    // Quicken pads with spaces and sets off the year with an apostrophe: 1/ 5' 6.
    const date = D.replace(/(?<=[/'.-]) +/g, '');
    const readings = dateIn(date) ?? refuseValue('badDate', record.row, date);
    const amount = T ?? U ?? '';
    items.push({
      record,
      date,
      description,
      amount,
      readings,
      written: takeAmountApart(amount),
      value: 0,
    });
  });
  return items;
}

function shown({ date, description, amount }: Item): ShownRow {
  return { date: tidy(date), description, amount: tidy(amount) };
}

function rowOf(item: Item, order: PartOrder, outflow: Outflow): SourceRow {
  const { P: payee, M: memo, L: category } = item.record.fields;
  return {
    date:
      item.readings[order] ??
      refuseValue('badDate', item.record.row, item.date),
    amount: money(outflow === 'negative' ? -item.value : item.value),
    description: item.description,
    memo: payee && memo ? tidy(memo) : undefined,
    // An account's name in brackets stands in the category's place on a transfer.
    bankCategory: category?.startsWith('[')
      ? 'Transfer'
      : category && tidy(category),
  };
}

/** A split counts once, at its total. */
export function readQif(
  text: string,
  options: ReadOptions,
  layout: Layout,
): Statement {
  checkOccurrences(text, '\n', LINES_PER_RECORD * MAX_ROWS);
  const { currency } = options;
  const items = itemsIn(text);
  layout.signature = items[0]?.date.replace(/\d+/g, '0') ?? '';
  const order = decideDateOrder(dateEvidenceOf(items, shown), options, layout);
  const mark = decimalMarkOf(
    spreadOf(items, AMOUNTS_TO_SAMPLE).flatMap(({ written }) => written ?? []),
    currency,
  );
  items.forEach((item) => {
    item.value = requireMoney(item.written, currency, mark, {
      row: item.record.row,
      cell: item.amount,
    });
  });
  const isCard =
    options.accountType === 'credit' ||
    items.every(({ record }) => record.account.type === 'credit');
  const outflow = decideOutflow(
    { rows: items, isCard, byBalance: null, isConventional: true, show: shown },
    options,
    layout,
  );

  const accounts = groupsOf(
    items,
    ({ record }) => record.account.name ?? '',
  ).map((group): SourceAccount => {
    const { name, type } = group[0].record.account;
    return {
      key: name,
      name,
      // Banks head every export "!Type:Bank", cards and savings too.
      type: name || type === 'credit' ? type : null,
      currency,
      rows: oldestFirst(group.map((item) => rowOf(item, order, outflow))),
      period: null,
      balance: null,
    };
  });
  return { accounts, namesCurrency: false, cautions: [] };
}
