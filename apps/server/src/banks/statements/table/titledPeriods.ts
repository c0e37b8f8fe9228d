import {
  addDays,
  monthOf,
  monthRange,
  type DayRange,
} from '@finance-habit/core/calendar';
import type { DateOrder } from '../reading';
import { readDate, withYear } from '../values/date';
import { fold } from '../values/text';
import { holding } from '../words/list';
import { datesIn, periodsIn } from './asides';

const CLOSES = holding(
  `(statement|closing|billing) date, (statement|period|cycle) (ending|ended|end), fecha de (corte|cierre), fechamento, date d arrete, abrechnungsdatum`,
);
const LONGEST_CYCLE_DAYS = 35;
// "15 Dec" in "15 Dec - 14 Jan 2027", where only the end has a year.
const START_WITHOUT_YEAR =
  /\b(\d\d? \p{L}{3,9}|\p{L}{3,9} \d\d?|\d\d?[/.]\d\d?\.?)(?: ?[-–—] ?| (?:to|through|bis|au|al?) )/u;
// "March 1 - 31, 2026", where only the start has a month.
const END_WITHOUT_MONTH = /(\p{L}{3,9}) (\d\d?) ?[-–—] ?(\d\d?,? \d{4})/u;
const MONTH_AND_YEAR =
  /(?<![\d/.-] ?|\p{L}|\d de )(?:\p{L}{3,10}(?: de|,)?[ /-]\d{4}|\d\d?[/.-]\d{4}|\d{4}(?:年 ?\d\d?月|[/-]\d\d))(?![\d/-]|\.\d)/gu;

/** A period that one line gives in another way than by two full dates. */
function periodsOn(text: string, order: DateOrder): DayRange[] {
  const [to, later] = datesIn(text).map((date) => date[order]);
  if (later !== undefined) return [];
  if (!to) {
    return (text.match(MONTH_AND_YEAR) ?? []).flatMap((month) => {
      const day = readDate(firstOf(month))?.dmy;
      return day ? monthRange(monthOf(day)) : [];
    });
  }
  const start = START_WITHOUT_YEAR.exec(text)?.[1] ?? '';
  const from = [0, 1]
    .map((back) => readDate(withYear(start, parseInt(to, 10) - back))?.[order])
    .find((day) => day && day <= to);
  if (from) return [{ from, to }];
  return CLOSES.test(fold(text))
    ? [{ from: addDays(to, -LONGEST_CYCLE_DAYS), to }]
    : [];
}

function firstOf(month: string): string {
  if (/^\d{4}/.test(month))
    return `${month}${month.endsWith('月') ? '1日' : '-01'}`;
  return `1 ${month}`;
}

/** Every period that a file's titles and footers may be stating. */
export function titledPeriods(
  texts: readonly string[],
  order: DateOrder,
): DayRange[] {
  const dates = texts.map(datesIn).filter(({ length }) => length > 0);
  return [
    ...periodsIn(dates, order),
    ...texts.flatMap((text) =>
      periodsOn(text.replace(END_WITHOUT_MONTH, '$1 $2 - $1 $3'), order),
    ),
  ];
}
