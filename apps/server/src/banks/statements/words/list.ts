// Scripts without spaces between words, whose entries match anywhere.
const UNSPACED =
  /^[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;

/**
 * Word lists are comma-separated and written as `fold` leaves text.
 * An entry may hold a regular expression, and "*" stands for the rest of a word.
 * A "." stands for a letter that differs between code pages.
 */
function entriesOf(list: string): string[] {
  return list.split(',').map((entry) => entry.trim().replaceAll('*', '[^ ]*'));
}

/** Matches text that holds one of the entries as whole words. */
export function holding(list: string): RegExp {
  const entries = entriesOf(list);
  const spaced = entries.filter((entry) => !UNSPACED.test(entry));
  const unspaced = entries.filter((entry) => UNSPACED.test(entry));
  return new RegExp(
    [`(?:^| )(?:${spaced.join('|')})(?: |$)`, ...unspaced].join('|'),
  );
}

/** Matches text that is one of the entries, apart from a tail that matches `tail`. */
export function exactly(list: string, tail: string = ''): RegExp {
  return new RegExp(`^(?:${entriesOf(list).join('|')})${tail}$`);
}
