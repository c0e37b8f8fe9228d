import type { DayRange } from '@finance-habit/core/calendar';
import { takeAmountApart } from '../values/amount';
import { currencyOf } from '../values/currency';
import { isRealDate, readDate, type DateReadings } from '../values/date';
import type { PartOrder } from '../values/dateOrder';
import { tidy } from '../values/text';
import { directionOfMark } from '../words/directions';
import { roleOf } from '../words/headings';
import { balanceRowKind } from '../words/rows';
import type { Line } from './line';

export interface StatedBalance {
  cell: string;
  date: DateReadings | undefined;
}

/** What the titles and footers around a table say. */
export interface Asides {
  currency: string | null;
  accountKey: string | null;
  /** The dates on each line that has any. */
  dates: DateReadings[][];
  opening: StatedBalance | null;
  closing: StatedBalance | null;
}

const LINES_AT_EACH_END = 80;
const DATE_IN_TEXT =
  /\b(\d{1,4}(?:[-/.]\d\d?[-/.]|\. \d\d?\. )\d{2,4}|\d{4}\.? \p{L}{3,10}\.? \d\d?(?=\.)|\d\d?(?:st|nd|rd|th|\.| de)?[- ]\p{L}{3,10}(?: de|\.)?[- ]\d{4}|\d\d?[- /]?\p{L}{3}[- /]?(?:\d\d){1,2}(?![.,:]\d)|\p{L}{3,9} \d\d?(?:,? \d{4}|\/\d\d(?![/.]))|\d{4} ?[年년] ?\d\d? ?[月월] ?\d\d?)\b/gu;
const ACCOUNT_NUMBER =
  /\b[A-Z]{2}\d\d(?: ?[A-Z\d]{4}){2,7}(?: ?[A-Z\d]{1,3})?\b|[\dxX*][\dxX* -]{3,30}\d{3}/;

function textOf({ cells }: Line): string {
  return tidy(cells.filter(Boolean).join(' | '));
}

export function datesIn(text: string): DateReadings[] {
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

function balanceOn(
  line: Line,
  kind: 'opening' | 'closing',
): StatedBalance | null {
  const isLabelled = line.cells.some(
    (cell) => balanceRowKind(cell) === kind && !/avail|dispon/i.test(cell),
  );
  const cell = isLabelled
    ? line.cells.findLast((one) => takeAmountApart(one) && !readDate(one))
    : undefined;
  if (!cell) return null;
  // The table's flag for the side of an amount applies to a balance too.
  const flag =
    line.cells.find((one) => one.length <= 2 && directionOfMark(one)) ?? '';
  return { cell: `${cell} ${flag}`, date: datesIn(textOf(line))[0] };
}

function ends(all: readonly Line[]): readonly Line[] {
  return all.length > 2 * LINES_AT_EACH_END
    ? [...all.slice(0, LINES_AT_EACH_END), ...all.slice(-LINES_AT_EACH_END)]
    : all;
}

export function textsAround(all: readonly Line[]): string[] {
  return ends(all).map(textOf);
}

export function accountKeyIn(lines: readonly Line[]): string | null {
  return lines.map(textOf).map(accountKeyOn).find(Boolean) ?? null;
}

export function readAsides(all: readonly Line[]): Asides {
  const lines = ends(all);
  const texts = lines.map(textOf);

  return {
    currency: texts.map(currencyOn).find(Boolean) ?? null,
    accountKey: accountKeyIn(lines),
    dates: texts.map(datesIn).filter(({ length }) => length > 0),
    opening:
      lines.map((line) => balanceOn(line, 'opening')).find(Boolean) ?? null,
    closing:
      lines.map((line) => balanceOn(line, 'closing')).findLast(Boolean) ?? null,
  };
}

function datePairs(dates: readonly DateReadings[][]): DateReadings[][] {
  return [
    ...dates,
    ...dates.slice(1).map((line, at) => [...(dates[at] ?? []), ...line]),
  ].filter(({ length }) => length === 2);
}

/** The periods between two dates on one line, or on lines that follow each other. */
export function periodsIn(
  dates: readonly DateReadings[][],
  order: PartOrder,
): DayRange[] {
  return datePairs(dates).flatMap(([start, end]) => {
    const [from, to] = [start?.[order], end?.[order]];
    return from && to && from <= to ? { from, to } : [];
  });
}
