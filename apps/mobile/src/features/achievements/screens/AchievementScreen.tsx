import { useState, type ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  Button,
  Card,
  GoneState,
  Pill,
  Row,
  Screen,
  SectionTitle,
  Stack,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { SPACE } from '@/theme';
import { BadgeStanding } from '../components/BadgeStanding';
import { BadgeTile } from '../components/BadgeTile';
import { Proof } from '../components/Proof';
import { ShareSheet } from '../components/ShareSheet';
import { StandingAction } from '../components/StandingAction';
import { ARTWORK } from '../emblems/artwork';
import { Emblem } from '../emblems/Emblem';
import { fullName, isEarned, useBadges } from '../useBadges';

export function AchievementScreen({
  route,
  navigation,
}: ScreenProps<'Achievement'>): ReactNode {
  const { achievements: text } = useText();
  const format = useFormat();
  const { all } = useBadges();
  const [isSharing, setIsSharing] = useState(false);
  const badge = all.find(({ code }) => code === route.params.code);

  if (!badge) {
    return (
      <Screen>
        <GoneState icon="ribbon-outline" title={text.gone} />
      </Screen>
    );
  }
  const earned = isEarned(badge) ? badge : null;
  const footer = isEarned(badge) ? (
    <Button
      icon="share-outline"
      label={text.share.open}
      onPress={() => setIsSharing(true)}
    />
  ) : (
    badge.action && <StandingAction action={badge.action} />
  );
  return (
    <Screen footer={footer}>
      <Stack align="center">
        <Emblem badge={badge} size={168} />
        <AppText variant="headline" role="heading" centered>
          {fullName(badge)}
        </AppText>
        {earned ? (
          <>
            <AppText color="secondary" centered>
              {earned.claim}
            </AppText>
            <Pill
              icon="checkmark"
              tone={ARTWORK[badge.family].tone}
              label={text.earnedOn(format.day(earned.earnedOn, 'long'))}
            />
          </>
        ) : (
          <Pill icon="lock-closed-outline" label={text.locked} />
        )}
      </Stack>
      {!isEarned(badge) && <BadgeStanding badge={badge} />}
      <Card>
        <SectionTitle title={text.rule} />
        <AppText>{badge.rule}</AppText>
        {badge.levels > 1 && (
          <Row
            wrap
            gap={0}
            align="stretch"
            style={{ margin: -SPACE.sm, marginTop: 0 }}
          >
            {all
              .filter(({ family }) => family === badge.family)
              .map((tier) => (
                <BadgeTile
                  key={tier.code}
                  badge={tier}
                  isCurrent={tier === badge}
                  onPress={() => navigation.setParams({ code: tier.code })}
                />
              ))}
          </Row>
        )}
      </Card>
      {earned && (
        <>
          <Proof key={earned.code} title={fullName(earned)} of={earned} />
          <ShareSheet
            badge={earned}
            visible={isSharing}
            onClose={() => setIsSharing(false)}
          />
        </>
      )}
    </Screen>
  );
}
