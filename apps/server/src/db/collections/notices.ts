import type { NoticeRecord } from '@finance-habit/contract';
import type { Day, Month } from '@finance-habit/core/calendar';
import type { Cause } from '@finance-habit/core/compass';
import type { Card, Reminder } from '@finance-habit/core/insights';
import {
  DEFAULT_NOTICE_PREFS,
  type NoticePrefs,
} from '@finance-habit/core/notices';
import { collection, single } from '../collection';
import type { Member } from '../member';

/** As much of a card as its words are made from. */
export type Told = Pick<Card, 'facts' | 'goal' | 'effects' | 'currency'>;

/** Their words hold no amount, because notices show on a lock screen. */
export type NoticeFacts =
  | { about: 'card'; card: Told }
  | { about: 'relogin'; institutionName: string }
  | { about: 'bill'; merchantName: string; due: Day; others: number }
  | {
      about: 'compass';
      month: Month;
      cause: Pick<Cause, 'category' | 'name'> | null;
    }
  | { about: 'cash'; payday: Day }
  | { about: 'reminder'; reminder: Reminder }
  | { about: 'update'; accountName: string; through: Day }
  | { about: 'badge'; code: string };

export interface StoredNotice extends Omit<
  NoticeRecord,
  'title' | 'body' | 'premium'
> {
  facts: NoticeFacts;
  /** The member's day at `deliverAt`. */
  day: Day;
}

/** A notice whose moment has passed. It is remembered so that it counts towards its day and never repeats. */
export interface SettledNotice {
  id: string;
  day: Day;
  /** False when it was left to the feed. */
  delivered: boolean;
}

export interface StoredDevice {
  id: string;
  token: string;
  platform: string;
  updatedAt: string;
}

export const notices = collection<StoredNotice>('notices', { earned: true });
export const noticeLog = single<{
  hasData: boolean;
  settled: SettledNotice[];
}>('noticeLog', { earned: true });
export const noticePrefs = single<NoticePrefs>('noticePrefs');
export const devices = collection<StoredDevice>('devices');

export function noticePrefsOf(member: Member): NoticePrefs {
  return { ...DEFAULT_NOTICE_PREFS, ...member.view(noticePrefs) };
}
