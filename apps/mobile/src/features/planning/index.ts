import type { ScreenTable } from '@/shared/routes';
import { PlanningScreen } from './screens/PlanningScreen';

export { AddToPlan } from './components/AddToPlan';

export const planningScreens: ScreenTable = {
  Planning: {
    getComponent: () => PlanningScreen,
    title: (text) => text.planning.title,
    premium: true,
  },
};
