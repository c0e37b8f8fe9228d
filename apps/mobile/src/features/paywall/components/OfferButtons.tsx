import { useState, type ReactNode } from 'react';
import { errorText, useText } from '@/i18n';
import {
  AppText,
  Banner,
  Button,
  ConfirmSheet,
  Skeleton,
} from '@/shared/components';
import { useIsOffline } from '@/store';
import { useCheckout, useOffers, type Step } from '../useBilling';

export function OfferButtons({
  onGranted,
}: {
  onGranted?: () => void;
}): ReactNode {
  const { paywall: text, common } = useText();
  const { data: offers, error, reload } = useOffers();
  const { running, notice, run } = useCheckout(onGranted);
  const [isConfirming, setIsConfirming] = useState(false);
  if (useIsOffline()) return <Banner title={text.needsConnection} />;
  if (!offers) {
    const retry = { label: common.retry, onPress: reload };
    return error ? (
      <Banner tone="red" title={errorText(error)} action={retry} />
    ) : (
      <Skeleton heights={[52, 44]} />
    );
  }

  const { canStartTrial, acceptsLocalPurchases, trialDays } = offers;
  const stateOf = (step: Step): { loading: boolean; disabled: boolean } => ({
    loading: running === step,
    disabled: running !== null,
  });
  return (
    <>
      {notice && <Banner {...notice} />}
      {canStartTrial && (
        <Button
          label={text.startTrial(trialDays)}
          onPress={() => run('startTrial')}
          {...stateOf('startTrial')}
        />
      )}
      {acceptsLocalPurchases && (
        <Button
          kind={canStartTrial ? 'outline' : 'primary'}
          compact={canStartTrial}
          label={text.buy}
          onPress={() => setIsConfirming(true)}
          {...stateOf('purchase')}
        />
      )}
      <AppText variant="small" centered>
        {acceptsLocalPurchases ? text.nothingCharged : text.notForSale}
      </AppText>
      <Button
        kind="text"
        label={text.restore}
        onPress={() => run('restore')}
        {...stateOf('restore')}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={text.buy}
        body={text.localPurchase}
        confirmLabel={text.confirm}
        onConfirm={() => {
          setIsConfirming(false);
          run('purchase');
        }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
