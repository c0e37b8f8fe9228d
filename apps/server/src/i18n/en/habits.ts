import { MAX_HABIT_COUNT, type RuleProblem } from '@finance-habit/core/habits';

const problems: Record<RuleProblem, string> = {
  categoryMissing: 'Choose a spending category.',
  merchantMissing: 'Choose a merchant from your transactions.',
  countInvalid: `Enter a whole number from 0 to ${MAX_HABIT_COUNT}.`,
  amountInvalid: 'Enter an amount of 0 or more.',
};

export const habits = {
  problems,
  tooMany: (most: number): string =>
    `You can keep up to ${most} habits. Delete one to start another.`,
};
