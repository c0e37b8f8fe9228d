import {
  DISMISS_REASONS,
  FOLLOW_UP_RESULTS,
  INSIGHT_KINDS,
  INSIGHT_PERIODS,
  INSIGHT_STATES,
  LESSON_TYPES,
} from '@finance-habit/core/insights';
import { z } from 'zod';
import { day, done, id, instant } from '../fields';
import type { Subject } from '../subject';

const insight = z.object({
  id,
  date: day,
  createdAt: instant,
  period: z.enum(INSIGHT_PERIODS),
  kind: z.enum(INSIGHT_KINDS),
  rule: z.string(),
  title: z.string(),
  body: z.string(),
  relatedTxIds: z.array(id),
  state: z.enum(INSIGHT_STATES),
  goalId: id.nullable(),
  /** Advice whose offer no longer stands. A report of what happened never expires. */
  expired: z.boolean(),
  /** The one tap. Null when there is none, or no longer. */
  action: z
    .object({
      type: z.enum([
        'habit',
        'reminder',
        'retarget',
        'closeGoal',
        'createGoal',
        'plan',
      ]),
      label: z.string(),
      /** What accepting did. Null until then. */
      done: z.string().nullable(),
      /** For two weeks after accepting. */
      canUndo: z.boolean(),
    })
    .nullable(),
  /** The reasons that make sense for dismissing this card. */
  reasons: z.array(z.enum(DISMISS_REASONS)),
  result: z.enum(FOLLOW_UP_RESULTS).nullable(),
  whatIf: z
    .object({
      scope: z.enum(['category', 'merchant']),
      target: z.string(),
      changePct: z.number(),
    })
    .nullable(),
});

const reminder = z.object({
  id,
  goalId: id.nullable(),
  due: day,
  title: z.string(),
});

const lesson = z.object({
  id,
  type: z.enum(LESSON_TYPES),
  title: z.string(),
  body: z.string(),
});

export type InsightRecord = z.infer<typeof insight>;
export type ReminderRecord = z.infer<typeof reminder>;
export type LessonRecord = z.infer<typeof lesson>;

export const insightsApi = {
  routes: {
    'GET /insights': {
      summary: 'List cards, newest first',
      access: 'member',
      output: z.object({ insights: z.array(insight) }),
    },
    'PATCH /insights/:id': {
      summary: 'Mark a card read, dismiss it or bring it back',
      access: 'member',
      body: z.object({
        state: z.enum(INSIGHT_STATES),
        reason: z.enum(DISMISS_REASONS).nullish(),
      }),
      output: insight,
    },
    'POST /insights/:id/accept': {
      summary: 'Carry out a card’s action',
      access: 'member',
      output: insight,
    },
    'POST /insights/:id/undo': {
      summary: 'Undo a card’s action',
      access: 'member',
      output: insight,
    },
    'DELETE /reminders/:id': {
      summary: 'Cancel a reminder, with the step that set it',
      access: 'member',
      output: done,
    },
    'DELETE /lessons/:id': {
      summary: 'Reset one thing learned from the member’s answers',
      access: 'member',
      output: done,
    },
    'DELETE /lessons': {
      summary: 'Reset everything learned from the member’s answers',
      access: 'member',
      output: done,
    },
  },
  lists: { insights: insight, reminders: reminder, lessons: lesson },
  views: {},
} satisfies Subject;
