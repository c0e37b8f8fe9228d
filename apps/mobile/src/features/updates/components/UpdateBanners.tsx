import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { Banner } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useList, useView } from '@/store';

/** Statements that arrived while the member was away: one to answer, or else the recap. */
export function UpdateBanners(): ReactNode {
  const { waiting, arrived } = useText().updates;
  const navigator = useNavigator();
  const { length } = useList('waitingStatements');
  const recap = useView('recap');
  if (length > 0) {
    return (
      <Banner
        tone="amber"
        icon="help-circle-outline"
        title={waiting.title(length)}
        action={{
          label: waiting.open,
          onPress: () => navigator.navigate('Update'),
        }}
      />
    );
  }
  if (!recap || recap.isSeen) return null;
  return (
    <Banner
      tone="green"
      icon="checkmark-circle-outline"
      title={arrived.title}
      action={{
        label: arrived.open,
        onPress: () => navigator.navigate('Recap'),
      }}
    />
  );
}
