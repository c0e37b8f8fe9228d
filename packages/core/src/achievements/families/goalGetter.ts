import {
  booksOf,
  goalTimelines,
  isRunning,
  savingRows,
  type Goal,
  type GoalDay,
} from '../../goals';
import { through } from '../../ledger';
import { money } from '../../money';
import type { Judge } from '../badge';
import type { Facts } from '../facts';
import { bestOf, notStarted } from '../judges';
import { usualFor } from '../months';
import { isTokenGoal } from '../tokenGoal';

function goalJudge(facts: Facts, goal: Goal, days: readonly GoalDay[]): Judge {
  const { startDate, targetAmount, name, method } = goal;
  const start = facts.monthHolding(startDate) ?? facts.open;
  if (isTokenGoal(goal, usualFor(start))) {
    return notStarted('setSaveGoal', 'smallGoal');
  }
  const neededFor = (tier: number): number =>
    Math.ceil((targetAmount * tier) / 100);
  return {
    earning(tier) {
      const day = days.find(({ amount }) => amount >= neededFor(tier));
      if (!day || !method) return undefined;
      const period = { from: startDate, to: day.date };
      return {
        period,
        figures: [
          { label: 'goalTarget', name, amount: targetAmount },
          { label: 'goalSaved', day: day.date, amount: day.amount },
        ],
        rows: savingRows(booksOf(facts.history), method, period),
      };
    },
    standing(tier) {
      if (!isRunning(goal, facts.today) || goal.closedOn) {
        return notStarted('setSaveGoal').standing(tier);
      }
      const saved = days.at(-1)?.amount ?? 0;
      const amount = money(neededFor(tier) - saved);
      return {
        have: Math.floor((100 * Math.max(0, saved)) / targetAmount),
        next: { kind: 'goalMore', name, amount },
      };
    },
  };
}

/** One for each save goal. A tier is any percentage of its target. */
export function saveGoalJudges(facts: Facts): Map<Goal, Judge> {
  const { history, asOf } = facts;
  const saving = facts.goals.filter(
    (goal) => goal.type === 'save' && goal.currency === history.currency,
  );
  const timelines = goalTimelines(saving, history);
  return new Map(
    saving.map((goal) => [
      goal,
      goalJudge(facts, goal, through(timelines.get(goal.id) ?? [], asOf)),
    ]),
  );
}

export function goalGetter(facts: Facts): Judge {
  const judges = [...saveGoalJudges(facts).values()];
  return bestOf(judges, notStarted('setSaveGoal'));
}
