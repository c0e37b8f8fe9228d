import { byDate } from '@finance-habit/core/ledger';
import { achievements, milestones } from '../../db/collections/achievements';
import { presentMilestone } from '../../features/achievements';
import type { Inspected } from './section';

export function inspectAchievements({ member }: Inspected): object[] {
  return member
    .all(achievements)
    .sort((a, b) => a.unlockedAt.localeCompare(b.unlockedAt))
    .map(({ code, unlockedAt }) => ({ code, unlockedAt }));
}

export function inspectMilestones({ member, wording }: Inspected): object[] {
  return member
    .all(milestones)
    .map((stored) => presentMilestone(stored, wording))
    .sort(byDate)
    .map(({ date, kind, title, body }) => ({ date, kind, title, body }));
}
