import { takeAmountApart } from '../values/amount';
import { calendarMeaningOf } from '../values/calendarWords';
import { isCurrencyMark } from '../values/currency';
import { isRealDate, lacksYear, readDate } from '../values/date';
import { fold, remembering } from '../values/text';
import { directionOfMark } from '../words/directions';
import { APART, type Span, type Word } from './words';

/** A date, a number with its sign and currency, or a stretch of other words. A number's span is that of its figures. */
export interface Token extends Span {
  kind: 'date' | 'money' | 'number' | 'text';
  text: string;
}

/** How a whole document spells. */
export interface Spelling {
  groupsWithSpaces: boolean;
  hasDecimalCommas: boolean;
  /** False where "3 Jan 12 High St" starts with a date that has no year. */
  hasShortYears: boolean;
}

const MOST_DATE_WORDS = 7;
const MOST_MARKS = 3;
/** How far a sign or a currency may stand from its figures, in ems. Further off, its column decides. */
const MARK_REACH = 1;
const AS_MONEY = /\d[.,'’ ]\d{2,3}(\D|$)|^\W*\.\d\d$|\p{Sc}|円|원/u;

const isAmount = remembering((text) => takeAmountApart(text) !== null);
const isDate = remembering(
  (text) => lacksYear(text) || isRealDate(readDate(text)),
);

function textOf(words: readonly Word[]): string {
  return words.map(({ text }) => text).join(' ');
}

export function isMark(text: string): boolean {
  return (
    /^[-+()\u2010-\u2015\u2212]$/.test(text) ||
    directionOfMark(text.replace(/[().]/g, '')) !== null ||
    isCurrencyMark(text.replace(/^[-+(]|[-+)]$/g, ''))
  );
}

function dateTextOf(words: readonly Word[]): string {
  return textOf(words).replace(/(?<=\d|\p{L})[*,:-]$/u, '');
}

/** How many words from `start` spell a date. */
function dateLengthAt(
  words: readonly Word[],
  start: number,
  { hasShortYears }: Spelling,
): number {
  const [first, second, third] = [0, 1, 2].map(
    (at) => words[start + at]?.text ?? '',
  ) as [string, string, string];
  if (
    !/^'?\d|^\p{L}{1,4}[-./]?\d/u.test(first) &&
    !(/^\d/.test(second) || /^\d/.test(third))
  )
    return 0;
  if (!/\d/.test(first) && calendarMeaningOf(fold(first)) === undefined)
    return 0;
  let end = start + 1;
  while (
    end < start + MOST_DATE_WORDS &&
    (words[end]?.gap ?? Infinity) < (/\d\W\d/.test(first) ? APART : 2 * APART)
  )
    end++;
  for (; end > start; end--) {
    const text = dateTextOf(words.slice(start, end));
    if (!isDate(text)) continue;
    const endsInWord =
      /\d{4}\W* \p{L}{2,}$|\d[-/.]\d+[-/.]\d+ \p{L}+$|\p{L}\W* \d+\W* \p{L}+$/u.test(
        text,
      ) && !/ de \p{L}+$/iu.test(text);
    const endsInStray =
      /^\d+[-/.]\w+\.? \d\d?$|^\d+ \d+$|^\d+ \d+[-/.]\d+\.?$/.test(text);
    const startsNext =
      / \d\d?$/.test(text) &&
      /\d.* \d/.test(text) &&
      ((!hasShortYears && start < 3 && end < words.length) ||
        lacksYear(dateTextOf(words.slice(end - 1, end + 1))));
    if (!endsInWord && !endsInStray && !startsNext) return end - start;
  }
  return 0;
}

/** The words around the figures at `start` that are part of the amount. `free` is the first word not yet taken. */
function amountAt(
  words: readonly Word[],
  start: number,
  free: number,
  spelling: Spelling,
): { from: number; figuresEnd: number; to: number } | null {
  const gapAt = (at: number): number => words[at]?.gap ?? Infinity;
  const fits = (from: number, to: number): boolean =>
    isAmount(textOf(words.slice(from, to)));
  if (!/\d/.test(words[start]?.text ?? '')) return null;
  let to = start + 1;
  while (
    spelling.groupsWithSpaces &&
    gapAt(to) < APART &&
    /^\d{3}(\D|$)/.test(words[to]?.text ?? '') &&
    isAmount(textOf(words.slice(start, to + 1)).replace(/^\(/, ''))
  )
    to++;
  if (!fits(start, to)) return null;
  const figuresEnd = to;
  let from = start;
  // A mark between two neighbours belongs to the nearer one.
  const joins = (at: number, inner: number, outer: number): boolean =>
    isMark(words[at]?.text ?? '?') &&
    inner <= MARK_REACH &&
    (inner < outer || outer >= APART);
  const isSign = (at: number): boolean => /^[-+]$/.test(words[at]?.text ?? '');
  while (
    from > Math.max(free, start - MOST_MARKS) &&
    joins(
      from - 1,
      gapAt(from),
      isMark(words[from - 2]?.text ?? '?') ||
        /^\p{Sc}$/u.test(words[from - 1]?.text ?? '')
        ? APART
        : gapAt(from - 1),
    ) &&
    fits(from - 1, to)
  )
    from--;
  while (
    to < figuresEnd + MOST_MARKS &&
    joins(
      to,
      gapAt(to),
      isSign(to)
        ? gapAt(to + 1)
        : /^\W*\d/.test(words[to + 1]?.text ?? '') ||
            isMark(words[to + 1]?.text ?? '?')
          ? gapAt(to + 1) + (directionOfMark(words[to]?.text ?? '') ? APART : 0)
          : gapAt(to + 1),
    ) &&
    fits(from, to + 1)
  )
    to++;
  return { from, figuresEnd, to };
}

export function tokensOf(words: readonly Word[], spelling: Spelling): Token[] {
  const tokens: Token[] = [];
  let free = 0;
  const take = (
    kind: Token['kind'],
    text: string,
    from: number,
    to: number,
  ): void => {
    tokens.push({
      kind,
      text,
      left: words[from]?.left ?? 0,
      right: words[to - 1]?.right ?? 0,
    });
  };
  const takeTextUpTo = (end: number): void => {
    for (let at = free + 1; at <= end; at++) {
      if (at < end && (words[at]?.gap ?? 0) < APART) continue;
      take('text', textOf(words.slice(free, at)), free, at);
      free = at;
    }
  };
  const isApart = (at: number): boolean =>
    (words[at]?.gap ?? Infinity) >= APART;
  for (let at = 0; at < words.length; at++) {
    if (at < free) continue;
    // A date leads its line, perhaps after a row's number or another date, or else fills a cell.
    const leads =
      at === free &&
      tokens.every(({ kind }) => kind === 'date' || kind === 'number');
    const length =
      leads ||
      isApart(at) ||
      (at === 1 && /^\d+\.?$/.test(words[0]?.text ?? ''))
        ? dateLengthAt(words, at, spelling)
        : 0;
    const date = dateTextOf(words.slice(at, at + length));
    // "16.12" is an amount, unless amounts have commas or it stands where only a date does.
    const isDay =
      !/^\d\d?\.\d\d$/.test(date) ||
      (date.length === 5 &&
        (spelling.hasDecimalCommas ||
          (at < 2 &&
            words.length > 2 &&
            /^\d\d\.\d\d$/.test(words[0]?.text ?? ''))));
    if (
      length > 0 &&
      isDay &&
      (leads ||
        at === 1 ||
        isApart(at + length) ||
        isAmount(words[at + length]?.text ?? ''))
    ) {
      takeTextUpTo(at);
      take('date', date, at, (free = at + length));
      continue;
    }
    const amount = amountAt(words, at, free, spelling);
    if (!amount) continue;
    const { from, figuresEnd, to } = amount;
    const text = textOf(words.slice(from, to));
    const [startsCell, endsCell] = [
      isApart(from) || from === free,
      isApart(to) || isAmount(words[to]?.text ?? ''),
    ];
    const isMoney = AS_MONEY.test(text);
    if (isMoney ? !startsCell && !endsCell : !startsCell || !isApart(to))
      continue;
    takeTextUpTo(from);
    take(isMoney ? 'money' : 'number', text, at, figuresEnd);
    free = to;
  }
  takeTextUpTo(words.length);
  return tokens;
}
