import type {
  AchievementRecord,
  BadgeRecord,
  LockedBadgeRecord,
} from '@finance-habit/contract';
import { BADGES } from '@finance-habit/core/achievements';
import { useList, useView } from '@/store';

export type AnyBadge = AchievementRecord | LockedBadgeRecord;

export interface Badges {
  /** In the catalogue's order. */
  all: AnyBadge[];
  /** Newest first. */
  earned: AchievementRecord[];
  nearest: LockedBadgeRecord[];
  /** Leaves out those that cannot apply. */
  total: number;
}

export function isEarned(badge: AnyBadge): badge is AchievementRecord {
  return 'earnedOn' in badge;
}

export function applies(badge: AnyBadge): boolean {
  return isEarned(badge) || badge.applies;
}

export function fullName({ title, tierName }: BadgeRecord): string {
  return tierName ? `${title} · ${tierName}` : title;
}

/** The highest tier of each family, highest first. */
export function highlightsOf(
  badges: readonly AchievementRecord[],
): AchievementRecord[] {
  return [...badges]
    .sort((a, b) => b.level - a.level)
    .filter(
      (badge, index, all) =>
        all.findIndex(({ family }) => family === badge.family) === index,
    );
}

export function useBadges(): Badges {
  const earned = useList('achievements');
  const { locked = [], nearest = [] } = useView('badgeProgress') ?? {};
  const known = [...earned, ...locked];
  const all = BADGES.flatMap(
    ({ code }) => known.find((badge) => badge.code === code) ?? [],
  );
  return {
    all,
    earned: all
      .filter(isEarned)
      .sort(
        (a, b) => b.earnedOn.localeCompare(a.earnedOn) || b.level - a.level,
      ),
    nearest: nearest.flatMap((code) =>
      locked.filter((one) => one.code === code),
    ),
    total: all.filter(applies).length,
  };
}
