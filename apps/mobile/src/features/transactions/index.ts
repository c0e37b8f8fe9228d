import type { ScreenTable } from '@/shared/routes';
import { EvidenceScreen } from './screens/EvidenceScreen';
import { ReviewScreen } from './screens/ReviewScreen';
import { TransactionScreen } from './screens/TransactionScreen';

export { TransactionsScreen } from './screens/TransactionsScreen';

declare module '@/shared/routes' {
  interface RouteParams {
    ReviewMerchants: undefined;
  }
}

export const transactionsScreens: ScreenTable = {
  Evidence: {
    getComponent: () => EvidenceScreen,
    title: (_, params) => params.title,
  },
  Transaction: {
    getComponent: () => TransactionScreen,
    title: (text) => text.transactions.detail.title,
  },
  ReviewMerchants: {
    getComponent: () => ReviewScreen,
    title: (text) => text.transactions.review.title,
  },
};
