import type { SourceAccount, SourceRow } from '@finance-habit/core/intake';
import type { AccountType } from '@finance-habit/core/ledger';
import { money } from '@finance-habit/core/money';
import { groupBy, oldestFirst } from './blocks';
import { checkOccurrences, checkRowCount, MAX_ROWS } from './limits';
import { decideOutflow } from './outflow';
import type { Layout, ReadOptions, ShownRow, Statement } from './reading';
import { eachInSlices } from './slices';
import { refuseValue } from './stop';
import { decimalMarkOf, requireMoney, takeAmountApart } from './values/amount';
import { readDateOrNumber } from './values/date';
import { decideDateOrder, dateEvidenceOf } from './values/dateOrder';
import { remembering, tidy } from './values/text';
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

async function recordsIn(text: string): Promise<QifRecord[]> {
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
  await eachInSlices(text.split(/[\r\n]+/), (untrimmed) => {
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

function shown({ fields }: QifRecord): ShownRow {
  return {
    // Quicken pads with spaces and sets off the year with an apostrophe: 1/ 5' 6.
    date: (fields.D ?? '').replace(/(?<=[/'.-]) +/g, ''),
    description: tidy(fields.P || fields.M || fields.L || ''),
    amount: fields.T ?? fields.U ?? '',
  };
}

/** A split counts once, at its total. */
export async function readQif(
  text: string,
  options: ReadOptions,
  layout: Layout,
): Promise<Statement> {
  checkOccurrences(text, '\n^', 2 * MAX_ROWS);
  checkOccurrences(text, '\n', LINES_PER_RECORD * MAX_ROWS);
  const dateIn = remembering(readDateOrNumber);
  const records = (await recordsIn(text))
    .map((record) => ({ record, ...shown(record) }))
    .filter(({ description }) => !balanceRowKind(description))
    .map((record) => ({
      ...record,
      written: takeAmountApart(record.amount),
      readings: dateIn(record.date),
    }));
  layout.signature = records[0]?.date.replace(/\d+/g, '0') ?? '';
  const dated = records.map((record) => ({
    ...record,
    readings:
      record.readings ?? refuseValue('badDate', record.record.row, record.date),
  }));
  const show = ({ date, description, amount }: ShownRow): ShownRow => ({
    date,
    description,
    amount,
  });
  const order = decideDateOrder(dateEvidenceOf(dated, show), options, layout);
  const { currency } = options;
  const mark = decimalMarkOf(
    records.flatMap(({ written }) => written ?? []),
    currency,
  );
  const valued = dated.map((entry) => ({
    ...entry,
    value: requireMoney(entry.written, currency, mark, {
      row: entry.record.row,
      cell: entry.amount,
    }),
  }));
  const isCard =
    options.accountType === 'credit' ||
    records.every(({ record }) => record.account.type === 'credit');
  const outflow = decideOutflow(
    { rows: valued, isCard, byBalance: null, isConventional: true, show },
    options,
    layout,
  );

  const rowOf = ({
    record,
    readings,
    date,
    value,
    description,
  }: (typeof valued)[number]): SourceRow => {
    const { P: payee, M: memo, L: category } = record.fields;
    return {
      date: readings[order] ?? refuseValue('badDate', record.row, date),
      amount: money(outflow === 'negative' ? -value : value),
      description,
      memo: payee && memo ? tidy(memo) : undefined,
      // An account's name in brackets stands in the category's place on a transfer.
      bankCategory: category?.startsWith('[')
        ? 'Transfer'
        : category && tidy(category),
    };
  };
  const accounts = groupBy(
    valued,
    ({ record }) => record.account.name ?? '',
  ).map((group): SourceAccount => {
    const { name, type } = group[0].record.account;
    // Banks head every export "!Type:Bank", cards and savings too.
    const knownType = name || type === 'credit' ? type : null;
    return {
      key: name,
      name,
      type: knownType,
      currency,
      rows: oldestFirst(group.map(rowOf)),
      period: null,
      balance: null,
    };
  });
  return { accounts, namesCurrency: false, cautions: [] };
}
