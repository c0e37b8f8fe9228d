import type { SourceAccount } from '@finance-habit/core/intake';
import { joinBlocks } from '../blocks';
import { checkRowCount } from '../limits';
import {
  blankLayout,
  type Layout,
  type Proof,
  type ReadOptions,
  type Statement,
} from '../reading';
import { refuse } from '../stop';
import { speaksOfCard } from '../words/figures';
import { pagesIn } from './pages';
import { partsOf } from './parts';
import {
  printedLines,
  textOn,
  withAmountsAligned,
  type PrintedLine,
} from './printed';
import {
  readPart,
  unlessStopped,
  type Part,
  type ProvedStatement,
} from './readPart';
import { outlineOf, type Outline } from './sections';

const PROOFS: Proof[] = ['totals', 'runningBalance', 'closingBalance'];

/** A file is often read again with other answers, and opening it is most of the work. */
const opened = new WeakMap<
  Buffer,
  { password?: string; lines: PrintedLine[] }
>();

async function linesIn(
  bytes: Buffer,
  password?: string,
): Promise<PrintedLine[]> {
  const known = opened.get(bytes);
  if (known && known.password === password) return known.lines;
  const lines = printedLines(await pagesIn(bytes, password));
  opened.set(bytes, { password, lines });
  return lines;
}

/** Parts with one number, or none, are one account only where each opens with the balance of the one before. */
function distinctAccounts(statements: readonly Statement[]): SourceAccount[] {
  const accounts: SourceAccount[] = [];
  const ends = new Map<string | null, SourceAccount>();
  for (const account of statements.flatMap((statement) => statement.accounts)) {
    const earlier = ends.get(account.key);
    const opening = account.rows.reduce(
      (sum, { amount }) => sum + amount,
      account.balance?.amount ?? NaN,
    );
    const isNew = earlier && earlier.balance?.amount !== opening;
    const own = {
      ...account,
      key: isNew ? `${accounts.length + 1}` : (earlier?.key ?? account.key),
    };
    ends.set(account.key, own);
    accounts.push(own);
  }
  return joinBlocks(accounts);
}

/** Null unless each part adds up by itself. */
function readApart(
  parts: readonly Part[],
  options: ReadOptions,
  layout: Layout,
): ProvedStatement | null {
  const statements: ProvedStatement[] = [];
  for (const part of parts) {
    const dateOrder =
      layout.provenOrder ?? layout.dateOrder ?? options.dateOrder;
    const statement = unlessStopped(() =>
      readPart(part, { ...options, dateOrder }, { ...layout }),
    );
    if (!statement || !PROOFS.includes(statement.proof)) return null;
    statements.push(statement);
  }
  return {
    accounts: distinctAccounts(statements),
    namesCurrency: statements.every(({ namesCurrency }) => namesCurrency),
    cautions: statements.flatMap(({ cautions }) => cautions),
    proof:
      PROOFS.find((proof) =>
        statements.some((statement) => statement.proof === proof),
      ) ?? 'totals',
  };
}

function isByBalance(
  statement: ProvedStatement | null,
): statement is ProvedStatement {
  return (
    statement?.proof === 'closingBalance' ||
    statement?.proof === 'runningBalance'
  );
}

function readOutline(
  outline: Outline,
  lines: readonly PrintedLine[],
  options: ReadOptions,
  layout: Layout,
): ProvedStatement {
  if (outline.sections.length === 0) refuse({ cause: 'notStatement' });
  const { whole, parts } = partsOf(outline, lines);
  if (parts.length === 1) return readPart(whole, options, layout);
  // The whole file settles the layout and the order of dates for its parts.
  const together = unlessStopped(() => readPart(whole, options, layout));
  const apart = readApart(parts, options, layout);
  // The cards of one bill have a total each, and one balance.
  if (apart && (isByBalance(apart) || !isByBalance(together))) return apart;
  return together ?? readPart(whole, options, layout);
}

/** By its columns, or else by the order of each line's amounts, if that adds up. */
function readLines(
  lines: readonly PrintedLine[],
  options: ReadOptions,
  layout: Layout,
): ProvedStatement {
  const byColumns = (): ProvedStatement =>
    readOutline(outlineOf(lines), lines, options, layout);
  const first = unlessStopped(byColumns);
  if (first && typeof first.proof === 'string') return first;
  const plainLayout = blankLayout('pdf');
  const plain = unlessStopped(() =>
    readOutline(
      outlineOf(lines.map(withAmountsAligned), false),
      lines,
      options,
      plainLayout,
    ),
  );
  if (!isByBalance(plain)) return first ?? byColumns();
  Object.assign(layout, plainLayout);
  return plain;
}

/** Turns the pages into a table, and refuses rows that the statement's own figures don't bear out. */
export async function readPdf(
  bytes: Buffer,
  given: ReadOptions,
  layout: Layout,
): Promise<Statement> {
  const lines = await linesIn(bytes, given.password);
  checkRowCount(lines.length);
  const isCard = !given.accountType && speaksOfCard(lines.map(textOn));
  const statement = readLines(
    lines,
    isCard ? { ...given, accountType: 'credit' } : given,
    layout,
  );
  if (typeof statement.proof !== 'string' && !given.trustsRows)
    refuse(statement.proof);
  const isOneCard = isCard && statement.accounts.length === 1;
  return {
    ...statement,
    accounts: statement.accounts.map((account) =>
      isOneCard ? { ...account, type: 'credit' } : account,
    ),
  };
}
