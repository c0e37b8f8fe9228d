import { groupBy } from '@finance-habit/core/ledger';
import { isRealDate, lacksYear, readDate } from '../values/date';
import { countOf } from '../values/tally';
import type { Piece } from './pages';
import { tokensOf, type Token } from './tokens';
import {
  distanceBetween,
  wordLinesOn,
  type Spelling,
  type WordLine,
} from './words';

export interface PrintedLine {
  /** Its place among all the document's lines. */
  at: number;
  page: number;
  y: number;
  size: number;
  tokens: Token[];
  /** Printed in the same place on several pages, as a letterhead or a page number is. */
  isFurniture: boolean;
}

/** Lines at the top or foot of a page that may be furniture. */
const MARGIN_LINES = 12;
const WRAP_STEP = 1.7;
const START_OF_DATE =
  /^(\d\d?[-/ ]\p{L}{3,9}[-/]?|\p{L}{3,9} \d\d?,?|\d\d?[-/.](\d\d?|\p{L}{3})[-/]20?|\d\d?[-/]\d\d?[-/])$/u;

export function textOn({ tokens }: PrintedLine): string {
  return tokens.map(({ text }) => text).join(' ');
}

export function isNumeric({ kind }: Token): boolean {
  return kind === 'money' || kind === 'number';
}

/** How far down a line is from the one above, in ems. Infinite across pages. */
export function stepBetween(above: PrintedLine, below: PrintedLine): number {
  return above.page === below.page
    ? (below.y - above.y) / Math.max(above.size, below.size)
    : Infinity;
}

function spellingOf(lines: readonly WordLine[]): Spelling {
  const words = lines.flatMap((line) => line.words);
  const count = (pattern: RegExp): number =>
    countOf(words, ({ text }) => pattern.test(text));
  const numbers = {
    groupsWithSpaces: count(/\d[.,]\d{3}[.,]\d\d(\D|$)/) === 0,
    hasDecimalCommas:
      3 * count(/\d,\d\d(\D|$)/) > count(/^\W*[\d,]+\.\d\d[^\d.]*$/),
  };
  const dates = lines.flatMap((line) => {
    const [first] = tokensOf(line.words, { ...numbers, hasYears: true });
    return first?.kind === 'date' ? first.text : [];
  });
  return {
    ...numbers,
    hasYears: 2 * countOf(dates, lacksYear) < dates.length,
  };
}

/** A narrow column breaks a date over two lines, as in "14-Mar-" and "2026". */
function joinBrokenDates(lines: readonly PrintedLine[]): void {
  lines.forEach((line, at) => {
    const below = lines
      .slice(at + 1, at + 3)
      .filter((other) => stepBetween(line, other) <= WRAP_STEP);
    for (const token of line.tokens) {
      if (token.kind === 'money' || !START_OF_DATE.test(token.text)) continue;
      for (const other of below) {
        const end =
          other.tokens.find(
            (one) => one.kind !== 'money' && distanceBetween(one, token) === 0,
          )?.text ?? '';
        const whole = [
          token.text + end,
          `${token.text} ${end}`,
          `${token.text}-${end}`,
        ].find(
          (text) =>
            end &&
            /\b20[0-3]\d\b/.test(text) &&
            !/\b20\d\d\b/.test(token.text) &&
            isRealDate(readDate(text)),
        );
        if (!whole) continue;
        Object.assign(token, { kind: 'date', text: whole });
        other.tokens = other.tokens.filter(
          (one) => distanceBetween(one, token) > 0,
        );
      }
    }
  });
}

function markFurniture(pages: readonly PrintedLine[][]): void {
  const margins = pages
    .flatMap((lines) =>
      lines.filter(
        (_, at) => at < MARGIN_LINES || at >= lines.length - MARGIN_LINES,
      ),
    )
    .filter(
      ({ tokens }) =>
        tokens[0]?.kind !== 'date' &&
        !tokens.some(({ kind }) => kind === 'money'),
    );
  // A long number stays, since it may be another account's.
  const alike = groupBy(
    margins,
    (line) =>
      `${Math.round(line.y)} ${textOn(line).replace(/\b\d{1,3}\b/g, '')}`,
  );
  for (const lines of alike.values()) {
    const count = new Set(lines.map(({ page }) => page)).size;
    for (const line of lines)
      line.isFurniture = count >= Math.max(2, pages.length / 2);
  }
}

export function printedLines(pages: readonly Piece[][]): PrintedLine[] {
  const wordLines = pages.map(wordLinesOn);
  const spelling = spellingOf(wordLines.flat());
  let at = 0;
  const lines = wordLines.map((page) =>
    page.map(({ words, ...place }) => ({
      ...place,
      at: at++,
      tokens: tokensOf(words, spelling),
      isFurniture: false,
    })),
  );
  lines.forEach(joinBrokenDates);
  markFurniture(lines);
  return lines.flat();
}

const FAR_RIGHT = 10_000;
const COLUMN_WIDTH = 200;

/** For text that is not set in columns: puts the amounts that end each line under one another, by their order. */
export function withAmountsAligned(line: PrintedLine): PrintedLine {
  const start = line.tokens.findLastIndex(({ kind }) => kind !== 'money') + 1;
  const tokens = line.tokens.map((token, at) => {
    const left = FAR_RIGHT + COLUMN_WIDTH * (at - start);
    return at < start ? token : { ...token, left, right: left + line.size };
  });
  return { ...line, tokens };
}
