import type { ReactNode } from 'react';
import {
  AwaitingCheckUp,
  LatestMilestones,
  NearestBadges,
} from '@/features/achievements';
import { StreakStrip } from '@/features/habits';
import { HabitScoreTile } from '@/features/score';
import {
  BelowTheFold,
  FirstSync,
  LinkPrompt,
  Screen,
} from '@/shared/components';
import { useIsLoaded, useView } from '@/store';
import { OpenGoals } from '../components/OpenGoals';
import { SinceJoining } from '../components/SinceJoining';

export function ProgressScreen(): ReactNode {
  return <Screen>{useIsLoaded() ? <Progress /> : <FirstSync />}</Screen>;
}

function Progress(): ReactNode {
  const hasRows = !!useView('month');
  const joining = useView('sinceJoining');
  return (
    <>
      <OpenGoals />
      <AwaitingCheckUp />
      {!hasRows && <LinkPrompt />}
      {joining && <LatestMilestones />}
      <BelowTheFold>
        <NearestBadges />
        {joining && <SinceJoining account={joining} />}
        <StreakStrip />
        <HabitScoreTile />
      </BelowTheFold>
    </>
  );
}
