import { takeAmountApart } from '../values/amount';
import { readDate, readDateOrNumber } from '../values/date';
import { bestOf, commonest, countOf } from '../values/tally';
import { fold } from '../values/text';
import { roleOf, type Role } from '../words/headings';
import { withJoinedDates } from './dateParts';
import { looksLikeTransaction, type Line } from './line';

export interface Table {
  /** Empty when the file has none. */
  header: string[];
  /** The titles above the table. */
  preamble: Line[];
  /** Those of the titles that are transactions of another table. */
  earlierRows: Line[];
  lines: Line[];
  /** From a statement's pages, whose every full date is near those of its rows. */
  isPrinted?: boolean;
}

const LINES_TO_SEARCH = 200;
const LONGEST_HEADING = 80;

export function isMoneyRole(role: Role | null): boolean {
  return (
    role === 'amount' ||
    role === 'moneyOut' ||
    role === 'moneyIn' ||
    role === 'flag'
  );
}

function holdsOnlyWords(cells: readonly string[]): boolean {
  return !cells.some(
    (cell) => /\d/.test(cell) && (takeAmountApart(cell) ?? readDate(cell)),
  );
}

/** True for a row that names both a date column and a money column. */
export function isHeader(cells: readonly string[]): boolean {
  if (countOf(cells, Boolean) < 2 || !holdsOnlyWords(cells)) return false;
  const roles = cells.map((cell) =>
    cell && cell.length <= LONGEST_HEADING ? roleOf(cell) : null,
  );
  return roles.includes('date') && roles.some(isMoneyRole);
}

export function describes(header: readonly string[]): boolean {
  return header.some((cell) =>
    /^(description|payee)$/.test(roleOf(cell) ?? ''),
  );
}

export function headerKey(cells: readonly string[]): string {
  return cells.map(fold).join('|').replace(/\|+$/, '');
}

/** A summary or a list of pending rows may come first under a header of its own, so the longest table wins. */
function namedHeaderAt(head: readonly Line[]): number | undefined {
  const tables = new Map<string, { at: number; size: number }>();
  let table: { at: number; size: number } | undefined;
  head.forEach(({ cells }, at) => {
    if (isHeader(cells)) {
      const key = headerKey(cells);
      // Of two tables with as many rows, the summary is the one that describes nothing.
      table = tables.get(key) ?? { at, size: describes(cells) ? 0.5 : 0 };
      tables.set(key, table);
    } else if (table && cells.some(readDateOrNumber)) table.size++;
  });
  return bestOf(tables.values(), ({ size }) => size)?.at;
}

/** Where the rows start when no header is recognised: at the first one shaped like most. */
function firstRowAt(head: readonly Line[]): number {
  const shapeOf = ({ cells }: Line): number =>
    looksLikeTransaction(cells) ? cells.findIndex(readDate) : -1;
  const shapes = head.map(shapeOf);
  const usual = commonest(shapes.filter((shape) => shape >= 0));
  return usual === undefined ? 0 : shapes.indexOf(usual);
}

function headerAt(head: readonly Line[]): { at: number; isNamed: boolean } {
  const named = namedHeaderAt(head);

  // A header below many transactions belongs to a summary at the foot.
  const isFooter =
    named !== undefined &&
    countOf(head.slice(0, named), ({ cells }) => looksLikeTransaction(cells)) >
      head.length - named;
  if (named !== undefined && !isFooter) return { at: named, isNamed: true };
  const first = firstRowAt(head);
  const filled = countOf(head[first]?.cells ?? [], Boolean);
  const at = head
    .slice(0, Math.max(first, 1))
    .findLastIndex(
      ({ cells }) =>
        holdsOnlyWords(cells) &&
        countOf(cells, Boolean) >= Math.max(2, 0.75 * filled),
    );
  return at < 0 ? { at: first, isNamed: false } : { at, isNamed: true };
}

/** The whole header, where a second row splits a heading such as "Amount" into its two sides. */
function sidesUnder(
  upper: readonly string[],
  lower: readonly string[],
): string[] | null {
  const hasSides = (cells: readonly string[]): boolean =>
    ['moneyOut', 'moneyIn'].every((side) =>
      cells.some((cell) => roleOf(cell) === side),
    );
  if (!holdsOnlyWords(lower) || !hasSides(lower) || hasSides(upper))
    return null;
  return Array.from(
    { length: Math.max(upper.length, lower.length) },
    (_, at) => lower[at] || upper[at] || '',
  );
}

export function findTable(all: Line[]): Table {
  const lines = withJoinedDates(all);
  const { at, isNamed } = headerAt(lines.slice(0, LINES_TO_SEARCH));
  const upper = isNamed ? (lines[at]?.cells ?? []) : [];
  const lower = isNamed ? sidesUnder(upper, lines[at + 1]?.cells ?? []) : null;
  const header = lower ?? upper;
  const preamble = lines.slice(0, at);
  const earlierAt = preamble.findIndex(
    ({ cells }) => isHeader(cells) && describes(cells),
  );
  return {
    header,
    preamble,
    earlierRows:
      earlierAt < 0
        ? []
        : preamble
            .slice(earlierAt)
            .filter(({ cells }) => looksLikeTransaction(cells)),
    lines: lines.slice(at + (lower ? 2 : isNamed ? 1 : 0)),
  };
}
