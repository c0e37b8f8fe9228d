import { ruleOf } from '../intake/choices';
import type { LedgerRow, MerchantRules } from '../intake/ledger';
import type { LedgerEdit } from '../intake/ledgerEdit';
import { CATEGORIES, SPENDING_CATEGORIES, type Category } from '../ledger';
import type { Guess } from './guess';
import type { Question } from './questions';
import { isUnnamed } from './unclear';

/** "My own account" is the category `transfer`. */
export type Answer = Category | 'oneOff';

export const ANSWERS: readonly Answer[] = ['oneOff', ...CATEGORIES];

const LIKELY_OUT: Partial<Record<Guess, readonly Answer[]>> = {
  own: ['transfer', 'people', 'investing', 'oneOff'],
  investing: ['investing', 'transfer', 'debt', 'oneOff'],
  oneOff: ['oneOff', 'transfer', 'investing', 'housing'],
  housing: ['housing', 'debt', 'investing', 'transfer'],
  large: ['housing', 'travel', 'shopping', 'oneOff'],
  bill: ['utilities', 'insurance', 'subscriptions', 'investing'],
  person: ['people', 'transfer', 'housing', 'oneOff'],
};
const PURCHASES: readonly Answer[] = ['shopping', 'dining', 'travel', 'oneOff'];

const LIKELY_IN: Partial<Record<Guess, readonly Answer[]>> = {
  own: ['transfer', 'people', 'income', 'oneOff'],
  investing: ['investing', 'transfer', 'income', 'oneOff'],
  person: ['people', 'transfer', 'refund', 'oneOff'],
  payout: ['investing', 'income', 'transfer', 'refund'],
  passing: ['oneOff', 'transfer', 'investing', 'income'],
  oneOff: ['oneOff', 'transfer', 'investing', 'income'],
};
const RECEIPTS: readonly Answer[] = [
  'income',
  'transfer',
  'investing',
  'refund',
];

/** The one-tap answers, likeliest first. */
export function likelyAnswers({ guess, rows }: Question): readonly Answer[] {
  const largest = rows[0] as LedgerRow;
  if (largest.amount < 0) return LIKELY_IN[guess] ?? RECEIPTS;
  const likely = LIKELY_OUT[guess] ?? PURCHASES;
  if (isUnnamed(largest)) return likely;
  // Its name gave a category, which the member must be able to confirm.
  return [...new Set([likely[0] as Answer, largest.category, ...likely])].slice(
    0,
    likely.length,
  );
}

/** `rows` are one payee's. A one-off covers them alone, and any other answer its past and future. */
export function editsFor(
  rows: readonly LedgerRow[],
  answer: Answer,
): LedgerEdit[] {
  const ids = rows.map(({ id }) => id);
  if (answer === 'oneOff') return [{ ids, edit: { oneOff: true } }];
  if (!rows[0]?.merchantKey) return [{ ids, edit: { userCategory: answer } }];
  const givesBack =
    SPENDING_CATEGORIES.includes(answer) && rows.some((row) => row.amount < 0);
  const edit = {
    ...(givesBack && { in: 'refund' as const }),
    ...ruleOf(answer),
  };
  const keys = new Set(rows.map((row) => row.merchantKey));
  return [...keys].map((merchantKey) => ({ merchantKey, edit }));
}

/** Takes an answer back. `rules` are those from before it. */
export function undoOf(answer: LedgerEdit, rules: MerchantRules): LedgerEdit {
  if ('merchantKey' in answer) {
    const rule = rules.get(answer.merchantKey);
    return {
      ...answer,
      edit: { in: rule?.in ?? null, out: rule?.out ?? null },
    };
  }
  return { ...answer, edit: { oneOff: false, userCategory: null } };
}
