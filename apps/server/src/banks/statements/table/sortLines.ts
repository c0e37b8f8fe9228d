import { checkRowCount } from '../limits';
import type { Caution } from '../reading';
import { refuseValue } from '../stop';
import { dateReader } from '../values/date';
import { hasWords, remembering, tidy } from '../values/text';
import { directionOfTitle } from '../words/headings';
import {
  balanceRowKind,
  isReservation,
  isTotalLabel,
  statusOf,
  type Status,
} from '../words/rows';
import type { Plan } from './columns';
import { caution, cellOf, firstFilled, type Entry } from './entries';
import { columnsOf } from './moneyColumns';
import type { Column } from './profile';
import type { Line } from './line';
import { headerKey, isHeader, type Table } from './table';

export interface Sorted {
  entries: Entry[];
  /** Titles, balances and totals, which may name the account or its period. */
  asides: Line[];
  cautions: Caution[];
}

const LONGEST_DATE = 60;

/** A word in the date's place, such as "Reserved", labels a row that the bank has yet to date. */
function isSpoiltDate(cell: string, isAmongRows: boolean): boolean {
  const start = tidy(cell, LONGEST_DATE);
  if (/\p{L}{2}\W.*\d/u.test(start) && !/^\d/.test(start)) return false;
  return (
    /\d[-/. ]+\w+[-/. ]+\d/.test(start) || (isAmongRows && /[#\d]/.test(start))
  );
}

function statesBalance(
  line: Line,
  { header, lines }: Table,
  plan: Plan,
): boolean {
  const text = cellOf(line, plan.texts[0]);
  if (text) return balanceRowKind(text) !== null;
  // Without a header, a balance may stand unlabelled above or below the rows, in a shape of its own.
  const beforeLast = line === lines.at(-1) ? lines.at(-2) : undefined;
  const neighbour = line === lines[0] ? lines[1] : beforeLast;
  const isOdd =
    header.length === 0 &&
    neighbour &&
    neighbour.cells.length !== line.cells.length &&
    !line.cells.some(hasWords);
  return isOdd || line.cells.some(balanceRowKind);
}

function refuseWordsForAmount(line: Line, columns: readonly Column[]): void {
  const word = columns
    .map((column) => cellOf(line, column))
    .find((cell) => /\p{L}/u.test(cell));
  if (word) refuseValue('badAmount', line.row, word);
}

/** A payment app lists an authorisation beside the payment that follows it. Only the payment moves the balance. */
function movesNothing(
  line: Line,
  neighbours: readonly (Line | undefined)[],
  plan: Plan,
): boolean {
  const balance = cellOf(line, plan.balance);
  return (
    balance !== '' &&
    neighbours.some(
      (other) => other && cellOf(other, plan.balance) === balance,
    ) &&
    [plan.type, plan.flag].some((column) => isReservation(cellOf(line, column)))
  );
}

function sideOfTitle(line: Line | undefined): Entry['titledSide'] | undefined {
  const [title, other] = line?.cells.filter(Boolean) ?? [];
  return title && !other && !/\d/.test(title)
    ? directionOfTitle(title)
    : undefined;
}

/** Tells transactions from the titles, totals, balances and run-on text around them. */
export function sortLines(table: Table, plan: Plan): Sorted {
  const sorted: Sorted = {
    entries: [],
    asides: [...table.preamble],
    cautions: [],
  };
  const { entries, asides, cautions } = sorted;
  for (const { row } of table.earlierRows) caution(cautions, 'otherTable', row);
  const moneyColumns = columnsOf(plan.amounts);
  const dateIn = dateReader();
  const statusIn = remembering((cell): Status =>
    /^(true|yes|y)$/i.test(cell) && plan.status?.name.includes('pending')
      ? 'pending'
      : statusOf(cell),
  );
  const dateCellOf = (line: Line): string | undefined => {
    for (const column of plan.dates)
      if (dateIn(cellOf(line, column))) return cellOf(line, column);
    return undefined;
  };
  const lastDated = table.lines.findLast(dateCellOf)?.row ?? 0;
  let section: Status | 'otherTable' = 'posted';
  let carriesDates = false;
  let titledSide = sideOfTitle(table.preamble.at(-1)) ?? null;

  const readUndated = (line: Line, hasAmount: boolean): void => {
    const filled = line.cells.filter(Boolean);
    const label = filled.join(' ');
    const dateCell = cellOf(line, plan.dates[0]);
    const text = firstFilled(line, plan.texts);
    const above = entries.at(-1);
    const isAmongRows = line.row < lastDated;
    const runsOn =
      !hasAmount &&
      !dateCell &&
      text &&
      line.row <= lastDated + 1 &&
      !isTotalLabel(text) &&
      !balanceRowKind(text);
    if (runsOn && above) {
      above.more = tidy(`${above.more} ${text}`);
      return;
    }
    if (isHeader(line.cells)) {
      if (headerKey(line.cells) !== headerKey(table.header))
        section = 'otherTable';
      else if (section === 'otherTable') section = 'posted';
      return;
    }
    const isTotal =
      isTotalLabel(label) &&
      (dateCell || line.row > lastDated || isTotalLabel(text));
    if (
      !hasAmount ||
      section === 'otherTable' ||
      filled.some(balanceRowKind) ||
      isTotal
    ) {
      const isSectionTitle =
        filled.length === 1 && /^\D+ transactions$/i.test(label);
      if (isSectionTitle && section !== 'otherTable') section = statusOf(label);
      const side = sideOfTitle(line);
      if (side !== undefined) titledSide = side;
      asides.push(line);
      return;
    }
    if (isSpoiltDate(dateCell, isAmongRows))
      refuseValue('badDate', line.row, dateCell);
    // Some banks print the date only on a day's first row.
    const sharesDate =
      !dateCell &&
      text &&
      (isAmongRows || carriesDates) &&
      statusIn(cellOf(line, plan.status)) === 'posted';
    if (sharesDate && above) {
      carriesDates = true;
      entries.push({ ...above, ...line, more: '' });
    } else if (text && (isAmongRows || !dateCell)) {
      caution(cautions, 'undated', line.row);
    }
  };

  let at = -1;
  table.lines.forEach((line) => {
    at++;
    const writtenDate = dateCellOf(line);
    const readings = writtenDate && dateIn(writtenDate);
    const hasAmount = firstFilled(line, moneyColumns) !== '';
    if (!readings)
      return readUndated(
        line,
        hasAmount && /\d/.test(firstFilled(line, moneyColumns)),
      );
    const status =
      section === 'posted' ? statusIn(cellOf(line, plan.status)) : section;
    if (status === 'otherTable') caution(cautions, 'otherTable', line.row);
    else if (
      status === 'void' ||
      movesNothing(line, [table.lines[at - 1], table.lines[at + 1]], plan)
    )
      caution(cautions, 'notCompleted', line.row);
    else if (statesBalance(line, table, plan)) asides.push(line);
    else if (!hasAmount) {
      refuseWordsForAmount(line, moneyColumns);
      caution(cautions, 'noAmount', line.row);
    } else {
      const { row, cells } = line;
      const pending = status === 'pending';
      entries.push({
        row,
        cells,
        writtenDate,
        readings,
        pending,
        more: '',
        titledSide,
      });
      checkRowCount(entries.length);
    }
  });
  return sorted;
}
