import { takeAmountApart } from '../values/amount';
import { isRealDate, readDate } from '../values/date';
import type { Direction } from '../words/directions';

/** A row of the file, numbered as a spreadsheet would. */
export interface Line {
  row: number;
  cells: string[];
  /** From a title above it, such as "Deposits". */
  side?: Direction | null;
}

export const MAX_COLUMNS = 200;

/** True for cells that hold both a date and an amount. */
export function looksLikeTransaction(cells: readonly string[]): boolean {
  const at = cells.findIndex((cell) => isRealDate(readDate(cell)));
  return (
    at >= 0 &&
    cells.some((cell, index) => index !== at && takeAmountApart(cell))
  );
}
