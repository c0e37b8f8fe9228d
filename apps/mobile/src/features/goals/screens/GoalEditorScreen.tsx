import type { ReactNode } from 'react';
import type { ScreenProps } from '@/shared/routes';
import { useList } from '@/store';
import { GoalForm } from '../components/GoalForm';
import { GoneGoal } from '../components/GoneGoal';

export function GoalEditorScreen({
  route,
  navigation,
}: ScreenProps<'GoalEditor'>): ReactNode {
  const { id } = route.params;
  const goal = useList('goals').find((one) => one.id === id);
  if (id && !goal) return <GoneGoal />;
  return <GoalForm goal={goal} onSaved={navigation.goBack} />;
}
