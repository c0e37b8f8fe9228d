import { eraseSavedFiles } from '@/services/files';
import type { ScreenTable } from '@/shared/routes';
import { onSignOut } from '@/store';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { PrivacyScreen } from './screens/PrivacyScreen';
import { RecoverScreen } from './screens/RecoverScreen';

export { AccountSettings } from './components/AccountSettings';

declare module '@/shared/routes' {
  interface RouteParams {
    ChangePassword: undefined;
    DeleteAccount: undefined;
    Privacy: undefined;
  }
}

onSignOut(eraseSavedFiles);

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
