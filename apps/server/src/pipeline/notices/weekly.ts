import { weekOf } from '@finance-habit/core/calendar';
import { plainCards } from '../../db/collections/insights';
import { isUnreadNews, noticeId, type NoticeSource } from './source';

/** One for the week's Win, Watch and Move together. */
export const weeklyNotices: NoticeSource = ({ draft, today }) =>
  plainCards(draft)
    .filter((card) => card.period === 'weekly' && isUnreadNews(card, today))
    .slice(0, 1)
    .map((card) => ({
      id: noticeId('weekly', weekOf(card.date).from),
      type: 'weekly',
      facts: { about: 'weekly' },
      target: 'feed',
      targetId: null,
    }));
