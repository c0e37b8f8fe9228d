import type { ScreenTable } from '@/shared/routes';
import { HabitScoreScreen } from './screens/HabitScoreScreen';

export { HabitScoreTile } from './components/HabitScoreTile';

export const scoreScreens: ScreenTable = {
  Score: {
    getComponent: () => HabitScoreScreen,
    title: (text) => text.score.title,
  },
};
