import {
  JOINERS,
  LEAD_INS,
  NAME_ENDS,
  NAME_LABELS,
  PERSON_SERVICES,
  PROCESSORS,
  REFERENCE_WORDS,
} from './lists/bankWords';
import { NameBook, type Named } from './nameBook';
import { OWN_BRANDS } from './ownBrands';
import { PhraseBook } from './phrases';
import { endBeforePlace, months } from './places';
import { wordSet, type Token } from './words';

/** Stands between a row's main text and its memo. */
export const MEMO_MARK = ' · ';

const CODE_DIGITS = 3;
const LONGEST_PROCESSOR_CODE = 3;
const MAX_NAME_WORDS = 8;
/** The narrowest field that banks cut names to. */
const SHORTEST_CUT_TEXT = 13;
const FIELD_BREAK = /[*,#@|\\:;·(]|\s\s|\s[-/]|\/\/|\t/;
const GLUED_DATE = /^\d\d?[a-z]{3}\d*$|^[a-z]{3}\d\d$/;

/** Endings of web addresses, whole or cut off. */
const DOMAINS = wordSet('co or io de es fr it nl eu ca uk tv app');

/** Where the other party's name lies in a bank's text. */
export interface Payee {
  tokens: readonly Token[];
  from: number;
  /** Equal to `from` when the text names nobody. */
  to: number;
  /** The name without spaces. */
  letters: string;
  /** The name is long and fills its field, so its last word may be incomplete. */
  mayBeCut: boolean;
  /** The payment service that the text names first. */
  carrier: Named<'processor' | 'personal'> | undefined;
}

const leadIns = new PhraseBook({ leadIn: LEAD_INS });
const joiners = new PhraseBook({ joiner: JOINERS });
const nameLabels = new PhraseBook({ label: NAME_LABELS });
const nameEnds = new PhraseBook({ end: NAME_ENDS, reference: REFERENCE_WORDS });
const carriers = new NameBook({
  processor: PROCESSORS,
  personal: PERSON_SERVICES,
});

/** A number, date or reference, where "A1" and "5th" are words. */
export function isCode({ word, digits }: Token): boolean {
  if (digits === 0) return word.length > 2 && /^x+$/.test(word);
  return (
    digits >= CODE_DIGITS || digits === word.length || GLUED_DATE.test(word)
  );
}

export function announcesReference(
  tokens: readonly Token[],
  at: number,
): boolean {
  return nameEnds.at(tokens, at)?.meaning === 'reference';
}

export function findPayee(tokens: readonly Token[]): Payee {
  let from = labelledStart(tokens);
  let carrier: Payee['carrier'];
  while (from < tokens.length) {
    const service = carrierAt(tokens, from);
    const next = Math.max(service?.next ?? 0, from + noiseAt(tokens, from));
    // "Card Factory" and "7-Eleven" start like noise, and "Google One" like a processor.
    const brand = next > from && brandInNoise(tokens, from);
    if (next === from || (brand && brand.next >= next)) break;
    if (service?.next === next) carrier ??= service;
    from = next;
  }
  const fieldEnd = endOfName(tokens, from);
  const to = endBeforePlace(tokens, from, fieldEnd);
  let letters = '';
  for (let at = from; at < to; at++) letters += tokens[at]?.word;
  const mayBeCut =
    to > from &&
    (tokens[to - 1]?.end ?? 0) >= SHORTEST_CUT_TEXT &&
    !nameEnds.at(tokens, to);
  return { tokens, from, to, letters, mayBeCut, carrier };
}

/** Where the name starts in a text of labelled fields, such as "Naam: …" or "/NAME/…/". */
function labelledStart(tokens: readonly Token[]): number {
  for (let at = 1; at < tokens.length; at++) {
    const { gap } = tokens[at] as Token;
    const isLabelEnd =
      gap[0] === ':' || (gap === '/' && tokens[at - 1]?.gap === '/');
    const isLabelled =
      isLabelEnd &&
      [1, 2].some(
        (size) => nameLabels.at(tokens, at - size)?.words.length === size,
      );
    if (isLabelled) return at;
  }
  return 0;
}

/** In "SHOP NAME-shop.pay@bank", the address that follows the name. */
function startsAddress(tokens: readonly Token[], at: number): boolean {
  if (!/^[-/]$/.test(tokens[at]?.gap ?? '')) return false;
  let next = at + 1;
  while (/^[._]$/.test(tokens[next]?.gap ?? '')) next++;
  return tokens[next]?.gap === '@';
}

/** "En El Corte Inglés" does not start with Enel, nor "11 Mar" with 1&1. */
function brandInNoise(
  tokens: readonly Token[],
  at: number,
): Named<string> | undefined {
  const brand = OWN_BRANDS.at(tokens, at);
  if (!brand || brand.ambiguous) return undefined;
  const { word, digits } = tokens[at] as Token;
  const following = OWN_BRANDS.at(tokens, at + 1);
  // In "DM*Spotify" the first name is a processor's code.
  const isCarried =
    following && !following.ambiguous && tokens[at + 1]?.gap.includes('*');
  if (isCarried && brand.next === at + 1) return undefined;
  const isChance = joiners.at(tokens, at)
    ? !brand.key.startsWith(`${word} `)
    : digits === word.length && brand.next === at + 1;
  return isChance ? undefined : brand;
}

function carrierAt(tokens: readonly Token[], at: number): Payee['carrier'] {
  const service = carriers.at(tokens, at);
  if (!service) return undefined;
  const isShort = (tokens[at]?.word.length ?? 0) <= LONGEST_PROCESSOR_CODE;
  const isMarked = /[*_]/.test(tokens[service.next]?.gap ?? '');
  const needsMark = service.ambiguous || (isShort && service.next === at + 1);
  // Shopify's "SP" and Square's "SQ" also come without a star.
  return isMarked || !needsMark || /^s[pq]$/.test(tokens[at]?.word ?? '')
    ? service
    : undefined;
}

/** How many words of the bank's own start here. */
function noiseAt(tokens: readonly Token[], at: number): number {
  const token = tokens[at] as Token;
  const following = tokens[at + 1];
  if (isCode(token)) return 1;
  const leadIn = leadIns.at(tokens, at);
  if (leadIn) return leadIn.words.length;
  const isProcessorCode =
    token.word.length <= LONGEST_PROCESSOR_CODE &&
    following?.gap.includes('*') &&
    !isCode(following);
  const isDate =
    months.has(token.word) && (tokens[at - 1]?.digits || following?.digits);
  const isJoiner =
    at > 0 &&
    !token.gap.includes('*') &&
    (joiners.at(tokens, at) ?? announcesReference(tokens, at));
  return isProcessorCode || isDate || isJoiner ? 1 : 0;
}

function endOfName(tokens: readonly Token[], from: number): number {
  const limit = Math.min(tokens.length, from + MAX_NAME_WORDS);
  for (let at = from + 1; at < limit; at++) {
    const token = tokens[at] as Token;
    const startsDate =
      (token.word === 'on' || months.has(token.word)) && tokens[at + 1]?.digits;
    if (
      startsDate ||
      isCode(token) ||
      startsAddress(tokens, at) ||
      (token.gap === '.' && DOMAINS.has(token.word)) ||
      (token.gap !== ' ' && FIELD_BREAK.test(token.gap)) ||
      nameEnds.at(tokens, at)
    ) {
      return at;
    }
  }
  return limit;
}
