import type { Kind } from './kind';
import { SERVICES } from './lists/services';
import { SHOPS } from './lists/shops';
import { SIDELINES } from './lists/trades';
import { NameBook, type Known } from './nameBook';
import { PhraseBook } from './phrases';
import type { Payee } from './payee';
import { statedTrade } from './trades';
import { wordSet, type Token } from './words';

/** A name this long is no accident in the middle of a text. */
const SHORTEST_INNER_NAME = 6;
/** What a chain adds to its own name. */
const BRANCH_WORDS = wordSet(
  'store stores shop shops online retail uk us usa eu europe express local extra city',
);

export type Brand = Pick<Known<Kind>, 'name' | 'key' | 'meaning'>;

export const OWN_BRANDS = new NameBook<Kind>(SHOPS, SERVICES);
const sidelines = new PhraseBook<Kind>(SIDELINES);

/** True when the payee has nothing after `next` that could make it someone else. */
export function endsAt({ tokens, to }: Payee, next: number): boolean {
  return tokens.slice(next, to).every(({ word }) => BRANCH_WORDS.has(word));
}

/** The listed name that the payee starts with, or was cut from. */
export function leadingBrand(payee: Payee): Brand | undefined {
  const { tokens, from } = payee;
  const start = tokens[from]?.word === 'the' ? [from, from + 1] : [from];
  for (const at of start) {
    const brand = OWN_BRANDS.at(tokens, at);
    if (brand && (!brand.ambiguous || endsAt(payee, brand.next))) {
      // A transfer leaves spending, so "Vanguard Plumbing" must not pass for one.
      const isNamesake =
        brand.meaning === 'investing' &&
        statedTrade(tokens, brand.next, payee.to);
      return isNamesake ? undefined : withSideline(brand, tokens, brand.next);
    }
  }
  return payee.mayBeCut ? OWN_BRANDS.cutTo(payee.letters) : undefined;
}

/** A listed name that is glued to another word, or stands behind words that we don't know. */
export function hiddenBrand(payee: Payee): Brand | undefined {
  const { tokens, from } = payee;
  const glued = OWN_BRANDS.gluedInto(tokens[from]?.word ?? '');
  if (glued) return glued;
  for (let at = from + 1; at < tokens.length; at++) {
    const inner = OWN_BRANDS.at(tokens, at);
    if (!inner || inner.ambiguous || inner.meaning === 'card') continue;
    const size = (tokens[inner.next - 1]?.end ?? 0) - (tokens[at]?.start ?? 0);
    if (size >= SHORTEST_INNER_NAME) return inner;
  }
  return undefined;
}

function withSideline(
  brand: Brand,
  tokens: readonly Token[],
  next: number,
): Brand {
  if (brand.meaning !== 'groceries' && brand.meaning !== 'shopping') {
    return brand;
  }
  const sideline = sidelines.at(tokens, next);
  if (!sideline) return brand;
  const words =
    sideline.meaning === 'transport' ? 'fuel' : sideline.words.join(' ');
  return {
    name: `${brand.name} ${words.replace(/\b\w/g, (first) => first.toUpperCase())}`,
    key: `${brand.key} ${words}`,
    meaning: sideline.meaning,
  };
}
