import { addDays, type DayRange } from '@finance-habit/core/calendar';
import { isDeepStrictEqual } from 'node:util';
import { DATE_ORDERS, type DateOrder } from '../reading';
import { refuseValue } from '../stop';
import { takeAmountApart } from '../values/amount';
import { isRealDate, readDate, withYear } from '../values/date';
import { shareOf } from '../values/tally';
import { remembering } from '../values/text';
import { roleOf } from '../words/headings';
import { textsAround } from './asides';
import type { Table } from './table';
import { titledPeriods } from './titledPeriods';

const LINES_TO_SAMPLE = 60;
/** A card statement lists purchases made some days before it opens. */
const DAYS_BEFORE_PERIOD = 31;
const LEAP_YEAR = 2000;

type Years = Map<string, number>;

/** The one year that puts the date in the period, or else shortly before it. */
function yearIn(
  cell: string,
  period: DayRange,
  order: DateOrder,
): number | null {
  for (const from of [period.from, addDays(period.from, -DAYS_BEFORE_PERIOD)]) {
    const fitting: number[] = [];
    for (
      let year = parseInt(from, 10);
      year <= parseInt(period.to, 10) && fitting.length < 2;
      year++
    ) {
      const day = readDate(withYear(cell, year))?.[order];
      if (day && day >= from && day <= period.to) fitting.push(year);
    }
    if (fitting.length > 0)
      return fitting.length === 1 ? (fitting[0] ?? null) : null;
  }
  return null;
}

function yearsOf(
  cells: ReadonlySet<string>,
  period: DayRange,
  order: DateOrder,
): Years | null {
  const years: Years = new Map();
  for (const cell of cells) {
    const year = yearIn(cell, period, order);
    if (!year) return null;
    years.set(cell, year);
  }
  return years;
}

/** The statement's own date, repeated on every row, is no row's date. */
function holdsFullDate(
  cells: readonly string[],
  header: readonly string[],
): boolean {
  return cells.some(
    (cell, at) => readDate(cell) && !/statement|due/i.test(header[at] ?? ''),
  );
}

/**
 * Gives dates such as "14 Mar" their year, from the period in a title or footer, and refuses the
 * file when that leaves any doubt. `order` is the only one that puts every date in the period.
 */
export function withYears(table: Table): { table: Table; order?: DateOrder } {
  const lacksYear = remembering(
    (cell) =>
      !readDate(cell) && isRealDate(readDate(withYear(cell, LEAP_YEAR))),
  );
  const sample = table.lines.slice(0, LINES_TO_SAMPLE);
  const dateColumns =
    table.header.length > 0
      ? table.header.flatMap((heading, at) =>
          roleOf(heading) === 'date' ? at : [],
        )
      : // Without a header only the first column is tried, and only when it can't be the amounts.
        [0].filter(
          () => !sample.some(({ cells }) => takeAmountApart(cells[0] ?? '')),
        );
  const columns = dateColumns.filter((at) => {
    const cells = sample
      .map((line) => line.cells[at] ?? '')
      .filter((cell) => /\d/.test(cell));
    return shareOf(cells, lacksYear) >= 0.5;
  });
  const [first] = columns;
  if (first === undefined) return { table };

  const datesOn = (cells: readonly string[]): string[] =>
    columns.map((at) => cells[at] ?? '').filter(lacksYear);
  const dates = new Set(table.lines.flatMap(({ cells }) => datesOn(cells)));
  const others = table.lines.filter(({ cells }) => datesOn(cells).length === 0);
  const texts = textsAround([...table.preamble, ...others]);
  const readings = DATE_ORDERS.flatMap((order) =>
    titledPeriods(texts, order).flatMap((period) => {
      const years = yearsOf(dates, period, order);
      return years ? { order, years } : [];
    }),
  );
  const [reading] = readings;
  const isAgreed = readings.every(({ years }) =>
    isDeepStrictEqual(years, reading?.years),
  );
  if (!reading || !isAgreed) {
    const isDatedTwice = sample.some(
      ({ cells }) =>
        datesOn(cells).length > 0 && holdsFullDate(cells, table.header),
    );
    if (isDatedTwice) return { table };
    const line = table.lines.find(({ cells }) => lacksYear(cells[first] ?? ''));
    refuseValue('noYear', line?.row ?? 0, line?.cells[first] ?? '');
  }
  const lines = table.lines.map(({ row, cells }) => ({
    row,
    cells: cells.map((cell, at) => {
      const year = columns.includes(at) && reading.years.get(cell);
      return year ? withYear(cell, year) : cell;
    }),
  }));
  const isOnlyOrder = readings.every(({ order }) => order === reading.order);
  return {
    table: { ...table, lines },
    order: isOnlyOrder ? reading.order : undefined,
  };
}
