import { updateReminders } from '@finance-habit/core/updates';
import { uploads } from '../../db/collections/links';
import { localTime } from '../localTime';
import { isNews, noticeId, type NoticeSource } from './source';

/** When a member has time for their bank's site. */
const REMINDER_TIME = '18:00';
/** A member's rhythm shows in their last few, whatever accounts they feed. */
const RECENT_UPLOADS = 100;

/** All are planned at once, since a member who ignores them does not sync either. */
export const updateNotices: NoticeSource = ({ draft, history, today }) => {
  const { timezone } = draft.profile;
  const updates = draft
    .all(uploads)
    .sort((a, b) => (a.uploadedAt < b.uploadedAt ? 1 : -1))
    .slice(0, RECENT_UPLOADS)
    .map(({ uploadedAt, accountIds }) => ({
      day: localTime(new Date(uploadedAt), timezone).day,
      accountIds,
    }));
  return updateReminders(history, updates)
    .filter(({ day }) => isNews(day, today))
    .map(({ day, account, through }) => ({
      id: noticeId('update', account.id, day),
      type: 'update',
      facts: { about: 'update', accountName: account.name, through },
      target: 'update',
      targetId: null,
      notBefore: { day, time: REMINDER_TIME },
    }));
};
