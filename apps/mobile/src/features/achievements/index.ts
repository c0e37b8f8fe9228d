import type { ScreenTable } from '@/shared/routes';
import { AchievementScreen } from './screens/AchievementScreen';
import { AchievementsScreen } from './screens/AchievementsScreen';

export { NextBadgeCard } from './components/NextBadgeCard';
export { UnlockCelebration } from './components/UnlockCelebration';

declare module '@/shared/routes' {
  interface RouteParams {
    Achievement: { code: string };
  }
}

export const achievementsScreens: ScreenTable = {
  Achievements: {
    getComponent: () => AchievementsScreen,
    title: (text) => text.achievements.title,
  },
  Achievement: {
    getComponent: () => AchievementScreen,
    title: (text) => text.achievements.badge,
  },
};
