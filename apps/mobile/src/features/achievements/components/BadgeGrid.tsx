import { groupBy } from '@finance-habit/core/ledger';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '@/i18n';
import { AppText, BelowTheFold, Card, Row, Stack } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { SPACE } from '@/theme';
import { applies, type AnyBadge } from '../useBadges';
import { BadgeTile } from './BadgeTile';

const LEAST_ACROSS = 3;

interface BadgeGridProps {
  badges: readonly AnyBadge[];
}

/** One shelf for each family with tiers, one for the families of one, and those that cannot apply last. */
export function BadgeGrid({ badges }: BadgeGridProps): ReactNode {
  const text = useText().achievements;
  const families = [...groupBy(badges, ({ family }) => family).values()];
  const apart = families.filter((family) => !family.some(applies));
  return (
    <>
      <Shelves badges={families.filter((one) => !apart.includes(one)).flat()} />
      {apart.length > 0 && (
        <Stack gap={SPACE.xs} style={styles.apart}>
          <AppText variant="caption" role="heading">
            {text.inapplicable}
          </AppText>
          <AppText variant="small">{text.inapplicableNote}</AppText>
        </Stack>
      )}
      <Shelves badges={apart.flat()} />
    </>
  );
}

function hasTiers({ levels }: AnyBadge): boolean {
  return levels > 1;
}

function Shelves({ badges }: BadgeGridProps): ReactNode {
  const text = useText().achievements;
  const navigator = useNavigator();
  const shelves = groupBy(
    [...badges.filter(hasTiers), ...badges.filter((one) => !hasTiers(one))],
    ({ levels, title }) => (levels > 1 ? title : text.moments),
  );
  const [first, ...rest] = [...shelves].map(([title, own]) => (
    <Card key={title} style={styles.shelf}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      <Row gap={0} wrap align="flex-start">
        {own.map((badge) => (
          <BadgeTile
            key={badge.code}
            badge={badge}
            across={Math.max(LEAST_ACROSS, badge.levels)}
            onPress={() =>
              navigator.navigate('Achievement', { code: badge.code })
            }
          />
        ))}
      </Row>
    </Card>
  ));
  return (
    <>
      {first}
      <BelowTheFold>{rest}</BelowTheFold>
    </>
  );
}

const styles = StyleSheet.create({
  shelf: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingBottom: SPACE.sm,
  },
  title: { marginHorizontal: SPACE.sm },
  apart: { marginTop: SPACE.sm, marginHorizontal: SPACE.xs },
});
