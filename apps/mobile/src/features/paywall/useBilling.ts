import type { BillingOffers } from '@finance-habit/contract';
import { useEffect, useState } from 'react';
import { currentFormat, currentText, errorText } from '@/i18n';
import { billing } from '@/services/billing';
import { showToast } from '@/shared/components';
import { getState, sync, useIsOffline, viewOf, type Report } from '@/store';

export type Step = 'startTrial' | 'purchase' | 'restore';

export function useOffers(): Report<BillingOffers> {
  const isOffline = useIsOffline();
  const [attempt, setAttempt] = useState(0);
  const [data, setData] = useState<BillingOffers>();
  const [error, setError] = useState<Error | null>(null);
  useEffect(() => {
    billing.getOffers().then(setData, setError);
  }, [attempt, isOffline]);
  return {
    data,
    error,
    isLoading: !data && !error,
    reload() {
      setError(null);
      setAttempt(attempt + 1);
    },
  };
}

function announceTier(): void {
  const { paywall } = currentText();
  const user = viewOf(getState(), 'user');
  if (user?.tier === 'premium') showToast(paywall.welcome);
  else if (user?.trialEndsAt) {
    showToast(paywall.trialEnds(currentFormat().moment(user.trialEndsAt)));
  }
}

interface Checkout {
  running: Step | null;
  /** Why the last step changed nothing. */
  notice: { title: string; tone: 'red' | 'blue' } | null;
  run: (step: Step) => void;
}

export function useCheckout(onGranted?: () => void): Checkout {
  const [running, setRunning] = useState<Step | null>(null);
  const [notice, setNotice] = useState<Checkout['notice']>(null);

  async function take(step: Step): Promise<void> {
    if ((await billing[step]()) === 'granted') {
      await sync();
      announceTier();
      onGranted?.();
    } else if (step === 'restore') {
      setNotice({ title: currentText().paywall.noPurchase, tone: 'blue' });
    }
  }

  return {
    running,
    notice,
    run(step) {
      setRunning(step);
      setNotice(null);
      take(step)
        .catch((error) => setNotice({ title: errorText(error), tone: 'red' }))
        .finally(() => setRunning(null));
    },
  };
}
