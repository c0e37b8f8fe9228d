import {
  findFocusedRoute,
  type LinkingOptions,
} from '@react-navigation/native';
import { Platform } from 'react-native';
import type { Routes } from '@/shared/routes';
import { TABS } from './Tabs';

/**
 * Makes the browser's back button work. The address names only the screen: paths belong to the API,
 * and a screen's params would put merchants into the browser's history. A reload returns to a tab.
 */
export const browserHistory: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: (state) => `/?screen=${findFocusedRoute(state)?.name}`,
  getStateFromPath(path) {
    const tab = TABS.find(({ name }) => path.endsWith(`?screen=${name}`));
    const routes = [{ name: tab?.name ?? 'Home' }];
    return { routes: [{ name: 'Tabs', state: { routes } }] };
  },
};
