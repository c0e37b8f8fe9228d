import {
  HIGHEST_PERCENT,
  LOWEST_PERCENT,
  type ChangeProblem,
} from '@finance-habit/core/scenarios';

const problems: Record<ChangeProblem, string> = {
  oneChange: 'Give either a percentage or a weekly amount.',
  percentInvalid: `Choose a whole percentage from ${LOWEST_PERCENT} to ${HIGHEST_PERCENT}, other than 0.`,
  amountInvalid: 'Enter a weekly amount other than 0.',
};

export const scenarios = {
  problems,
  unknownTarget: 'Choose a spending category, or a merchant you have paid.',
  tooMany: (most: number): string =>
    `You can keep up to ${most} scenarios. Delete one to save another.`,
};
