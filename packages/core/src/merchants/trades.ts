import type { Kind } from './kind';
import { STREETS } from './lists/places';
import {
  FALSE_CUTS,
  JOINED_TRADES,
  LOOSE_TRADES,
  STUBS,
  TRADES,
} from './lists/trades';
import { PhraseBook } from './phrases';
import { wordSet, type Token } from './words';

const SHORTEST_CUT_WORD = 4;
const CUT_WORD_SHARE = 0.5;
const SHORTEST_CUT_PHRASE = 7;
/** A cut word this long says more than a loose whole one: "University Caterin". */
const TELLING_CUT_WORD = 6;
const SHORTEST_COMPOUND = 8;

const trades = new PhraseBook<Kind>(TRADES);
const looseTrades = new PhraseBook<Kind>(LOOSE_TRADES);
const streets = wordSet(STREETS);
const compound = new RegExp(`(${[...wordSet(JOINED_TRADES)].join('|')})`);
const kindOfWord = new Map(trades.singleWords());

// Null where two trades start alike.
const kindOfCutWord = new Map<string, Kind | null>(
  new PhraseBook<Kind>(STUBS).singleWords(),
);
for (const [word, kind] of kindOfWord) {
  const shortest = Math.max(SHORTEST_CUT_WORD, word.length * CUT_WORD_SHARE);
  for (let size = Math.ceil(shortest); size < word.length; size++) {
    const cut = word.slice(0, size);
    const clashes = kindOfCutWord.has(cut) && kindOfCutWord.get(cut) !== kind;
    kindOfCutWord.set(cut, clashes ? null : kind);
  }
}
for (const word of wordSet(FALSE_CUTS)) kindOfCutWord.delete(word);

function firstIn(
  book: PhraseBook<Kind>,
  tokens: readonly Token[],
  from: number,
  to: number,
): Kind | undefined {
  for (let at = from; at < to; at++) {
    const phrase = book.at(tokens, at);
    if (phrase && !streets.has(tokens[at + phrase.words.length]?.word ?? '')) {
      return phrase.meaning;
    }
  }
  return undefined;
}

/** The trade that these words state outright: "Tidepool Sushi". */
export function statedTrade(
  tokens: readonly Token[],
  from: number = 0,
  to: number = tokens.length,
): Kind | undefined {
  return firstIn(trades, tokens, from, to);
}

/** The trade inside a longer word. */
export function joinedTrade(tokens: readonly Token[]): Kind | undefined {
  for (const { word } of tokens) {
    const inner = word.length >= SHORTEST_COMPOUND && compound.exec(word);
    if (inner) return kindOfWord.get(inner[0]);
  }
  return undefined;
}

/** The trade that these words suggest: "Corner Market". */
export function suggestedTrade(
  tokens: readonly Token[],
  from: number = 0,
  to: number = tokens.length,
): Kind | undefined {
  return firstIn(looseTrades, tokens, from, to);
}

/** The trade of a name that the bank may have cut short: "Lantern Thai Restau", "Kingsway Filling S". */
export function cutTrade(
  tokens: readonly Token[],
  from: number,
  to: number,
): Kind | undefined {
  const cut = tokens[to - 1]?.word ?? '';
  const first = to - 2 >= from ? (tokens[to - 2]?.word ?? '') : '';
  const kinds = new Set(
    first.length + cut.length < SHORTEST_CUT_PHRASE
      ? []
      : [trades, looseTrades].flatMap((book) => book.meaningsCutTo(first, cut)),
  );
  const byPhrase = kinds.size === 1 ? [...kinds][0] : undefined;
  const byWord = kindOfCutWord.get(cut) ?? undefined;
  const suggested = suggestedTrade(tokens, from, to);
  return cut.length < TELLING_CUT_WORD
    ? (byPhrase ?? suggested ?? byWord)
    : (byPhrase ?? byWord ?? suggested);
}

export function isTradeWord(token: Token): boolean {
  return (statedTrade([token]) ?? suggestedTrade([token])) !== undefined;
}
