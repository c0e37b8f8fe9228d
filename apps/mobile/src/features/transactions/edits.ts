import type { LedgerEdit } from '@finance-habit/core/checkUp';
import { queueEdit } from '@/store';

export function editLedger(change: LedgerEdit): void {
  const effects = [{ ledger: change }];
  if ('id' in change) {
    const input = { params: { id: change.id }, body: change.edit };
    queueEdit('PATCH /transactions/:id', input, effects);
  } else if ('ids' in change) {
    queueEdit('PATCH /transactions', { body: change }, effects);
  } else {
    queueEdit('PATCH /merchants', { body: change }, effects);
  }
}

export function markRow(
  id: string,
  edit: Extract<LedgerEdit, { id: string }>['edit'],
): void {
  editLedger({ id, edit });
}
