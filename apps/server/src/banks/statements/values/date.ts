import {
  dayFromNumber,
  dayNumber,
  isDay,
  type Day,
} from '@finance-habit/core/calendar';
import { calendarMeaningOf } from './calendarWords';
import { fold, remembering } from './text';

/** What a written date means under each order of its parts. Null where that gives no real day. */
export interface DateReadings {
  dmy: Day | null;
  mdy: Day | null;
  /** Differs from the others only for a two-digit year in front. */
  ymd: Day | null;
}

const MAX_LENGTH = 80;
const CENTURY_PIVOT = 70;
const BUDDHIST_ERA_OFFSET = 543;
/** The year before the first of Japan's Reiwa and Heisei eras. */
const [REIWA, HEISEI] = [2018, 1988];
const SPREADSHEET_DAYS_BEFORE_1970 = 25_569;
const SECONDS_PER_DAY = 86_400;

// The time of day is dropped, never converted: the day that the bank printed is the member's day.
const TIME =
  /(?:T|(?: -)? +|, ?|^| ?[-+](?=\d\d:)|-(?=\d\d\.\d\d\.\d\d\.))(?:(?:[ap]m|오[전후]|[上下]午) ?)?\d{1,2}(?::\d\d(?::\d\d)?|h\d\d|(?<=\d{4}.*)\.\d\d(?:\.\d\d)?(?=$|\.\d{6}))(?:[.,]\d+)? ?(?:[ap]\.? ?m\.?)? ?(?:Z|UTC|GMT|Uhr|[A-Z]{1,3}T\b)? ?(?:[+-]\d\d?:?(?:\d\d)?(?!\d))?(?: ?\([\w ]+\)| [a-z]+\/\w+)?/i;
const STAMP =
  /^((?:19|20)\d\d)(\d\d)(\d\d)(?:[T ]?\d\d:?\d\d(?::?\d\d)?(?:[.:]\d+)?Z?)?(?: ?\[.*\])?$/;
const NUMERIC =
  /^'?(\d{1,4}) ?[-/.,\\ 年년] ?(\d{1,2}) ?[-/.,\\' 月월] ?'?(\d{1,4})[.日일Z]?(?: ?[гr]\.?| ?\(.{1,3}\))?$/;

// A day and a year beside a month's name, or three numbers beside a weekday. Descriptions rarely get past it.
const WORDED =
  /^(?:[\p{L}-]{2,14}[.,]{0,2} )?(?:\p{L}{3,12}[-./ ]{0,2}\d\d?(?:st|nd|rd|th)?[-,/' ]{1,2}\d{2}(?:\d\d)?|(?:\d\d?|\d{4})(?:st|nd|rd|th|er)?[-./ ]{0,2}(?:\p{L}{2} )?\p{L}{3,14}[-.,/' ]{0,3}(?:del? )?(?:\d\d?|\d{4})|\d{1,4}[-/.] ?\d\d?[-/.] ?\d{1,4})\.?(?: ?[гrр]\.?|,? \p{L}{2,10}| at)?$/iu;
const ERA_YEAR = /^(R|H|令和|平成) ?(\d\d?)(?=[./年])/;
const TIMED = /^\d{1,4}[-/.]\d\d?[-/.]\d{1,4}(?=[ T]\d\d?:\d\d)/;

function dayOf(year: string, month: string | number, day: string): Day | null {
  let number = Number(year);
  if (year.length <= 2) number += number < CENTURY_PIVOT ? 2000 : 1900;
  else if (number > 2500) number -= BUDDHIST_ERA_OFFSET;
  const text = `${number}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  // The calendar's own copy: days that are one string compare at once, and every rule compares them.
  return isDay(text) ? dayFromNumber(dayNumber(text)) : null;
}

function certain(day: Day | null): DateReadings {
  return { dmy: day, mdy: day, ymd: day };
}

function fromNumbers(
  first: string,
  second: string,
  third: string,
): DateReadings {
  if (first.length > 2) return certain(dayOf(first, second, third));
  return {
    dmy: dayOf(third, second, first),
    mdy: dayOf(third, first, second),
    ymd: first.length === 2 ? dayOf(first, second, third) : null,
  };
}

function fromWords(text: string): DateReadings | null {
  if (!WORDED.test(text)) return null;
  const numbers = text.match(/\d+/g) ?? [];
  const words = fold(text).match(/[\p{L}\p{M}]+/gu) ?? [];
  if (words.length === 0) return null;
  let month = 0;
  for (const word of words) {
    const meaning = calendarMeaningOf(word);
    if (meaning === undefined) return null;
    month = meaning || month;
  }
  const [first = '', second = '', third] = numbers;
  // With three numbers the words are a weekday, as in "Mon 02/03/2026".
  if (third)
    return /\d[-/.] ?\d+[-/.] ?\d/.test(text)
      ? fromNumbers(first, second, third)
      : null;
  if (!month) return null;
  if (first.length === 4) return certain(dayOf(first, month, second));
  const day = dayOf(second, month, first);
  return { dmy: day, mdy: day, ymd: dayOf(first, month, second) };
}

/** Null when the cell is not shaped like a date. "31/02/2026" is, but has no reading. */
export function readDate(cell: string): DateReadings | null {
  if (cell.length < 5 || cell.length > MAX_LENGTH) return null;
  const stamp = STAMP.exec(cell);
  const stamped =
    stamp && dayOf(stamp[1] ?? '', stamp[2] ?? '', stamp[3] ?? '');
  if (stamped) return certain(stamped);
  const plain = cell
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(/ {2,}/g, ' ')
    .replace(ERA_YEAR, (_, era: string, year: string) =>
      String(Number(year) + (/R|令/.test(era) ? REIWA : HEISEI)),
    );
  const text = (plain.length > 10 ? plain.replace(TIME, ' ') : plain).trim();
  const [, first, second = '', third = ''] = NUMERIC.exec(text) ?? [];
  if (!first) return fromWords(text);
  // With other lengths it is a grouped amount, such as 1,23,456.
  return first.length === 3 || third.length === 3
    ? null
    : fromNumbers(first, second, third);
}

/** Also reads bare numbers, which only a column's heading can show to be dates. */
export function readDateOrNumber(cell: string): DateReadings | null {
  const readings = readDate(cell);
  if (readings) return readings;
  if (/^[345]\d{4}([.,]\d+)?$/.test(cell)) {
    return certain(
      dayFromNumber(parseInt(cell, 10) - SPREADSHEET_DAYS_BEFORE_1970),
    );
  }
  if (/^1\d{9}(\d{3})?$/.test(cell)) {
    return certain(
      dayFromNumber(Math.floor(Number(cell.slice(0, 10)) / SECONDS_PER_DAY)),
    );
  }
  const [, first, second = '', third = ''] =
    /^(\d\d?)(\d\d)((?:19|20)\d\d)$/.exec(cell) ??
    /^(\d\d)(\d\d)(\d\d)$/.exec(cell) ??
    [];
  return first ? fromNumbers(first, second, third) : null;
}

/** For one file's date column, in which days repeat even when the times beside them don't. */
export function dateReader(): (cell: string) => DateReadings | null {
  const read = remembering(readDateOrNumber);
  return (cell) =>
    read(cell.length > 10 ? (TIMED.exec(cell)?.[0] ?? cell) : cell);
}

export function isRealDate(readings: DateReadings | null): boolean {
  return (readings?.dmy ?? readings?.mdy ?? readings?.ymd ?? null) !== null;
}

/** For the formats whose dates start with the year. Placeholders such as 00000000 give null. */
export function leadingDay(text: string | undefined): Day | null {
  if (!text) return null;
  const [, year, month = '', day = ''] =
    /^(\d{4})-?(\d\d)-?(\d\d)/.exec(text) ?? [];
  return year ? dayOf(year, month, day) : null;
}

/** Spells a date such as "14/03" or "Mar 14" with a year. Anything else gives text that is no date. */
export function withYear(cell: string, year: number): string {
  if (/^\d\d?[月월]/.test(cell)) return `${year}年${cell}`;
  const separator = /^\d\d?([-/.])\d\d?\.?$/.exec(cell)?.[1] ?? ' ';
  return `${cell.replace(/\.$/, '')}${separator}${year}`;
}

const LEAP_YEAR = 2000;

export const lacksYear: (cell: string) => boolean = remembering(
  (cell) =>
    !/^\d+,\d+$/.test(cell) &&
    !readDate(cell) &&
    isRealDate(readDate(withYear(cell, LEAP_YEAR))),
);
