import type { Account } from '../ledger';
import { classifyInflow, classifyOutflow, type Verdict } from './classify';
import { cueBook, readHints, type FileHints } from './fileHints';
import { identify } from './identify';
import { writtenName, type Merchant } from './naming';
import { findPayee } from './payee';
import { tokensOf } from './words';

/** No bank's name for a payee runs longer, and a huge cell must not cost more. */
const MAX_TEXT_LENGTH = 300;
const LONG_NUMBER = /\d{5,}/g;
const DATE_OR_TIME = /\b\d\d[/.:-]\d\d\b/g;
const CASH_MACHINE: Merchant = { name: 'ATM', key: 'atm' };

/** All that recognition may look at. Other rows are not among it, so a replay has no hindsight. */
export interface Clues {
  description: string;
  inflow: boolean;
  bankCategory?: string;
  bankType?: string;
}

export type Recognition = Merchant & Verdict;
export type Recogniser = (clues: Clues) => Recognition;

/** Names and categorises one account's rows, remembering the texts that it has seen. */
export function recogniser(
  account: Pick<Account, 'type' | 'currency'>,
): Recogniser {
  const groups = new Map<string, [FileHints, Map<string, Recognition>]>();
  return ({ description, inflow, bankCategory = '', bankType = '' }) => {
    const groupKey = `${inflow}\n${bankCategory}\n${bankType}`;
    let group = groups.get(groupKey);
    if (!group) {
      group = [readHints(bankCategory, bankType), new Map()];
      groups.set(groupKey, group);
    }
    const [hints, seen] = group;
    const text = description.slice(0, MAX_TEXT_LENGTH);
    const recall = (one: string): Recognition => {
      const recognition =
        seen.get(one) ?? recognise(one, inflow, hints, account);
      seen.set(one, recognition);
      return recognition;
    };
    // Texts that differ only in a reference or a date are read once, unless the number is part of the name.
    const general = recall(
      text.replace(LONG_NUMBER, '00000').replace(DATE_OR_TIME, '00/00'),
    );
    return general.key.includes('00') ? recall(text) : general;
  };
}

function recognise(
  text: string,
  inflow: boolean,
  hints: FileHints,
  { type, currency }: Pick<Account, 'type' | 'currency'>,
): Recognition {
  const tokens = tokensOf(text);
  const payee = findPayee(tokens);
  const cues = cueBook.meaningsIn(tokens).concat(hints.cues);
  const isTransfer = cues.includes('transfer');
  const { brand, kind } = identify(
    payee,
    currency,
    isTransfer || cues.includes('instant'),
  );
  const classify = inflow ? classifyInflow : classifyOutflow;
  const { category, trait } = classify({
    brand,
    kind,
    payee,
    cues,
    filed: hints.kind,
    accountType: type,
  });
  // A fee's text often quotes the purchase that caused it.
  const isBrand = brand && category !== 'fees';
  const { name, key } =
    category === 'cash'
      ? CASH_MACHINE
      : isBrand
        ? brand
        : writtenName(text, payee, isTransfer);
  return { name, key, category, trait };
}
