import {
  addDays,
  addMonths,
  dayOfMonth,
  daysBetween,
  earlierDay,
  joinRanges,
  laterDay,
  monthOf,
  monthToDate,
  overlapOf,
  type Day,
  type DayRange,
  type Month,
} from '../calendar';
import type { Account } from './account';

export const FRESH_DAYS = 10;
const MONTH_START_DAYS = 7;

export function isFresh(asOf: Day | null, today: Day): boolean {
  return asOf !== null && daysBetween(asOf, today) <= FRESH_DAYS;
}

export function coveredFrom(account: Account): Day | null {
  return account.coverage[0]?.from ?? null;
}

export function coveredThrough(account: Account): Day | null {
  return account.coverage[account.coverage.length - 1]?.to ?? null;
}

/** The days between sorted, joined ranges. */
export function holesIn(coverage: readonly DayRange[]): DayRange[] {
  return coverage.slice(1).map(({ from }, at) => ({
    from: addDays((coverage[at] as DayRange).to, 1),
    to: addDays(from, -1),
  }));
}

/** The days of a month before `first`, when they are so few that a statement may have meant to hold them. */
export function monthStartBefore(first: Day): DayRange | null {
  const place = dayOfMonth(first);
  return place > 1 && place <= MONTH_START_DAYS
    ? monthToDate(addDays(first, -1))
    : null;
}

/** The days to name to the member, who can say that nothing happened on them. */
export function missingDays(coverage: readonly DayRange[]): DayRange[] {
  const start = coverage[0] && monthStartBefore(coverage[0].from);
  return [...(start ? [start] : []), ...holesIn(coverage)];
}

/** The days covered by every account. A closed or newly opened one is known to be empty outside its own. */
export function sharedCoverage(accounts: readonly Account[]): DayRange[] {
  if (accounts.length === 1) return (accounts[0] as Account).coverage;
  if (accounts.length > 0 && accounts.every(isOngoing)) {
    return accounts.map(({ coverage }) => coverage).reduce(overlapOf);
  }
  const all = joinRanges(accounts.flatMap((account) => account.coverage));
  const first = all[0]?.from;
  if (!first) return [];
  const last = all.reduce((day, range) => laterDay(day, range.to), first);
  return accounts.reduce((shared, account) => {
    const known = [...account.coverage];
    if (account.newlyOpened) {
      known.push({ from: first, to: coveredFrom(account) ?? first });
    }
    if (account.closed) {
      known.push({ from: coveredThrough(account) ?? last, to: last });
    }
    return overlapOf(shared, joinRanges(known));
  }, all);
}

function isOngoing({ closed, newlyOpened }: Account): boolean {
  return !closed && !newlyOpened;
}

/** The latest `limit` months, oldest first, that end before `day`'s month and are covered first day to last. */
export function fullMonthsBefore(
  covered: readonly DayRange[],
  day: Day,
  limit: number = Infinity,
): Month[] {
  const months: Month[] = [];
  // Range by range, so that a gap of years costs nothing.
  for (const { from, to } of [...covered].reverse()) {
    const first = addMonths(monthOf(addDays(from, -1)), 1);
    const end = monthOf(earlierDay(day, addDays(to, 1)));
    for (
      let month = addMonths(end, -1);
      month >= first && months.length < limit;
      month = addMonths(month, -1)
    ) {
      months.unshift(month);
    }
  }
  return months;
}

/** As `fullMonthsBefore`, but a month whose last day is `day` counts too. */
export function fullMonthsThrough(
  covered: readonly DayRange[],
  day: Day,
  limit: number = Infinity,
): Month[] {
  return fullMonthsBefore(covered, addDays(day, 1), limit);
}
