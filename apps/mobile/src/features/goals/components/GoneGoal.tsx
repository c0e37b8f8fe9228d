import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { EmptyState, Screen } from '@/shared/components';
import { useNavigator } from '@/shared/routes';

export function GoneGoal(): ReactNode {
  const { goals, common } = useText();
  const navigator = useNavigator();
  return (
    <Screen>
      <EmptyState
        icon="flag-outline"
        title={goals.gone}
        action={{ label: common.back, onPress: navigator.goBack }}
      />
    </Screen>
  );
}
