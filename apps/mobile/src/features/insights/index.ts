import type { ScreenTable } from '@/shared/routes';
import { InsightScreen } from './screens/InsightScreen';
import { LessonsScreen } from './screens/LessonsScreen';

declare module '@/shared/routes' {
  interface RouteParams {
    Insight: { id: string };
    Lessons: undefined;
  }
}

export const insightsScreens: ScreenTable = {
  Insight: {
    getComponent: () => InsightScreen,
    title: (text) => text.insights.card,
  },
  Lessons: {
    getComponent: () => LessonsScreen,
    title: (text) => text.insights.lessons.title,
  },
};

export { undoAdvice } from './answers';
export { GoalAdvice } from './components/GoalAdvice';
export { SignalChips } from './components/SignalChips';
export { TodayInsightCard } from './components/TodayInsightCard';
export { RESULT_TONE } from './look';
export { InsightsScreen } from './screens/InsightsScreen';
