import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  Stack,
} from '@/shared/components';
import { useIsPremium, useView } from '@/store';
import type { Look } from '@/theme';
import { OfferButtons } from './OfferButtons';

const BENEFITS = [
  { name: 'analysis', icon: 'stats-chart-outline', tone: 'blue' },
  { name: 'planning', icon: 'calendar-outline', tone: 'indigo' },
  { name: 'whatIf', icon: 'options-outline', tone: 'cyan' },
  { name: 'games', icon: 'game-controller-outline', tone: 'pink' },
  { name: 'personality', icon: 'sparkles-outline', tone: 'violet' },
] as const satisfies (Look & { name: string })[];

/** A whole screen. In place of a locked one it needs no `onGranted`: the lock opens by itself. */
export function PremiumOffer({
  onGranted,
}: {
  onGranted?: () => void;
}): ReactNode {
  const text = useText().paywall;
  const format = useFormat();
  const user = useView('user');
  const isPremium = useIsPremium();
  const isBought = user?.tier === 'premium';

  function standing(): string {
    if (isBought) return text.unlocked;
    if (!user?.trialEndsAt) return text.pitch;
    return isPremium
      ? text.trialEnds(format.moment(user.trialEndsAt))
      : text.trialOver;
  }

  return (
    <Screen footer={!isBought && <OfferButtons onGranted={onGranted} />}>
      <Stack align="center">
        <IconTile icon="star" tone="amber" size={48} />
        <AppText variant="headline" role="heading" centered>
          {isPremium ? text.welcome : text.heading}
        </AppText>
        <AppText color="secondary" centered>
          {standing()}
        </AppText>
      </Stack>
      <RowGroup footer={text.alwaysFree}>
        {BENEFITS.map(({ name, ...look }) => (
          <ListRow key={name} {...look} {...text.benefits[name]} />
        ))}
      </RowGroup>
    </Screen>
  );
}
