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
  Evidence: { component: EvidenceScreen, title: (_, params) => params.title },
  Transaction: {
    component: TransactionScreen,
    title: (text) => text.transactions.detail.title,
  },
  ReviewMerchants: {
    component: ReviewScreen,
    title: (text) => text.transactions.review.title,
  },
};
