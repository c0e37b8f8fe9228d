import type { Day } from '@finance-habit/core/calendar';
import type { History } from '@finance-habit/core/ledger';
import type { Draft } from '../db/draft';

/** What each derive step is given. A step reads facts and earlier steps' records, and writes its own. */
export interface Derivation {
  draft: Draft;
  history: History;
  /** The member's day. It never goes back, and every earlier day is closed. */
  today: Day;
  now: Date;
  /** The hour of `today`, from 0 to 23. */
  hour: number;
  /** The earliest day whose rows or coverage changed in this write, or null. */
  changedFrom: Day | null;
}
