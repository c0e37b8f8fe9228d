import type { ReactNode } from 'react';
import type { ScreenProps } from '@/shared/routes';
import { PremiumOffer } from '../components/PremiumOffer';

export function PaywallScreen({
  navigation,
}: ScreenProps<'Paywall'>): ReactNode {
  // The member may have left while the server was answering.
  const leave = (): void => {
    if (navigation.isFocused()) navigation.goBack();
  };
  return <PremiumOffer onGranted={leave} />;
}
