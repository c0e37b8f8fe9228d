import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { EmptyState, Screen } from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { useView } from '@/store';
import { Portrait } from '../components/Portrait';
import { SpendingMix } from '../components/SpendingMix';
import { TwinCard } from '../components/TwinCard';

export function PersonalityScreen({
  navigation,
}: ScreenProps<'Personality'>): ReactNode {
  const text = useText().personality;
  const personality = useView('personality');
  return (
    <Screen>
      {personality ? (
        <Portrait caption={text.yours} personality={personality} />
      ) : (
        <EmptyState
          icon="hourglass-outline"
          title={text.learning.title}
          body={text.learning.body}
          action={{
            label: text.learning.action,
            onPress: () => navigation.navigate('LinkAccounts'),
          }}
        />
      )}
      <TwinCard />
      {personality && <SpendingMix personality={personality} />}
    </Screen>
  );
}
