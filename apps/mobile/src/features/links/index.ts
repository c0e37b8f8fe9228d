import type { ScreenTable } from '@/shared/routes';
import { LinkAccountsScreen } from './screens/LinkAccountsScreen';
import { LinkedAccountScreen } from './screens/LinkedAccountScreen';
import { UploadsScreen } from './screens/UploadsScreen';

export { ConfirmedAction } from './components/ConfirmedAction';
export { LinkBanners } from './components/LinkBanners';
export { UndoUploads } from './components/UndoUploads';
export { useLinking } from './useLinking';

declare module '@/shared/routes' {
  interface RouteParams {
    LinkedAccount: { id: string };
    Uploads: { linkId: string };
  }
}

export const linksScreens: ScreenTable = {
  LinkAccounts: {
    getComponent: () => LinkAccountsScreen,
    title: ({ links }, params) =>
      params?.onboarding ? links.onboardingTitle : links.title,
  },
  LinkedAccount: {
    getComponent: () => LinkedAccountScreen,
    title: ({ links }) => links.account.title,
    modal: true,
  },
  Uploads: {
    getComponent: () => UploadsScreen,
    title: ({ links }) => links.uploads.title,
  },
};
