import type { ScreenTable } from '@/shared/routes';
import { CashFlowScreen } from './screens/CashFlowScreen';

export const cashflowScreens: ScreenTable = {
  CashFlow: { component: CashFlowScreen, title: (text) => text.cashflow.title },
};
