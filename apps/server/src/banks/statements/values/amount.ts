import {
  decimalsOf,
  money,
  parseDecimal,
  type Money,
} from '@finance-habit/core/money';
import type { DecimalMark } from '../reading';
import { refuseValue } from '../stop';
import { directionOfMark, type Direction } from '../words/directions';
import { currencyOf, isCurrencyMark } from './currency';
import { remembering } from './text';

/** An amount taken apart, before the file's decimal mark is known. */
export interface WrittenAmount {
  /** Digits with points and commas. */
  figures: string;
  negative: boolean;
  /** From a mark such as "CR". */
  direction: Direction | null;
  currency: string | null;
}

/** Enough to show how a file writes its numbers. */
export const AMOUNTS_TO_SAMPLE = 500;

const MAX_LENGTH = 48;
const PLAIN = /^-?\d+(?:[.,]\d+)?$/;
// A larger exponent is an account number that a spreadsheet has mangled.
const EXPONENT = /^[-+]?\d(?:[.,]\d+)?e[-+]?0?[0-8]$/i;
/** Nearly every amount, which earns it a short cut. */
const WITH_CENTS = /^\d{1,9}[.,]\d\d$/;
const PARTS = /^(\D*?)((?:\d|(?<!\p{L})[.,]\d)(?:[\d.,'’ ]*\d)?)(\D*)$/u;
const GROUPED = /^\d{1,3}([.,'’ ])(?:\d{2,3}\1)*\d{3}(?:(?!\1)[.,]\d+)?$/;
const UNGROUPED = /^\d*(?:[.,]\d+)?$/;
const MINUS = /[-\u2010-\u2015\u2212▲△]/;
/** Normalising would turn a raised digit into a figure. */
const NO_SUPERSCRIPT = /[^¹²³]+/g;
const BESIDE_FIGURES = /[^-\u2010-\u2015\u2212▲△+()\s.,'*]+/g;

/** Null when the cell holds anything but one amount. */
export function takeAmountApart(cell: string): WrittenAmount | null {
  if (cell.length > MAX_LENGTH) return null;
  if (PLAIN.test(cell)) {
    const negative = cell[0] === '-';
    const figures = negative ? cell.slice(1) : cell;
    return { figures, negative, direction: null, currency: null };
  }
  if (EXPONENT.test(cell))
    return takeAmountApart(
      Number(cell.replace(',', '.')).toFixed(4).replace(/\.0+$/, ''),
    );
  const plain = /[^ -~£€]/.test(cell)
    ? cell
        .replace(NO_SUPERSCRIPT, (part) => part.normalize('NFKC'))
        .replace(/\p{Cf}/gu, '')
    : cell;
  const [, before = '', figures, after = ''] = PARTS.exec(plain) ?? [];
  if (!figures || !(UNGROUPED.test(figures) || GROUPED.test(figures)))
    return null;
  const marks = marksAround(`${before}0${after}`);
  if (!marks) return null;
  const { negative, direction, currency } = marks;
  return {
    figures: figures.replace(/['’ ]/g, ''),
    negative,
    direction,
    currency,
  };
}

/** `frame` is a cell with "0" in place of its figures, such as "(£0)". A file has only a few. */
const marksAround = remembering(
  (frame): Omit<WrittenAmount, 'figures'> | null => {
    const [before = '', after = ''] = frame.split('0');
    // "12,-" is a whole amount, and "12-" a negative one.
    const around = `${before} ${after.replace(/^[.,][-–]+/, '')}`;
    let direction: Direction | null = null;
    let currency: string | null = null;
    for (const word of around.match(BESIDE_FIGURES) ?? []) {
      const marked =
        after.includes(word) || word.length > 1 ? directionOfMark(word) : null;
      if (marked) direction = marked;
      else if (isCurrencyMark(word)) currency ??= currencyOf(word);
      else return null;
    }
    return {
      negative:
        MINUS.test(around) || (before.includes('(') && after.includes(')')),
      direction,
      currency,
    };
  },
);

/** "1.234" may be a thousand or one and a bit. */
export function isAmbiguous(figures: string): boolean {
  return /^[1-9]\d{0,2}[.,]\d{3}$/.test(figures);
}

/** The decimal mark that these figures show, by holding it or by grouping with the other. */
function decimalMarkIn(figures: string): DecimalMark | null {
  const at = Math.max(figures.lastIndexOf('.'), figures.lastIndexOf(','));
  if (at < 0 || isAmbiguous(figures)) return null;
  const isPoint = figures[at] === '.';
  const isRepeated = figures.indexOf(isPoint ? '.' : ',') < at;
  return isPoint === isRepeated ? ',' : '.';
}

/** `fileMark` settles only figures that don't show their own. Null reads them as thousands. */
export function toMoney(
  { figures, negative }: WrittenAmount,
  currency: string,
  fileMark: DecimalMark | null,
): Money | null {
  if (WITH_CENTS.test(figures) && decimalsOf(currency) === 2) {
    const cents =
      Number(figures.slice(0, -3)) * 100 + Number(figures.slice(-2));
    return money(negative ? -cents : cents);
  }
  const mark = decimalMarkIn(figures) ?? fileMark;
  const at = mark ? figures.lastIndexOf(mark) : -1;
  const whole = (at < 0 ? figures : figures.slice(0, at)).replace(/\D/g, '');
  const fraction = at < 0 ? '' : figures.slice(at + 1);
  // Spreadsheets leave noise such as 12.299999999, which is rounded. Cents on a yen amount are a wrong currency.
  const kept =
    decimalsOf(currency) ||
    (/^(9{6}|0{6})/.test(fraction) ? 0 : fraction.length);
  const units = parseDecimal(`${whole}.${fraction.slice(0, kept)}`, currency);
  if (units === null) return null;
  const rounded = fraction.charAt(kept) >= '5' ? units + 1 : units;
  return money(negative ? -rounded : rounded);
}

/** As `toMoney`, for an amount that a row cannot do without. */
export function requireMoney(
  written: WrittenAmount | null,
  currency: string,
  fileMark: DecimalMark | null,
  at: { row: number; cell: string },
): Money {
  const amount = written && toMoney(written, currency, fileMark);
  if (amount !== null) return amount;
  const fitsCents =
    written &&
    toMoney(written, 'USD', fileMark) !== null &&
    decimalsOf(currency) === 0;
  refuseValue(fitsCents ? 'tooPrecise' : 'badAmount', at.row, at.cell);
}

/** The decimal mark that most of a file's amounts show, or that its currency implies. */
export function decimalMarkOf(
  amounts: readonly WrittenAmount[],
  currency: string,
): DecimalMark | null {
  let lead = 0;
  for (const { figures } of amounts) {
    const mark = decimalMarkIn(figures);
    if (mark) lead += mark === '.' ? 1 : -1;
  }
  if (lead !== 0) return lead > 0 ? '.' : ',';
  if (decimalsOf(currency) < 3) return null;
  return amounts.some(({ figures }) => figures.includes('.')) ? '.' : ',';
}

/** OFX and CAMT write no grouping, so a lone point or comma is the decimal mark. */
function formatMarkIn(text: string, currency: string): DecimalMark | null {
  if (text.includes('.')) return '.';
  return decimalsOf(currency) > 0 ? ',' : null;
}

export function readFormatAmount(text: string, currency: string): Money | null {
  const written = takeAmountApart(text);
  return written && toMoney(written, currency, formatMarkIn(text, currency));
}

export function requireFormatAmount(
  cell: string,
  currency: string,
  row: number,
): Money {
  return requireMoney(
    takeAmountApart(cell),
    currency,
    formatMarkIn(cell, currency),
    { row, cell },
  );
}
