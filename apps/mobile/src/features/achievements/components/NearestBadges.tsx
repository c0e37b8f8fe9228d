import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { AppText, Card, SectionTitle } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useBadges } from '../useBadges';
import { BadgeRow } from './BadgeRow';

/** The badges within reach, or the latest one when none is. */
export function NearestBadges(): ReactNode {
  const { achievements: text, common } = useText();
  const navigator = useNavigator();
  const { earned, nearest, total } = useBadges();
  const shown = nearest.length > 0 ? nearest : earned.slice(0, 1);
  const caption = [
    text.earnedOf(earned.length, total),
    ...(nearest.length > 0 ? [text.nearest] : shown.map(() => text.latest)),
  ];
  return (
    <Card>
      <SectionTitle
        title={text.title}
        action={{
          label: common.seeAll,
          onPress: () => navigator.navigate('Achievements'),
        }}
      />
      <AppText variant="caption">{caption.join(' · ')}</AppText>
      {shown.map((badge) => (
        <BadgeRow key={badge.code} badge={badge} bare />
      ))}
    </Card>
  );
}
