import type { GoalRecord } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import {
  Button,
  EmptyState,
  FirstSync,
  GroupTitle,
  Screen,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { useIsLoaded, useList } from '@/store';
import { GoalTile } from '../components/GoalTile';
import { SavingSummary } from '../components/SavingSummary';

const isClosed = (goal: GoalRecord): boolean => goal.status === 'closed';
const tile = (goal: GoalRecord): ReactNode => (
  <GoalTile key={goal.id} goal={goal} />
);

export function GoalsScreen({ navigation }: ScreenProps<'Goals'>): ReactNode {
  const text = useText().goals;
  const isLoaded = useIsLoaded();
  const goals = [...useList('goals')].sort(
    (a, b) =>
      a.targetDate.localeCompare(b.targetDate) ||
      a.createdAt.localeCompare(b.createdAt),
  );
  const add = (): void => navigation.navigate('GoalEditor', {});

  if (goals.length === 0) {
    const { title, body, action } = text.empty;
    return (
      <Screen>
        {isLoaded ? (
          <EmptyState
            icon="flag-outline"
            tone="green"
            title={title}
            body={body}
            action={{ label: action, onPress: add }}
          />
        ) : (
          <FirstSync />
        )}
      </Screen>
    );
  }
  return (
    <Screen footer={<Button icon="add" label={text.add} onPress={add} />}>
      <SavingSummary goals={goals} />
      {goals.filter((goal) => !isClosed(goal)).map(tile)}
      {goals.some(isClosed) && <GroupTitle title={text.finished} />}
      {goals.filter(isClosed).map(tile)}
    </Screen>
  );
}
