import { daysBetween } from '@finance-habit/core/calendar';
import { CARD_LIFE_DAYS } from '@finance-habit/core/insights';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { GroupTitle, Stack } from '@/shared/components';
import { useList, useToday } from '@/store';
import { SPACE } from '@/theme';
import { feedOf } from '../feed';
import { FeedCard } from './FeedCard';
import { Reminders } from './Reminders';

const MOST_CARDS = 3;

/** One goal's latest cards that still apply, and its reminders. */
export function GoalAdvice({ goalId }: { goalId: string }): ReactNode {
  const { goals } = useText();
  const today = useToday();
  const cards = feedOf(useList('insights'))
    .filter((card) => card.goalId === goalId && !card.expired)
    // The plan itself stands just above.
    .filter((card) => card.rule !== 'plan')
    .filter((card) => daysBetween(card.date, today) < CARD_LIFE_DAYS)
    .slice(0, MOST_CARDS);
  return (
    <>
      {cards.length > 0 && (
        <Stack>
          <GroupTitle title={goals.cards} />
          <Stack gap={SPACE.md}>
            {cards.map((card) => (
              <FeedCard key={card.id} card={card} inGoal />
            ))}
          </Stack>
        </Stack>
      )}
      <Reminders goalId={goalId} />
    </>
  );
}
