import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { useList, useToday } from '@/store';
import { cardForHome } from '../feed';
import { FeedCard } from './FeedCard';

export function TodayInsightCard(): ReactNode {
  const { insights } = useText();
  const today = useToday();
  const card = cardForHome(useList('insights'), today);
  if (!card) return null;
  return (
    <FeedCard
      key={card.id}
      card={card}
      caption={card.date === today ? insights.today : undefined}
    />
  );
}
