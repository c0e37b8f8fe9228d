import { takeAmountApart } from '../values/amount';
import { isCurrencyMark } from '../values/currency';
import { remembering } from '../values/text';
import { directionOfMark } from '../words/directions';
import { APART, gapAt, textOf, type Spelling, type Word } from './words';

/** Places among a line's words. The figures start where the search did. */
interface FoundAmount {
  from: number;
  figuresEnd: number;
  to: number;
}

const MOST_MARKS = 3;
/** How far a sign or a currency may stand from its figures, in ems. Further off, its column decides. */
const MARK_REACH = 1;

export const isAmount: (text: string) => boolean = remembering(
  (text) => takeAmountApart(text) !== null,
);

/** A sign, a currency, or letters such as "CR". */
export const isMark: (text: string) => boolean = remembering(
  (text) =>
    /^[-+()\u2010-\u2015\u2212]$/.test(text) ||
    directionOfMark(text.replace(/[().]/g, '')) !== null ||
    isCurrencyMark(text.replace(/^[-+(\u2212]|[-+)]$/g, '')),
);

/** The amount whose figures start at a word, with the marks around it. `free` is the first word not yet taken. */
export function amountAt(
  words: readonly Word[],
  start: number,
  free: number,
  spelling: Spelling,
): FoundAmount | null {
  const wordAt = (at: number): string => words[at]?.text ?? '';
  const fits = (from: number, to: number): boolean =>
    isAmount(textOf(words, from, to));
  if (!/\d/.test(wordAt(start))) return null;
  let figuresEnd = start + 1;
  while (
    spelling.groupsWithSpaces &&
    gapAt(words, figuresEnd) < APART &&
    /^\d{3}(\D|$)/.test(wordAt(figuresEnd)) &&
    fits(start, figuresEnd + 1)
  )
    figuresEnd++;
  if (!fits(start, figuresEnd)) return null;

  // A mark between two neighbours belongs to the nearer, though a symbol goes with the figures after it and "CR" with those before.
  const isFree = (inner: number, outer: number): boolean =>
    gapAt(words, outer) >= Math.min(APART, 1.5 * gapAt(words, inner));
  let [from, to] = [start, figuresEnd];
  for (
    let at = start - 1;
    at >= Math.max(free, start - MOST_MARKS) &&
    isMark(wordAt(at)) &&
    gapAt(words, at + 1) <= MARK_REACH;
    at--
  ) {
    if ((isFree(at + 1, at) || /\p{Sc}/u.test(wordAt(at))) && fits(at, to))
      from = at;
  }
  for (
    let at = to;
    at < figuresEnd + MOST_MARKS &&
    isMark(wordAt(at)) &&
    gapAt(words, at) <= MARK_REACH;
    at++
  ) {
    const endsAmount = /^[CD]R$/i.test(wordAt(at)) && isAmount(wordAt(at + 1));
    if ((isFree(at, at + 1) || endsAmount) && fits(from, at + 1)) to = at + 1;
  }
  return { from, figuresEnd, to };
}
