import { TZDate } from '@date-fns/tz';
import { addDays, weekdayOf, type Day } from '@finance-habit/core/calendar';
import { WEEKLY_HOUR } from '@finance-habit/core/insights';

export interface LocalTime {
  day: Day;
  hour: number;
  minute: number;
}

/** What a device set by hand reports, such as "GMT+05:30". `TZDate` reads it, though `Intl` does not. */
const FIXED_OFFSET = /^(GMT|UTC)?[+-](0\d|1[0-4])(:?[0-5]\d)?$/;

export function isTimeZone(timezone: string): boolean {
  if (FIXED_OFFSET.test(timezone)) return true;
  try {
    new Intl.DateTimeFormat('en', { timeZone: timezone });
    return true;
  } catch {
    return false;
  }
}

export function localTime(now: Date, timezone: string): LocalTime {
  const local = new TZDate(now, timezone);
  return {
    day: local.toISOString().slice(0, 10),
    hour: local.getHours(),
    minute: local.getMinutes(),
  };
}

/** The instant, in milliseconds since 1970, at which clocks in `timezone` show that time. */
export function instantAt(
  day: Day,
  timezone: string,
  hour: number = 0,
  minute: number = 0,
): number {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  return new TZDate(year, month - 1, date, hour, minute, timezone).getTime();
}

/** Monday 08:00 when that is still to come today, and otherwise the end of `today`. */
export function nextDueAt(today: Day, timezone: string, now: Date): number {
  if (weekdayOf(today) === 0) {
    const weekly = instantAt(today, timezone, WEEKLY_HOUR);
    if (weekly > now.getTime()) return weekly;
  }
  return instantAt(addDays(today, 1), timezone);
}
