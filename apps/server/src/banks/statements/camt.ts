import type { SourceAccount, SourceRow } from '@finance-habit/core/intake';
import { money } from '@finance-habit/core/money';
import { joinBlocks } from './blocks';
import { checkOccurrences, checkRowCount, MAX_ROWS } from './limits';
import { walkMarkup } from './markup';
import type { ReadOptions, Statement } from './reading';
import { refuse, refuseValue } from './stop';
import { readFormatAmount, requireFormatAmount } from './values/amount';
import { currencyOf } from './values/currency';
import { leadingDay } from './values/date';
import { tidy } from './values/text';
import { accountTypeOf } from './words/rows';

/** An element's fields by their path below it, such as "BOOKGDT/DT". */
type Fields = Map<string, string>;

interface Block {
  fields: Fields;
  balances: Fields[];
  rows: SourceRow[];
}

const STATEMENTS = new Set(['STMT', 'RPT', 'NTFCTN']);
const DETAILS = 'NTRYDTLS/TXDTLS';
const REMITTANCE = `${DETAILS}/RMTINF/USTRD`;
const BOOKED_BALANCES = new Set(['CLBD', 'ITBD']);

function firstOf(fields: Fields, ...paths: string[]): string | undefined {
  for (const path of paths) if (fields.has(path)) return fields.get(path);
  return undefined;
}

function currencyOfBlock({ fields }: Block): string | null {
  return currencyOf(firstOf(fields, 'currency', 'ACCT/CCY') ?? '');
}

/** One row for each entry, as on the bank's own statement, even when it books a batch. */
function rowOf(
  entry: Fields,
  statement: Fields,
  currency: string,
  row: number,
): SourceRow | null {
  const status = firstOf(entry, 'STS', 'STS/CD');
  if (status === 'INFO' || status === 'FUTR') return null;
  // A reversal's indicator already gives the direction of the reversing entry.
  const isOut = entry.get('CDTDBTIND') === 'DBIT';
  const size = Math.abs(
    requireFormatAmount(entry.get('AMT') ?? '', currency, row),
  );
  const party = isOut === (entry.get('RVSLIND') === 'true') ? 'DBTR' : 'CDTR';
  // A shop is often the ultimate party behind the bank or processor that collects for it.
  const names = [`ULTMT${party}`, party].flatMap((role) => [
    `${DETAILS}/RLTDPTIES/${role}/NM`,
    `${DETAILS}/RLTDPTIES/${role}/PTY/NM`,
  ]);
  const name = entry.has('batch') ? undefined : firstOf(entry, ...names);
  const note = firstOf(
    entry,
    ...(entry.has('batch') ? ['ADDTLNTRYINF'] : []),
    REMITTANCE,
    `${DETAILS}/ADDTLTXINF`,
    'ADDTLNTRYINF',
    `${DETAILS}/RMTINF/STRD/CDTRREFINF/REF`,
  );
  const bankType = firstOf(
    entry,
    'BKTXCD/DOMN/FMLY/SUBFMLYCD',
    'BKTXCD/PRTRY/CD',
  );
  const date =
    firstOf(entry, 'BOOKGDT/DT', 'BOOKGDT/DTTM', 'VALDT/DT', 'VALDT/DTTM') ??
    firstOf(statement, 'FRTODT/TODTTM', 'CREDTTM');
  return {
    date: leadingDay(date) ?? refuseValue('badDate', row, date ?? ''),
    amount: money(isOut ? size : -size),
    description: tidy(name ?? note ?? bankType ?? ''),
    memo: name && note && tidy(note),
    pending: status === 'PDNG' || undefined,
    bankId: firstOf(entry, 'ACCTSVCRREF'),
    bankType,
  };
}

function balanceOf(
  { balances }: Block,
  currency: string,
): SourceAccount['balance'] {
  const closing = balances.findLast(
    (fields) =>
      BOOKED_BALANCES.has(fields.get('TP/CDORPRTRY/CD') ?? '') &&
      (fields.get('currency') ?? currency) === currency,
  );
  if (!closing) return null;
  const size = readFormatAmount(closing.get('AMT') ?? '', currency);
  const date = leadingDay(firstOf(closing, 'DT/DT', 'DT/DTTM'));
  if (size === null || !date) return null;
  return {
    amount: money(closing.get('CDTDBTIND') === 'DBIT' ? -size : size),
    date,
  };
}

function accountOf(block: Block, fallbackCurrency: string): SourceAccount {
  const { fields, rows } = block;
  const currency = currencyOfBlock(block) ?? fallbackCurrency;
  const from = leadingDay(fields.get('FRTODT/FRDTTM'));
  const to = leadingDay(fields.get('FRTODT/TODTTM'));
  return {
    key: tidy(firstOf(fields, 'ACCT/ID/IBAN', 'ACCT/ID/OTHR/ID') ?? '') || null,
    name: tidy(fields.get('ACCT/NM') ?? '') || null,
    type: accountTypeOf(fields.get('ACCT/TP/CD') ?? ''),
    currency,
    rows,
    period: from && to && from <= to ? { from, to } : null,
    balance: balanceOf(block, currency),
  };
}

export function readCamt(text: string, options: ReadOptions): Statement {
  checkOccurrences(text, '<Ntry>', MAX_ROWS);
  if (!/<\/(\w+:)?BkToCstmr/.test(text)) refuse({ cause: 'cutShort' });
  const blocks: Block[] = [];
  // One for each open element: the record that its text goes to, and its path there.
  const places: { fields: Fields | null; path: string }[] = [];
  let count = 0;

  walkMarkup(text, {
    open(name, { Ccy: currency }) {
      const { fields = null, path = '' } = places.at(-1) ?? {};
      const isInStatement = path === '' && fields === blocks.at(-1)?.fields;
      if (STATEMENTS.has(name) && !fields) {
        const block: Block = { fields: new Map(), balances: [], rows: [] };
        checkRowCount(blocks.push(block));
        places.push({ fields: block.fields, path: '' });
      } else if (isInStatement && (name === 'NTRY' || name === 'BAL')) {
        places.push({ fields: new Map(), path: '' });
      } else {
        places.push({ fields, path: path ? `${path}/${name}` : name });
        if (name === 'AMT' && !path && currency)
          fields?.set('currency', currency);
        if (name === 'TXDTLS')
          fields?.set(fields.has('detailed') ? 'batch' : 'detailed', '');
      }
    },
    field(_, value) {
      const { fields, path = '' } = places.at(-1) ?? {};
      const earlier = fields?.get(path);
      if (earlier === undefined) fields?.set(path, value);
      else if (path === REMITTANCE)
        fields?.set(path, tidy(`${earlier} ${value}`));
    },
    close(name) {
      const { fields, path } = places.pop() ?? {};
      const block = blocks.at(-1);
      if (!block || !fields || path !== '') return;
      if (name === 'BAL') block.balances.push(fields);
      if (name !== 'NTRY') return;
      checkRowCount(++count);
      // Entries are booked in the account's currency, and name it more reliably than the account does.
      if (!block.fields.has('currency') && fields.has('currency'))
        block.fields.set('currency', fields.get('currency') ?? '');
      const row = rowOf(
        fields,
        block.fields,
        currencyOfBlock(block) ?? options.currency,
        count,
      );
      if (row) block.rows.push(row);
    },
  });
  return {
    accounts: joinBlocks(
      blocks.map((block) => accountOf(block, options.currency)),
    ),
    namesCurrency: blocks.every(currencyOfBlock),
    cautions: [],
  };
}
