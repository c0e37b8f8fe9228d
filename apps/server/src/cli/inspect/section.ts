import type { Day } from '@finance-habit/core/calendar';
import type { Decimal, Money } from '@finance-habit/core/money';
import type { Member } from '../../db/member';
import type { Wording } from '../../i18n';

/** What each part of `inspect`'s output is made from. */
export interface Inspected {
  member: Member;
  today: Day;
  wording: Wording;
  /** In the main currency. */
  decimal: (amount: Money) => Decimal;
  /** Positions in the output's `transactions`. */
  indexesOf: (transactionIds: readonly string[]) => number[];
}
