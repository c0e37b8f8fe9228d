import {
  GOAL_STATUSES,
  GOAL_TYPES,
  SAVE_METHODS,
} from '@finance-habit/core/goals';
import { FOLLOW_UP_RESULTS } from '@finance-habit/core/insights';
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
  /** Save: how far below zero progress really is. */
  shortfall: amount,
  /** How far `amount` is on the wrong side of the needed line. Negative when ahead. */
  gap: amount,
  /** From 0 to 1. */
  progress: z.number(),
  monthlyNeed: amount,
  /** At the recent saving rate. */
  arrival: day.nullable(),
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
      amount,
      evidence: z.array(id),
    }),
  ),
  levers: z.array(
    z.object({
      id,
      category,
      name: z.string(),
      body: z.string(),
      monthly: amount,
      daysGained: z.number().nullable(),
      actionLabel: z.string(),
      evidence: z.array(id),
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
      summary: 'A goal’s chart, sources, levers and past advice',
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
    'POST /goals/:id/levers/:leverId': {
      summary: 'Start the habit of one of a goal’s levers',
      access: 'member',
      output: z.object({ insightId: id }),
    },
  },
  lists: { goals: goal },
  views: {},
} satisfies Subject;
