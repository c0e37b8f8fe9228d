import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { GoneState, Screen } from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { useRecord } from '@/store';
import { CardRows } from '../components/CardRows';
import { FeedCard } from '../components/FeedCard';

/** One card by itself, opened from a chip or from a goal's earlier advice. */
export function InsightScreen({ route }: ScreenProps<'Insight'>): ReactNode {
  const { insights } = useText();
  const card = useRecord('insights', route.params.id);
  // Advice that was taken can still be undone after its card has been put away.
  const isShown = card && (card.state !== 'dismissed' || !!card.action?.done);
  return (
    <Screen>
      {isShown ? (
        <>
          <FeedCard card={card} />
          <CardRows card={card} />
        </>
      ) : (
        <GoneState icon="bulb-outline" {...insights.gone} />
      )}
    </Screen>
  );
}
