import { BADGES } from './badge';
import type { BadgeProgress } from './review';

export const NEAREST_COUNT = 3;

/** Later than any real decision. */
const UNDECIDED = '9999';

/** The codes of the badges most within reach: each family's lowest locked tier, furthest along first. */
export function nearestBadges(progress: readonly BadgeProgress[]): string[] {
  const familyOf = new Map(BADGES.map(({ code, family }) => [code, family]));
  // A badge that is held back is further off than its figures suggest.
  const reach = ({ share, hold }: BadgeProgress): number =>
    hold && hold.kind !== 'stale' ? share / 2 : share;
  return progress
    .filter(
      ({ code, applies }, index) =>
        applies &&
        familyOf.get(code) !== familyOf.get(progress[index - 1]?.code ?? ''),
    )
    .sort(
      (a, b) =>
        reach(b) - reach(a) ||
        (a.decidedOn ?? UNDECIDED).localeCompare(b.decidedOn ?? UNDECIDED),
    )
    .slice(0, NEAREST_COUNT)
    .map(({ code }) => code);
}
