import type { Piece } from './pages';

export interface Span {
  left: number;
  right: number;
}

export interface Word extends Span {
  text: string;
  /** The space before it, in ems. */
  gap: number;
}

export interface WordLine {
  page: number;
  y: number;
  size: number;
  words: Word[];
}

/** How a whole document spells. */
export interface Spelling {
  groupsWithSpaces: boolean;
  hasDecimalCommas: boolean;
  /** On its rows' dates. */
  hasYears: boolean;
}

// In ems.
const SAME_LINE = 0.42;
const SAME_WORD = 0.13;
const SPACE = 0.3;
/** A wider gap is no space between words. */
export const APART = 0.66;

/** Leaders and rules drawn with characters part words as a wide gap does. */
const WORD = /(?:(?![._·…=-]{3})[^\s|│])+|[._·…=-]{3,}/g;
const NARROW = ' .,:;/ilI-';
export const RIGHT_TO_LEFT = /[\p{sc=Hebrew}\p{sc=Arabic}]/u;
const LEADER = /^[._·…=-]{3}/;
const TWO_DATES = /^(\d\d\.\d\d\.(?:\d\d){0,2})\/(?=\d\d\.\d\d\.)/;

export function gapAt(words: readonly Word[], at: number): number {
  return words[at]?.gap ?? Infinity;
}

export function textOf(
  words: readonly Word[],
  from: number,
  to: number,
): string {
  return words
    .slice(from, to)
    .map(({ text }) => text)
    .join(' ');
}

export function distanceBetween(one: Span, other: Span): number {
  return Math.max(0, one.left - other.right, other.left - one.right);
}

/** A piece gives only its ends, so its words are placed by their letters' usual widths. */
function widthOf(text: string): number {
  let width = 0;
  for (const letter of text)
    width += letter > '\u2e7f' ? 2 : NARROW.includes(letter) ? 0.55 : 1.1;
  return width;
}

function wordsOf({ text: printed, left, right }: Piece): Word[] {
  // Words of a right-to-left script come in reading order, and are placed here from the left.
  const visible = printed.replace(/\p{Cf}/gu, '').replace(TWO_DATES, '$1|');
  const text = RIGHT_TO_LEFT.test(visible)
    ? visible.split(' ').reverse().join(' ')
    : visible;
  const scale = (right - left) / widthOf(text);
  const words: Word[] = [];
  let [end, x] = [0, left];
  for (const { 0: word, index } of text.matchAll(WORD)) {
    if (LEADER.test(word)) continue;
    const between = text.slice(end, index);
    const start = x + scale * widthOf(between);
    [end, x] = [index + word.length, start + scale * widthOf(word)];
    words.push({
      text: word,
      left: start,
      right: x,
      gap:
        between.length > 1 || between === '|' ? 2 * APART : between ? SPACE : 0,
    });
  }
  return words;
}

/** Cells that overflow their column touch, and are still two. */
function areTwoCells(before: string, after: string): boolean {
  return (
    (/\p{L}{3}$/u.test(before) && /^-?\d[\d,.]*[.,]\d\d$/.test(after)) ||
    (/^\d+[-/.]\w+[-/.]\d\d+$/.test(before) && /^\p{L}{2}/u.test(after))
  );
}

function joined(pieces: Piece[], size: number): Word[] {
  const words: Word[] = [];
  let previous: Piece | undefined;
  for (const piece of pieces.sort((a, b) => a.left - b.left)) {
    // Bold is sometimes the same text printed twice.
    if (
      piece.text === previous?.text &&
      piece.left - previous.left < Math.min(size, piece.right - piece.left) / 4
    )
      continue;
    previous = piece;
    wordsOf(piece).forEach((word, at) => {
      const last = words.at(-1);
      const measured = last ? (word.left - last.right) / size : Infinity;
      const isOverprinted =
        measured < -APART ||
        (measured < SAME_WORD && areTwoCells(last?.text ?? '', word.text));
      const gap =
        at > 0
          ? word.gap
          : isOverprinted
            ? APART
            : Math.max(measured, word.gap);
      if (last && gap < SAME_WORD)
        Object.assign(last, { text: last.text + word.text, right: word.right });
      else words.push({ ...word, gap });
    });
  }
  return words;
}

/** A page's lines from the top down, each with its words from left to right. */
export function wordLinesOn(
  pieces: readonly Piece[],
  page: number,
): WordLine[] {
  const lines: { y: number; size: number; pieces: Piece[] }[] = [];
  for (const piece of pieces.toSorted((a, b) => a.y - b.y)) {
    const line = lines.at(-1);
    if (line && piece.y - line.y <= SAME_LINE * Math.min(piece.size, line.size))
      line.pieces.push(piece);
    else lines.push({ y: piece.y, size: piece.size, pieces: [piece] });
  }
  return lines
    .map(({ y, size, pieces: own }) => ({
      page,
      y,
      size,
      words: joined(own, size),
    }))
    .filter(({ words }) => words.length > 0);
}
