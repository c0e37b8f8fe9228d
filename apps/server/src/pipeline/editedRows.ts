import type { LedgerRow } from '@finance-habit/core/intake';
import { isDeepStrictEqual } from 'node:util';
import type { Draft } from '../db/draft';
import { isOutdated } from './rulesVersion';

/**
 * The rows that a write replaced with unlike ones, as they were and as they are, so that a step
 * can redo only their share. Null when more happened: rows came or went, or an account or the rules changed.
 */
export function editedRows(
  draft: Draft,
  areAlike: (was: LedgerRow, is: LedgerRow) => boolean,
): LedgerRow[] | null {
  const [before, after] = [draft.saved.ledger, draft.ledger];
  const isOnlyEdited =
    !isOutdated(draft) &&
    before.rows.length === after.rows.length &&
    isDeepStrictEqual(before.accounts, after.accounts);
  if (!isOnlyEdited) return null;
  const edited: LedgerRow[] = [];
  after.rows.forEach((is, index) => {
    const was = before.rows[index] as LedgerRow;
    if (was !== is && !areAlike(was, is)) edited.push(was, is);
  });
  return edited;
}
