import type { ScreenTable } from '@/shared/routes';
import { AchievementScreen } from './screens/AchievementScreen';
import { AchievementsScreen } from './screens/AchievementsScreen';
import { MilestoneScreen } from './screens/MilestoneScreen';
import { MilestonesScreen } from './screens/MilestonesScreen';

export { AwaitingCheckUp } from './components/AwaitingCheckUp';
export { LatestMilestones } from './components/LatestMilestones';
export { MilestoneCard } from './components/MilestoneCard';
export { NearestBadges } from './components/NearestBadges';
export { TokenGoalNote } from './components/TokenGoalNote';
export { UnlockCelebration } from './components/UnlockCelebration';

declare module '@/shared/routes' {
  interface RouteParams {
    Achievement: { code: string };
    Milestones: undefined;
    Milestone: { id: string };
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
  Milestones: {
    getComponent: () => MilestonesScreen,
    title: (text) => text.achievements.milestones.title,
  },
  Milestone: {
    getComponent: () => MilestoneScreen,
    title: (text) => text.achievements.milestones.one,
  },
};
