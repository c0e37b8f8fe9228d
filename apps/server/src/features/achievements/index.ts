import type { achievementsApi } from '@finance-habit/contract';
import {
  achievements,
  badgeProgress,
  joining,
  milestones,
} from '../../db/collections/achievements';
import { synced, type Feature } from '../../http/feature';
import { presentProgress } from './presentProgress';
import { presentAchievement, presentMilestone } from './presentEarned';

export const achievementsFeature: Feature<typeof achievementsApi> = {
  handlers: {
    'POST /achievements/celebrated': async ({ body, write }) => {
      await write((draft) => {
        for (const code of body.codes) {
          const badge = draft.get(achievements, code);
          if (badge) draft.put(achievements, { ...badge, celebrated: true });
        }
      });
      return {};
    },
  },
  lists: {
    achievements: synced(achievements, presentAchievement),
    milestones: synced(milestones, presentMilestone),
  },
  views: {
    badgeProgress: synced(badgeProgress, presentProgress),
    sinceJoining: synced(joining),
  },
};

export { presentMilestone };
