import type { SourceAccount, SourceRow } from '@finance-habit/core/intake';
import type { AccountType } from '@finance-habit/core/ledger';
import { money } from '@finance-habit/core/money';
import { groupsOf, oldestFirst } from './blocks';
import { checkOccurrences, checkRowCount, MAX_ROWS } from './limits';
import { decideOutflow, type SignedRow } from './outflow';
import type {
  Caution,
  DecimalMark,
  Layout,
  Outflow,
  ReadOptions,
  ShownRow,
  Statement,
} from './reading';
import { caution, refuseValue } from './stop';
import {
  AMOUNTS_TO_SAMPLE,
  decimalMarkOf,
  requireMoney,
  takeAmountApart,
  toMoney,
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
  account: { name: string | null; type: AccountType | null; isCash: boolean };
  /** By the letter that starts the line. */
  fields: Partial<Record<string, string>>;
  splits: { category: string; amount: string }[];
}

/** The other sections list categories, memorised payees, prices and share trades. */
const NOT_TRANSACTIONS =
  /^!type: ?(cat|class|memorized|prices|security|tag|template|invitem|invst|port|budget)/i;
/** Other assets and liabilities: a house's value and its loan move no money. */
const NOT_CASH = /^(!type: ?)?oth [al]/i;
const LINES_PER_RECORD = 10;

/** `loans` gains the names of the file's liability accounts. */
function recordsIn(text: string, loans: Set<string>): QifRecord[] {
  const records: QifRecord[] = [];
  let section: 'transactions' | 'account' | 'other' = 'transactions';
  let account: QifRecord['account'] = { name: null, type: null, isCash: true };
  let fields: QifRecord['fields'] = {};
  let splits: QifRecord['splits'] = [];
  const endRecord = (): void => {
    const isDated = /^\d/.test(fields.D ?? '') && /\d/.test(fields.T ?? '');
    if (section === 'account' && !isDated && fields.N) {
      account = {
        name: tidy(fields.N),
        type: null,
        isCash: !NOT_CASH.test(fields.T ?? ''),
      };
      if (/^oth l/i.test(fields.T ?? '')) loans.add(tidy(fields.N));
    }
    if (
      section === 'transactions'
        ? (fields.T ?? fields.U)
        : section === 'account' && isDated
    ) {
      checkRowCount(
        records.push({ row: records.length + 1, account, fields, splits }),
      );
    }
    fields = {};
    splits = [];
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
    if (letter === 'S')
      splits.push({ category: line.slice(1).trim(), amount: '' });
    const split = splits.at(-1);
    if (letter === '$' && split) split.amount = line.slice(1).trim();
    if (letter !== '!') return;
    if (/^!account/i.test(line)) section = 'account';
    if (!/^!type/i.test(line)) return;
    section = NOT_TRANSACTIONS.test(line) ? 'other' : 'transactions';
    account = {
      name: account.name,
      type: accountTypeOf(`${account.name ?? ''} ${line}`),
      isCash: !NOT_CASH.test(line),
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

function itemsIn(records: readonly QifRecord[]): Item[] {
  const dateIn = dateReader();
  const items: Item[] = [];
  records.forEach((record) => {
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

interface Style {
  order: PartOrder;
  outflow: Outflow;
  currency: string;
  mark: DecimalMark | null;
  loans: ReadonlySet<string>;
}

/** A split counts once, at its total, apart from the parts that move to another of the member's accounts. */
function rowsOf(
  item: Item,
  { order, outflow, currency, mark, loans }: Style,
): SourceRow[] {
  const { row, fields, splits } = item.record;
  // An account's name in brackets stands in the category's place. Paying off a loan is spending.
  const accountIn = (category: string): string | undefined =>
    /^\[(.*?)\]/.exec(category)?.[1];
  const isMove = (category: string): boolean =>
    category.startsWith('[') && !loans.has(accountIn(category) ?? '');
  const partOf = (value: number, category = ''): SourceRow => ({
    date: item.readings[order] ?? refuseValue('badDate', row, item.date),
    amount: money(outflow === 'negative' ? -value : value),
    description: item.description,
    memo: fields.P && fields.M ? tidy(fields.M) : undefined,
    bankCategory: loans.has(accountIn(category) ?? '')
      ? 'Loan'
      : tidy(category) || undefined,
  });
  const parts = splits.map(({ category, amount }) => {
    const written = takeAmountApart(amount);
    return {
      category,
      value: (written && toMoney(written, currency, mark)) ?? NaN,
    };
  });
  const moves = parts.filter(({ category }) => isMove(category));
  // Beside a split, the record's own category only repeats that of the first part.
  const kept = parts.find(({ category }) => !isMove(category))?.category;
  const addsUp =
    parts.reduce((sum, { value }) => sum + value, 0) === item.value;
  if (moves.length === 0 || !addsUp)
    return [partOf(item.value, kept ?? fields.L)];
  const rest = moves.reduce((left, { value }) => left - value, item.value);
  return [
    ...(rest === 0 ? [] : [partOf(rest, kept)]),
    ...moves.map(({ value, category }) => partOf(value, category)),
  ];
}

export function readQif(
  text: string,
  options: ReadOptions,
  layout: Layout,
): Statement {
  checkOccurrences(text, '\n', LINES_PER_RECORD * MAX_ROWS);
  const { currency } = options;
  const loans = new Set<string>();
  const records = recordsIn(text, loans);
  const cautions: Caution[] = [];
  for (const { row, account } of records)
    if (!account.isCash) caution(cautions, 'notCash', row);
  const items = itemsIn(records.filter(({ account }) => account.isCash));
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
      rows: oldestFirst(
        group.flatMap((item) =>
          rowsOf(item, { order, outflow, currency, mark, loans }),
        ),
      ),
      period: null,
      balance: null,
    };
  });
  return { accounts, namesCurrency: false, cautions };
}
