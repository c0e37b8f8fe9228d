import { addDays, type Day } from './day';

// Building a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** An ISO instant, by the device's clock unless `parts` name a time zone. */
export function formatInstant(
  instant: string,
  locale: string,
  parts: Intl.DateTimeFormatOptions,
): string {
  const key = locale + JSON.stringify(parts);
  const formatter =
    formatters.get(key) ?? new Intl.DateTimeFormat(locale, parts);
  formatters.set(key, formatter);
  return formatter.format(new Date(instant));
}

/** The same in every time zone. */
export function formatDay(
  day: Day,
  locale: string,
  parts: Intl.DateTimeFormatOptions,
): string {
  return formatInstant(day, locale, { ...parts, timeZone: 'UTC' });
}

const A_MONDAY = '2024-01-01';

/** Some day that falls on `weekday`, for writing its name. Monday is 0. */
export function someDayOn(weekday: number): Day {
  return addDays(A_MONDAY, weekday);
}
