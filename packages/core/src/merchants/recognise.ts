import { CATEGORIES, type Category, type Trait } from '../ledger';

/** Stands between a row's main text and its memo. */
export const MEMO_MARK = ' · ';

export interface Clues {
  description: string;
  inflow: boolean;
  onCard: boolean;
  bankCategory?: string;
  bankType?: string;
}

export interface Recognition {
  name: string | null;
  key: string;
  category: Category;
  trait: Trait | null;
}

export type Recogniser = (clues: Clues) => Recognition;

export function wordsOf(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];
}

export function cardNamedIn(text: string): {
  ending: string | null;
  issuer: string[];
} {
  return { ending: /\b\d{4}\b/.exec(text)?.[0] ?? null, issuer: [] };
}

export function recogniser(): Recogniser {
  return ({ description, inflow, onCard, bankCategory }) => {
    const words = wordsOf(description).filter(
      (word) => !/\d|^refund$/.test(word),
    );
    const key = words.slice(0, 3).join(' ');
    const name = key.replace(/(^| )./g, (first) => first.toUpperCase()) || null;
    const as = (
      category: Category,
      trait: Trait | null = null,
    ): Recognition => ({ name, key, category, trait });
    if (inflow && /refund/i.test(description)) return as('refund');
    if (/payment/i.test(description) && (onCard || /card/i.test(description))) {
      return as(inflow ? 'transfer' : 'debt', 'cardPayment');
    }
    if (/savings/i.test(description)) return as('transfer', 'savings');
    if (/transfer/i.test(description)) return as('other', 'transferWording');
    return as(CATEGORIES.find((one) => one === bankCategory) ?? 'other');
  };
}
