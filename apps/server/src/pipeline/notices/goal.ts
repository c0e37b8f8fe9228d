import { addDays } from '@finance-habit/core/calendar';
import { goalCards, reminders } from '../../db/collections/insights';
import {
  isNews,
  isUnreadNews,
  noticeId,
  PLANNED_DAYS,
  PLANNED_TIME,
  type NoticeSource,
} from './source';

export const adviceNotices: NoticeSource = ({ draft, today }) =>
  goalCards(draft)
    .filter(
      (card) => isUnreadNews(card, today) && !card.expired && !card.acceptance,
    )
    .map(({ id, goal }) => ({
      id: noticeId('advice', id),
      type: 'goal',
      facts: { about: 'advice', goalName: goal?.name ?? null },
      target: 'card',
      targetId: id,
    }));

export const reminderNotices: NoticeSource = ({ draft, today }) =>
  draft
    .all(reminders)
    .filter(
      ({ due }) => isNews(due, today) && due <= addDays(today, PLANNED_DAYS),
    )
    .map(({ id, due, goalId, goalName, purpose }) => ({
      id: noticeId('reminder', id, due),
      type: 'goal',
      facts: { about: 'reminder', goalName, purpose },
      target: 'goal',
      targetId: goalId,
      notBefore: { day: due, time: PLANNED_TIME },
    }));
