import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { dayOfMonth, type Day, type DayRange } from './day';
import { toLocalDate } from './localDate';

/** A calendar month, "YYYY-MM". */
export type Month = string;

/** On average, for turning a daily rate into a monthly one. */
export const DAYS_PER_MONTH = 365 / 12;

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function addMonths(month: Month, months: number): Month {
  const index =
    Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1 + months;
  const number = String((index % 12) + 1).padStart(2, '0');
  return `${Math.floor(index / 12)}-${number}`;
}

// A replay asks about the same few dozen months for every day.
const lengths = new Map<Month, number>();

export function daysInMonth(month: Month): number {
  let length = lengths.get(month);
  if (length === undefined) {
    length = getDaysInMonth(toLocalDate(`${month}-01`));
    lengths.set(month, length);
  }
  return length;
}

/** The given day of `month`, or its last day when the month is shorter. */
export function dayInMonth(month: Month, dayNumber: number): Day {
  const number = Math.min(dayNumber, daysInMonth(month));
  return `${month}-${String(number).padStart(2, '0')}`;
}

export function monthRange(month: Month): DayRange {
  return { from: `${month}-01`, to: dayInMonth(month, 31) };
}

export function monthToDate(day: Day): DayRange {
  return { from: `${monthOf(day)}-01`, to: day };
}

/** The same day of another month, or its last day when that month is shorter. */
export function shiftMonths(day: Day, months: number): Day {
  return dayInMonth(addMonths(monthOf(day), months), dayOfMonth(day));
}

export function eachMonth(first: Month, last: Month): Month[] {
  const months: Month[] = [];
  for (let month = first; month <= last; month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}
