import type { ScreenTable } from '@/shared/routes';
import { CashFlowScreen } from './screens/CashFlowScreen';

export const cashflowScreens: ScreenTable = {
  CashFlow: {
    getComponent: () => CashFlowScreen,
    title: (text) => text.cashflow.title,
  },
};
