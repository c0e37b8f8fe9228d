/**
 * A calendar day, "YYYY-MM-DD". Days compare as strings. Days are counted in UTC,
 * so a clock change or the device's time zone can never add or lose one.
 */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

const MS_PER_DAY = 86_400_000;
const THURSDAY = 3;

// A replay converts the same few thousand days millions of times.
const daysByNumber = new Map<number, Day>();
const numbersByDay = new Map<Day, number>();

/** Days since 1970-01-01. */
export function dayNumber(day: Day): number {
  let number = numbersByDay.get(day);
  if (number === undefined) {
    number = Date.parse(day) / MS_PER_DAY;
    numbersByDay.set(day, number);
  }
  return number;
}

export function dayFromNumber(number: number): Day {
  let day = daysByNumber.get(number);
  if (day === undefined) {
    day = new Date(number * MS_PER_DAY).toISOString().slice(0, 10);
    daysByNumber.set(number, day);
  }
  return day;
}

/** True for a day that exists, from 1900 to 2199. */
export function isDay(text: string): boolean {
  if (!/^(19|20|21)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text)) {
    return false;
  }
  return dayFromNumber(dayNumber(text)) === text;
}

export function addDays(day: Day, days: number): Day {
  return dayFromNumber(dayNumber(day) + days);
}

/** Positive when `to` is later. */
export function daysBetween(from: Day, to: Day): number {
  return dayNumber(to) - dayNumber(from);
}

export function dayOfMonth(day: Day): number {
  return Number(day.slice(8));
}

/** Monday is 0 and Sunday is 6. */
export function weekdayOf(day: Day): number {
  return (((dayNumber(day) + THURSDAY) % 7) + 7) % 7;
}

export function earlierDay(a: Day, b: Day): Day {
  return a < b ? a : b;
}

export function laterDay(a: Day, b: Day): Day {
  return a > b ? a : b;
}
