import type { ScreenTable } from '@/shared/routes';
import { PaywallScreen } from './screens/PaywallScreen';

export { PremiumOffer } from './components/PremiumOffer';

export const paywallScreens: ScreenTable = {
  Paywall: {
    getComponent: () => PaywallScreen,
    title: (text) => text.common.premium,
    modal: true,
  },
};
