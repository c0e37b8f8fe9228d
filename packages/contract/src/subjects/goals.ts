import {
  GOAL_STATUSES,
  GOAL_TYPES,
  SAVE_METHODS,
} from '@finance-habit/core/goals';
import {
  FOLLOW_UP_RESULTS,
  PLAN_VERDICTS,
  STEP_KINDS,
} from '@finance-habit/core/insights';
import { z } from 'zod';
import {
  amount,
  category,
  currency,
  day,
  dayRange,
  done,
  id,
  instant,
  sentCategory,
  sentFigure,
} from '../fields';
import type { Subject } from '../subject';

const goal = z.object({
  id,
  name: z.string(),
  type: z.enum(GOAL_TYPES),
  category: category.nullable(),
  /** Save: the amount to reach. Reduce: the monthly level to get down to. */
  targetAmount: amount,
  targetDate: day,
  createdAt: instant,
  startDate: day,
  currency,
  /** Reduce: the usual month when the goal was set. */
  baseline: amount.nullable(),
  method: z.enum(SAVE_METHODS).nullable(),
  status: z.enum(GOAL_STATUSES),
  /** Save: progress, never below zero. Reduce: the last 30 days' spending. */
  amount,
  /** Save: the part of `amount` that was moved to savings or investments. */
  putAway: amount,
  /** Save: how far below zero progress really is. */
  shortfall: amount,
  /** How far `amount` is on the wrong side of the needed line. Negative when ahead. */
  gap: amount,
  /** From 0 to 1. */
  progress: z.number(),
  monthlyNeed: amount,
  /** At a usual month's saving. Null when that would contradict `status`. */
  arrival: day.nullable(),
  reachedOn: day.nullable(),
  /** True for the one goal that Home shows. */
  needsAttention: z.boolean(),
});

// Loose on purpose: the handler checks them by the form's own rules and words each problem.
const terms = z.object({
  name: z.string().max(1000),
  type: z.enum(GOAL_TYPES),
  category: sentCategory.nullish(),
  targetAmount: sentFigure,
  targetDate: z.string().max(40),
});

const goalOutlook = z.object({
  method: z.enum(SAVE_METHODS).nullable(),
  /** Income less spending in recent full months, oldest first. */
  leftOver: z.array(amount),
  /** What a usual month saves, and what a plan's first cuts would add. */
  usual: amount,
  cuts: amount,
  /** What the open save goals already need each month. */
  committed: amount,
  suggestedSaving: amount.nullable(),

  categories: z.array(
    z.object({
      category,
      baseline: amount,
      months: z.array(amount),
      suggestedTarget: amount,
    }),
  ),
});

const goalReport = z.object({
  currency,
  chart: z.array(
    z.object({
      date: day,
      amount: amount.nullable(),
      needed: amount.nullable(),
      projected: amount.nullable(),
    }),
  ),
  sources: z.array(
    z.object({
      range: dayRange,
      merchantName: z.string().nullable(),
      isLeftOver: z.boolean(),
      amount,
      evidence: z.array(id),
    }),
  ),
  /** Null unless the goal is open and there is a full month to go by. */
  plan: z
    .object({
      verdict: z.enum(PLAN_VERDICTS),
      summary: z.string(),
      /** When the steps fall short: a date or an amount that they would meet. */
      works: z.object({
        targetDate: day.optional(),
        targetAmount: amount.optional(),
      }),
    })
    .nullable(),
  /** Running totals since the goal began. `spentLess` may be negative. */
  tally: z.object({ putAway: amount, spentLess: amount }),
  /** The plan's steps. */
  levers: z.array(
    z.object({
      id,
      kind: z.enum(STEP_KINDS),
      category,
      name: z.string(),
      body: z.string(),
      monthly: amount,
      daysGained: z.number().nullable(),
      actionLabel: z.string(),
      evidence: z.array(id),
      /** Null until it is taken. `share` is of what the stretch under way allows or asks. */
      going: z
        .object({
          share: z.number(),
          words: z.string(),
          result: z.enum(FOLLOW_UP_RESULTS).nullable(),
          outcome: z.string().nullable(),
        })
        .nullable(),
    }),
  ),
  /** Accepted advice, newest first. */
  advice: z.array(
    z.object({
      insightId: id,
      acceptedOn: day,
      summary: z.string(),
      /** The latest follow-up. Null while it is still being measured, or when there is nothing to measure. */
      result: z.enum(FOLLOW_UP_RESULTS).nullable(),
      outcome: z.string().nullable(),
    }),
  ),
});

export type GoalRecord = z.infer<typeof goal>;
export type GoalTermsBody = z.infer<typeof terms>;
export type GoalOutlookReport = z.infer<typeof goalOutlook>;
export type GoalReport = z.infer<typeof goalReport>;

export const goalsApi = {
  routes: {
    'GET /goals': {
      summary: 'List goals with their progress',
      access: 'member',
      output: z.object({ goals: z.array(goal) }),
    },
    'POST /goals': {
      summary: 'Set a goal',
      access: 'member',
      body: terms.extend({ id: id.optional() }),
      output: goal,
    },
    'GET /goals/outlook': {
      summary: 'What recent months say a new goal could be',
      access: 'member',
      output: goalOutlook,
    },
    'GET /goals/:id': {
      summary: 'Read a goal',
      access: 'member',
      output: goal,
    },
    'GET /goals/:id/report': {
      summary: 'A goal’s chart, sources, plan and past advice',
      access: 'member',
      output: goalReport,
    },
    'PATCH /goals/:id': {
      summary: 'Rename, retarget, extend, close or reopen a goal',
      access: 'member',
      body: terms.extend({ closed: z.boolean() }).partial(),
      output: goal,
    },
    'DELETE /goals/:id': {
      summary: 'Delete a goal with its cards and reminders',
      access: 'member',
      output: done,
    },
    'POST /goals/:id/plan': {
      summary: 'Take every step of a goal’s plan',
      access: 'member',
      output: z.object({ insightId: id }),
    },
    'POST /goals/:id/levers/:leverId': {
      summary: 'Take one step of a goal’s plan',
      access: 'member',
      output: z.object({ insightId: id }),
    },
    'POST /goals/:id/levers/:leverId/swap': {
      summary: 'Swap a step for the next best, or call its spending essential',
      access: 'member',
      body: z.object({ essential: z.boolean().optional() }),
      output: z.object({ lessonId: id }),
    },
  },
  lists: { goals: goal },
  views: {},
} satisfies Subject;
