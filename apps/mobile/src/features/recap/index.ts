import type { ScreenTable } from '@/shared/routes';
import { RecapScreen } from './screens/RecapScreen';

export const recapScreens: ScreenTable = {
  Recap: {
    getComponent: () => RecapScreen,
    title: ({ recap }) => recap.title,
    modal: true,
  },
};
