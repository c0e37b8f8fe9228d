import type { ScreenTable } from '@/shared/routes';
import { PlanningScreen } from './screens/PlanningScreen';

export const planningScreens: ScreenTable = {
  Planning: {
    component: PlanningScreen,
    title: (text) => text.planning.title,
    premium: true,
  },
};
