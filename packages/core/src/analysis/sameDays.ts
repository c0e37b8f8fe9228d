import {
  addDays,
  dayInMonth,
  dayOfMonth,
  monthRange,
  type Day,
  type DayRange,
  type Month,
} from '../calendar';

/** The days of `month` that compare with `day`'s month so far. A finished February compares with whole months. */
export function sameDaysIn(month: Month, day: Day): DayRange {
  const whole = monthRange(month);
  const isFinished = dayOfMonth(addDays(day, 1)) === 1;
  return isFinished
    ? whole
    : { ...whole, to: dayInMonth(month, dayOfMonth(day)) };
}
