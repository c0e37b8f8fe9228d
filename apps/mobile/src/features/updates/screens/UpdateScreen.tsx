import { useEffect, type ReactNode } from 'react';
import { useText } from '@/i18n';
import { AppText, Button, Screen } from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { getState, useIsOffline, useList, viewOf } from '@/store';
import { AccountEnds } from '../components/AccountEnds';
import { DeliveryState } from '../components/DeliveryState';
import { WaitingStatements } from '../components/WaitingStatements';
import {
  chooseStatements,
  clearDelivery,
  deliver,
  useDelivery,
} from '../delivery';

export function UpdateScreen({ navigation }: ScreenProps<'Update'>): ReactNode {
  const { updates, links, common } = useText();
  const delivery = useDelivery();
  const waiting = useList('waitingStatements');
  const isOffline = useIsOffline();
  const { step } = delivery;

  useEffect(() => clearDelivery, []);
  useEffect(() => {
    if (step !== 'saved') return;
    // A new account's first statement has no recap.
    const hasRecap = viewOf(getState(), 'recap')?.isSeen === false;
    if (hasRecap) navigation.replace('Recap');
    else navigation.popTo('Tabs', { screen: 'Home' });
  }, [step, navigation]);

  const unsent =
    step === 'held' || (step === 'failed' && delivery.canRetry)
      ? delivery.files
      : null;
  const showsWaiting = waiting.length > 0 && !('files' in delivery);
  const footer = step !== 'sending' && (
    <>
      {isOffline && (
        <AppText variant="small" centered>
          {links.offline}
        </AppText>
      )}
      {unsent && (
        <Button
          label={step === 'held' ? updates.send : common.retry}
          disabled={isOffline}
          onPress={() => deliver({ files: unsent, needsConsent: false })}
        />
      )}
      <Button
        kind={unsent || showsWaiting ? 'text' : 'primary'}
        label={step === 'idle' ? updates.choose : updates.chooseAnother}
        disabled={isOffline}
        onPress={chooseStatements}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      {showsWaiting ? (
        <WaitingStatements waiting={waiting} isFresh={step === 'needsAnswer'} />
      ) : (
        <>
          <DeliveryState delivery={delivery} />
          {step !== 'sending' && <AccountEnds />}
        </>
      )}
    </Screen>
  );
}
