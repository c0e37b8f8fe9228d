import {
  addMonths,
  dayInMonth,
  dayOfMonth,
  daysBetween,
  monthOf,
  weekdayOf,
  type Day,
} from '../calendar';

const SATURDAY = 5;
const WEEKEND_DAYS = 2;
const WEEKEND_MISFIT = 0.125;

// The day of the month that best explains the dates: 31 January and 28 February are both "the 31st".
export function anchorOf(dates: readonly Day[]): number {
  const candidates = [...new Set(dates.map(dayOfMonth).reverse())];
  if (candidates.length === 1) return candidates[0] as number;
  const misfits = candidates.map((anchor) =>
    dates.reduce((days, date) => days + misfit(date, anchor), 0),
  );
  return candidates[misfits.indexOf(Math.min(...misfits))] as number;
}

// A charge that left a weekend for the Friday before or the Monday after all but kept its day.
export function misfit(date: Day, anchor: number): number {
  const due = nearestAnchored(date, anchor);
  const days = Math.abs(daysBetween(date, due));
  const leftWeekend =
    days <= WEEKEND_DAYS && isWeekend(due) && !isWeekend(date);
  return leftWeekend ? days * WEEKEND_MISFIT : days;
}

function isWeekend(day: Day): boolean {
  return weekdayOf(day) >= SATURDAY;
}

// A charge due on the 31st may land on the 2nd, and one due on the 1st may land on the 30th.
export function nearestAnchored(date: Day, anchor: number): Day {
  const months = Math.round((dayOfMonth(date) - anchor) / 31);
  return dayInMonth(addMonths(monthOf(date), months), anchor);
}
