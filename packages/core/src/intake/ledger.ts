import type { Day } from '../calendar';
import type { Account, Category, Transaction } from '../ledger';
import type { Money } from '../money';

/** The pending row that a posted one replaced. */
export interface Hold {
  amount: Money;
  description: string;
}

/** A transaction with what intake needs to recognise it again. */
export interface LedgerRow extends Transaction {
  /** What the row's own text and file say, before rules, pairs and earlier purchases. */
  found: Category;
  /** The name that was found, on a row whose merchant the member has renamed. */
  foundName?: string;
  /** "Counted" keeps a purchase in the totals although it was refunded in full. */
  userAside?: 'excluded' | 'oneOff' | 'counted';
  /** The upload that first brought it. */
  uploadId: string;
  bankId?: string;
  /** The bank's date, when it is later than the purchase. */
  postedOn?: Day;
  hold?: Hold;
  /** On a pending row, the last row's date in the newest delivery that listed it. */
  listedThrough?: Day;
  /** Judged last, once the rest of the ledger is settled. */
  unusual?: 'large' | 'newMerchant';
}

/** What the member has said about a merchant's past and future rows. */
export interface MerchantRule {
  /** The category of money in. */
  in?: Category;
  out?: Category;
  name?: string;
}

/** By `merchantKey`. */
export type MerchantRules = ReadonlyMap<string, MerchantRule>;

/** Intake never mutates a ledger, and a row that did not change keeps its identity. */
export interface Ledger {
  accounts: readonly Account[];
  /** Oldest first. */
  rows: readonly LedgerRow[];
  merchantRules: MerchantRules;
}

export function bankDate(row: LedgerRow): Day {
  return row.postedOn ?? row.date;
}
