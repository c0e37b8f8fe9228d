import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { Button } from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { GoalForm } from '../components/GoalForm';

/** The optional step between linking and Home. */
export function FirstGoalScreen({
  navigation,
}: ScreenProps<'FirstGoal'>): ReactNode {
  const { first } = useText().goals;
  const finish = (): void => navigation.popTo('Tabs', { screen: 'Home' });
  return (
    <GoalForm
      intro={first.intro}
      guarded={false}
      footer={<Button kind="text" label={first.skip} onPress={finish} />}
      onSaved={finish}
    />
  );
}
