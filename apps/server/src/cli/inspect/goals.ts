import { isDay, type Day } from '@finance-habit/core/calendar';
import { goalsApi } from '@finance-habit/contract';
import { z } from 'zod';
import { goals } from '../../db/collections/goals';
import type { Draft } from '../../db/draft';
import { OperatorError } from '../../db/operatorError';
import { addGoal } from '../../features/addGoal';
import { checkedTerms } from '../../features/goals/terms';
import { Refusal } from '../../http/refusal';
import { textsFor } from '../../i18n';

export interface PlannedGoal {
  createdAt: Day;
  /** Called inside the write of the first inspected day on or after `createdAt`, once that day's rows are in. */
  create: (draft: Draft, now: Date) => void;
}

const goalOption = goalsApi.routes['POST /goals'].body.extend({
  targetAmount: z.union([z.string(), z.number()]).transform(String),
  createdAt: z
    .string()
    .transform((text) => text.slice(0, 10))
    .refine(isDay, 'Write a day as YYYY-MM-DD'),
});

/** Reads one `--goal`. Throws an `OperatorError` that names what is wrong. */
export function readGoalOption(json: string): PlannedGoal {
  const option = goalOption.safeParse(parseJson(json));
  if (!option.success) {
    const causes = option.error.issues.map(
      ({ path, message }) => `${path.join('.')}: ${message}`,
    );
    throw new OperatorError(`--goal is not valid. ${causes.join('; ')}`);
  }
  const { createdAt, ...body } = option.data;
  return {
    createdAt,
    create: (draft) => {
      const number = draft.all(goals).length;
      // A millisecond apart, so that goals keep the order in which they were given.
      const now = new Date(Date.parse(createdAt) + number);
      try {
        addGoal(
          draft,
          `goal-${number}`,
          checkedTerms(body, draft, createdAt),
          createdAt,
          now,
        );
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        throw new OperatorError(
          `--goal "${body.name}": ${error.words(textsFor('en')).message}`,
        );
      }
    },
  };
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw new OperatorError(`--goal is not JSON: ${json}`);
  }
}
