import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  GoneState,
  IconTile,
  Pill,
  Screen,
  Stack,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { useRecord } from '@/store';
import { Proof } from '../components/Proof';
import { milestoneLook } from '../milestoneLook';

export function MilestoneScreen({
  route,
}: ScreenProps<'Milestone'>): ReactNode {
  const text = useText().achievements.milestones;
  const format = useFormat();
  const milestone = useRecord('milestones', route.params.id);
  if (!milestone) {
    return (
      <Screen>
        <GoneState icon="flag-outline" title={text.gone} />
      </Screen>
    );
  }
  const look = milestoneLook(milestone);
  return (
    <Screen>
      <Stack align="center">
        <IconTile {...look} size={64} round />
        <AppText variant="headline" role="heading" centered>
          {milestone.title}
        </AppText>
        <AppText color="secondary" centered>
          {milestone.body}
        </AppText>
        <Pill
          icon="checkmark"
          tone="green"
          label={format.day(milestone.date, 'long')}
        />
      </Stack>
      <Proof title={milestone.title} of={milestone} />
    </Screen>
  );
}
