import type { HabitTemplateName } from '@finance-habit/core/habits';
import type { ScreenTable } from '@/shared/routes';
import { HabitFormScreen } from './screens/HabitFormScreen';
import { HabitsScreen } from './screens/HabitsScreen';

export { StreakStrip } from './components/StreakStrip';

declare module '@/shared/routes' {
  interface RouteParams {
    HabitForm: { id?: string; template?: HabitTemplateName } | undefined;
  }
}

export const habitsScreens: ScreenTable = {
  Habits: {
    getComponent: () => HabitsScreen,
    title: (text) => text.habits.title,
  },
  HabitForm: {
    getComponent: () => HabitFormScreen,
    title: ({ habits }, params) => (params?.id ? habits.edit : habits.create),
    modal: true,
  },
};
