import { addDays, type DayRange } from '@finance-habit/core/calendar';
import { groupBy } from '@finance-habit/core/ledger';
import { DATE_ORDERS, type DateOrder } from '../reading';
import { refuseValue } from '../stop';
import { takeAmountApart } from '../values/amount';
import { lacksYear, readDate, withYear } from '../values/date';
import { shareOf } from '../values/tally';
import { roleOf } from '../words/headings';
import { datesIn, textsAround } from './asides';
import type { Table } from './table';
import { titledPeriods } from './titledPeriods';

const LINES_TO_SAMPLE = 60;
/** A card statement lists purchases made some days before it opens. */
const DAYS_BEFORE_PERIOD = 31;
// Around the date that a statement bears, its rows are mostly within the first and all within the second.
const NEAR_DAYS = { before: 100, after: 35 };
const FAR_DAYS = { before: 270, after: 60 };

const YEAR = /(?<![\d#] ?)20[0-3]\d(?![.,]?\d| \p{Lu}\p{L}{2})/gu;

const MOST_TITLE_WORDS = 13;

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

interface YearReading {
  order: DateOrder;
  years: Years;
}

function readingsBy(
  periodsIn: (order: DateOrder) => DayRange[],
  dates: ReadonlySet<string>,
): YearReading[] {
  return DATE_ORDERS.flatMap((order) =>
    periodsIn(order).flatMap((period) => {
      const years = yearsOf(dates, period, order);
      return years ? { order, years } : [];
    }),
  );
}

/** The readings that give every date the same year, when they are at least `share` of all. */
function agreed(
  readings: readonly YearReading[],
  share: number,
): YearReading[] {
  const groups = groupBy(readings, ({ years }) => [...years.values()].join());
  return (
    [...groups.values()].find(
      ({ length }) => length >= share * readings.length,
    ) ?? []
  );
}

/** The small print names days long past. They go from each text with more words than `mostWords`. */
function withoutOldDates(
  texts: readonly string[],
  mostWords: number,
): string[] {
  let latestYear = 0;
  return texts.filter((text) => {
    const years = (text.match(YEAR) ?? []).map(Number);
    latestYear = Math.max(latestYear, ...years);
    return (
      years.length === 0 ||
      Math.max(...years) >= latestYear - 1 ||
      text.split(' ').length <= mostWords
    );
  });
}

/** A period around each full date that most of the rows are near. */
function periodsAround(
  texts: readonly string[],
  dates: ReadonlySet<string>,
  order: DateOrder,
): DayRange[] {
  const stated = withoutOldDates(texts, 0)
    .flatMap(datesIn)
    .flatMap((date) => date[order] ?? []);
  return stated.flatMap((day) => {
    const around = ({ before, after }: typeof NEAR_DAYS): DayRange => ({
      from: addDays(day, -before),
      to: addDays(day, after),
    });
    return shareOf([...dates], (cell) =>
      yearIn(cell, around(NEAR_DAYS), order),
    ) >= 0.75
      ? around(FAR_DAYS)
      : [];
  });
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
    return table.isPrinted
      ? table.lines.some((line) => lacksYear(line.cells[at] ?? ''))
      : shareOf(cells, lacksYear) >= 0.5;
  });
  const [first] = columns;
  if (first === undefined) return { table };

  const datesOn = (cells: readonly string[]): string[] =>
    columns.map((at) => cells[at] ?? '').filter(lacksYear);
  const dates = new Set(table.lines.flatMap(({ cells }) => datesOn(cells)));
  const others = table.lines.filter(({ cells }) => datesOn(cells).length === 0);
  const texts = withoutOldDates(
    textsAround([...table.preamble, ...others]),
    MOST_TITLE_WORDS,
  );
  const titled = agreed(
    readingsBy((order) => titledPeriods(texts, order), dates),
    1,
  );
  const readings =
    titled.length === 0 && table.isPrinted
      ? agreed(
          readingsBy((order) => periodsAround(texts, dates, order), dates),
          2 / 3,
        )
      : titled;
  const [reading] = readings;
  if (!reading) {
    const isDatedTwice = sample.some(
      ({ cells }) =>
        datesOn(cells).length > 0 && holdsFullDate(cells, table.header),
    );
    if (isDatedTwice) return { table };
    const line = table.lines.find(({ cells }) => lacksYear(cells[first] ?? ''));
    refuseValue('noYear', line?.row ?? 0, line?.cells[first] ?? '');
  }
  const lines = table.lines.map((line) => ({
    ...line,
    cells: line.cells.map((cell, at) => {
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
