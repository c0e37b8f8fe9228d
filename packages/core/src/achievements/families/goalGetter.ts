import {
  booksOf,
  goalTimelines,
  isRunning,
  savingRows,
  type Goal,
  type GoalDay,
} from '../../goals';
import { through } from '../../ledger';
import { money, type Money } from '../../money';
import type { Judge } from '../badge';
import type { Facts } from '../facts';
import { bestOf, notStarted } from '../judges';
import { usualFor } from '../months';
import { isTokenGoal } from '../tokenGoal';

function goalJudge(facts: Facts, goal: Goal, days: readonly GoalDay[]): Judge {
  const { startDate, targetAmount, name, method } = goal;
  const start = facts.monthHolding(startDate) ?? facts.open;
  const isToken = (target: Money): boolean =>
    isTokenGoal({ ...goal, targetAmount: target }, usualFor(start));
  return {
    earning(tier) {
      const day = days.find(
        ({ amount, target }) =>
          100 * amount >= tier * target && !isToken(target),
      );
      if (!day || !method) return undefined;
      const period = { from: startDate, to: day.date };
      return {
        period,
        figures: [
          { label: 'goalTarget', name, amount: day.target },
          { label: 'goalSaved', day: day.date, amount: day.amount },
        ],
        rows: savingRows(booksOf(facts.history), method, period),
      };
    },
    standing(tier) {
      if (!isRunning(goal, facts.today) || goal.closedOn) {
        return notStarted('setSaveGoal').standing(tier);
      }
      if (isToken(targetAmount)) {
        return notStarted('setSaveGoal', 'smallGoal').standing(tier);
      }
      const saved = days.at(-1)?.amount ?? 0;
      const amount = money(Math.ceil((targetAmount * tier) / 100) - saved);
      return {
        have: Math.floor((100 * Math.max(0, saved)) / targetAmount),
        next: { kind: 'goalMore', name, amount },
      };
    },
  };
}

const judged = new WeakMap<Facts, Map<Goal, Judge>>();

/** One for each save goal. A tier is any percentage of the target in force that day. */
export function saveGoalJudges(facts: Facts): Map<Goal, Judge> {
  const known = judged.get(facts);
  if (known) return known;
  const { history, asOf } = facts;
  const saving = facts.goals.filter(
    (goal) => goal.type === 'save' && goal.currency === history.currency,
  );
  const timelines = goalTimelines(saving, history);
  const judges = new Map(
    saving.map((goal) => [
      goal,
      goalJudge(facts, goal, through(timelines.get(goal.id) ?? [], asOf)),
    ]),
  );
  judged.set(facts, judges);
  return judges;
}

export function goalGetter(facts: Facts): Judge {
  const judges = [...saveGoalJudges(facts).values()];
  return bestOf(judges, notStarted('setSaveGoal'));
}
