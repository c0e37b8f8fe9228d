import type { LockedBadgeRecord } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { Button } from '@/shared/components';
import { useNavigator } from '@/shared/routes';

interface StandingActionProps {
  action: NonNullable<LockedBadgeRecord['action']>;
}

export function StandingAction({ action }: StandingActionProps): ReactNode {
  const text = useText().achievements;
  const navigator = useNavigator();
  const open = {
    link: () => navigator.navigate('LinkAccounts'),
    goal: () => navigator.navigate('Goals'),
    habit: () => navigator.navigate('Habits'),
    insights: () => navigator.popTo('Tabs', { screen: 'Insights' }),
  };
  return <Button label={text.actions[action]} onPress={open[action]} />;
}
