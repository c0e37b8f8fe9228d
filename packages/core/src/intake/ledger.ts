import type { Account, Category, Transaction } from '../ledger';

/** A transaction with what intake needs to recognise it again. */
export type LedgerRow = Transaction;

/** The categories that a member chose for whole merchants, by `merchantKey`. */
export type MerchantRules = ReadonlyMap<string, Category>;

/** Intake never mutates a ledger, and a row that did not change keeps its identity. */
export interface Ledger {
  accounts: readonly Account[];
  /** Oldest first. */
  rows: readonly LedgerRow[];
  merchantRules: MerchantRules;
}
