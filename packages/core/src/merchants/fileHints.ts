import { CATEGORIES } from '../ledger';
import type { Kind } from './kind';
import { CUES } from './lists/bankWords';
import {
  FILE_CATEGORIES,
  MERCHANT_CODES,
  MOVE_TYPES,
  ROW_TYPES,
} from './lists/fileWords';
import { PhraseBook } from './phrases';
import { statedTrade, suggestedTrade } from './trades';
import { tokensOf } from './words';

export type Cue = keyof typeof CUES;

export const cueBook = new PhraseBook<Cue>(CUES);
const rowTypes = new PhraseBook<Cue>(ROW_TYPES);
const moveTypes = new PhraseBook<Kind>(MOVE_TYPES);
const fileCategories = new PhraseBook<Kind>(FILE_CATEGORIES);

/** What a file's own columns say about a row. */
export interface FileHints {
  kind: Kind | undefined;
  cues: readonly Cue[];
}

export function readHints(category: string, type: string): FileHints {
  const tokens = tokensOf(type);
  const coded = rowTypes.whole(tokens);
  // A "Type" column that says "Savings" or "Credit card" describes the account, not the row.
  const isAccountType = /^(saving|creditCard)$/.test(
    cueBook.whole(tokens) ?? '',
  );
  const cues = coded
    ? [coded]
    : isAccountType
      ? []
      : cueBook.meaningsIn(tokens);
  // Many banks file payments to other people under "Transfers" too.
  if (/^\W*transfer/i.test(category)) cues.push('transfer');
  const kind =
    moveTypes.whole(tokens) ??
    kindOfAccount(category) ??
    kindOfCode(category) ??
    kindOfLabel(category);
  return { kind, cues };
}

/** Budgeting programs put the other account in the category's place, in brackets. */
function kindOfAccount(category: string): Kind | undefined {
  const name = /^(?:transfer\W*?)?\[(.+)\]/i.exec(category)?.[1];
  if (!name) return undefined;
  return /saving/.test(cueBook.meaningsIn(tokensOf(name)).join())
    ? 'savings'
    : 'transfer';
}

function kindOfCode(text: string): Kind | undefined {
  if (!/^\d{4}$/.test(text)) return undefined;
  const found = Object.entries(MERCHANT_CODES).find(([, ranges]) =>
    ranges
      .split(' ')
      .some((range) => range.slice(0, 4) <= text && text <= range.slice(-4)),
  );
  return found?.[0] as Kind | undefined;
}

// In "Auto:Fuel" or "Merchandise & Supplies-Groceries", the last part says most.
function kindOfLabel(label: string): Kind | undefined {
  if (/\bincome\b(?! tax)/i.test(label)) return 'income';
  for (const part of label.split(/[:>|-]/).reverse()) {
    const tokens = tokensOf(part);
    const id = tokens.map(({ word }) => word).join('_');
    if (id === 'other' || id === 'transfer') continue;
    const kind =
      CATEGORIES.find((category) => category === id) ??
      fileCategories.whole(tokens) ??
      statedTrade(tokens) ??
      suggestedTrade(tokens);
    if (kind) return kind;
  }
  return undefined;
}
