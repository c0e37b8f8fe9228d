const MAX_TEXT_LENGTH = 500;
const MOST_REMEMBERED = 4096;

const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  þ: 'th',
};

/** Lower-case words without accents or punctuation, which is how the word lists are written. */
export function fold(text: string): string {
  const lower = text.slice(0, MAX_TEXT_LENGTH).toLowerCase();
  if (!/[^ -~]/.test(lower)) return lower.replace(/[^a-z\d]+/g, ' ').trim();
  return lower
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/[ßæœøłđðıþ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\p{M}\d]+/gu, ' ')
    .trim();
}

/** One line of bounded length. Runs of spaces stay, since banks set off places and references with them. */
export function tidy(text: string, longest: number = MAX_TEXT_LENGTH): string {
  if (text === '') return text;
  return text
    .slice(0, longest)
    .replace(/[\x00-\x1f\x7f\xa0]+/g, ' ')
    .trim();
}

export function hasWords(text: string): boolean {
  return /\p{L}{2}/u.test(text);
}

/** Statements repeat their dates, flags and categories, so each is worked out once. */
export function remembering<Result>(
  work: (text: string) => Result,
): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    const known = results.get(text);
    if (known !== undefined) return known;
    if (results.size === MOST_REMEMBERED) results.clear();
    const result = work(text);
    results.set(text, result);
    return result;
  };
}
