import {
  basisOf,
  gapOf,
  mostInNeed,
  standingsOf,
  type Standing,
} from '@finance-habit/core/goals';
import { decimalsOf, money, roundMoney } from '@finance-habit/core/money';
import {
  goalProgress,
  goals,
  type GoalWithProgress,
  type StoredGoal,
} from '../../db/collections/goals';
import type { Derivation } from '../derivation';

export function deriveGoals(derivation: Derivation): void {
  const { draft } = derivation;
  for (const goal of draft.all(goals))
    draft.put(goals, grounded(goal, derivation));
  const standings = goalStandings(derivation);
  const first = mostInNeed(standings);
  draft.replaceAll(
    goalProgress,
    standings.map((standing) => withProgress(standing, standing === first)),
  );
}

const measured = new WeakMap<Derivation, Standing[]>();

/** Measured once for each derivation, since no later step changes a goal. */
export function goalStandings(derivation: Derivation): Standing[] {
  const { draft, history, today } = derivation;
  const standings =
    measured.get(derivation) ?? standingsOf(draft.all(goals), history, today);
  measured.set(derivation, standings);
  return standings;
}

/** A goal set before any link, or on sample data that has been cleared, takes its basis from the accounts that follow. */
function grounded(
  goal: StoredGoal,
  { draft, history, today }: Derivation,
): StoredGoal {
  const isGrounded = draft.ledger.accounts.some(({ id }) =>
    goal.basisAccountIds.includes(id),
  );
  const basis = isGrounded ? null : basisOf(goal, history, today);
  if (!basis || (basis.method ?? basis.baseline) === null) return goal;
  const { currency } = history;
  const scale = 10 ** (decimalsOf(currency) - decimalsOf(goal.currency));
  return {
    ...goal,
    ...basis,
    currency,
    targetAmount: roundMoney(Math.max(1, goal.targetAmount * scale)),
    earlier: [],
    basisAccountIds: history.accounts.map(({ id }) => id),
  };
}

function withProgress(
  standing: Standing,
  needsAttention: boolean,
): GoalWithProgress {
  const { goal, status, amount, progress, monthlyNeed, arrival } = standing;
  return {
    ...goal,
    status,
    amount: money(Math.max(0, amount)),
    putAway: money(Math.max(0, standing.timeline.at(-1)?.putAway ?? 0)),
    reachedOn: standing.reachedOn,
    shortfall: money(Math.max(0, -amount)),
    gap: gapOf(standing),
    progress,
    monthlyNeed,
    arrival,
    needsAttention,
  };
}
