import { tokensOf, wordSet } from './words';

const ENDING_DIGITS = 4;
const ISSUERS =
  wordSet(`amex express barclaycard barclays capital discover chase citi apple applecard synchrony
  comenity mbna vanquis newday aqua advanzia wells usaa hsbc santander natwest lloyds halifax tesco sainsburys amazon target walmart costco`);
const ENDING_WORDS = wordSet('card crd visa mastercard ending in tarjeta');

export interface NamedCard {
  /** The last four digits of its number. */
  ending: string | null;
  /** Words of the text that name a card's issuer. */
  issuer: string[];
}

/** What a card payment's text says about which card it pays. */
export function cardNamedIn(text: string): NamedCard {
  const tokens = tokensOf(text);
  const number = tokens.find(
    ({ word, digits, gap }, at) =>
      digits >= ENDING_DIGITS &&
      (/^x+\d+$/.test(word) ||
        /\*$|\.\.$/.test(gap) ||
        (gap === '' && /^x+$/.test(tokens[at - 1]?.word ?? '')) ||
        (word.length === ENDING_DIGITS &&
          ENDING_WORDS.has(tokens[at - 1]?.word ?? ''))),
  );
  return {
    ending: number?.word.slice(-ENDING_DIGITS) ?? null,
    issuer: tokens.map(({ word }) => word).filter((word) => ISSUERS.has(word)),
  };
}
