import type { Day } from '@finance-habit/core/calendar';
import { currentFormat } from '@/i18n';
import type { ScreenTable } from '@/shared/routes';
import { CompassDayScreen, CompassScreen } from './screens/CompassScreen';

export { CompassCard } from './components/CompassCard';
export { STATE_LOOK } from './look';

declare module '@/shared/routes' {
  interface RouteParams {
    CompassDay: { day: Day };
  }
}

export const compassScreens: ScreenTable = {
  Compass: {
    getComponent: () => CompassScreen,
    title: (text) => text.compass.title,
    wide: true,
  },
  CompassDay: {
    getComponent: () => CompassDayScreen,
    title: (_, { day }) => currentFormat().day(day, 'long'),
    wide: true,
  },
};
