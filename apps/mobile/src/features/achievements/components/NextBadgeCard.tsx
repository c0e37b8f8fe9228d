import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { Card, SectionTitle } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useBadges } from '../useBadges';
import { BadgeRow } from './BadgeRow';

/** The nearest badge, or the latest once nothing is left to earn. */
export function NextBadgeCard(): ReactNode {
  const { achievements: text, common } = useText();
  const navigator = useNavigator();
  const {
    earned: [latest],
    nearest: [next],
  } = useBadges();
  if (!latest) return null;
  return (
    <Card>
      <SectionTitle
        title={next ? text.next : text.title}
        action={{
          label: common.seeAll,
          onPress: () => navigator.navigate('Achievements'),
        }}
      />
      <BadgeRow badge={next ?? latest} bare />
    </Card>
  );
}
