import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { addDays, dayOfMonth, type Day, type DayRange } from './day';
import { toLocalDate } from './localDate';

/** A calendar month, "YYYY-MM". */
export type Month = string;

/** On average, for turning a daily rate into a monthly one. */
export const DAYS_PER_MONTH = 365 / 12;

// A replay asks about the same few dozen months for every day. Handing back the
// same strings also spares every map that they key from hashing them again.
const monthsByDay = new Map<Day, Month>();
const monthsByNumber = new Map<number, Month>();
const sheets = new Map<Month, { number: number; days: Day[] }>();

function sheetOf(month: Month): { number: number; days: Day[] } {
  let sheet = sheets.get(month);
  if (!sheet) {
    const first = `${month}-01`;
    const length = getDaysInMonth(toLocalDate(first));
    sheet = {
      number: Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1,
      days: Array.from({ length }, (_, offset) => addDays(first, offset)),
    };
    sheets.set(month, sheet);
  }
  return sheet;
}

export function monthOf(day: Day): Month {
  let month = monthsByDay.get(day);
  if (month === undefined) monthsByDay.set(day, (month = day.slice(0, 7)));
  return month;
}

export function addMonths(month: Month, months: number): Month {
  const number = sheetOf(month).number + months;
  let later = monthsByNumber.get(number);
  if (later === undefined) {
    const inYear = String((number % 12) + 1).padStart(2, '0');
    later = `${Math.floor(number / 12)}-${inYear}`;
    monthsByNumber.set(number, later);
  }
  return later;
}

export function daysInMonth(month: Month): number {
  return sheetOf(month).days.length;
}

/** The given day of `month`, or its last day when the month is shorter. */
export function dayInMonth(month: Month, dayNumber: number): Day {
  const { days } = sheetOf(month);
  return days[Math.min(dayNumber, days.length) - 1] as Day;
}

export function monthRange(month: Month): DayRange {
  return { from: dayInMonth(month, 1), to: dayInMonth(month, 31) };
}

export function monthToDate(day: Day): DayRange {
  return { from: dayInMonth(monthOf(day), 1), to: day };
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
