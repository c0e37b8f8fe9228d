import { calendarMeaningOf } from '../values/calendarWords';
import { isRealDate, lacksYear, readDate } from '../values/date';
import { fold, remembering } from '../values/text';
import { APART, gapAt, textOf, type Spelling, type Word } from './words';

const MOST_DATE_WORDS = 7;
const LIKE_AMOUNT = /^\d\d?\.\d\d$/;
/** A month's name or a weekday after a whole date is the first word of the description. */
const WORD_AFTER_DATE =
  /(\d{4}\W*|\d[-/.]\d+[-/.]\d+|\p{L}\W* \d+\W*) (?!г\.?$|r\.?$)\p{L}+\.?$/u;
/** So is a number after a date that parts its own numbers with a sign. */
const NUMBER_BESIDE_DATE = /^\d+[-/.]\w+\.? \d\d?$|^\d+ \d+([-/.]\d+\.?)?$/;

const isDate = remembering(
  (text) => lacksYear(text) || isRealDate(readDate(text)),
);

function mayStartDate(words: readonly Word[], start: number): boolean {
  const [first = '', ...next] = words
    .slice(start, start + 3)
    .map(({ text }) => text);
  if (/\d/.test(first)) return /^'?\d|^\p{L}{1,4}[-./]?\d/u.test(first);
  return (
    next.some((text) => /^\d/.test(text)) &&
    calendarMeaningOf(fold(first)) !== undefined
  );
}

/** "16.12" is an amount, unless amounts have commas or it stands where only a date does. */
function isAmountInstead(
  text: string,
  words: readonly Word[],
  start: number,
  { hasDecimalCommas }: Spelling,
): boolean {
  const leads =
    start < 2 && words.length > 2 && LIKE_AMOUNT.test(words[0]?.text ?? '');
  return (
    LIKE_AMOUNT.test(text) && (text.length < 5 || !(hasDecimalCommas || leads))
  );
}

/** The longest date that starts at a word, and the place of the word after it. */
export function dateAt(
  words: readonly Word[],
  start: number,
  spelling: Spelling,
): { text: string; end: number } | null {
  if (!mayStartDate(words, start)) return null;
  const spelled = (from: number, to: number): string =>
    textOf(words, from, to).replace(/(?<=\d|\p{L})[*,:-]$/u, '');
  // "Jan  5" may be padded to line up.
  const widestGap = /\d\W\d/.test(words[start]?.text ?? '') ? APART : 2 * APART;
  let end = start + 1;
  while (end < start + MOST_DATE_WORDS && gapAt(words, end) < widestGap) end++;
  for (; end > start; end--) {
    const text = spelled(start, end);
    if (
      !isDate(text) ||
      WORD_AFTER_DATE.test(text) ||
      NUMBER_BESIDE_DATE.test(text)
    )
      continue;
    // The 4 in "3 Jan 4 Jan" is no year, and nor is the 12 in "3 Jan 12 High St" where other rows have none.
    const runsOn = /\d.* \d\d?$/.test(text) && gapAt(words, end) < APART;
    if (runsOn && (!spelling.hasYears || lacksYear(spelled(end - 1, end + 1))))
      continue;
    return isAmountInstead(text, words, start, spelling) ? null : { text, end };
  }
  return null;
}
