import type { Day, DayRange } from '../calendar';
import type { Money } from '../money';

export const ACCOUNT_TYPES = [
  'checking',
  'savings',
  'credit',
  'other',
] as const;

export type AccountType = (typeof ACCOUNT_TYPES)[number];

export interface Account {
  id: string;
  itemId: string;
  name: string;
  /** The last four characters of the account's number, or empty. */
  mask: string;
  type: AccountType;
  currency: string;
  /** Posted money held at the end of `balanceDate`. Card debt is negative. Null when no source gave one. */
  currentBalance: Money | null;
  balanceDate: Day | null;
  /** The days whose transactions we hold in full: sorted, joined, with gaps between. */
  coverage: DayRange[];
  /** Nothing is spent from it after its coverage ends. */
  closed: boolean;
  /** Nothing was spent from it before its coverage starts. */
  newlyOpened: boolean;
}
