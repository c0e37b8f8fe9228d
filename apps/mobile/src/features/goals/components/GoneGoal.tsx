import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { GoneState, Screen } from '@/shared/components';

export function GoneGoal(): ReactNode {
  const { goals } = useText();
  return (
    <Screen>
      <GoneState icon="flag-outline" title={goals.gone} />
    </Screen>
  );
}
