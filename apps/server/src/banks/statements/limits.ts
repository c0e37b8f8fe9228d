import type { SourceAccount } from '@finance-habit/core/intake';
import { refuse } from './stop';

export const MAX_MEGABYTES = 50;
export const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;
export const MAX_ROWS = 200_000;

/** Room for titles, empty rows and descriptions that run over several lines. */
export const MAX_LINES = 3 * MAX_ROWS;

/** In minor units. Sums and forecasts many times this size are still exact. */
const MAX_TURNOVER = 1e14;

const LONGEST_STRETCH = 1024 * 1024;

/** No statement runs this far without a line end or a tag, and a parser could not pause in it. */
export function checkStretch(characters: number): void {
  if (characters > LONGEST_STRETCH) refuse({ cause: 'notStatement' });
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
