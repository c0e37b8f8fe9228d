import { categoryIs, type Category } from '../ledger';
import type { LedgerRow, MerchantRule, MerchantRules } from './ledger';

/** What the member has said about one row. The rest of a row comes from the bank, or is derived. */
export type RowChoices = Pick<
  LedgerRow,
  'userCategory' | 'userTransfer' | 'userAside' | 'note'
>;

export const NO_CHOICES: RowChoices = {
  userCategory: null,
  userTransfer: null,
  userAside: undefined,
  note: undefined,
};

/** Null when the member has said nothing about it. */
export function choicesOf(row: RowChoices): RowChoices | null {
  const { userCategory, userTransfer, userAside, note } = row;
  return userCategory || userTransfer !== null || userAside || note
    ? { userCategory, userTransfer, userAside, note }
    : null;
}

export type Direction = 'in' | 'out';

export function directionOf(row: { amount: number }): Direction {
  return row.amount < 0 ? 'in' : 'out';
}

/** The directions that an answer speaks for: "groceries" must not turn a refund into income. */
export function ruleOf(category: Category): MerchantRule {
  if (categoryIs(category, 'move') || category === 'people') {
    return { in: category, out: category };
  }
  return categoryIs(category, 'inflow') ? { in: category } : { out: category };
}

/** The member's rule for this row's merchant and direction. */
export function ruleFor(
  row: Pick<LedgerRow, 'merchantKey' | 'amount'>,
  rules: MerchantRules,
): Category | null {
  return rules.get(row.merchantKey)?.[directionOf(row)] ?? null;
}

/** Whether the member has said that this row is a transfer. Null when they have not said. */
export function chosenAsTransfer(
  row: LedgerRow,
  rules: MerchantRules,
): boolean | null {
  if (row.userTransfer !== null) return row.userTransfer;
  const chosen = row.userCategory ?? ruleFor(row, rules);
  return chosen && categoryIs(chosen, 'move');
}
