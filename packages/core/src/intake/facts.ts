import type { DayRange } from '../calendar';
import type { Account } from '../ledger';
import type { RowChoices } from './choices';
import type { LedgerRow, MerchantRules } from './ledger';
import type { SourceAccount, SourceRow } from './source';

/** What the member has said about an account. Its number, coverage and balance follow from its deliveries. */
export interface AccountSettings extends Omit<
  Account,
  'mask' | 'coverage' | 'currentBalance' | 'balanceDate'
> {
  /** Days without a statement on which, the member says, nothing happened. */
  idleDays?: readonly DayRange[];
}

/** What one file, or one answer of a feed, said about one account. Its rows are fetched apart. */
export interface Delivery extends Pick<
  SourceAccount,
  'currency' | 'balance' | 'withdrawnIds'
> {
  /** Sorts in order of arrival. */
  id: string;
  /** New for each file. A feed keeps one for life, and lists every hold still open in `covered`. */
  uploadId: string;
  accountId: string;
  /** Equal for files that one bank exports in one way. Empty for a feed. */
  layout: string;
  mask: string;
  /** The days that it lists in full, in order. Never empty. */
  covered: readonly DayRange[];
  /** As the account's, but said while uploading, so they go with the upload. */
  idleDays?: readonly DayRange[];
  /** Its rows were kept only in merged form, so their ids alone say which are the same. */
  isMerged?: boolean;
}

export interface BankRow
  extends SourceRow, Pick<LedgerRow, 'postedOn' | 'hold'> {
  /** The id that the ledger already had for it, which it keeps if the earlier upload is undone. */
  knownAs?: string;
}

/** All that a ledger is derived from. */
export interface Facts {
  accounts: readonly AccountSettings[];
  /** In order of arrival. */
  deliveries: readonly Delivery[];
  rowsOf: (delivery: Delivery) => readonly BankRow[];
  /** By row id. */
  choices: ReadonlyMap<string, RowChoices>;
  merchantRules: MerchantRules;
  /** From the key that today's rules give a merchant, or from one of its texts, to the one that it had first. */
  firstKeys: ReadonlyMap<string, string>;
}

/** The id that a row has when nothing earlier knew it. */
export function ownIdOf({ id }: Delivery, place: number): string {
  return id + place.toString(36);
}
