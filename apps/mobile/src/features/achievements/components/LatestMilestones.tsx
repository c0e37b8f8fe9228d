import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { AppText, Card, SectionTitle, Stack } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useMilestones } from '../useMilestones';
import { MilestoneRow } from './MilestoneRow';

const MOST_SHOWN = 3;

export function LatestMilestones(): ReactNode {
  const { achievements, common } = useText();
  const navigator = useNavigator();
  const milestones = useMilestones();
  const seeAll = {
    label: common.seeAll,
    onPress: () => navigator.navigate('Milestones'),
  };
  return (
    <Card>
      <SectionTitle
        title={achievements.milestones.title}
        action={milestones.length > MOST_SHOWN ? seeAll : undefined}
      />
      {milestones.length === 0 ? (
        <AppText color="secondary">{achievements.milestones.none}</AppText>
      ) : (
        <Stack gap={0}>
          {milestones.slice(0, MOST_SHOWN).map((milestone) => (
            <MilestoneRow key={milestone.id} milestone={milestone} bare />
          ))}
        </Stack>
      )}
    </Card>
  );
}
