import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { Banner } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useView } from '@/store';

export function AwaitingCheckUp(): ReactNode {
  const text = useText().achievements.start;
  const navigator = useNavigator();
  if (!useView('checkUp')?.isDue) return null;
  return (
    <Banner
      tone="green"
      icon="ribbon-outline"
      title={text.title}
      body={text.waiting}
      action={{
        label: text.finish,
        onPress: () => navigator.navigate('CheckUp'),
      }}
    />
  );
}
