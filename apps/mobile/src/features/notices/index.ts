import {
  defineBackgroundSync,
  notifier,
  stopBackgroundSync,
} from '@/services/notifier';
import type { ScreenTable } from '@/shared/routes';
import { onSignOut, restoreSession, sync } from '@/store';
import { deliverNotices } from './deliver';
import { NotificationsScreen } from './screens/NotificationsScreen';

export { NoticeBanner } from './components/NoticeBanner';
export { NoticeSettings } from './components/NoticeSettings';
export { useNotices } from './useNotices';

declare module '@/shared/routes' {
  interface RouteParams {
    Notifications: undefined;
  }
}

export const noticesScreens: ScreenTable = {
  Notifications: {
    getComponent: () => NotificationsScreen,
    title: (text) => text.notices.title,
  },
};

// Both run with no screen mounted: a sign-in can also end during a background sync.
defineBackgroundSync(async () => {
  await restoreSession();
  await sync();
  await deliverNotices();
});
onSignOut(() => Promise.all([notifier.clear(), stopBackgroundSync()]));
