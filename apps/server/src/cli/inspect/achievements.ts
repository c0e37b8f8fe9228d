import type { Inspected } from './section';

export function inspectAchievements(_inspected: Inspected): object[] {
  return [];
}
