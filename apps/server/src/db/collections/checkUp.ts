import type { Day } from '@finance-habit/core/calendar';
import type { Stake } from '@finance-habit/core/checkUp';
import { single } from '../collection';
import type { Member } from '../member';

export interface StoredCheckUp {
  /** The day of the first link, until its check-up is finished or skipped. */
  dueSince: Day | null;
  /** The newest row of each question that the member passed over. A newer row asks again. */
  passedIds: string[];
}

export interface OpenQuestion {
  key: string;
  stake: Stake;
  transactionIds: string[];
}

export const NOT_DUE: StoredCheckUp = { dueSince: null, passedIds: [] };

export const checkUp = single<StoredCheckUp>('checkUp');

/** Derived: the one question whose answer could change the dial's state or a goal's status. */
export const openQuestion = single<OpenQuestion>('openQuestion');

/** False only between a first real link and the end of its check-up. */
export function isCheckedUp(member: Member): boolean {
  return !member.view(checkUp)?.dueSince;
}
