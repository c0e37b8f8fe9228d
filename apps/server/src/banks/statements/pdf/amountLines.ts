import { isNonZero } from '../table/profile';
import { figureKindOf, wholeFigureKindOf } from '../words/figures';
import { labelOf, type Cells } from './cells';
import type { Columns } from './columns';

const NEARBY_LINES = 20;

/** Beside columns that are named for all the amounts, one that is not named holds something else. */
export function movesMoney({ money }: Cells, columns: Columns): boolean {
  const roles = columns.money.map(({ role }) => role);
  const isNamed =
    roles.includes('amount') ||
    (roles.includes('moneyIn') && roles.includes('moneyOut'));
  return [...money.keys()].some(
    ({ role }) => role !== 'balance' && (role !== null || !isNamed),
  );
}

function sumsRowsBelow(all: readonly Cells[], at: number): boolean {
  const sizeAt = (place: number): number =>
    Number(
      [...(all[place]?.money.values() ?? [])]
        .find(isNonZero)
        ?.replace(/\D/g, '') ?? 0,
    );
  let left = sizeAt(at) || NaN;
  for (let below = at + 1; left > 0 && all[below]?.date === ''; below++)
    left -= sizeAt(below);
  return left === 0;
}

/** Whether a line with an amount states a total or a balance. A shop's name may sound like one. */
function sumsUp(
  all: readonly Cells[],
  at: number,
  hasAmount: readonly boolean[],
): boolean {
  const cells = all[at] as Cells;
  const label = labelOf(cells);
  // A dated total may head the day's own rows.
  if (cells.date)
    return figureKindOf(label) === 'total' && sumsRowsBelow(all, at);
  const filled = [...cells.money].flatMap(([{ role }, text]) =>
    isNonZero(text) ? [role] : [],
  );
  if (filled.includes('moneyIn') && filled.includes('moneyOut')) return true;
  if (!figureKindOf(label)) return false;
  if (wholeFigureKindOf(label) || sumsRowsBelow(all, at)) return true;
  const isPlainRow = (other: Cells | undefined, place: number): boolean =>
    Boolean(
      other &&
      hasAmount[place] &&
      other.texts.length > 0 &&
      !figureKindOf(labelOf(other)),
    );
  const start = Math.max(0, at - NEARBY_LINES);
  const sharesDates = all
    .slice(start, at)
    .some((other, after) => !other.date && isPlainRow(other, start + after));
  const isAmongRows = hasAmount[at - 1] && isPlainRow(all[at + 1], at + 1);
  return !filled.includes('balance') && !sharesDates && !isAmongRows;
}

/** The places of the lines that hold a transaction's amount. */
export function amountLinesIn(
  all: readonly Cells[],
  columns: Columns,
): number[] {
  const hasAmount = all.map(
    (cells) =>
      movesMoney(cells, columns) &&
      (cells.date !== '' ||
        cells.texts.length === 0 ||
        columns.isAligned(cells.line)),
  );
  return [...all.keys()].filter(
    (at) => hasAmount[at] && !sumsUp(all, at, hasAmount),
  );
}
