import { achievements } from '../../db/collections/achievements';
import type { Inspected } from './section';

export function inspectAchievements({ member }: Inspected): object[] {
  return member
    .all(achievements)
    .sort((a, b) => a.unlockedAt.localeCompare(b.unlockedAt))
    .map(({ code, unlockedAt }) => ({ code, unlockedAt }));
}
