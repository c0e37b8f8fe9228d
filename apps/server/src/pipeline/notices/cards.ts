import { addDays } from '@finance-habit/core/calendar';
import { wentWell, type Card } from '@finance-habit/core/insights';
import type { NoticeType } from '@finance-habit/core/notices';
import { openQuestion } from '../../db/collections/checkUp';
import { insights, reminders } from '../../db/collections/insights';
import {
  isNews,
  noticeId,
  PLANNED_DAYS,
  PLANNED_TIME,
  type NoticeSource,
} from './source';

/** They can wait for the member's next visit. */
const UNANNOUNCED = [
  'summary',
  'suggestion',
  'categoryRise',
  'driftingMerchant',
];

function isAnnounced({ facts }: Card): boolean {
  // That nothing has changed is no news, unless a charge that was to stop goes on.
  if (facts.rule === 'followUp')
    return wentWell(facts.followUp) || facts.step.kind === 'cancel';
  return !UNANNOUNCED.includes(facts.rule);
}

function typeOf({ kind, period }: Card): NoticeType {
  if (kind === 'unusual') return 'unusual';
  return period === 'weekly' ? 'weekly' : 'goal';
}

/** Each unread card's news in its own words. No card, no notice. */
export const cardNotices: NoticeSource = ({ draft, today }) => {
  const isGoalInDoubt = draft.view(openQuestion)?.stake === 'goal';
  return draft
    .all(insights)
    .filter(
      (card) =>
        card.state === 'new' &&
        isNews(card.date, today) &&
        !card.expired &&
        isAnnounced(card) &&
        !(isGoalInDoubt && card.kind === 'goal'),
    )
    .map((card) => {
      const { id, facts, goal, effects, currency } = card;
      return {
        id: noticeId(card.kind === 'unusual' ? 'unusual' : 'advice', id),
        type: typeOf(card),
        facts: { about: 'card', card: { facts, goal, effects, currency } },
        target: 'card',
        targetId: id,
      };
    });
};

export const reminderNotices: NoticeSource = ({ draft, today }) =>
  draft
    .all(reminders)
    .filter(
      ({ due, isQuiet }) =>
        !isQuiet && isNews(due, today) && due <= addDays(today, PLANNED_DAYS),
    )
    .map((reminder) => ({
      id: noticeId('reminder', reminder.id, reminder.occasion),
      type: 'goal',
      facts: { about: 'reminder', reminder },
      target: reminder.goalId ? 'goal' : 'feed',
      targetId: reminder.goalId,
      notBefore: { day: reminder.due, time: PLANNED_TIME },
    }));
