import { decidingMonth, isRunning, type Goal } from '../../goals';
import { categoryOf, isSpending, type Category } from '../../ledger';
import { money } from '../../money';
import type { Judge } from '../badge';
import type { Facts } from '../facts';
import { bestOf, notStarted } from '../judges';
import { roomNote } from '../monthEnd';
import { judgeRun } from '../monthRun';
import { spentOn, spentSoFar, type MonthSummary } from '../months';
import { decisionAfter, outcomeOf } from '../outcome';
import { isTokenGoal } from '../tokenGoal';

/** A month that the goal ran through, or the one that decides it. A target counts from the day it was set. */
function counts(goal: Goal, { month, range }: MonthSummary): boolean {
  const isWhole = range.from >= goal.startDate;
  return (
    (isWhole || month === decidingMonth(goal.targetDate)) &&
    range.to >= goal.revisedOn &&
    isRunning(goal, range.to)
  );
}

function goalJudge(facts: Facts, goal: Goal, category: Category): Judge {
  if (isTokenGoal(goal, 0)) return notStarted('setReduceGoal', 'smallGoal');
  const { open } = facts;
  const judge = judgeRun(facts, {
    outcome: (month) =>
      counts(goal, month)
        ? outcomeOf([month], spentOn(month, category) <= goal.targetAmount)
        : 'missed',
    figures: (run) => [
      { label: 'goalTarget', name: goal.name, amount: goal.targetAmount },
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
  if (counts(goal, open)) return judge;
  if (!isRunning(goal, facts.today) || goal.closedOn) {
    return { ...notStarted('setReduceGoal'), earning: judge.earning };
  }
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
  const judges = facts.goals.flatMap((goal) =>
    goal.category && goal.currency === facts.history.currency
      ? goalJudge(facts, goal, goal.category)
      : [],
  );
  return bestOf(judges, notStarted('setReduceGoal'));
}
