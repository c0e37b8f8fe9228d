import {
  addDays,
  addMonths,
  covers,
  daysBetween,
  lengthOf,
  monthOf,
  monthRange,
  type Day,
  type DayRange,
} from '../calendar';

/** A longer silence is no sign that nothing was spent. */
export const MAX_EMPTY_DAYS = 31;
const MAX_SILENCE_DAYS = 366;
/** Nine in ten of a file's steps from one day with rows to the next are usual for it. */
const USUAL_STEP_SHARE = 0.9;
const UNUSUAL_STEP_FACTOR = 3;
/** With fewer days, a file shows no rhythm that a silence could break. */
const DAYS_TO_SHOW_RHYTHM = 20;

/** An account's rhythm is judged on this many days beside a silence. */
export const RHYTHM_DAYS = 90;
const SHORT_SILENCE_DAYS = 7;
/** How likely a silence must be. A long one could hide a whole statement, so it must be common. */
const LEAST_CHANCE = { short: 0.01, long: 0.25 };

/** True when an account with rows on `busyDays` of `days` may well go `silentDays` without one. */
export function isOrdinarySilence(
  silentDays: number,
  { busyDays, days }: { busyDays: number; days: number },
): boolean {
  // Laplace's rule, so that a short run of busy days does not rule out a quiet one.
  const quietShare = Math.max(0, days - busyDays + 1) / (days + 2);
  const least =
    LEAST_CHANCE[silentDays > SHORT_SILENCE_DAYS ? 'long' : 'short'];
  return silentDays <= MAX_EMPTY_DAYS && quietShare ** silentDays >= least;
}

/** Days with rows that follow each other without a hole. */
export interface Run extends DayRange {
  daysWithRows: number;
}

/**
 * Splits the days of a file's rows at its holes: silences that are long, out of character for
 * the file, and not vouched for by its `stated` period. A savings account may be quiet for a quarter.
 */
export function runsOf(days: readonly Day[], stated: DayRange | null): Run[] {
  const distinct = [...new Set(days)].sort();
  const usualStep = usualStepOf(distinct);
  const isHole = (last: Day, next: Day): boolean => {
    const step = daysBetween(last, next);
    if (step > MAX_SILENCE_DAYS) return true;
    if (step <= UNUSUAL_STEP_FACTOR * usualStep) return false;
    const empty = { from: addDays(last, 1), to: addDays(next, -1) };
    return isLong(empty) && !(stated && covers([stated], empty));
  };
  const runs: Run[] = [];
  for (const day of distinct) {
    const run = runs[runs.length - 1];
    if (run && !isHole(run.to, day)) {
      run.to = day;
      run.daysWithRows++;
    } else runs.push({ from: day, to: day, daysWithRows: 1 });
  }
  return runs;
}

function usualStepOf(days: readonly Day[]): number {
  if (days.length < DAYS_TO_SHOW_RHYTHM) return Infinity;
  const steps = days
    .slice(1)
    .map((day, at) => daysBetween(days[at] as Day, day))
    .sort((a, b) => a - b);
  return steps[Math.floor(USUAL_STEP_SHARE * (steps.length - 1))] ?? 0;
}

function isLong(empty: DayRange): boolean {
  const firstWhole = addMonths(monthOf(addDays(empty.from, -1)), 1);
  return (
    lengthOf(empty) > MAX_EMPTY_DAYS || covers([empty], monthRange(firstWhole))
  );
}
