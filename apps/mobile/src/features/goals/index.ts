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
    getComponent: () => FirstGoalScreen,
    title: (text) => text.goals.first.title,
  },
  Goals: { getComponent: () => GoalsScreen, title: (text) => text.goals.title },
  Goal: { getComponent: () => GoalScreen, title: (text) => text.goals.detail },
  GoalEditor: {
    getComponent: () => GoalEditorScreen,
    title: ({ goals }, { id }) => (id ? goals.edit : goals.add),
    modal: true,
  },
};

export { AttentionGoalCard } from './components/AttentionGoalCard';
export { GoalTile } from './components/GoalTile';
