import { checkRowCount } from '../limits';
import type { Caution, ShownRow } from '../reading';
import { eachInSlices } from '../slices';
import { refuseValue } from '../stop';
import { dateReader, type DateReadings } from '../values/date';
import { hasWords, remembering, tidy } from '../values/text';
import {
  balanceRowKind,
  isTotalLabel,
  statusOf,
  type Status,
} from '../words/rows';
import type { Plan } from './columns';
import { columnsOf } from './moneyColumns';
import { isBlank, isNonZero, type Column } from './profile';
import type { Line } from './split';
import { headerKey, isHeader, type Table } from './table';

/** A row that is a transaction, with its cells still as written. */
export interface Entry extends Line {
  writtenDate: string;
  readings: DateReadings;
  pending: boolean;
  /** Text from the rows below that continue its description. */
  more: string;
}

export interface Sorted {
  entries: Entry[];
  /** Titles, balances and totals, which may name the account or its period. */
  asides: Line[];
  cautions: Caution[];
}

const LONGEST_DATE = 60;

export function cellOf(
  { cells }: Line,
  column: Column | null | undefined,
): string {
  return column ? (cells[column.index] ?? '') : '';
}

export function firstFilled(line: Line, columns: readonly Column[]): string {
  for (const column of columns) {
    const cell = cellOf(line, column);
    if (!isBlank(cell)) return cell;
  }
  return '';
}

export function shownRow(entry: Entry, plan: Plan): ShownRow {
  const amounts = columnsOf(plan.amounts).map((column) =>
    cellOf(entry, column),
  );
  return {
    date: tidy(entry.writtenDate),
    description: tidy(firstFilled(entry, plan.texts)),
    amount: tidy(amounts.find(isNonZero) ?? amounts[0] ?? ''),
  };
}

export function caution(
  cautions: Caution[],
  about: Caution['about'],
  row: number,
): void {
  const known = cautions.find((one) => one.about === about);
  if (known) known.count++;
  else cautions.push({ about, row, count: 1 });
}

/** A word in the date's place, such as "Reserved", labels a row that the bank has yet to date. */
function isSpoiltDate(cell: string, isAmongRows: boolean): boolean {
  const start = tidy(cell, LONGEST_DATE);
  if (/\p{L}{2}\W.*\d/u.test(start) && !/^\d/.test(start)) return false;
  return (
    /\d[-/. ]+\w+[-/. ]+\d/.test(start) || (isAmongRows && /[#\d]/.test(start))
  );
}

/** Tells transactions from the titles, totals, balances and run-on text around them. */
export async function sortLines(table: Table, plan: Plan): Promise<Sorted> {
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
  const statesBalance = (line: Line): boolean => {
    const text = cellOf(line, plan.texts[0]);
    if (text) return balanceRowKind(text) !== null;
    // Without a header, a balance may stand unlabelled above or below the rows, in a shape of its own.
    const neighbour =
      line === table.lines[0]
        ? table.lines[1]
        : line === table.lines.at(-1)
          ? table.lines.at(-2)
          : undefined;
    const isOdd =
      table.header.length === 0 &&
      neighbour &&
      neighbour.cells.length !== line.cells.length &&
      !line.cells.some(hasWords);
    return isOdd || line.cells.some(balanceRowKind);
  };
  const skipWithoutAmount = (line: Line): void => {
    const word = moneyColumns
      .map((column) => cellOf(line, column))
      .find((cell) => /\p{L}/u.test(cell));
    if (word) refuseValue('badAmount', line.row, word);
    caution(cautions, 'noAmount', line.row);
  };
  const dateCellOf = (line: Line): string | undefined => {
    for (const column of plan.dates)
      if (dateIn(cellOf(line, column))) return cellOf(line, column);
    return undefined;
  };
  const lastDated = table.lines.findLast(dateCellOf)?.row ?? 0;
  let section: Status | 'otherTable' = 'posted';
  let carriesDates = false;

  const readUndated = (line: Line, hasAmount: boolean): void => {
    const filled = line.cells.filter(Boolean);
    const label = filled.join(' ');
    const dateCell = cellOf(line, plan.dates[0]);
    const text = firstFilled(line, plan.texts);
    const above = entries.at(-1);
    if (
      !hasAmount &&
      !dateCell &&
      text &&
      above &&
      line.row <= lastDated + 1 &&
      !isTotalLabel(text) &&
      !balanceRowKind(text)
    ) {
      above.more = tidy(`${above.more} ${text}`);
    } else if (isHeader(line.cells)) {
      if (headerKey(line.cells) !== headerKey(table.header))
        section = 'otherTable';
      else if (section === 'otherTable') section = 'posted';
    } else if (
      !hasAmount ||
      section === 'otherTable' ||
      filled.some(balanceRowKind) ||
      (isTotalLabel(label) &&
        (dateCell || line.row > lastDated || isTotalLabel(text)))
    ) {
      if (
        filled.length === 1 &&
        section !== 'otherTable' &&
        /^\D+ transactions$/i.test(label)
      )
        section = statusOf(label);
      asides.push(line);
    } else if (isSpoiltDate(dateCell, line.row < lastDated)) {
      refuseValue('badDate', line.row, dateCell);
    } else if (
      !dateCell &&
      text &&
      above &&
      (line.row < lastDated || carriesDates) &&
      statusIn(cellOf(line, plan.status)) === 'posted'
    ) {
      // Some banks print the date only on a day's first row.
      carriesDates = true;
      entries.push({ ...above, ...line, more: '' });
    } else if (text && (line.row < lastDated || !dateCell)) {
      caution(cautions, 'undated', line.row);
    }
  };

  await eachInSlices(table.lines, (line) => {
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
    else if (status === 'void') caution(cautions, 'notCompleted', line.row);
    else if (statesBalance(line)) asides.push(line);
    else if (!hasAmount) skipWithoutAmount(line);
    else
      checkRowCount(
        entries.push({
          row: line.row,
          cells: line.cells,
          writtenDate,
          readings,
          pending: status === 'pending',
          more: '',
        }),
      );
  });
  return sorted;
}
