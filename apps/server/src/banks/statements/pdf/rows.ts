import { isNonZero } from '../table/profile';
import { amountLinesIn } from './amountLines';
import { cellsIn, type Cells } from './cells';
import { columnsIn, type Columns } from './columns';
import type { Grid } from './grids';
import { stepBetween } from './printed';
import { CENTRED_STEP, habitsOf, runningOn, splitOf } from './wrapping';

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

const LIKE_DATE = /^\d\d?\W{0,2}[\p{L}\d]+\W*\d*$|^\p{L}+\W{1,2}\d\d?\b/u;

/** A date that can't be read is passed on as it is written, lest the row take the day of the one above. */
function spoiltDate(
  { line, texts }: Cells,
  { dates: [column] }: Columns,
): string {
  const [first, second] = texts;
  const fillsColumn =
    column &&
    first &&
    second &&
    Math.abs(first.left - column.left) < line.size &&
    first.right < column.right + 2 * line.size;
  return fillsColumn && LIKE_DATE.test(first.text) ? first.text : '';
}

/** Rows of nothing, such as a card's "Interest 0.00", are left out. */
export function rowsIn(grid: Grid): PrintedRow[] {
  const columns = columnsIn(grid);
  const all = cellsIn(grid, columns);
  const places = amountLinesIn(all, columns);
  const habits = habitsOf(all, places);
  // For the lines before each amount, and after the last: those that may run on downwards, and upwards.
  const gaps = [...places, all.length].map((place, at) => {
    const above = places[at - 1] ?? -1;
    const between = all.slice(above + 1, place);
    const split = splitOf(all[above], between, all[place], habits);
    const below = all[above]
      ? runningOn(all[above], between.slice(0, split), columns)
      : [];
    return {
      below,
      rest: between.slice(below.length),
      upwards: between.slice(split).reverse(),
    };
  });
  let date = '';
  const rows = places.map((place, at): PrintedRow => {
    const cells = all[place] as Cells;
    const below = gaps[at + 1]?.below ?? [];
    const after = below.find(
      (part) =>
        part.date &&
        (habits.datesComeAfter ||
          stepBetween(cells.line, part.line) < CENTRED_STEP),
    );
    const before = habits.datesComeAfter
      ? undefined
      : gaps[at]?.rest.findLast((part) => part.date);
    const own =
      cells.date || (before ?? after)?.date || spoiltDate(cells, columns);
    date = own || date;
    const above = runningOn(cells, gaps[at]?.upwards ?? [], columns).reverse();
    return {
      grid,
      columns,
      cells,
      parts: [...above, cells, ...below],
      date,
      hasOwnDate: own !== '',
    };
  });
  return rows.filter(({ cells }) =>
    [...cells.money].some(
      ([{ role }, text]) => role !== 'balance' && isNonZero(text),
    ),
  );
}
