import { achievements } from '../../db/collections/achievements';
import { isNews, noticeId, type NoticeSource } from './source';

/** Badges found in linked history get one celebration in the app, and no notice. */
export const badgeNotices: NoticeSource = ({ draft, today }) =>
  draft
    .all(achievements)
    .filter(
      ({ backfilled, celebrated, discoveredAt }) =>
        !backfilled && !celebrated && isNews(discoveredAt.slice(0, 10), today),
    )
    .map(({ code }) => ({
      id: noticeId('badge', code),
      type: 'badge',
      facts: { about: 'badge', code },
      target: 'badge',
      targetId: code,
    }));
