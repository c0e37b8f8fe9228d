import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { Day, DayRange } from './day';
import { fromLocalDate, toLocalDate } from './localDate';

// A replay asks for the week of every purchase.
const weeks = new Map<Day, DayRange>();

/** The Monday to Sunday that holds `day`. */
export function weekOf(day: Day): DayRange {
  let week = weeks.get(day);
  if (!week) {
    const date = toLocalDate(day);
    week = {
      from: fromLocalDate(startOfISOWeek(date)),
      to: fromLocalDate(endOfISOWeek(date)),
    };
    weeks.set(day, week);
  }
  return { ...week };
}
