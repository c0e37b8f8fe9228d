import { MEMO_MARK, recogniser } from '../merchants';
import { decimalsOf, roundMoney, type Money } from '../money';
import {
  ownIdOf,
  type AccountSettings,
  type BankRow,
  type Delivery,
  type Facts,
} from './facts';
import { firstKeyOf } from './firstKeys';
import type { LedgerRow } from './ledger';

export type RowReader = (
  delivery: Delivery,
  rows: readonly BankRow[],
) => LedgerRow[];

/** Gives an account's bank rows as the ledger would hold them, if each proved to be new. */
export function rowReader(
  account: AccountSettings,
  firstKeys: Facts['firstKeys'],
): RowReader {
  const recognise = recogniser(account);
  return (delivery, rows) =>
    rows.map((source, place) => {
      const description = fullText(source);
      const { name, key, category, trait } = recognise({
        description,
        inflow: source.amount < 0,
        bankCategory: source.bankCategory,
        bankType: source.bankType,
      });
      const row: LedgerRow = {
        id: ownIdOf(delivery, place),
        accountId: account.id,
        date: source.date,
        amount: inCurrencyOf(account, source.amount, delivery),
        currency: account.currency,
        description,
        merchantName: name,
        merchantKey: firstKeyOf(key, description, firstKeys),
        category,
        userCategory: null,
        trait,
        pending: source.pending ?? false,
        excluded: false,
        isTransfer: false,
        userTransfer: null,
        transferPairId: null,
        refundOfId: null,
        found: category,
        uploadId: delivery.uploadId,
      };
      if (source.bankId) row.bankId = source.bankId;
      if (source.postedOn) row.postedOn = source.postedOn;
      if (source.hold) row.hold = source.hold;
      return row;
    });
}

/** The same figure, for an account whose currency was corrected: 1200.00 becomes 1200 yen. Nothing is converted. */
export function inCurrencyOf(
  { currency }: AccountSettings,
  amount: Money,
  delivery: Delivery,
): Money {
  if (currency === delivery.currency) return amount;
  const shift = decimalsOf(currency) - decimalsOf(delivery.currency);
  return roundMoney(amount * 10 ** shift);
}

function fullText(source: BankRow): string {
  const text = source.description.trim();
  const memo = source.memo?.trim();
  if (!memo || text.includes(memo)) return text;
  return memo.startsWith(text) ? memo : `${text}${MEMO_MARK}${memo}`;
}
