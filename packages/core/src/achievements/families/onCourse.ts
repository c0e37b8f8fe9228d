import { isSpending } from '../../ledger';
import type { Judge } from '../badge';
import type { Facts } from '../facts';
import { endsOnTrack, onTrackNote, spentFigure } from '../monthEnd';
import { decisionAfter, earningOver, holdOf, monthsStanding } from '../outcome';

/** Months that end on track. They need not be in a row. */
export function onCourse(facts: Facts): Judge {
  const { months, open } = facts;
  const outcomes = months.map(endsOnTrack);
  const onTrack = months.filter((_, index) => outcomes[index] === 'met');
  const last = months.length - 1;
  return {
    earning(tier) {
      if (onTrack.length < tier) return undefined;
      const counted = onTrack.slice(0, tier);
      const figures = counted.map((month) => spentFigure(month));
      return earningOver(counted, figures, isSpending);
    },
    standing(tier) {
      const have = onTrack.length;
      const isGoingWell = endsOnTrack(open) === 'met';
      const next = onTrackNote(open);
      const standing = monthsStanding(facts, tier, have, next, isGoingWell);
      const hold = standing.hold ?? holdOf(outcomes[last], months[last]);
      if (open.baseline.length > 0) return { ...standing, hold };
      // The first whole month only sets what is usual.
      const count = tier - have + 1;
      const decidedOn = decisionAfter(facts, count);
      return {
        have: have || null,
        hold,
        next: { kind: 'moreMonths', count },
        decidedOn,
      };
    },
  };
}
