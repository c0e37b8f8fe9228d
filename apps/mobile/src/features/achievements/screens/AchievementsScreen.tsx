import { useState, type ReactNode } from 'react';
import { useText } from '@/i18n';
import {
  AppText,
  Card,
  EmptyState,
  FirstSync,
  ProgressBar,
  Row,
  RowGroup,
  Screen,
  Segmented,
  Stack,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { useIsLoaded } from '@/store';
import { useIsCramped } from '@/theme';
import { AwaitingCheckUp } from '../components/AwaitingCheckUp';
import { BadgeGrid } from '../components/BadgeGrid';
import { BadgeRow } from '../components/BadgeRow';
import { BadgeTimeline } from '../components/BadgeTimeline';
import { Emblem } from '../emblems/Emblem';
import { highlightsOf, useBadges } from '../useBadges';

export function AchievementsScreen({
  navigation,
}: ScreenProps<'Achievements'>): ReactNode {
  const { achievements: text, common } = useText();
  const isCramped = useIsCramped();
  const isLoaded = useIsLoaded();
  const { all, earned, nearest, total } = useBadges();
  const [showsTimeline, setShowsTimeline] = useState(false);
  const [finest] = highlightsOf(earned);

  if (!isLoaded) {
    return (
      <Screen>
        <FirstSync />
      </Screen>
    );
  }
  if (!finest) {
    return (
      <Screen>
        <EmptyState
          icon="ribbon-outline"
          tone="green"
          title={text.empty.title}
          body={text.empty.body}
          action={{
            label: common.linkFirstAccount,
            onPress: () => navigation.navigate('LinkAccounts'),
          }}
        />
        <BadgeGrid badges={all} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Card tone="green">
        <Row gap={12}>
          <Stack grow gap={4}>
            <AppText variant="figure">
              {text.earnedOf(earned.length, total)}
            </AppText>
            <AppText variant="small" color="secondary">
              {text.promise}
            </AppText>
          </Stack>
          {!isCramped && <Emblem badge={finest} size={72} />}
        </Row>
        <ProgressBar value={earned.length / total} label={text.title} />
      </Card>
      <AwaitingCheckUp />
      {nearest.length > 0 && (
        <RowGroup caption={text.nearest}>
          {nearest.map((badge) => (
            <BadgeRow key={badge.code} badge={badge} />
          ))}
        </RowGroup>
      )}
      <Segmented
        options={[
          { label: text.grid, value: false },
          { label: text.timeline, value: true },
        ]}
        value={showsTimeline}
        onChange={setShowsTimeline}
      />
      {showsTimeline ? (
        <BadgeTimeline earned={earned} />
      ) : (
        <BadgeGrid badges={all} />
      )}
    </Screen>
  );
}
