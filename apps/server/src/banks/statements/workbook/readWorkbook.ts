import type { SourceAccount } from '@finance-habit/core/intake';
import { joinBlocks } from '../blocks';
import { checkRowCount } from '../limits';
import {
  blankLayout,
  type Layout,
  type ReadOptions,
  type Statement,
} from '../reading';
import { refuse } from '../stop';
import { looksLikeTransaction } from '../table/line';
import { readTable } from '../table/readTable';
import {
  describes,
  findTable,
  headerKey,
  isHeader,
  type Table,
} from '../table/table';
import { bestOf, countOf, shareOf } from '../values/tally';
import { tidy } from '../values/text';
import { accountTypeOf } from '../words/rows';
import { sheetsIn } from './sheets';

interface ReadSheet extends Statement {
  name: string;
}

function listsTransactions({ header }: Table): boolean {
  return isHeader(header) && describes(header);
}

function keysOf({ accounts }: Statement): string[] {
  return accounts.flatMap(({ rows }) =>
    rows.map(({ date, amount }) => `${date} ${Math.abs(amount)}`),
  );
}

function overlap(one: SourceAccount, other: SourceAccount): boolean {
  const startsBeforeEnd = (a: SourceAccount, b: SourceAccount): boolean =>
    (a.rows[0]?.date ?? '') < (b.rows.at(-1)?.date ?? '');
  return (
    one !== other && startsBeforeEnd(one, other) && startsBeforeEnd(other, one)
  );
}

/** Sheets that name no account are months of one account, unless they share days. */
function accountsOf(sheets: readonly ReadSheet[]): SourceAccount[] {
  const unnamed = sheets
    .flatMap(({ accounts }) => accounts)
    .filter(({ key }) => !key);
  const areApart = unnamed.some((one) =>
    unnamed.some(
      (other) => one.currency === other.currency && overlap(one, other),
    ),
  );
  return joinBlocks(
    sheets.flatMap(({ name, accounts }) =>
      accounts.map((account) =>
        areApart && !account.key
          ? { ...account, key: name, name, type: accountTypeOf(name) }
          : account,
      ),
    ),
  );
}

/** Reads the longest list of transactions, and each other sheet that lists different ones. */
export function readWorkbook(
  bytes: Buffer,
  options: ReadOptions,
  layout: Layout,
): Statement {
  const sheets = sheetsIn(bytes).map(({ name, lines }) => ({
    name: tidy(name),
    table: findTable(lines),
  }));
  const main =
    bestOf(
      sheets,
      ({ table }) =>
        table.lines.length *
        (listsTransactions(table) ? 1000 : isHeader(table.header) ? 30 : 1),
    ) ?? refuse({ cause: 'empty' });
  const first = { name: main.name, ...readTable(main.table, options, layout) };
  const read = [first];
  const seen = new Set(keysOf(first));
  for (const { name, table } of sheets) {
    const count =
      table === main.table
        ? 0
        : countOf(table.lines, ({ cells }) => looksLikeTransaction(cells));
    if (count === 0) continue;
    const isAlike = headerKey(table.header) === headerKey(main.table.header);
    if (!isAlike && !listsTransactions(table)) {
      first.cautions.push({
        about: 'otherTable',
        row: table.lines[0]?.row ?? 1,
        count,
      });
      continue;
    }
    const settled: ReadOptions = {
      ...options,
      dateOrder: layout.provenOrder ?? layout.dateOrder ?? options.dateOrder,
      ...(isAlike
        ? { outflow: layout.outflow ?? options.outflow }
        : { columns: undefined }),
    };
    const other = {
      name,
      ...readTable(table, settled, blankLayout('workbook')),
    };
    // A sheet such as "Spending" may only repeat rows of the full list.
    if (shareOf(keysOf(other), (key) => seen.has(key)) < 1) read.push(other);
  }
  checkRowCount(read.flatMap(keysOf).length);
  return {
    accounts: read.length > 1 ? accountsOf(read) : first.accounts,
    namesCurrency: read.every(({ namesCurrency }) => namesCurrency),
    cautions: read.flatMap(({ cautions }) => cautions),
  };
}
