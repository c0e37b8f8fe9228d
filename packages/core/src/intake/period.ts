import {
  addDays,
  daysBetween,
  earlierDay,
  laterDay,
  lengthOf,
  type Day,
  type DayRange,
} from '../calendar';
import { monthStartBefore } from '../ledger';
import {
  isOrdinarySilence,
  MAX_EMPTY_DAYS,
  RHYTHM_DAYS,
  runsOf,
  type Run,
} from './runs';
import type { SourceAccount } from './source';

const BOOKED_AHEAD_DAYS = 7;
const MOST_STRAY_DAYS = 2;
const CURRENT_WITHIN_DAYS = 3;

/** From the earliest of `days` to the latest. */
export function spanOf(days: readonly Day[]): DayRange | null {
  if (days.length === 0) return null;
  return { from: days.reduce(earlierDay), to: days.reduce(laterDay) };
}

/**
 * The one period that all of a file's accounts cover, apart from `gapsIn` it. A row with a stray
 * date does not stretch it. Null when the file has neither rows nor a stated period.
 */
export function statementPeriod(
  sources: readonly SourceAccount[],
  today: Day,
): DayRange | null {
  const stated = statedPeriod(sources);
  const days = daysOf(sources);
  if (days.length === 0) return stated && quietPeriod(stated, today);

  const possible = days.filter((day) => !isFarAhead(day, today));
  const runs = withoutStrays(runsOf(possible, stated));
  const rows = spanOf(runs.flatMap(({ from, to }) => [from, to]));
  if (!rows) return { from: today, to: today };

  const edge = (row: Day, claim: Day | undefined): Day =>
    claim && Math.abs(daysBetween(row, claim)) <= MAX_EMPTY_DAYS ? claim : row;
  const from = earlierDay(
    startFor(rows.from, days),
    edge(rows.from, stated?.from),
  );
  let to = laterDay(rows.to, edge(rows.to, stated?.to));
  if (daysBetween(rows.to, today) <= CURRENT_WITHIN_DAYS) {
    to = laterDay(to, addDays(today, -1));
  }
  // A payment booked ahead does not make the future known.
  return { from: earlierDay(from, today), to: earlierDay(to, today) };
}

/** The holes between a file's rows in `period`. No data is not no spending, so they stay uncovered. */
export function gapsIn(
  sources: readonly SourceAccount[],
  period: DayRange,
): DayRange[] {
  const days = daysOf(sources).filter(
    (day) => day >= period.from && day <= period.to,
  );
  const runs = runsOf(days, statedPeriod(sources));
  return runs.slice(1).map((run, at) => ({
    from: addDays((runs[at] as Run).to, 1),
    to: addDays(startFor(run.from, days), -1),
  }));
}

/** What one upload covers. */
export interface Covering {
  period: DayRange;
  /** In order, inside `period`. */
  gaps?: readonly DayRange[];
}

export function coveredBy({ period, gaps = [] }: Covering): DayRange[] {
  const starts = [period.from, ...gaps.map(({ to }) => addDays(to, 1))];
  const ends = [...gaps.map(({ from }) => addDays(from, -1)), period.to];
  return starts.map((from, at) => ({ from, to: ends[at] as Day }));
}

/** True for a day further off than any bank books ahead. */
export function isFarAhead(day: Day, today: Day): boolean {
  return daysBetween(today, day) > BOOKED_AHEAD_DAYS;
}

function statedPeriod(sources: readonly SourceAccount[]): DayRange | null {
  return spanOf(
    sources.flatMap(({ period }) => (period ? [period.from, period.to] : [])),
  );
}

function daysOf(sources: readonly SourceAccount[]): Day[] {
  return sources.flatMap(({ rows }) => rows.map((row) => row.date));
}

function startFor(firstRow: Day, days: readonly Day[]): Day {
  const silence = monthStartBefore(firstRow);
  if (!silence) return firstRow;
  const end = addDays(firstRow, RHYTHM_DAYS);
  const busy = [...new Set(days.filter((day) => day >= firstRow && day < end))];
  const rhythm = {
    busyDays: busy.length,
    days: lengthOf(spanOf(busy) as DayRange),
  };
  return isOrdinarySilence(lengthOf(silence), rhythm) ? silence.from : firstRow;
}

// A mistyped year or a placeholder such as 1970 leaves a row or two far from the others.
function withoutStrays(runs: readonly Run[]): readonly Run[] {
  const longest = runs.reduce(
    (most, run) => Math.max(most, run.daysWithRows),
    0,
  );
  const enough = Math.min(longest, MOST_STRAY_DAYS + 1);
  return runs.filter(({ daysWithRows }) => daysWithRows >= enough);
}

function quietPeriod(stated: DayRange, today: Day): DayRange | null {
  const { from } = stated;
  const to = earlierDay(stated.to, today);
  return from <= to && daysBetween(from, to) < MAX_EMPTY_DAYS
    ? { from, to }
    : null;
}
