import { isRunning, type Goal } from '../../goals';
import { categoryOf, isSpending, type Category } from '../../ledger';
import { mean, money } from '../../money';
import type { Judge } from '../badge';
import type { Facts } from '../facts';
import { bestOf, notStarted } from '../judges';
import { roomNote } from '../monthEnd';
import { judgeRun } from '../monthRun';
import {
  areComparable,
  spentSoFar,
  sumOver,
  yardstickFor,
  type MonthSummary,
  type View,
} from '../months';
import { decisionAfter, outcomeOf, type Outcome } from '../outcome';

const MIN_CUT_PERCENT = 10;
const MATERIAL_SHARE_OF_USUAL = 0.01;

function goalJudge(facts: Facts, goal: Goal, category: Category): Judge {
  const start = facts.monthHolding(goal.startDate);
  if (!start) return notStarted('addData');
  const { baseline } = start;
  if (baseline.length === 0)
    return notStarted('setReduceGoal', 'accountsDiffer');
  const spentIn = (month: MonthSummary, view: View): number =>
    month[view].byCategory[category] ?? 0;
  const isRealCut = (view: View): boolean => {
    const usual = Math.min(
      goal.baseline ?? 0,
      mean(baseline.map((month) => spentIn(month, view))),
    );
    const cut = usual - goal.targetAmount;
    return (
      100 * cut >= MIN_CUT_PERCENT * usual &&
      cut >= MATERIAL_SHARE_OF_USUAL * yardstickFor(start)
    );
  };
  if (!isRealCut('banked')) {
    const hold = isRealCut('edited') ? 'edits' : 'smallGoal';
    return notStarted('setReduceGoal', hold);
  }
  const usualFlexible =
    sumOver(baseline, 'banked', 'flexible') / baseline.length;

  function outcome(month: MonthSummary): Outcome {
    const { from, to } = month.range;
    if (from < goal.startDate || !isRunning(goal, to)) return 'missed';
    const atTarget = outcomeOf(
      [month],
      (view) => spentIn(month, view) <= goal.targetAmount,
    );
    if (atTarget !== 'met') return atTarget;
    if (!baseline.every((one) => areComparable(one, month))) {
      return 'accountsDiffer';
    }
    return month.banked.flexible <= usualFlexible ? 'met' : 'spendingMoved';
  }

  const { open } = facts;
  const judge = judgeRun(facts, {
    outcome,
    figures: (run) => [
      { label: 'goalTarget', name: goal.name, amount: goal.targetAmount },
      ...run.map((month) => ({
        label: 'monthInCategory' as const,
        month: month.month,
        amount: money(spentIn(month, 'edited')),
        against: goal.baseline ?? undefined,
      })),
    ],
    isEvidence: (row) => isSpending(row) && categoryOf(row) === category,
    next: roomNote(
      open,
      goal.targetAmount,
      spentSoFar(open, (row) => categoryOf(row) === category),
    ),
  });
  if (!isRunning(goal, facts.today)) {
    return { ...notStarted('setReduceGoal'), earning: judge.earning };
  }
  if (open.range.from >= goal.startDate) return judge;
  return {
    earning: judge.earning,
    standing: (count) => ({
      have: 0,
      next: { kind: 'moreMonths', count },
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
