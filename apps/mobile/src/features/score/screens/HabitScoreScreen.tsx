import type { ReactNode } from 'react';
import { Card, FirstSync, Screen } from '@/shared/components';
import { useView } from '@/store';
import { ScoreChart } from '../components/ScoreChart';
import { ScoreHeadline } from '../components/ScoreHeadline';
import { ScoreParts } from '../components/ScoreParts';

export function HabitScoreScreen(): ReactNode {
  const score = useView('score');
  return (
    <Screen>
      {score ? (
        <>
          <Card>
            <ScoreHeadline score={score} />
          </Card>
          <ScoreParts score={score} />
          <ScoreChart history={score.history} />
        </>
      ) : (
        <FirstSync />
      )}
    </Screen>
  );
}
