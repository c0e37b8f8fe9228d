import type { Day } from '../calendar';
import type { Account, Category, Transaction } from '../ledger';
import type { Money } from '../money';

/** The pending row that a posted one replaced. */
export interface Hold {
  amount: Money;
  description: string;
  uploads: readonly string[];
}

/** A transaction with what intake needs to recognise it again. */
export interface LedgerRow extends Transaction {
  /** What the row's own text and file say, before rules, pairs and earlier purchases. */
  found: Category;
  /** Every upload that delivered it. */
  uploads: readonly string[];
  bankId?: string;
  /** The bank's date, when it is later than the purchase. */
  postedOn?: Day;
  hold?: Hold;
  /** On a pending row, the last row's date in the newest delivery that listed it. */
  listedThrough?: Day;
  /** Set by the insights step. Intake only carries it along. */
  unusual?: 'large' | 'newMerchant';
}

/** The categories that a member chose for whole merchants, by `merchantKey`. */
export type MerchantRules = ReadonlyMap<string, Category>;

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
