import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { Card, SectionTitle } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useList } from '@/store';
import { GoalTile } from './GoalTile';

export function AttentionGoalCard(): ReactNode {
  const { goals: text, common } = useText();
  const navigator = useNavigator();
  const goals = useList('goals');
  const goal = goals.find(({ needsAttention }) => needsAttention);
  if (!goal) return null;
  return (
    <Card>
      <SectionTitle
        title={goals.length > 1 ? text.title : text.home}
        action={{
          label: common.seeAll,
          onPress: () => navigator.navigate('Goals'),
        }}
      />
      <GoalTile goal={goal} bare />
    </Card>
  );
}
