import type { SourceAccount } from '@finance-habit/core/intake';
import type { Limit } from './reading';
import { refuse } from './stop';

export const MAX_MEGABYTES = 50;
const MEGABYTE = 1024 * 1024;
export const MAX_BYTES = MAX_MEGABYTES * MEGABYTE;
export const MAX_ROWS = 200_000;

/** Room for titles, empty rows and descriptions that run over several lines. */
export const MAX_LINES = 3 * MAX_ROWS;

/** In minor units. Sums and forecasts many times this size are still exact. */
const MAX_TURNOVER = 1e14;

/** The figure that each refusal names. Sizes are in megabytes, and times in seconds. */
export const LIMITS: Record<Limit, number> = {
  tooLarge: MAX_MEGABYTES,
  tooManyRows: MAX_ROWS,
  tooManyPages: 300,
  unpacksTooLarge: 100,
  tooSlow: 60,
  lineTooLong: 1,
  // The parser's cost for a tag grows with the depth, which in a statement is a few dozen.
  tooDeep: 1000,
};

export const MAX_UNPACKED_BYTES = LIMITS.unpacksTooLarge * MEGABYTE;

/** No statement runs this far without a line end or a tag. */
export function checkStretch(characters: number): void {
  if (characters > LIMITS.lineTooLong * MEGABYTE)
    refuse({ cause: 'lineTooLong' });
}

export function checkRowCount(count: number): void {
  if (count > MAX_ROWS) refuse({ cause: 'tooManyRows' });
}

export function checkTurnover({ rows }: SourceAccount): void {
  const turnover = rows.reduce((sum, { amount }) => sum + Math.abs(amount), 0);
  if (turnover > MAX_TURNOVER) refuse({ cause: 'tooMuchMoney' });
}

/** Counts without splitting, so that a file far past the limit is refused at once. */
export function checkOccurrences(
  text: string,
  mark: string,
  most: number,
): void {
  let count = 0;
  for (let at = text.indexOf(mark); at >= 0; at = text.indexOf(mark, at + 1)) {
    if (++count > most) refuse({ cause: 'tooManyRows' });
  }
}
