import { takeAmountApart } from '../values/amount';
import { bestOf } from '../values/tally';
import { fold } from '../values/text';
import { VALUE_DATE, type Role } from '../words/headings';
import { isMark } from './amountWords';
import type { Columns, PrintedColumn } from './columns';
import type { Grid, Heading } from './grids';
import { isNumeric, type PrintedLine } from './printed';
import type { Token } from './tokens';
import { distanceBetween, type Span } from './words';

/** A printed line, sorted into its grid's columns. */
export interface Cells {
  line: PrintedLine;
  date: string;
  money: Map<PrintedColumn, string>;
  /** What stands under a heading such as "Type" or "Reference". */
  others: Map<Heading, string>;
  texts: Token[];
}

const OWN_COLUMN = new Set<Role | null>([
  'reference',
  'id',
  'currency',
  'account',
  'otherAccount',
  'category',
  'status',
  'type',
  'flag',
  'rate',
]);
/** How far a sign or a mark such as "CR" may stand from its amount, in ems. */
const MARK_REACH = 9;
const TIME = /^\d\d?:\d\d(:\d\d)?( ?[ap]m)?$/i;

export function labelOf({ texts }: Cells): string {
  return texts.map(({ text }) => text).join(' ');
}

function touches(one: Span, other: Span): boolean {
  return distanceBetween(one, other) === 0;
}

/** The column of the amount that a lone mark belongs to. A dash in another column only says that it is empty. */
function ownerOf(
  mark: Token,
  amounts: ReadonlyMap<PrintedColumn, Token>,
  { line }: Cells,
  grid: Grid,
  columns: Columns,
): PrintedColumn | undefined {
  const at = line.tokens.indexOf(mark);
  const isLetters = /^\p{L}{1,2}$/u.test(mark.text);
  const beside = [...amounts].filter(
    ([, token]) =>
      token === line.tokens[at - 1] ||
      (!isLetters && token === line.tokens[at + 1]),
  );
  const [column, amount] =
    bestOf(beside, ([, token]) => -distanceBetween(token, mark)) ?? [];
  if (
    !column ||
    !amount ||
    distanceBetween(amount, mark) > MARK_REACH * line.size
  )
    return undefined;
  const isElsewhere =
    columns.money.some(
      (other) =>
        other !== column &&
        distanceBetween(other, mark) <
          Math.min(3 * line.size, distanceBetween(column, mark)),
    ) ||
    grid.headings.some(
      (heading) =>
        heading.text !== column.heading &&
        heading.role !== 'flag' &&
        !isLetters &&
        distanceBetween(heading, mark) < line.size,
    );
  return isElsewhere ? undefined : column;
}

function cellsOn(line: PrintedLine, grid: Grid, columns: Columns): Cells {
  const cells: Cells = {
    line,
    date: '',
    money: new Map(),
    others: new Map(),
    texts: [],
  };
  const amounts = new Map<PrintedColumn, Token>();
  const dates = columns.dates.map(({ holds }) =>
    line.tokens.find((token) => token.kind === 'date' && holds(token)),
  );
  // Beside a value date, an empty first column means the same day as above.
  cells.date =
    dates.find(
      (date, at) =>
        date &&
        (at === 0 || !VALUE_DATE.test(fold(columns.dates[at]?.heading ?? ''))),
    )?.text ?? '';
  for (const column of columns.money) {
    const token = line.tokens.findLast(
      (one) =>
        isNumeric(one) &&
        column.holds(one) &&
        ![...amounts.values()].includes(one),
    );
    if (!token) continue;
    amounts.set(column, token);
    cells.money.set(column, token.text);
  }
  const taken = new Set([...dates, ...amounts.values()]);
  const described = grid.headings.filter(
    ({ role }) => role === 'description' || role === 'payee',
  );
  for (const token of line.tokens) {
    if (taken.has(token) || TIME.test(token.text)) continue;
    const owner = isMark(token.text)
      ? ownerOf(token, amounts, cells, grid, columns)
      : undefined;
    const amount = owner && cells.money.get(owner);
    const marked =
      owner && token.left < owner.left
        ? `${token.text} ${amount}`
        : `${amount} ${token.text}`;
    const [heading, second] = grid.headings.filter((one) =>
      touches(one, token),
    );
    if (owner && takeAmountApart(marked)) cells.money.set(owner, marked);
    else if (
      heading &&
      !second &&
      described.length > 0 &&
      OWN_COLUMN.has(heading.role)
    )
      cells.others.set(heading, token.text);
    else if (/[\p{L}\d]/u.test(token.text)) cells.texts.push(token);
  }
  return cells;
}

/** Moves a "CR" that stands under its amount up to it. */
function liftMark({ texts }: Cells, above: Cells): void {
  const mark = texts.at(-1);
  if (!mark || !/^[CD]R$/i.test(mark.text)) return;
  const [column, amount] =
    [...above.money].find(
      ([one]) => distanceBetween(one, mark) <= above.line.size,
    ) ?? [];
  if (column) above.money.set(column, `${amount} ${texts.pop()?.text}`);
}

export function cellsIn(grid: Grid, columns: Columns): Cells[] {
  const all = grid.lines.map((line) => cellsOn(line, grid, columns));
  all.slice(1).forEach((cells, at) => liftMark(cells, all[at] as Cells));
  return all;
}
