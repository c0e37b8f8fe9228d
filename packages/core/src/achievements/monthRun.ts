import type { Transaction } from '../ledger';
import type { Figure, Judge, Note, Step } from './badge';
import type { Facts } from './facts';
import type { MonthSummary } from './months';
import { earningOver, holdOf, monthsStanding, type Outcome } from './outcome';

/** A rule that must hold for a tier's number of months in a row. */
export interface RunRule {
  outcome: (month: MonthSummary) => Outcome;
  /** A further test of the months that would earn the badge. */
  confirm?: (run: readonly MonthSummary[]) => Outcome;
  figures: (run: readonly MonthSummary[]) => Figure[];
  isEvidence: (row: Transaction) => boolean;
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
  const runEnding = (index: number, tier: number): MonthSummary[] =>
    months.slice(index + 1 - tier, index + 1);
  const confirm = rule.confirm ?? (() => 'met');
  const last = months.length - 1;

  return {
    earning(tier) {
      const end = lengths.findIndex(
        (run, index) =>
          run >= tier && confirm(runEnding(index, tier)) === 'met',
      );
      if (end < 0) return undefined;
      const run = runEnding(end, tier);
      return earningOver(run, rule.figures(run), rule.isEvidence);
    },
    standing(tier) {
      const isLongEnough = length >= tier;
      const latest = isLongEnough
        ? confirm(runEnding(last, tier))
        : outcomes[last];
      const standing = monthsStanding(
        facts,
        tier,
        Math.min(length, tier - 1),
        rule.next,
        rule.outcome(open) === 'met',
      );
      return {
        ...standing,
        hold: standing.hold ?? holdOf(latest, months[last]),
      };
    },
  };
}
