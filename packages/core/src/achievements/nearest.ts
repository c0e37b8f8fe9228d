import { badgeOf } from './badge';
import type { BadgeProgress } from './review';

export const NEAREST_COUNT = 3;

/** Later than any real decision. */
const UNDECIDED = '9999';

/** The codes of the badges most within reach: each family's lowest locked tier, furthest along first. */
export function nearestBadges(progress: readonly BadgeProgress[]): string[] {
  const familyAt = (index: number): string | undefined => {
    const code = progress[index]?.code;
    return code && badgeOf(code).family;
  };
  // A badge that is held back is further off than its figures suggest.
  const reach = ({ share, hold }: BadgeProgress): number =>
    hold && hold.kind !== 'stale' ? share / 2 : share;
  return progress
    .filter(
      ({ applies }, index) =>
        applies && familyAt(index) !== familyAt(index - 1),
    )
    .sort(
      (a, b) =>
        reach(b) - reach(a) ||
        (a.decidedOn ?? UNDECIDED).localeCompare(b.decidedOn ?? UNDECIDED),
    )
    .slice(0, NEAREST_COUNT)
    .map(({ code }) => code);
}
