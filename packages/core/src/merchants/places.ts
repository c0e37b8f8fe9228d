import { MONTHS } from './lists/bankWords';
import { COUNTRY_CODES, REGIONS, TOWN_STARTS, TOWNS } from './lists/places';
import { PhraseBook } from './phrases';
import { isTradeWord } from './trades';
import { wordSet, type Token } from './words';

const MAX_TOWN_WORDS = 3;
const regions = wordSet(REGIONS);
const countries = wordSet(COUNTRY_CODES);
const townStarts = wordSet(TOWN_STARTS);
const towns = new PhraseBook({ town: TOWNS });
/** A town after one of these is part of the name: Bank of Sydney. */
const BINDING_WORDS = wordSet('of de di du the');
/** Regions that end more names than addresses. */
const DOUBTFUL_REGIONS = wordSet('co in me on de la');

export const months = wordSet(MONTHS);

/** Where a name ends once the town, region, country or month after it is left off. One word always stays. */
export function endBeforePlace(
  tokens: readonly Token[],
  from: number,
  to: number,
): number {
  const wordBefore = (end: number): string =>
    end - 1 > from ? (tokens[end - 1]?.word ?? '') : '';
  let end = to;
  if (months.has(wordBefore(end)) && isTradeWord(tokens[end - 2] as Token)) {
    return end - 1;
  }
  if (countries.has(wordBefore(end))) end--;
  const region = regions.has(wordBefore(end)) ? wordBefore(end) : null;
  const townEnd = region ? end - 1 : end;

  for (
    let at = Math.max(from + 1, townEnd - MAX_TOWN_WORDS);
    at < townEnd;
    at++
  ) {
    const isTown = towns.at(tokens, at)?.words.length === townEnd - at;
    if (isTown && !BINDING_WORDS.has(tokens[at - 1]?.word ?? '')) return at;
  }
  if (!region || DOUBTFUL_REGIONS.has(region)) return end;
  // The word before a region is its town, even one that we don't know.
  if (!wordBefore(townEnd) || isTradeWord(tokens[townEnd - 1] as Token)) {
    return townEnd;
  }
  return townStarts.has(wordBefore(townEnd - 1)) ? townEnd - 2 : townEnd - 1;
}
