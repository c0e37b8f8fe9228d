import type { InsightRecord, MilestoneRecord } from '@finance-habit/contract';
import { daysBetween, type Day } from '@finance-habit/core/calendar';

export const FEED_FILTERS = ['all', 'goal', 'daily', 'weekly'] as const;

export type FeedFilter = (typeof FEED_FILTERS)[number];

const HOME_DAYS = 7;

/** Newest first, and within a day goal advice first. */
export function feedOf(
  cards: readonly InsightRecord[],
  filter: FeedFilter = 'all',
): InsightRecord[] {
  const isAdvice = (card: InsightRecord): number =>
    Number(card.kind === 'goal');
  return cards
    .filter((card) => card.state !== 'dismissed')
    .filter((card) =>
      filter === 'goal'
        ? card.kind === 'goal' || card.goalId
        : ['all', card.period].includes(filter),
    )
    .sort(
      (a, b) =>
        b.date.localeCompare(a.date) ||
        isAdvice(b) - isAdvice(a) ||
        b.createdAt.localeCompare(a.createdAt) ||
        a.id.localeCompare(b.id),
    );
}

export type FeedItem = { card: InsightRecord } | { milestone: MilestoneRecord };

/** Cards and milestones in one order of days. A day's cards come first. */
export function withMilestones(
  cards: readonly InsightRecord[],
  milestones: readonly MilestoneRecord[],
): FeedItem[] {
  const dayOf = (item: FeedItem): Day =>
    ('card' in item ? item.card : item.milestone).date;
  return [
    ...cards.map((card) => ({ card })),
    ...milestones
      .filter(({ inFeed }) => inFeed)
      .map((milestone) => ({ milestone })),
  ].sort((a, b) => dayOf(b).localeCompare(dayOf(a)));
}

/** Today's card, or on a quiet day the latest of the week. Weekly cards have chips of their own. */
export function cardForHome(
  cards: readonly InsightRecord[],
  today: Day,
): InsightRecord | undefined {
  return feedOf(cards, 'daily').find(
    (card) => !card.expired && daysBetween(card.date, today) < HOME_DAYS,
  );
}
