import type { Day, DayRange } from '../calendar';
import type { AccountType } from '../ledger';
import type { Money } from '../money';
import type { RowChoices } from './choices';
import type { MerchantRule } from './ledger';

/** One row as a bank reports it. */
export interface SourceRow {
  date: Day;
  /** Positive is money out. */
  amount: Money;
  description: string;
  /** A second text, such as a memo beside a payee. */
  memo?: string;
  pending?: boolean;
  /** The bank's own id. Banks reuse and regenerate them, so it proves little alone. */
  bankId?: string;
  /** On a posted row, the `bankId` of the pending row that it settles. */
  settlesBankId?: string;
  /** The file's own category, in its own words. */
  bankCategory?: string;
  /** The bank's word or code for the kind of row, such as "ATM" or "Direct debit". */
  bankType?: string;
  /** The member's own edits, when the file is one that we exported. */
  choices?: RowChoices;
  rule?: MerchantRule;
}

/** What a bank source knows about one account. Sources never write. */
export interface SourceAccount {
  /** The bank's number or name for it, or null when the source names none. */
  key: string | null;
  name: string | null;
  /** The last four characters of its number, when `key` does not end with them. */
  mask?: string;
  type: AccountType | null;
  currency: string;
  /** Oldest first. */
  rows: SourceRow[];
  /** The `bankId`s of earlier rows that the bank has since replaced or deleted. */
  withdrawnIds?: string[];
  /** The period that the source says it covers. */
  period: DayRange | null;
  /** Posted money held at the end of that day. Card debt is negative. */
  balance: { amount: Money; date: Day } | null;
}
