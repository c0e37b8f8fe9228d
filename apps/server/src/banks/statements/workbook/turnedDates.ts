import { dayNumber } from '@finance-habit/core/calendar';
import type { Line } from '../table/line';
import { readDate } from '../values/date';

const REAL_DATE = /^(\d{4})-(\d\d)-(0\d|1[0-2])$/;
const TYPED_DATE = /^\d\d?[-/.]\d\d?[-/.]\d\d+$/;

/**
 * A spreadsheet set to the other order of day and month turns round the dates that it can, and leaves
 * those past the 12th as text. Such a column is put right, if that brings its dates together.
 */
export function turnDatesBack(lines: readonly Line[], column: number): void {
  const cells = lines.map(({ cells: own }) => own[column] ?? '');
  const real = cells.filter((cell) => /^\d{4}-\d\d-\d\d$/.test(cell));
  if (real.length === 0 || !real.every((cell) => REAL_DATE.test(cell))) return;
  const typed = cells.flatMap((cell) =>
    TYPED_DATE.test(cell) ? (readDate(cell) ?? []) : [],
  );
  const days = typed.flatMap(({ dmy, mdy }) =>
    dmy && mdy ? [] : (dmy ?? mdy ?? []),
  );
  if (days.length === 0 || days.length < typed.length) return;
  const turned = (cell: string): string => cell.replace(REAL_DATE, '$1-$3-$2');
  const middle =
    days.reduce((sum, day) => sum + dayNumber(day), 0) / days.length;
  const spreadOf = (dates: readonly string[]): number =>
    dates.reduce((sum, day) => sum + Math.abs(dayNumber(day) - middle), 0);
  if (spreadOf(real.map(turned)) >= spreadOf(real)) return;
  for (const line of lines)
    line.cells[column] = turned(line.cells[column] ?? '');
}
