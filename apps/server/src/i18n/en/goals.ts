import { MAX_GOAL_YEARS, type GoalProblem } from '@finance-habit/core/goals';
import type { Category } from '@finance-habit/core/ledger';
import { NAME_MAX_LENGTH } from '@finance-habit/core/member';
import type { Wording } from '../wording';

const problems: Record<GoalProblem, string> = {
  nameMissing: 'Give the goal a name.',
  nameTooLong: `Keep the name to ${NAME_MAX_LENGTH} characters.`,
  categoryMissing: 'Choose a spending category.',
  noBaseline:
    'No full month shows spending in this category yet, so there is nothing to compare with.',
  amountInvalid: 'Enter an amount above zero, such as 1200 or 49.50.',
  amountNotBelowBaseline:
    'Choose a monthly level below what you usually spend.',
  dateInvalid: 'Write the date as YYYY-MM-DD.',
  dateNotFuture: 'Choose a date after today.',
  dateBeforeMonthEnd:
    'Choose the end of this month or later: a whole month decides this goal.',
  dateTooFar: `Choose a date within ${MAX_GOAL_YEARS} years.`,
};

export const goals = {
  problems,
  fixedType: 'A goal keeps its type and category. Set a new goal instead.',
  tooMany: (most: number): string =>
    `You can keep up to ${most} goals. Delete one first.`,
  suggestedName: (category: Category, say: Wording): string =>
    `Less on ${say.category(category).toLowerCase()}`,
};
