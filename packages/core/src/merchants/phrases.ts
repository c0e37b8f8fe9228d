import { entriesOf, fold, isUnspaced, type Token } from './words';

const STEM_LETTERS = 5;

export interface Phrase<Meaning> {
  meaning: Meaning;
  words: readonly string[];
}

/** Finds listed phrases in a text at the cost of a look-up or two per word. */
export class PhraseBook<Meaning extends string> {
  private readonly byFirstWord = new Map<string, Phrase<Meaning>[]>();
  private readonly byStem = new Map<string, Phrase<Meaning>[]>();
  private readonly unspaced: Phrase<Meaning>[] = [];

  /** The lists are in plain lower case. A word of five letters or more may end in "*", for any ending. */
  constructor(...books: Partial<Record<Meaning, string>>[]) {
    const lists = books.flatMap((book) => Object.entries(book));
    for (const [meaning, list] of lists as [Meaning, string][]) {
      for (const entry of entriesOf(list)) {
        if (/[^ -~]/.test(entry)) {
          this.unspaced.push({ meaning, words: [fold(entry)] });
          continue;
        }
        const isStem = entry.endsWith('*');
        const words = entry.replace('*', '').split(' ');
        const index = isStem ? this.byStem : this.byFirstWord;
        const key = isStem ? entry.slice(0, STEM_LETTERS) : (words[0] ?? '');
        const phrases = [...(index.get(key) ?? []), { meaning, words }];
        index.set(
          key,
          phrases.sort((a, b) => b.words.length - a.words.length),
        );
      }
    }
  }

  /** The longest phrase that starts at `tokens[at]`. */
  at(tokens: readonly Token[], at: number): Phrase<Meaning> | undefined {
    const first = tokens[at]?.word ?? '';
    if (this.unspaced.length > 0 && isUnspaced(first))
      return this.lastInside(first);
    const phrase = this.byFirstWord
      .get(first)
      ?.find(({ words }) =>
        words.every((word, offset) => tokens[at + offset]?.word === word),
      );
    if (phrase || this.byStem.size === 0 || first.length < STEM_LETTERS) {
      return phrase;
    }
    return this.byStem
      .get(first.slice(0, STEM_LETTERS))
      ?.find(({ words }) => first.startsWith(words[0] ?? ''));
  }

  // The last part of a compound says what it is: a "super hotel" is no supermarket.
  private lastInside(word: string): Phrase<Meaning> | undefined {
    const placeOf = ({ words }: Phrase<Meaning>): number =>
      word.lastIndexOf(words[0] ?? '');
    return this.unspaced
      .filter((phrase) => placeOf(phrase) >= 0)
      .sort((a, b) => placeOf(b) - placeOf(a))[0];
  }

  /** What the two-word phrases mean that start with `first` and with `cut`. */
  meaningsCutTo(first: string, cut: string): Meaning[] {
    return (this.byFirstWord.get(first) ?? [])
      .filter(({ words }) => words.length === 2 && words[1]?.startsWith(cut))
      .map(({ meaning }) => meaning);
  }

  /** The phrase that is all of `tokens`. */
  whole(tokens: readonly Token[]): Meaning | undefined {
    const phrase = this.at(tokens, 0);
    return phrase?.words.length === tokens.length ? phrase.meaning : undefined;
  }

  /** What the text's phrases mean, read left to right without overlap. */
  meaningsIn(tokens: readonly Token[]): Meaning[] {
    const meanings: Meaning[] = [];
    for (let at = 0; at < tokens.length;) {
      const phrase = this.at(tokens, at);
      if (phrase) meanings.push(phrase.meaning);
      at += phrase?.words.length ?? 1;
    }
    return meanings;
  }

  /** Every listed single word, with its meaning. */
  singleWords(): [string, Meaning][] {
    return [...this.byFirstWord.values(), ...this.byStem.values()]
      .flat()
      .filter(({ words }) => words.length === 1)
      .map(({ words, meaning }) => [words[0] ?? '', meaning]);
  }
}
