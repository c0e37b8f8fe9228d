import type { AchievementRecord } from '@finance-habit/contract';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { useWindowDimensions } from 'react-native';
import { useFormat, useText } from '@/i18n';
import { AppText, Button, Row, Sheet, Stack } from '@/shared/components';
import { navigationRef } from '@/shared/routes';
import { queueEdit, useView } from '@/store';
import { fullName, highlightsOf, useBadges } from '../useBadges';
import { UnlockedEmblem } from './UnlockedEmblem';

/** Anywhere else the member is in the middle of something, so the celebration waits. */
const RESTING_SCREENS = ['Home', 'Progress', 'Achievements'];
const MOST_BESIDE = 5;
const SHORT_SCREEN_BELOW = 700;

function useIsResting(): boolean {
  return useSyncExternalStore(
    (onChange) => navigationRef.addListener('state', onChange),
    () =>
      navigationRef.isReady() &&
      RESTING_SCREENS.includes(navigationRef.getCurrentRoute()?.name ?? ''),
  );
}

/** One celebration for everything that was unlocked since the last. */
export function UnlockCelebration(): ReactNode {
  const { unlock: text, start } = useText().achievements;
  const format = useFormat();
  const isShort = useWindowDimensions().height < SHORT_SCREEN_BELOW;
  // It arrives with what the history earned, once the first check-up is over.
  const joining = useView('sinceJoining');
  const fresh = useBadges().earned.filter(({ celebrated }) => !celebrated);
  const isOpen = useIsResting() && !!joining && fresh.length > 0;
  // Kept after they are marked, so that the sheet does not empty as it slides away.
  const [dismissed, setDismissed] = useState<AchievementRecord[]>([]);
  const badges = isOpen ? fresh : dismissed;
  const [hero, ...beside] = highlightsOf(badges);

  useEffect(() => {
    // A device without haptics loses nothing.
    if (isOpen)
      notificationAsync(NotificationFeedbackType.Success).catch(
        () => undefined,
      );
  }, [isOpen]);

  if (!hero) return null;
  const isAlone = badges.length === 1;
  const isStart = badges.some(({ code }) => code === 'first_link');
  const isBackfill = badges.every(({ backfilled }) => backfilled);
  const several = isBackfill ? text.history : text.several;
  const title = isAlone ? text.one : several(badges.length);
  const usual = joining?.before && format.roundedMoney(joining.before.amount);
  const fromHere = usual ? start.fromUsual(usual) : start.fromHere;

  function close(): void {
    if (!isOpen) return;
    setDismissed(fresh);
    queueEdit(
      'POST /achievements/celebrated',
      { body: { codes: fresh.map(({ code }) => code) } },
      fresh.map(({ id }) => ({
        patch: 'achievements',
        where: { id },
        set: { celebrated: true },
      })),
    );
  }

  function look(code: string): void {
    close();
    if (isStart)
      navigationRef.navigate('Tabs', { screen: 'Progress' }, { pop: true });
    else if (isAlone) navigationRef.navigate('Achievement', { code });
    else navigationRef.navigate('Achievements');
  }

  return (
    <Sheet
      visible={isOpen}
      title={isStart ? start.title : title}
      onClose={close}
      footer={
        <>
          <Button
            label={isStart ? start.see : isAlone ? text.seeProof : text.seeAll}
            onPress={() => look(hero.code)}
          />
          <Button kind="text" label={text.later} onPress={close} />
        </>
      }
    >
      <Stack align="center" testID="celebration">
        <UnlockedEmblem
          badge={hero}
          size={isShort && beside.length > 0 ? 96 : 150}
          withSparks
        />
        <AppText variant="headline" centered>
          {isStart && !isAlone ? start.earned(badges.length) : fullName(hero)}
        </AppText>
        <AppText color="secondary" centered>
          {isStart ? fromHere : hero.claim}
        </AppText>
        {beside.length > 0 && (
          <Row gap={4}>
            {beside.slice(0, MOST_BESIDE).map((badge, index) => (
              <UnlockedEmblem
                key={badge.code}
                badge={badge}
                size={52}
                turn={index + 1}
              />
            ))}
          </Row>
        )}
      </Stack>
    </Sheet>
  );
}
