import type { Day } from '@finance-habit/core/calendar';
import type { SourceAccount, SourceRow } from '@finance-habit/core/intake';
import {
  decimalsOf,
  money,
  toDecimal,
  type Money,
} from '@finance-habit/core/money';
import { joinBlocks } from './blocks';
import { checkOccurrences, checkRowCount, MAX_ROWS } from './limits';
import { walkMarkup } from './markup';
import { askOutflow } from './outflow';
import type { Layout, ReadOptions, Statement } from './reading';
import { refuse, refuseValue } from './stop';
import { readFormatAmount, requireFormatAmount } from './values/amount';
import { currencyOf } from './values/currency';
import { leadingDay, readDate } from './values/date';
import { hasWords, tidy } from './values/text';
import { accountTypeOf, balanceRowKind } from './words/rows';

type Fields = Map<string, string>;

interface Block {
  isCard: boolean;
  fields: Fields;
  ledger: Fields;
  rows: SourceRow[];
  /** The ids of earlier rows that this statement replaces or deletes. */
  withdrawn: string[];
}

const STATEMENTS = new Set(['STMTRS', 'CCSTMTRS', 'INVSTMTRS', 'LOANSTMTRS']);
const TRANSACTIONS = new Set(['STMTTRN', 'STMTTRNP', 'LOANSTMTTRN']);
const OUT_TYPES = new Set(
  'DEBIT FEE SRVCHG ATM POS CHECK PAYMENT CASH DIRECTDEBIT REPEATPMT'.split(
    ' ',
  ),
);

/** Some banks write 05/01/2026 against the standard. It is taken only where it can mean one day. */
function dayIn(text: string | undefined): Day | null {
  const day = leadingDay(text);
  const readings = text && !day ? readDate(text) : null;
  if (!readings) return day;
  const { dmy, mdy } = readings;
  return dmy && mdy && dmy !== mdy ? null : (dmy ?? mdy);
}

function currencyOfBlock({ fields }: Block): string | null {
  return currencyOf(fields.get('CURDEF') ?? '');
}

/** Under CURRENCY an amount has yet to be converted. Under ORIGCURRENCY it has been. */
function amountOf(fields: Fields, currency: string, row: number): Money {
  const written = fields.get('TRNAMT') ?? '';
  const foreign =
    fields.has('unconverted') && currencyOf(fields.get('CURSYM') ?? '');
  if (!foreign || foreign === currency)
    return requireFormatAmount(written, currency, row);
  const writtenRate = fields.get('CURRATE') ?? '';
  const rate = Number(writtenRate.replace(',', '.'));
  const converted =
    Number(toDecimal(requireFormatAmount(written, foreign, row), foreign)) *
    rate;
  if (!(rate > 0))
    refuseValue('badAmount', row, `${written} ${foreign} × ${writtenRate}`);
  return requireFormatAmount(
    converted.toFixed(decimalsOf(currency) && 6),
    currency,
    row,
  );
}

function rowOf(
  fields: Fields,
  currency: string,
  row: number,
): SourceRow | null {
  const [name, memo] = [
    tidy(fields.get('EXTDNAME') ?? fields.get('NAME') ?? ''),
    tidy(fields.get('MEMO') ?? ''),
  ];
  const bankType = fields.get('TRNTYPE');
  const id = fields.get('FITID');
  const isMemoBetter = memo && (!hasWords(name) || memo.startsWith(name));
  const description = (isMemoBetter ? memo : name) || tidy(bankType ?? '');
  if (balanceRowKind(description)) return null;
  const written = ['DTPOSTED', 'DTTRAN', 'DTUSER', 'DTAVAIL'].map((key) =>
    fields.get(key),
  );
  const date =
    dayIn(written[0]) ??
    dayIn(written[1]) ??
    dayIn(written[2]) ??
    dayIn(written[3]);
  return {
    date: date ?? refuseValue('badDate', row, written[0] ?? ''),
    amount: money(-amountOf(fields, currency, row)),
    description,
    memo: memo && memo !== description ? memo : undefined,
    pending: fields.has('pending') || bankType === 'HOLD' || undefined,
    // A replacement may keep the id of the row that it withdraws.
    bankId: id && id === fields.get('CORRECTFITID') ? `${id} corrected` : id,
    bankType,
  };
}

function isDebit({ bankType = '' }: SourceRow): boolean {
  return OUT_TYPES.has(bankType.toUpperCase());
}

/** The sign decides, by the standard. Where no row typed as a debit has one, the bank may not follow it. */
function withCheckedSigns(
  account: SourceAccount,
  options: ReadOptions,
  layout: Layout,
): SourceAccount {
  const { rows, currency } = account;
  const debits = rows.filter((row) => isDebit(row) && row.amount !== 0);
  const isDoubtful =
    debits.every(({ amount }) => amount < 0) &&
    debits.some(({ bankType }) => bankType?.toUpperCase() === 'DEBIT');
  if (!isDoubtful) return account;
  layout.outflow =
    options.outflow ??
    askOutflow(
      debits.map((row) => ({ ...row, value: -row.amount })),
      ({ date, description, value }) => ({
        date,
        description,
        amount: toDecimal(money(value), currency),
      }),
    );
  if (layout.outflow === 'negative') return account;
  const isUnsigned = rows.every(({ amount }) => amount <= 0);
  return {
    ...account,
    rows: rows.map((row) =>
      isUnsigned && !isDebit(row)
        ? row
        : { ...row, amount: money(-row.amount) },
    ),
  };
}

function accountOf(block: Block, fallbackCurrency: string): SourceAccount {
  const { fields, ledger } = block;
  const currency = currencyOfBlock(block) ?? fallbackCurrency;
  const [from, to] = [dayIn(fields.get('DTSTART')), dayIn(fields.get('DTEND'))];
  const amount = readFormatAmount(ledger.get('BALAMT') ?? '', currency);
  const date = dayIn(ledger.get('DTASOF')) ?? to;
  return {
    key: tidy(fields.get('ACCTID') ?? '') || null,
    name: null,
    type: block.isCard ? 'credit' : accountTypeOf(fields.get('ACCTTYPE') ?? ''),
    currency,
    rows: block.rows,
    withdrawnIds: block.withdrawn,
    period: from && to && from <= to ? { from, to } : null,
    balance: amount !== null && date ? { amount, date } : null,
  };
}

export function readOfx(
  text: string,
  options: ReadOptions,
  layout: Layout,
): Statement {
  checkOccurrences(text, '<STMTTRN>', MAX_ROWS);
  layout.signature =
    /<(?:BANKID|ORG)>([^<]{0,40})/.exec(text)?.[1]?.trim() ?? '';
  const blocks: Block[] = [];
  let transaction: Fields | null = null;
  let isInLedger = false;
  let count = 0;
  const startBlock = (isCard: boolean): Block => {
    const block: Block = {
      isCard,
      fields: new Map(),
      ledger: new Map(),
      rows: [],
      withdrawn: [],
    };
    checkRowCount(blocks.push(block));
    return block;
  };
  const endTransaction = (): void => {
    if (!transaction?.size) return;
    const block = blocks.at(-1) ?? startBlock(false);
    checkRowCount(++count);
    const corrected = transaction.get('CORRECTFITID');
    const action = transaction.get('CORRECTACTION')?.toUpperCase();
    if (corrected && action) block.withdrawn.push(corrected);
    if (corrected && action === 'DELETE') return;
    const row = rowOf(
      transaction,
      currencyOfBlock(block) ?? options.currency,
      count,
    );
    if (row) block.rows.push(row);
  };
  const isWhole = /<\/(OFX|\w*STMTRS|BANKTRANLIST)>/i.test(
    text.slice(Math.max(0, text.lastIndexOf('<STMTTRN>'))),
  );
  if (!isWhole && /<STMTTRN>/i.test(text)) refuse({ cause: 'cutShort' });

  walkMarkup(text, {
    open(name) {
      if (STATEMENTS.has(name)) startBlock(name === 'CCSTMTRS');
      if (name === 'LEDGERBAL') isInLedger = true;
      if (name === 'CURRENCY') transaction?.set('unconverted', '');
      if (!TRANSACTIONS.has(name)) return;
      endTransaction();
      transaction = new Map(name === 'STMTTRNP' ? [['pending', '']] : []);
    },
    field(name, value) {
      const block = blocks.at(-1);
      const fields =
        transaction ?? (isInLedger ? block?.ledger : block?.fields);
      if (!fields?.has(name)) fields?.set(name, value);
    },
    close(name) {
      if (name === 'LEDGERBAL') isInLedger = false;
      if (!TRANSACTIONS.has(name)) return;
      endTransaction();
      transaction = null;
    },
  });
  return {
    accounts: joinBlocks(
      blocks.map((block) => accountOf(block, options.currency)),
    ).map((account) => withCheckedSigns(account, options, layout)),
    namesCurrency: blocks.every(currencyOfBlock),
    cautions: [],
  };
}
