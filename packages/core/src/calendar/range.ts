import {
  addDays,
  daysBetween,
  earlierDay,
  laterDay,
  type Day,
  type DayRange,
} from './day';

/** The `days` days that end with `last`. */
export function trailingDays(last: Day, days: number): DayRange {
  return { from: addDays(last, 1 - days), to: last };
}

export function lengthOf(range: DayRange): number {
  return Math.max(0, daysBetween(range.from, range.to) + 1);
}

export function eachDay(range: DayRange): Day[] {
  return Array.from({ length: lengthOf(range) }, (_, offset) =>
    addDays(range.from, offset),
  );
}

/** Sorts ranges and joins those with at most `gapDays` days between them. */
export function joinRanges(
  ranges: readonly DayRange[],
  gapDays: number = 0,
): DayRange[] {
  const joined: DayRange[] = [];
  const sorted = [...ranges].sort((a, b) => daysBetween(b.from, a.from));
  for (const range of sorted) {
    const last = joined[joined.length - 1];
    if (last && daysBetween(last.to, range.from) <= gapDays + 1) {
      last.to = laterDay(last.to, range.to);
    } else {
      joined.push({ ...range });
    }
  }
  return joined;
}

/** The days that both sorted lists hold. */
export function overlapOf(
  first: readonly DayRange[],
  second: readonly DayRange[],
): DayRange[] {
  const shared: DayRange[] = [];
  for (const a of first) {
    for (const b of second) {
      const [from, to] = [laterDay(a.from, b.from), earlierDay(a.to, b.to)];
      if (from <= to) shared.push({ from, to });
    }
  }
  return shared;
}

/** True when joined `ranges` hold every day of `range`. */
export function covers(ranges: readonly DayRange[], range: DayRange): boolean {
  return ranges.some(({ from, to }) => from <= range.from && range.to <= to);
}

export function coversDay(ranges: readonly DayRange[], day: Day): boolean {
  return covers(ranges, { from: day, to: day });
}

export function countDays(ranges: readonly DayRange[]): number {
  return ranges.reduce((days, range) => days + lengthOf(range), 0);
}

/** How many days of `range` the joined `ranges` hold. */
export function daysCovered(
  ranges: readonly DayRange[],
  range: DayRange,
): number {
  return countDays(overlapOf(ranges, [range]));
}

/** True when `ranges` hold any day of `range`. */
export function touches(ranges: readonly DayRange[], range: DayRange): boolean {
  return overlapOf(ranges, [range]).length > 0;
}
