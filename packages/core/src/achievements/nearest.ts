import { daysBetween, type Day } from '../calendar';
import { badgeOf } from './badge';
import type { BadgeProgress } from './review';

const NEAREST_COUNT = 3;
const NEAR_SHARE = 0.25;
const NEAR_DAYS = 100;
/** A month or a week away whatever has happened so far, so they are near before they are begun. */
const FIRST_STEPS = ['streak_7', 'on_course_1', 'in_the_black_1'];

// A badge that is held back is further off than its figures suggest.
function reachOf({ code, share, hold, next }: BadgeProgress): number {
  if (next.kind === 'linkAccount' || next.kind === 'finishCheckUp') return 0;
  const reach = Math.max(share, FIRST_STEPS.includes(code) ? NEAR_SHARE : 0);
  return hold && hold.kind !== 'stale' ? reach / 2 : reach;
}

/** The codes of the badges within reach: each family's lowest locked tier, once it is well begun, furthest along first. */
export function nearestBadges(
  progress: readonly BadgeProgress[],
  today: Day,
): string[] {
  const families = progress.map(({ code }) => badgeOf(code).family);
  return progress
    .filter((_, index) => families[index] !== families[index - 1])
    .filter((badge) => badge.applies && reachOf(badge) >= NEAR_SHARE)
    .filter(
      ({ decidedOn }) => daysBetween(today, decidedOn ?? today) <= NEAR_DAYS,
    )
    .sort((a, b) => reachOf(b) - reachOf(a))
    .slice(0, NEAREST_COUNT)
    .map(({ code }) => code);
}
