import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { Day } from './day';

/** The start of `day` by this device's clock, which is how date-fns and date pickers read a date. */
export function toLocalDate(day: Day): Date {
  return parseISO(day);
}

export function fromLocalDate(date: Date | number): Day {
  return lightFormat(date, 'yyyy-MM-dd');
}
