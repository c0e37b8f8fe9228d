import { takeAmountApart } from '../values/amount';
import { readDate } from '../values/date';
import { bestOf, commonest, countOf } from '../values/tally';
import { hasWords } from '../values/text';
import { roleOf } from '../words/headings';
import type { Line } from '../table/line';

type Shape = 'date' | 'amount' | 'text' | 'empty';

const LINES_TO_SAMPLE = 100;
const MOST_SURPLUS_CELLS = 8;

function shapeOf(cell: string): Shape {
  if (!cell) return 'empty';
  if (readDate(cell)) return 'date';
  return takeAmountApart(cell) ? 'amount' : 'text';
}

function shapeOfHeading(heading: string): Shape {
  const role = roleOf(heading) ?? '';
  if (role === 'date') return 'date';
  return /^(amount|money|balance|fee)/.test(role) ? 'amount' : 'text';
}

/** Two cells that an unquoted comma or separator may have cut apart, put back together. */
function rejoined(
  left: string,
  right: string,
  delimiter: string,
): string | null {
  const isCutNumber =
    delimiter === ',' &&
    /\d$/.test(left) &&
    /^(\d\d|\d{3}(\.\d+)?)\D{0,4}$/.test(right);
  if (isCutNumber && takeAmountApart(`${left},${right}`))
    return `${left},${right}`;
  return hasWords(left) && shapeOf(left) === 'text' && right
    ? `${left}${delimiter} ${right}`
    : null;
}

function mended(
  cells: string[],
  shapes: readonly Shape[],
  delimiter: string,
): string[] {
  if (cells.length <= shapes.length) return cells;
  const tries = cells.slice(0, shapes.length).flatMap((left, at) => {
    const cell = rejoined(left, cells[at + 1] ?? '', delimiter);
    if (cell === null) return [];
    // Words beside an amount are nearly always two columns, so a cut number is tried before them.
    const bias =
      shapeOf(cells[at + 1] ?? '') === 'amount' && hasWords(left) ? -0.5 : 0;
    return [{ bias, cells: cells.toSpliced(at, 2, cell) }];
  });
  const fitOf = (row: readonly string[]): number =>
    countOf([...shapes.keys()], (at) => shapeOf(row[at] ?? '') === shapes[at]);
  const best = bestOf(tries, (one) => fitOf(one.cells) + one.bias);
  return best && fitOf(best.cells) >= fitOf(cells)
    ? mended(best.cells, shapes, delimiter)
    : cells;
}

/** Mends rows that are too wide because the bank did not quote a cell holding the separator. */
export function mendOverflow(
  lines: Line[],
  header: readonly string[],
  delimiter: string,
): Line[] {
  const sample = lines
    .slice(0, LINES_TO_SAMPLE)
    .map(({ cells }) => cells)
    .filter((cells) => cells.some(readDate));
  const usualWidth = commonest(sample.map(({ length }) => length)) ?? 0;
  // A separator that ends every row adds no column, and a header may leave out the last names.
  const isTrailing = sample.every((cells) => cells.at(-1) === '');
  const regular = sample.filter(
    ({ length }) =>
      length ===
      (header.length > 0 && !isTrailing ? header.length : usualWidth),
  );
  const width = regular[0]?.length ?? header.length;
  if (width === 0 || lines.every(({ cells }) => cells.length <= width))
    return lines;
  const shapes = Array.from({ length: width }, (_, at): Shape => {
    const seen = regular
      .map((cells) => shapeOf(cells[at] ?? ''))
      .filter((shape) => shape !== 'empty');
    return commonest(seen) ?? shapeOfHeading(header[at] ?? '');
  });
  return lines.map((line) => {
    const surplus = line.cells.length - width;
    if (surplus <= 0 || surplus > MOST_SURPLUS_CELLS) return line;
    const cells = mended(line.cells, shapes, delimiter);
    // With no regular row to go by, only a cut number is sure enough.
    const isSure =
      regular.length > 0 ||
      cells.some(
        (cell, at) =>
          cell !== line.cells[at] &&
          shapes[at] === 'amount' &&
          shapeOf(cell) === 'amount',
      );
    return isSure ? { ...line, cells } : line;
  });
}
