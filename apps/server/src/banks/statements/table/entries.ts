import type { ShownRow } from '../reading';
import type { DateReadings } from '../values/date';
import { tidy } from '../values/text';
import type { Plan } from './columns';
import { columnsOf } from './moneyColumns';
import { isBlank, isNonZero, type Column } from './profile';
import type { Line } from './line';

/** A row that is a transaction, with its cells still as written. */
export interface Entry extends Line {
  writtenDate: string;
  readings: DateReadings;
  pending: boolean;
  /** Text from the rows below that continue its description. */
  more: string;
}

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

const MASKED_CARD = /^\d{4,6}[- ]?[*x]{4}[-*x \d]*\w{0,2}$/i;

/** The first text that may name the other party. */
export function descriptionOf(line: Line, { texts, ownName }: Plan): string {
  for (const column of texts) {
    const cell = cellOf(line, column);
    if (!isBlank(cell) && cell !== ownName && !MASKED_CARD.test(cell))
      return tidy(cell);
  }
  return tidy(firstFilled(line, texts));
}

export function shownRow(entry: Entry, plan: Plan): ShownRow {
  const amounts = columnsOf(plan.amounts).map((column) =>
    cellOf(entry, column),
  );
  return {
    date: tidy(entry.writtenDate),
    description: descriptionOf(entry, plan),
    amount: tidy(amounts.find(isNonZero) ?? amounts[0] ?? ''),
  };
}
