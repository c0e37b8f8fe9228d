import { dayNumber, type Day } from '@finance-habit/core/calendar';
import { isFarAhead } from '@finance-habit/core/intake';
import {
  DATE_ORDERS,
  type DateOrder,
  type Layout,
  type ReadOptions,
  type ShownRow,
} from '../reading';
import { ask, ROWS_TO_SHOW } from '../stop';
import type { DateReadings } from './date';
import { countOf } from './tally';

export type PartOrder = keyof DateReadings;

export interface DateEvidence {
  /** The rows' dates in the file's order, each run of equal ones given once. */
  dates: readonly DateReadings[];
  /** Other dates in the file, which are spelled in the same order. */
  others: readonly DateReadings[];
  /** An order that the file states, or that its spelling leaves in no doubt. */
  stated: DateOrder | null;
  /** The usual order where the file seems to come from. */
  local: DateOrder | null;
  /** The row with that date and a few after it, for the question. */
  show: (date: DateReadings) => ShownRow[];
}

/** Fewer dates than this are in order by chance too often. */
const DATES_TO_TRUST_SORTING = 5;
/** Days up to the 12th that span more than this are years, misread. */
const WIDE_SPAN_DAYS = 730;

function daysIn(dates: readonly DateReadings[], order: PartOrder): number[] {
  return dates.flatMap((date) => {
    const day = date[order];
    return day ? dayNumber(day) : [];
  });
}

function spanOf(days: readonly number[]): number {
  if (days.length === 0) return Infinity;
  return (
    days.reduce((a, b) => Math.max(a, b)) -
    days.reduce((a, b) => Math.min(a, b))
  );
}

function isSorted(days: readonly number[]): boolean {
  const steps = days.slice(1).map((day, index) => day - (days[index] ?? day));
  return steps.every((step) => step >= 0) || steps.every((step) => step <= 0);
}

function theOnly(holds: (order: DateOrder) => boolean): DateOrder | null {
  const [dayFirst, monthFirst] = [holds('dmy'), holds('mdy')];
  if (dayFirst === monthFirst) return null;
  return dayFirst ? 'dmy' : 'mdy';
}

function theMoreReadable(dates: readonly DateReadings[]): DateOrder | null {
  const lead =
    countOf(dates, ({ dmy }) => dmy) - countOf(dates, ({ mdy }) => mdy);
  if (lead === 0) return null;
  return lead > 0 ? 'dmy' : 'mdy';
}

function isYearFirst(dates: readonly DateReadings[]): boolean {
  if (!dates.every(({ ymd }) => ymd)) return false;
  const rivals = DATE_ORDERS.filter((order) =>
    dates.every((date) => date[order]),
  );
  const span = spanOf(daysIn(dates, 'ymd'));
  return rivals.every(
    (order) =>
      spanOf(daysIn(dates, order)) > Math.max(WIDE_SPAN_DAYS, 2 * span),
  );
}

function infer(evidence: DateEvidence, today?: Day): DateOrder | null {
  const { dates, others, stated, local } = evidence;
  const days = { dmy: daysIn(dates, 'dmy'), mdy: daysIn(dates, 'mdy') };
  const closest = theOnly(
    (order) =>
      spanOf(days[order]) <= Math.min(spanOf(days.dmy), spanOf(days.mdy)),
  );
  const sorted =
    dates.length >= DATES_TO_TRUST_SORTING
      ? theOnly((order) => isSorted(days[order]))
      : null;
  const past = today
    ? theOnly((order) =>
        dates.every((date) => !isFarAhead(date[order] ?? today, today)),
      )
    : null;
  return (
    theMoreReadable(others) ??
    stated ??
    past ??
    sorted ??
    (closest === local ? local : null)
  );
}

/** Decides once for the whole file, and asks when nothing in it settles the order. */
export function decideDateOrder(
  evidence: DateEvidence,
  options: ReadOptions,
  layout: Layout,
): PartOrder {
  const { dates } = evidence;
  if (isYearFirst(dates)) return 'ymd';
  layout.provenOrder = theMoreReadable(dates);
  if (layout.provenOrder) return layout.provenOrder;
  const unclear = dates.find(({ dmy, mdy }) => dmy !== mdy);
  if (!unclear?.dmy || !unclear.mdy) return 'dmy';
  layout.dateOrder =
    options.dateOrder ??
    infer(evidence, options.today) ??
    ask({
      about: 'dateOrder',
      rows: evidence.show(unclear),
      dmy: unclear.dmy,
      mdy: unclear.mdy,
    });
  return layout.dateOrder;
}

/** What the rows' own dates show. No country that writes them with points puts the month first. */
export function dateEvidenceOf<Row extends { readings: DateReadings }>(
  rows: readonly Row[],
  show: (row: Row) => ShownRow,
): DateEvidence {
  const dates = rows
    .map(({ readings }) => readings)
    .filter((date, index, all) => {
      const before = all[index - 1];
      return date.dmy !== before?.dmy || date.mdy !== before.mdy;
    });
  const hasPoints = rows[0] && /^\d\d?\. ?\d\d?\./.test(show(rows[0]).date);
  return {
    dates,
    others: [],
    stated: hasPoints ? 'dmy' : null,
    local: null,
    show(date) {
      const start = rows.findIndex(({ readings }) => readings === date);
      return rows.slice(start, start + ROWS_TO_SHOW).map(show);
    },
  };
}
