import type { Transaction } from '../ledger';
import type { Figure, Judge, Note, Step } from './badge';
import type { Facts } from './facts';
import type { MonthSummary } from './months';
import { earningOver, holdOf, monthsStanding, type Outcome } from './outcome';

/** A rule that must hold for a tier's number of months in a row. */
export interface RunRule {
  outcome: (month: MonthSummary) => Outcome;
  figures: (run: readonly MonthSummary[]) => Figure[];
  isEvidence: (row: Transaction, month: MonthSummary) => boolean;
  /** How the open month is going. */
  next: Note<Step>;
}

export function judgeRun(facts: Facts, rule: RunRule): Judge {
  const { months, open } = facts;
  const outcomes = months.map(rule.outcome);
  let length = 0;
  const lengths = outcomes.map(
    (outcome) => (length = outcome === 'met' ? length + 1 : 0),
  );
  const last = months.length - 1;

  return {
    earning(tier) {
      const end = lengths.indexOf(tier);
      if (end < 0) return undefined;
      const run = months.slice(end + 1 - tier, end + 1);
      return earningOver(run, rule.figures(run), rule.isEvidence);
    },
    standing(tier) {
      const standing = monthsStanding(
        facts,
        tier,
        length,
        rule.next,
        rule.outcome(open) === 'met',
      );
      return {
        ...standing,
        hold: standing.hold ?? holdOf(outcomes[last], months[last]),
      };
    },
  };
}
