import { addDays, isDay, monthRange, shiftMonths, type Day } from '../calendar';
import { SPENDING_CATEGORIES, type Category, type History } from '../ledger';
import { NAME_MAX_LENGTH } from '../member';
import type { Money } from '../money';
import { basisOf } from './basis';
import {
  decidingMonth,
  type ChangeableTerms,
  type Goal,
  type GoalType,
} from './goal';

export const MAX_GOAL_YEARS = 30;

/** What the member chooses. */
export type GoalTerms = Pick<
  Goal,
  'name' | 'type' | 'category' | 'targetAmount' | 'targetDate'
>;

/** Terms as they are typed or sent. An amount that could not be read is null. */
export interface GoalDraft {
  name: string;
  type: GoalType;
  category: Category | null;
  targetAmount: Money | null;
  targetDate: string;
}

export type GoalProblem =
  | 'nameMissing'
  | 'nameTooLong'
  | 'categoryMissing'
  | 'noBaseline'
  | 'amountInvalid'
  | 'amountNotBelowBaseline'
  | 'dateInvalid'
  | 'dateNotFuture'
  | 'dateBeforeMonthEnd'
  | 'dateTooFar';

export type GoalProblems = Partial<Record<keyof GoalDraft, GoalProblem>>;

/** Empty when the draft can be saved. `baseline` is undefined while the form has not loaded it. */
export function goalProblems(
  draft: GoalDraft,
  baseline: Money | null | undefined,
  today: Day,
): GoalProblems {
  const found: [keyof GoalDraft, GoalProblem | null][] = [
    ['name', nameProblem(draft.name.trim())],
    ['category', categoryProblem(draft, baseline)],
    ['targetAmount', amountProblem(draft, baseline)],
    ['targetDate', dateProblem(draft, today)],
  ];
  return Object.fromEntries(found.filter(([, problem]) => problem !== null));
}

/** An edit answers only for what it changes, so an overdue goal can still be renamed. */
export function changedProblems(
  problems: GoalProblems,
  draft: GoalDraft,
  before: GoalDraft,
): GoalProblems {
  return Object.fromEntries(
    Object.entries(problems).filter(
      ([field]) =>
        draft[field as keyof GoalDraft] !== before[field as keyof GoalDraft],
    ),
  );
}

function nameProblem(name: string): GoalProblem | null {
  if (name === '') return 'nameMissing';
  return name.length > NAME_MAX_LENGTH ? 'nameTooLong' : null;
}

function categoryProblem(
  { type, category }: GoalDraft,
  baseline: Money | null | undefined,
): GoalProblem | null {
  if (type === 'save') return null;
  if (!category || !SPENDING_CATEGORIES.includes(category)) {
    return 'categoryMissing';
  }
  return baseline === null || baseline === 0 ? 'noBaseline' : null;
}

function amountProblem(
  { type, targetAmount }: GoalDraft,
  baseline: Money | null | undefined,
): GoalProblem | null {
  if (targetAmount === null || targetAmount <= 0) return 'amountInvalid';
  const isNoCut = type === 'reduce' && !!baseline && targetAmount >= baseline;
  return isNoCut ? 'amountNotBelowBaseline' : null;
}

function dateProblem(
  { type, targetDate }: GoalDraft,
  today: Day,
): GoalProblem | null {
  if (!isDay(targetDate)) return 'dateInvalid';
  if (targetDate <= today) return 'dateNotFuture';
  if (targetDate > shiftMonths(today, MAX_GOAL_YEARS * 12)) return 'dateTooFar';
  const isDecidedAlready = monthRange(decidingMonth(targetDate)).to < today;
  return type === 'reduce' && isDecidedAlready ? 'dateBeforeMonthEnd' : null;
}

export function startGoal(
  { id, createdAt }: Pick<Goal, 'id' | 'createdAt'>,
  terms: GoalTerms,
  history: History,
  today: Day,
): Goal {
  const category = terms.type === 'reduce' ? terms.category : null;
  return {
    id,
    name: terms.name.trim(),
    type: terms.type,
    category,
    targetAmount: terms.targetAmount,
    targetDate: terms.targetDate,
    currency: history.currency,
    createdAt,
    startDate: today,
    ...basisOf({ category }, history, today),
    closedOn: null,
    earlier: [],
  };
}

/** New terms from `today`. Earlier days keep theirs, so that no other goal's past is rewritten. */
export function revise<Held extends Goal>(
  goal: Held,
  changes: Partial<ChangeableTerms>,
  today: Day,
): Held {
  const { targetAmount, targetDate, closedOn, earlier } = goal;
  const next = {
    targetAmount: changes.targetAmount ?? targetAmount,
    targetDate: changes.targetDate ?? targetDate,
    closedOn: changes.closedOn === undefined ? closedOn : changes.closedOn,
  };
  const isRetargeted =
    next.targetAmount !== targetAmount || next.targetDate !== targetDate;
  if (!isRetargeted && next.closedOn === closedOn) return goal;
  const until = addDays(today, -1);
  const hasHeldADay =
    goal.startDate <= until && earlier.at(-1)?.until !== until;
  return {
    ...goal,
    ...next,
    earlier: hasHeldADay
      ? [...earlier, { targetAmount, targetDate, closedOn, until }]
      : earlier,
  };
}
