/** A word of a bank's text. */
export interface Token {
  /** Lower case, without accents or apostrophes. */
  word: string;
  start: number;
  end: number;
  /** The spaces and punctuation before it. */
  gap: string;
  digits: number;
}

// Letters of every script, by range: Unicode property classes are several times slower.
// The first branch parts a name from a store number that is glued to it.
const WORD =
  /[A-Za-z]{3,}(?=\d{3})|[\dA-Za-z\u00c0-\u1fff\u3040-\ud7ff\uff10-\uff9f][\dA-Za-z'’`\u00c0-\u1fff\u3040-\ud7ff\uff10-\uff9f]*/g;
const NEEDS_FOLDING = /[^\x20-\x26\x28-\x5f\x61-\x7e]/;

export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replace(/[\u0300-\u036f'’`]/g, '');
}

/** Japanese, Chinese and Korean names run on into their branch, and hold their trade as part of a word. */
export function isUnspaced(word: string): boolean {
  return /[\u1100-\u11ff\u3040-\u9fff]/.test(word);
}

function countDigits(word: string): number {
  let digits = 0;
  for (let at = 0; at < word.length; at++) {
    if (word.charCodeAt(at) <= 57) digits++;
  }
  return digits;
}

/** "And" is left out, so that it reads the same as "&". */
export function tokensOf(text: string): Token[] {
  const tokens: Token[] = [];
  const isPlain = !NEEDS_FOLDING.test(text);
  let end = 0;
  WORD.lastIndex = 0;
  for (let found = WORD.exec(text); found; found = WORD.exec(text)) {
    const word = isPlain ? found[0].toLowerCase() : fold(found[0]);
    const start = found.index;
    const gap = text.slice(end, start);
    end = start + found[0].length;
    if (word !== 'and' && word !== '') {
      tokens.push({ word, start, end, gap, digits: countDigits(word) });
    }
  }
  return tokens;
}

export function wordsOf(text: string): string[] {
  return tokensOf(text).map((token) => token.word);
}

/** Lists of single words are written with spaces between. */
export function wordSet(list: string): ReadonlySet<string> {
  return new Set(list.split(/\s+/));
}

/** Lists of phrases are written with commas between. */
export function entriesOf(list: string): string[] {
  return list.split(/,\s+/);
}
