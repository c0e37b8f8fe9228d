import type { Category } from '../ledger';
import type { LedgerRow, MerchantRules } from './ledger';

/** The member's rule for this row's merchant, if it suits the row: "groceries" must not turn a refund into income. */
export function ruleFor(row: LedgerRow, rules: MerchantRules): Category | null {
  const rule = rules.get(row.merchantKey);
  if (!rule || rule === 'transfer') return rule ?? null;
  const forInflows = rule === 'income' || rule === 'refund';
  return forInflows === row.amount < 0 ? rule : null;
}

/** Whether the member has said that this row is a transfer. Null when they have not said. */
export function chosenAsTransfer(
  row: LedgerRow,
  rules: MerchantRules,
): boolean | null {
  if (row.userTransfer !== null) return row.userTransfer;
  const chosen = row.userCategory ?? ruleFor(row, rules);
  return chosen && chosen === 'transfer';
}
