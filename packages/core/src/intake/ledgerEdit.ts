import { editMerchant, type MerchantEdit } from './editMerchant';
import { editRow, editRows, type RowEdit } from './editRow';
import type { Ledger } from './ledger';

/** Any edit of the member's, as data, so that the app can queue it and show it. */
export type LedgerEdit =
  | { id: string; edit: RowEdit }
  | { ids: string[]; edit: RowEdit }
  | { merchantKey: string; edit: MerchantEdit };

/** An edit whose rows are gone changes nothing. */
export function withEdit(ledger: Ledger, change: LedgerEdit): Ledger {
  const edited =
    'id' in change
      ? editRow(ledger, change.id, change.edit)
      : 'ids' in change
        ? editRows(ledger, change.ids, change.edit)
        : editMerchant(ledger, change.merchantKey, change.edit);
  return edited ?? ledger;
}
