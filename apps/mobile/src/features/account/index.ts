import { eraseSavedFiles } from '@/services/files';
import type { ScreenTable } from '@/shared/routes';
import { onSignOut } from '@/store';
import { announceLearntDeletions } from './lostReplies';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { NewRecoveryCodeScreen } from './screens/NewRecoveryCodeScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';
import { RecoverScreen } from './screens/RecoverScreen';

export { AccountSettings } from './components/AccountSettings';

declare module '@/shared/routes' {
  interface RouteParams {
    ChangePassword: undefined;
    DeleteAccount: undefined;
    NewRecoveryCode: undefined;
    Privacy: undefined;
  }
}

onSignOut(eraseSavedFiles);
announceLearntDeletions();

export const accountScreens: ScreenTable = {
  Recover: {
    getComponent: () => RecoverScreen,
    title: (text) => text.account.recover.title,
    signedOut: true,
  },
  ChangePassword: {
    getComponent: () => ChangePasswordScreen,
    title: (text) => text.account.password.title,
    modal: true,
  },
  NewRecoveryCode: {
    getComponent: () => NewRecoveryCodeScreen,
    title: (text) => text.account.newCode.title,
    modal: true,
  },
  DeleteAccount: {
    getComponent: () => DeleteAccountScreen,
    title: (text) => text.account.deletion.title,
    modal: true,
  },
  Privacy: {
    getComponent: () => PrivacyScreen,
    title: (text) => text.account.privacy.title,
  },
};
