import {
  addMonths,
  dayInMonth,
  daysBetween,
  monthOf,
  type Day,
} from '../calendar';
import { median } from '../money';
import { misfit, nearestAnchored } from './anchor';

export const HALF_MONTH_DAYS = 15;
const FORTNIGHT_DAYS = 14;
/** How far weekends and short months move a gap from half a month. */
const GAP_SLACK_DAYS = 4;
const MIN_DATES = 3;
const JUDGED_DATES = 8;
const MOST_MISFIT_EACH = 0.5;
/** A holiday moves a fortnightly charge by a day, which must not change its cadence. */
const HOLIDAY_DAYS = 1;

/** The 31st stands for a month's last day. */
export type MonthDays = readonly [first: number, second: number];

// On an equal fit the earlier pair wins, so the two commonest lead.
const PAIRS: readonly MonthDays[] = [
  [1, 15],
  [15, 31],
  ...[HALF_MONTH_DAYS, FORTNIGHT_DAYS].flatMap((apart) =>
    Array.from({ length: HALF_MONTH_DAYS }, (_, index): MonthDays => [
      index + 1,
      index + 1 + apart,
    ]),
  ),
];

/** The two days of the month that the latest `charges` keep to, when those explain them better than a fortnight does. */
export function monthDaysOf(
  charges: readonly { date: Day }[],
): MonthDays | null {
  const dates = halfMonthsApart(charges);
  if (dates.length < MIN_DATES) return null;
  let least = Math.min(
    fortnightMisfit(dates) - HOLIDAY_DAYS,
    dates.length * MOST_MISFIT_EACH,
  );
  let best: MonthDays | null = null;
  for (const pair of PAIRS) {
    let days = 0;
    for (const date of dates) {
      if (days >= least) break;
      days += Math.min(misfit(date, pair[0]), misfit(date, pair[1]));
    }
    if (days < least) [best, least] = [pair, days];
  }
  return best;
}

/** The nth of `monthDays` after the one on which `last` was due. */
export function twiceMonthlyAfter(
  last: Day,
  [first, second]: MonthDays,
): (nth: number) => Day {
  const wasFirst = misfit(last, first) <= misfit(last, second);
  const month = monthOf(nearestAnchored(last, wasFirst ? first : second));
  return (nth) => {
    const halves = nth + (wasFirst ? 0 : 1);
    return dayInMonth(
      addMonths(month, Math.floor(halves / 2)),
      halves % 2 === 0 ? first : second,
    );
  };
}

/** Newest first. */
function halfMonthsApart(charges: readonly { date: Day }[]): Day[] {
  const dates: Day[] = [];
  for (const { date } of charges.slice(-JUDGED_DATES).reverse()) {
    const next = dates[dates.length - 1];
    const gap = next ? daysBetween(date, next) : HALF_MONTH_DAYS;
    if (Math.abs(gap - HALF_MONTH_DAYS) > GAP_SLACK_DAYS) break;
    dates.push(date);
  }
  return dates;
}

function fortnightMisfit(newestFirst: readonly Day[]): number {
  const drifts = newestFirst.map(
    (date, index) =>
      daysBetween(date, newestFirst[0] as Day) - index * FORTNIGHT_DAYS,
  );
  const usual = median(drifts);
  return drifts.reduce((days, drift) => days + Math.abs(drift - usual), 0);
}
