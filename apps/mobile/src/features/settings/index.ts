import type { ScreenTable } from '@/shared/routes';
import { DisplayNameScreen } from './screens/DisplayNameScreen';

export { SettingsScreen } from './screens/SettingsScreen';

declare module '@/shared/routes' {
  interface RouteParams {
    DisplayName: undefined;
  }
}

export const settingsScreens: ScreenTable = {
  DisplayName: {
    getComponent: () => DisplayNameScreen,
    title: (text) => text.settings.name.title,
    modal: true,
  },
};
