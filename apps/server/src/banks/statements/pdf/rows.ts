import { isNonZero } from '../table/profile';
import { isMoneyRole } from '../table/table';
import { bestOf, countOf } from '../values/tally';
import { figureKindOf } from '../words/figures';
import { cellsOn, type Cells } from './cells';
import { columnsIn, type Columns } from './columns';
import type { Grid } from './grids';
import { stepBetween, type PrintedLine } from './printed';
import { distanceBetween } from './words';

/** A line with an amount, and the lines around it that give its date and the rest of its text. */
export interface PrintedRow {
  grid: Grid;
  columns: Columns;
  cells: Cells;
  /** Top to bottom, with the amount's own. */
  parts: Cells[];
  /** Empty when neither it nor a row above it has one. */
  date: string;
  hasOwnDate: boolean;
}

/** How a grid sets the lines of a row. */
interface Habits {
  amountsComeLast: boolean;
  /** The text starts above the amount as well as running on below it. */
  isCentred: boolean;
}

// In ems.
const WRAP_STEP = 2.1;
const CENTRED_STEP = 0.95;
const CLEARLY_WIDER = 1.12;

export function labelOf({ texts }: Cells): string {
  return texts.map(({ text }) => text).join(' ');
}

/** Beside columns that are named for amounts, one that is not holds something else. */
function movesMoney({ money }: Cells, columns: Columns): boolean {
  const isNamed = columns.money.some(({ role }) => isMoneyRole(role));
  return [...money].some(
    ([{ role }]) => (isNamed ? role !== null : true) && role !== 'balance',
  );
}

/** Whether a line can run on from its neighbour: it is near, and clear of the dates' and amounts' columns. */
function wraps(
  part: Cells,
  above: PrintedLine,
  below: PrintedLine,
  columns: Columns,
): boolean {
  const { line } = part;
  if (
    line.isFurniture ||
    below.at - above.at > 1 ||
    stepBetween(above, below) > WRAP_STEP
  )
    return false;
  if (part.money.size > 0 && (part.date || figureKindOf(labelOf(part))))
    return false;
  const margin = Math.min(...columns.dates.map(({ left }) => left)) + line.size;
  const [first] = part.texts;
  return (
    !first ||
    part.date !== '' ||
    columns.isAligned(line) ||
    (first.left > margin &&
      first.left < Math.max(...columns.money.map(({ left }) => left)) &&
      !figureKindOf(labelOf(part)))
  );
}

/** How many of the lines between two amounts belong to the upper one. */
function splitOf(
  upper: Cells | undefined,
  between: readonly Cells[],
  lower: Cells,
  { amountsComeLast, isCentred }: Habits,
): number {
  const dated = lower.date ? -1 : between.findLastIndex(({ date }) => date);
  if (dated >= 0) return dated;
  const chain = [upper, ...between, lower];
  const steps = [...between, lower].map(({ line }, at) =>
    chain[at] ? stepBetween(chain[at].line, line) : Infinity,
  );
  const widest = bestOf(steps.keys(), (at) => steps[at] ?? 0) ?? 0;
  const isClear = steps.every(
    (step, at) => at === widest || (steps[widest] ?? 0) > CLEARLY_WIDER * step,
  );
  const startsAbove =
    (steps.at(-1) ?? 0) < CENTRED_STEP || lower.texts.length === 0;
  if (
    isClear &&
    (isCentred ||
      startsAbove ||
      (amountsComeLast && !lower.date) ||
      (steps[widest] ?? 0) < WRAP_STEP)
  )
    return widest;
  if (amountsComeLast && !lower.date) return upper ? 0 : between.length - 1;
  return between.length - (startsAbove ? 1 : 0);
}

/** Moves a "CR" that stands under its amount up to it. */
function joinMarks(all: readonly Cells[]): void {
  all.forEach(({ texts }, at) => {
    const [mark, above] = [texts.at(-1), all[at - 1]];
    if (!mark || !above || !/^[CD]R$/i.test(mark.text)) return;
    for (const [column, amount] of above.money) {
      if (
        distanceBetween(column, mark) > above.line.size ||
        texts.at(-1) !== mark
      )
        continue;
      above.money.set(column, `${amount} ${texts.pop()?.text}`);
    }
  });
}

export function rowsIn(grid: Grid): PrintedRow[] {
  const columns = columnsIn(grid);
  const all = grid.lines.map((line) => cellsOn(line, grid, columns));
  joinMarks(all);
  const holdsRow = (cells: Cells): boolean =>
    movesMoney(cells, columns) &&
    (cells.date !== '' ||
      cells.texts.length === 0 ||
      columns.isAligned(cells.line));
  // "Total" is also a petrol station, so a dated one is a total only above the day's own rows.
  const isTotal = (cells: Cells, next: Cells | undefined): boolean =>
    figureKindOf(labelOf(cells)) === 'total' &&
    (!cells.date ||
      (next !== undefined &&
        !next.date &&
        holdsRow(next) &&
        !figureKindOf(labelOf(next)))) &&
    (cells.date !== '' ||
      /^\W*(\w+ )?(sub\W?)?(tota|sum)/i.test(labelOf(cells)));
  const places = [...all.keys()].filter(
    (at) =>
      holdsRow(all[at] as Cells) && !isTotal(all[at] as Cells, all[at + 1]),
  );
  const rowPlaces = new Set(places);
  const isLoneDate = (at: number): boolean =>
    Boolean(all[at]?.date) && !rowPlaces.has(at);
  const undated = places.filter((at) => !all[at]?.date);
  // Some banks print the date under the description, and others print the amount on its last line.
  const datesComeAfter =
    2 * undated.length > places.length &&
    countOf(undated, (at) => isLoneDate(at + 1)) >
      countOf(undated, (at) => isLoneDate(at - 1)) &&
    4 * countOf(undated, (at) => isLoneDate(at + 1)) > 3 * undated.length;
  const amountsComeLast =
    !datesComeAfter &&
    undated.some(
      (at) =>
        isLoneDate(at - 1) &&
        all[at - 1]?.texts.length &&
        !all[at - 1]?.money.size,
    );
  const isCentred = places.some(
    (at) =>
      all[at]?.date &&
      all[at].texts.length === 0 &&
      all[at - 1]?.texts.length &&
      !rowPlaces.has(at - 1),
  );

  const rows: PrintedRow[] = [];
  let date = '';
  let start = 0;
  for (const place of [...places, all.length]) {
    const [upper, cells] = [rows.at(-1), all[place]];
    const between = all.slice(start, place);
    start = place + 1;
    const split =
      cells && !datesComeAfter
        ? Math.max(
            0,
            splitOf(upper?.cells, between, cells, {
              amountsComeLast,
              isCentred,
            }),
          )
        : between.length;
    for (const part of between.slice(0, split)) {
      const last = upper?.parts.at(-1);
      if (!upper || !last || !wraps(part, last.line, part.line, columns)) break;
      upper.parts.push(part);
      const isOwn =
        datesComeAfter ||
        stepBetween(upper.cells.line, part.line) < CENTRED_STEP;
      if (part.date && !upper.hasOwnDate && isOwn)
        Object.assign(upper, { date: (date = part.date), hasOwnDate: true });
    }
    if (!cells) break;
    const parts = [cells];
    for (const part of between.slice(split).reverse()) {
      if (
        !wraps(part, part.line, (parts[0] as Cells).line, columns) ||
        (part.date && figureKindOf(labelOf(part)))
      )
        break;
      parts.unshift(part);
    }
    const above = datesComeAfter
      ? undefined
      : between.findLast((part) => part.date && !upper?.parts.includes(part));
    date = cells.date || (above?.date ?? date);
    rows.push({
      grid,
      columns,
      cells,
      parts,
      date,
      hasOwnDate: Boolean(cells.date || above),
    });
  }
  return rows.filter(
    (row) =>
      row.date &&
      [...row.cells.money].some(
        ([{ role }, text]) => role !== 'balance' && isNonZero(text),
      ),
  );
}
