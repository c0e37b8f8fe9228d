import type { Caution, ShownRow } from '../reading';
import type { DateReadings } from '../values/date';
import { tidy } from '../values/text';
import type { Plan } from './columns';
import { columnsOf } from './moneyColumns';
import { isBlank, isNonZero, type Column } from './profile';
import type { Line } from './split';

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
