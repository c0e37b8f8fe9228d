import { addDays, type Day } from '@finance-habit/core/calendar';
import { insightId } from '@finance-habit/core/insights';
import type { LocalTime } from '@finance-habit/core/notices';
import type { StoredNotice } from '../../db/collections/notices';
import type { Derivation } from '../derivation';

export interface RaisedNotice extends Omit<StoredNotice, 'deliverAt' | 'day'> {
  notBefore?: LocalTime;
  /** It stays true for days, so a full day only delays it. */
  canWait?: boolean;
}

/** Everything of one kind that deserves a notice now or soon. A notice that is no longer raised is withdrawn. */
export type NoticeSource = (derivation: Derivation) => RaisedNotice[];

/** What is known ahead is planned ahead, so that it arrives even if the phone does not sync. */
export const PLANNED_DAYS = 7;
export const PLANNED_TIME = '09:00';

/** One id for one event, so that it is announced once. */
export function noticeId(...key: readonly string[]): string {
  return insightId('notice', ...key);
}

/** Yesterday counts, so that a notice queued overnight is still true in the morning. */
export function isNews(day: Day, today: Day): boolean {
  return day >= addDays(today, -1);
}
