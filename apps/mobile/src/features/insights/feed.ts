import type { InsightRecord } from '@finance-habit/contract';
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
    .filter((card) => ['all', card.kind, card.period].includes(filter))
    .sort(
      (a, b) =>
        b.date.localeCompare(a.date) ||
        isAdvice(b) - isAdvice(a) ||
        b.createdAt.localeCompare(a.createdAt) ||
        a.id.localeCompare(b.id),
    );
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
