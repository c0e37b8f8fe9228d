import { decidingMonth, isRunning, termsOn, type Goal } from '../../goals';
import { categoryOf, isSpending, type Category } from '../../ledger';
import { money } from '../../money';
import type { Judge } from '../badge';
import type { Facts } from '../facts';
import { bestOf, notStarted } from '../judges';
import { roomNote } from '../monthEnd';
import { judgeRun } from '../monthRun';
import { spentOn, spentSoFar, type MonthSummary } from '../months';
import { decisionAfter, outcomeOf, spanOf, type Outcome } from '../outcome';
import { isTokenGoal } from '../tokenGoal';

/** A month that the goal ran through, or the one that decides it. */
function counts(goal: Goal, { month, range }: MonthSummary): boolean {
  const terms = termsOn(goal, range.to);
  const isWhole = range.from >= goal.startDate;
  return (
    (isWhole || month === decidingMonth(terms.targetDate)) &&
    isRunning(terms, range.to) &&
    !isTokenGoal(terms, 0)
  );
}

/** By the target in force when the month ended. */
export function isWithinTarget(
  goal: Goal,
  category: Category,
  month: MonthSummary,
): Outcome {
  if (!counts(goal, month)) return 'missed';
  const { targetAmount } = termsOn(goal, month.range.to);
  return outcomeOf([month], spentOn(month, category) <= targetAmount);
}

export function reduceGoals({ goals, history }: Facts): [Goal, Category][] {
  return goals.flatMap((goal) =>
    goal.category && goal.currency === history.currency
      ? [[goal, goal.category]]
      : [],
  );
}

function goalJudge(facts: Facts, goal: Goal, category: Category): Judge {
  const { open } = facts;
  const judge = judgeRun(facts, {
    outcome: (month) => isWithinTarget(goal, category, month),
    figures: (run) => [
      {
        label: 'goalTarget',
        name: goal.name,
        amount: termsOn(goal, spanOf(run).to).targetAmount,
      },
      ...run.map((month) => ({
        label: 'monthInCategory' as const,
        month: month.month,
        amount: money(spentOn(month, category)),
        against: goal.baseline ?? undefined,
      })),
    ],
    isEvidence: (row) => isSpending(row) && categoryOf(row) === category,
    next: roomNote(
      open,
      goal.targetAmount,
      spentSoFar(open, (row) => categoryOf(row) === category),
      goal.name,
    ),
  });
  const isToken = isTokenGoal(goal, 0);
  if (isToken || goal.closedOn || !isRunning(goal, facts.today)) {
    const idle = notStarted('setReduceGoal', isToken ? 'smallGoal' : undefined);
    return { ...idle, earning: judge.earning };
  }
  if (counts(goal, open)) return judge;
  return {
    earning: judge.earning,
    standing: (count) => ({
      have: 0,
      next: { kind: 'nextMonth', name: goal.name, amount: goal.targetAmount },
      decidedOn: decisionAfter(facts, count + (open.flaw ? 0 : 1)),
    }),
  };
}

export function newNormal(facts: Facts): Judge {
  const judges = reduceGoals(facts).map((one) => goalJudge(facts, ...one));
  return bestOf(judges, notStarted('setReduceGoal'));
}
