import {
  addDays,
  dayOfMonth,
  daysBetween,
  earlierDay,
  joinRanges,
  laterDay,
  monthToDate,
  type Day,
  type DayRange,
} from '../calendar';
import type { SourceAccount } from './source';

const MAX_EMPTY_EDGE_DAYS = 31;
const CURRENT_WITHIN_DAYS = 3;
const MONTH_START_DAYS = 7;
const BRIDGED_GAP_DAYS = 7;

/** From the earliest of `days` to the latest. */
export function spanOf(days: readonly Day[]): DayRange | null {
  if (days.length === 0) return null;
  return { from: days.reduce(earlierDay), to: days.reduce(laterDay) };
}

/** The one period that all of a file's accounts cover. Null when it has neither rows nor a stated period. */
export function statementPeriod(
  sources: readonly SourceAccount[],
  today: Day,
): DayRange | null {
  const stated = spanOf(
    sources.flatMap(({ period }) => (period ? [period.from, period.to] : [])),
  );
  const rows = spanOf(
    sources.flatMap((source) => source.rows.map((row) => row.date)),
  );
  if (!rows) return stated && quietPeriod(stated, today);

  const edge = (row: Day, claim: Day | undefined): Day =>
    claim && Math.abs(daysBetween(row, claim)) <= MAX_EMPTY_EDGE_DAYS
      ? claim
      : row;
  let from = earlierDay(rows.from, edge(rows.from, stated?.from));
  let to = laterDay(rows.to, edge(rows.to, stated?.to));
  if (dayOfMonth(rows.from) <= MONTH_START_DAYS) {
    from = earlierDay(from, monthToDate(rows.from).from);
  }
  if (daysBetween(rows.to, today) <= CURRENT_WITHIN_DAYS) {
    to = laterDay(to, addDays(today, -1));
  }
  // A payment booked ahead does not make the future known.
  return { from: earlierDay(from, today), to: earlierDay(to, today) };
}

function quietPeriod(stated: DayRange, today: Day): DayRange | null {
  const { from } = stated;
  const to = earlierDay(stated.to, today);
  return from <= to && daysBetween(from, to) < MAX_EMPTY_EDGE_DAYS
    ? { from, to }
    : null;
}

/** An account's coverage, given the periods of its statements. */
export function coverageOf(periods: readonly DayRange[]): DayRange[] {
  return joinRanges(periods, BRIDGED_GAP_DAYS);
}
