import type { ScreenTable } from '@/shared/routes';
import { CheckUpScreen } from './checkUp/CheckUpScreen';
import { SortScreen } from './checkUp/SortScreen';
import { AnswersScreen } from './screens/AnswersScreen';
import { EvidenceScreen } from './screens/EvidenceScreen';
import { MerchantScreen } from './screens/MerchantScreen';
import { NoteScreen } from './screens/NoteScreen';
import { RenameScreen } from './screens/RenameScreen';
import { TransactionScreen } from './screens/TransactionScreen';

export { OpenQuestionCard } from './checkUp/OpenQuestionCard';
export { SetAsideRow } from './checkUp/SetAsideRow';
export { TransactionsScreen } from './screens/TransactionsScreen';

declare module '@/shared/routes' {
  interface RouteParams {
    CheckUp: { onboarding?: boolean } | undefined;
    ReviewMerchants: undefined;
    Answers: undefined;
    Merchant: { merchantKey: string };
    RenameMerchant: { merchantKey: string };
    TransactionNote: { id: string };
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
  TransactionNote: {
    getComponent: () => NoteScreen,
    title: (text) => text.transactions.detail.note,
    modal: true,
  },
  CheckUp: {
    getComponent: () => CheckUpScreen,
    title: (text) => text.checkUp.title,
  },
  ReviewMerchants: {
    getComponent: () => SortScreen,
    title: (text) => text.checkUp.sort,
  },
  Answers: {
    getComponent: () => AnswersScreen,
    title: (text) => text.checkUp.answers.title,
  },
  Merchant: {
    getComponent: () => MerchantScreen,
    title: (text) => text.transactions.merchant.title,
  },
  RenameMerchant: {
    getComponent: () => RenameScreen,
    title: (text) => text.transactions.merchant.rename,
    modal: true,
  },
};
