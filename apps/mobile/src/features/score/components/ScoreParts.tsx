import type { ScoreRecord } from '@finance-habit/contract';
import {
  BASE_SCORE,
  MOST_STREAK_DAYS,
  POINTS_PER_GOAL,
  POINTS_PER_STREAK_DAY,
} from '@finance-habit/core/score';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { ListRow, RowGroup } from '@/shared/components';
import { useNavigator } from '@/shared/routes';

function signed(points: number): string {
  if (points === 0) return '0';
  return points < 0 ? `−${-points}` : `+${points}`;
}

export function ScoreParts({ score }: { score: ScoreRecord }): ReactNode {
  const text = useText().score;
  const navigator = useNavigator();
  return (
    <RowGroup caption={text.parts} footer={text.partsNote}>
      <ListRow
        icon="layers-outline"
        tone="neutral"
        title={text.base}
        description={text.baseHint}
        value={String(BASE_SCORE)}
      />
      <ListRow
        icon="flame-outline"
        tone="orange"
        title={text.streakDays(score.streakDays)}
        description={text.streakHint(POINTS_PER_STREAK_DAY, MOST_STREAK_DAYS)}
        value={signed(score.streakPoints)}
        onPress={() => navigator.navigate('Habits')}
      />
      <ListRow
        icon="compass-outline"
        tone="green"
        title={text.compass[score.compassState ?? 'none']}
        description={text.compassHint}
        value={signed(score.compassPoints)}
        onPress={() => navigator.navigate('Compass')}
      />
      <ListRow
        icon="flag-outline"
        tone="teal"
        title={text.goalsOnPace(score.goalsOnPace)}
        description={text.goalHint(POINTS_PER_GOAL)}
        value={signed(score.goalPoints)}
        onPress={() => navigator.navigate('Goals')}
      />
    </RowGroup>
  );
}
