import { fold } from './text';

// Earlier languages win where two spell different months alike.
const LANGUAGES =
  'es pt fr de it nl sv da nb pl cs sk hu ro tr id ms ca el ru uk fi et lv sl he'.split(
    ' ',
  );
const ENGLISH_MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const ENGLISH_OTHERS =
  'monday tuesday wednesday thursday friday saturday sunday of at st nd rd th'.split(
    ' ',
  );
const SHORTEST_NAME = 3;

/** A month from 1 to 12, or 0 for a word that a date may hold beside it, such as a weekday. */
type Meanings = Map<string, number>;

function learn(meanings: Meanings, name: string, meaning: number): void {
  for (
    let end = name.length;
    end >= Math.min(SHORTEST_NAME, name.length);
    end--
  ) {
    const start = name.slice(0, end);
    if (!meanings.has(start)) meanings.set(start, meaning);
    if (end === 0) break;
  }
}

const english: Meanings = new Map();
ENGLISH_MONTHS.forEach((name, index) => learn(english, name, index + 1));
ENGLISH_OTHERS.forEach((name) => learn(english, name, 0));

let foreign: Meanings | undefined;

/** Built on first use: asking Intl for every language takes longer than reading a statement. */
function foreignMeanings(): Meanings {
  const meanings: Meanings = new Map([
    ['mrz', 3],
    ['maerz', 3],
    ['set', 9],
    ['er', 0],
  ]);
  const others: string[] = [];
  for (const language of LANGUAGES) {
    for (const length of ['short', 'long'] as const) {
      const format = new Intl.DateTimeFormat(language, {
        weekday: length,
        day: 'numeric',
        month: length,
        year: 'numeric',
        timeZone: 'UTC',
      });
      for (let month = 0; month < 12; month++) {
        // These twelve days fall on every day of the week.
        for (const part of format.formatToParts(Date.UTC(2021, month, 1))) {
          const words = fold(part.value).match(/\p{L}+/gu) ?? [];
          const name = part.type === 'month' ? words.pop() : undefined;
          if (name) learn(meanings, name, month + 1);
          others.push(...words);
        }
      }
    }
  }
  others.forEach((word) => learn(meanings, word, 0));
  return meanings;
}

/** Undefined for a word that belongs in no date. */
export function calendarMeaningOf(word: string): number | undefined {
  return english.get(word) ?? (foreign ??= foreignMeanings()).get(word);
}
