import { badgeOf } from './badge';
import type { BadgeProgress } from './review';

const NEAREST_COUNT = 3;
/** Later than any real decision. */
const UNDECIDED = '9999';
/** Anyone can earn the first streak in a week, so it is near even before a habit is started. */
const HEAD_START: Record<string, number> = { streak_7: 0.3 };

// A badge that is held back is further off than its figures suggest.
function reachOf({ code, share, hold }: BadgeProgress): number {
  const reach = Math.max(share, HEAD_START[code] ?? 0);
  return hold && hold.kind !== 'stale' ? reach / 2 : reach;
}

/** The codes of the badges most within reach: each family's lowest locked tier, furthest along first. */
export function nearestBadges(progress: readonly BadgeProgress[]): string[] {
  const families = progress.map(({ code }) => badgeOf(code).family);
  return progress
    .filter(
      ({ applies }, index) =>
        applies && families[index] !== families[index - 1],
    )
    .sort(
      (a, b) =>
        reachOf(b) - reachOf(a) ||
        badgeOf(a.code).level - badgeOf(b.code).level ||
        (a.decidedOn ?? UNDECIDED).localeCompare(b.decidedOn ?? UNDECIDED),
    )
    .slice(0, NEAREST_COUNT)
    .map(({ code }) => code);
}
