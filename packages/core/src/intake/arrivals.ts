import type { Account } from '../ledger';
import { MEMO_MARK, type Recogniser } from '../merchants';
import type { LedgerRow } from './ledger';
import type { SourceRow } from './source';

/** A source's row as the ledger would hold it. It gets an id only once it proves to be new. */
export function arrivingRow(
  source: SourceRow,
  account: Account,
  uploads: readonly string[],
  recognise: Recogniser,
): LedgerRow {
  const description = fullText(source);
  const { name, key, category, trait } = recognise({
    description,
    inflow: source.amount < 0,
    bankCategory: source.bankCategory,
    bankType: source.bankType,
  });
  const row: LedgerRow = {
    id: '',
    accountId: account.id,
    date: source.date,
    amount: source.amount,
    currency: account.currency,
    description,
    merchantName: name,
    merchantKey: key,
    category,
    userCategory: source.userCategory ?? null,
    trait,
    pending: source.pending ?? false,
    excluded: false,
    isTransfer: false,
    userTransfer: source.isTransfer ?? null,
    transferPairId: null,
    refundOfId: null,
    found: category,
    uploads,
  };
  if (source.excluded) row.userAside = 'excluded';
  if (source.bankId) row.bankId = source.bankId;
  return row;
}

function fullText(source: SourceRow): string {
  const text = source.description.trim();
  const memo = source.memo?.trim();
  if (!memo || text.includes(memo)) return text;
  return memo.startsWith(text) ? memo : `${text}${MEMO_MARK}${memo}`;
}
