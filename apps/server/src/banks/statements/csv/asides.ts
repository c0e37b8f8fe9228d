import type { Day, DayRange } from '@finance-habit/core/calendar';
import { takeAmountApart } from '../values/amount';
import { currencyOf } from '../values/currency';
import { isRealDate, readDate, type DateReadings } from '../values/date';
import type { PartOrder } from '../values/dateOrder';
import { tidy } from '../values/text';
import { roleOf } from '../words/headings';
import { balanceRowKind } from '../words/rows';
import type { Line } from './split';

/** What the titles and footers around a table say. */
export interface Asides {
  currency: string | null;
  accountKey: string | null;
  /** The dates on each line that has any. */
  dates: DateReadings[][];
  closing: { cell: string; date: DateReadings | undefined } | null;
}

const LINES_AT_EACH_END = 40;
const DATE_IN_TEXT =
  /\b(\d{1,4}[-/.]\d\d?[-/.]\d{2,4}|\d\d?[- ]\p{L}{3,9}[- ]\d{4}|\p{L}{3,9} \d\d?, \d{4})\b/gu;
const ACCOUNT_NUMBER =
  /\b[A-Z]{2}\d\d(?: ?[A-Z\d]{4}){2,7}(?: ?[A-Z\d]{1,3})?\b|[\dxX*][\dxX* -]{3,30}\d{3}/;

function textOf({ cells }: Line): string {
  return tidy(cells.filter(Boolean).join(' | '));
}

function datesIn(text: string): DateReadings[] {
  return (text.match(DATE_IN_TEXT) ?? [])
    .flatMap((found) => readDate(found) ?? [])
    .filter(isRealDate);
}

function labelOf(text: string): string {
  return text.split(/[:|\d]/, 1)[0] ?? '';
}

function currencyOn(text: string): string | null {
  const role = roleOf(labelOf(text));
  if (role !== 'currency' && role !== 'balance') return null;
  const words = text.match(/\b[A-Z]{3}\b|[€£₹]/g) ?? [];
  return words.map(currencyOf).find(Boolean) ?? null;
}

function accountKeyOn(text: string): string | null {
  const label = labelOf(text);
  if (
    roleOf(label) !== 'account' &&
    !/^(account|a\/c) (no|number|details)/i.test(label)
  )
    return null;
  return (
    ACCOUNT_NUMBER.exec(text.replace(DATE_IN_TEXT, '|'))?.[0].trim() ?? null
  );
}

function closingOn(line: Line): Asides['closing'] {
  const isClosing = line.cells.some(
    (cell) => balanceRowKind(cell) === 'closing' && !/avail|dispon/i.test(cell),
  );
  const cell = isClosing
    ? line.cells.findLast((one) => takeAmountApart(one) && !readDate(one))
    : undefined;
  return cell ? { cell, date: datesIn(textOf(line))[0] } : null;
}

export function readAsides(all: readonly Line[]): Asides {
  const lines =
    all.length > 2 * LINES_AT_EACH_END
      ? [...all.slice(0, LINES_AT_EACH_END), ...all.slice(-LINES_AT_EACH_END)]
      : all;
  const texts = lines.map(textOf);
  const keys = new Set(texts.flatMap((text) => accountKeyOn(text) ?? []));
  return {
    currency: texts.map(currencyOn).find(Boolean) ?? null,
    accountKey: [...keys][0] ?? null,
    dates: texts.map(datesIn).filter(({ length }) => length > 0),
    closing: lines.map(closingOn).findLast(Boolean) ?? null,
  };
}

/** Two dates on one line, or on lines that follow each other, between which every row falls. */
export function periodIn(
  { dates }: Asides,
  order: PartOrder,
  first: Day,
  last: Day,
): DayRange | null {
  const pairs = [
    ...dates.filter(({ length }) => length === 2),
    ...dates
      .slice(1)
      .map((line, at) => [...(dates[at] ?? []), ...line])
      .filter(({ length }) => length === 2),
  ];
  for (const [start, end] of pairs) {
    const [from, to] = [start?.[order], end?.[order]];
    if (from && to && from <= first && last <= to) return { from, to };
  }
  return null;
}
