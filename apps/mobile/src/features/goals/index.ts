import type { ScreenTable } from '@/shared/routes';
import { FirstGoalScreen } from './screens/FirstGoalScreen';
import { GoalEditorScreen } from './screens/GoalEditorScreen';
import { GoalScreen } from './screens/GoalScreen';
import { GoalsScreen } from './screens/GoalsScreen';

declare module '@/shared/routes' {
  interface RouteParams {
    Goal: { id: string };
    GoalEditor: { id?: string };
  }
}

export const goalsScreens: ScreenTable = {
  FirstGoal: {
    component: FirstGoalScreen,
    title: (text) => text.goals.first.title,
  },
  Goals: { component: GoalsScreen, title: (text) => text.goals.title },
  Goal: { component: GoalScreen, title: (text) => text.goals.detail },
  GoalEditor: {
    component: GoalEditorScreen,
    title: ({ goals }, { id }) => (id ? goals.edit : goals.add),
    modal: true,
  },
};

export { AttentionGoalCard } from './components/AttentionGoalCard';
