import { entriesOf, isUnspaced, wordsOf, type Token } from './words';

const MAX_NAME_WORDS = 5;
/** Long enough to be no accident at the start of another word: AMAZONPRIME, TESCOSTORES. */
const SHORTEST_GLUED_NAME = 7;
export const SHORTEST_UNSPACED_NAME = 3;
const SHORTEST_CUT_NAME = 9;

export interface Known<Meaning> {
  name: string;
  key: string;
  meaning: Meaning;
  /** Its spelling is also an everyday word or a surname. */
  ambiguous: boolean;
}

export interface Named<Meaning> extends Known<Meaning> {
  /** The index of the first token after the name. */
  next: number;
}

/** Our own lists of names, found however a bank spaces, glues or cuts them. */
export class NameBook<Meaning extends string> {
  private readonly bySpelling = new Map<string, Known<Meaning>>();
  /** Every start of a spelling, so that a search stops at the first word that leads nowhere. */
  private readonly starts = new Map<string, Known<Meaning> | null>();

  constructor(...books: Partial<Record<Meaning, string>>[]) {
    const lists = books.flatMap((book) => Object.entries(book));
    for (const [meaning, list] of lists as [Meaning, string][]) {
      for (const entry of entriesOf(list)) this.add(entry.split('='), meaning);
    }
  }

  private add(spellings: string[], meaning: Meaning): void {
    const name = (spellings[0] ?? '').replace(/!$/, '');
    const key = wordsOf(name.replace('+', ' plus')).join(' ');
    for (const spelling of spellings) {
      // "Disney+" is not "Disney": such a name is found only by its other spellings.
      if (spelling.endsWith('+')) continue;
      const letters = wordsOf(spelling.replace(/^The (?=.+ )/, '')).join('');
      const known = { name, key, meaning, ambiguous: spelling.endsWith('!') };
      this.bySpelling.set(letters, known);
      for (let size = 1; size <= letters.length; size++) {
        const start = letters.slice(0, size);
        const shared =
          size < SHORTEST_CUT_NAME ||
          (this.starts.has(start) && this.starts.get(start)?.key !== key);
        this.starts.set(start, shared ? null : known);
      }
    }
  }

  /** The longest name that starts at `tokens[at]`. */
  at(tokens: readonly Token[], at: number): Named<Meaning> | undefined {
    let found: Known<Meaning> | undefined;
    let next = at;
    let letters = '';
    for (let last = at; last < at + MAX_NAME_WORDS; last++) {
      const token = tokens[last];
      if (!token || !this.starts.has((letters += token.word))) break;
      const known = this.bySpelling.get(letters);
      if (known) [found, next] = [known, last + 1];
    }
    return found && { ...found, next };
  }

  /** The name that a longer word starts with. */
  gluedInto(word: string): Known<Meaning> | undefined {
    const shortest = isUnspaced(word)
      ? SHORTEST_UNSPACED_NAME
      : SHORTEST_GLUED_NAME;
    for (let size = word.length - 1; size >= shortest; size--) {
      const known = this.bySpelling.get(word.slice(0, size));
      if (known && !known.ambiguous) return known;
    }
    return undefined;
  }

  /** The only name that these letters are the start of. */
  cutTo(letters: string): Known<Meaning> | undefined {
    return this.starts.get(letters) ?? undefined;
  }
}
