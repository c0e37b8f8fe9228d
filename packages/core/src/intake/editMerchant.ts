import type { Category } from '../ledger';
import { directionOf } from './choices';
import type { Ledger, LedgerRow, MerchantRule } from './ledger';
import { settleAround } from './settle';

/** Null takes an answer or a name back. */
export interface MerchantEdit {
  in?: Category | null;
  out?: Category | null;
  name?: string | null;
}

/** Changes the rule for a merchant's past and future rows. Null when no row has that merchant. */
export function editMerchant(
  ledger: Ledger,
  key: string,
  edit: MerchantEdit,
): Ledger | null {
  const previous = ledger.merchantRules.get(key) ?? {};
  const own: LedgerRow[] = [];
  const rows = ledger.rows.map((row) => {
    if (row.merchantKey !== key) return row;
    own.push(row);
    // The row that set the previous rule follows the new one. Rows given another category keep it.
    const direction = directionOf(row);
    return edit[direction] !== undefined &&
      row.userCategory === previous[direction]
      ? { ...row, userCategory: null, userTransfer: null }
      : row;
  });
  if (key === '' || own.length === 0) return null;

  const rule = withChanges(previous, edit);
  const merchantRules = new Map(ledger.merchantRules);
  if (Object.keys(rule).length > 0) merchantRules.set(key, rule);
  else merchantRules.delete(key);
  return settleAround({ ...ledger, rows, merchantRules }, own);
}

function withChanges(rule: MerchantRule, edit: MerchantEdit): MerchantRule {
  const inflows = edit.in === undefined ? rule.in : edit.in;
  const outflows = edit.out === undefined ? rule.out : edit.out;
  const name = edit.name === undefined ? rule.name : edit.name?.trim();
  return {
    ...(inflows && { in: inflows }),
    ...(outflows && { out: outflows }),
    ...(name && { name }),
  };
}
