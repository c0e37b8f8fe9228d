import type { GoalTermsBody } from '@finance-habit/contract';
import type { Day } from '@finance-habit/core/calendar';
import {
  baselineOf,
  changedProblems,
  goalProblems,
  revise,
  type GoalDraft,
  type GoalProblems,
  type GoalTerms,
} from '@finance-habit/core/goals';
import { wordProblems } from '@finance-habit/core/member';
import { parseDecimal } from '@finance-habit/core/money';
import type { StoredGoal } from '../../db/collections/goals';
import type { Member } from '../../db/member';
import { invalidFields } from '../../http/refusal';

/** The terms of a new goal, or a refusal that names each wrong field. */
export function checkedTerms(
  body: GoalTermsBody,
  member: Member,
  today: Day,
): GoalTerms {
  const category = body.category ?? null;
  const typed = {
    ...body,
    category,
    targetAmount: parseDecimal(body.targetAmount, member.currency),
  };
  const baseline = category
    ? baselineOf(member.history, category, today)
    : undefined;
  return unlessWrong(typed, goalProblems(typed, baseline, today));
}

export function editedGoal(
  goal: StoredGoal,
  { closed, ...edit }: Partial<GoalTermsBody> & { closed?: boolean },
  today: Day,
): StoredGoal {
  const isRecast =
    (edit.type ?? goal.type) !== goal.type ||
    (goal.type === 'reduce' &&
      (edit.category ?? goal.category) !== goal.category);
  if (isRecast)
    throw invalidFields((texts) => ({ type: texts.goals.fixedType }));
  const typed: GoalDraft = {
    ...goal,
    name: edit.name ?? goal.name,
    targetDate: edit.targetDate ?? goal.targetDate,
    targetAmount:
      edit.targetAmount === undefined
        ? goal.targetAmount
        : parseDecimal(edit.targetAmount, goal.currency),
  };
  const problems = goalProblems(typed, goal.baseline, today);
  const terms = unlessWrong(typed, changedProblems(problems, typed, goal));
  const isClosed = closed ?? goal.closedOn !== null;
  const closedOn = isClosed ? (goal.closedOn ?? today) : null;
  return {
    ...revise(goal, { ...terms, closedOn }, today),
    name: terms.name.trim(),
  };
}

function unlessWrong(typed: GoalDraft, problems: GoalProblems): GoalTerms {
  const { targetAmount } = typed;
  if (Object.keys(problems).length === 0 && targetAmount !== null)
    return { ...typed, targetAmount };
  throw invalidFields((texts) => wordProblems(problems, texts.goals.problems));
}
