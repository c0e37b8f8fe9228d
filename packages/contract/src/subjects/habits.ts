import {
  HABIT_LIMIT_TYPES,
  HABIT_PERIODS,
  HABIT_SCOPES,
  HABIT_STATUSES,
  PERIOD_OUTCOMES,
} from '@finance-habit/core/habits';
import { z } from 'zod';
import { currency, day, dayRange, done, id, name, sentFigure } from '../fields';
import type { Subject } from '../subject';

const habitRule = z.object({
  scope: z.enum(HABIT_SCOPES),
  /** A category, or a merchant's key. A request may give the merchant's name instead. */
  scopeValue: z.string().max(200),
  limitType: z.enum(HABIT_LIMIT_TYPES),
  /** A number of purchases such as "2", or an amount such as "40.00". */
  limit: sentFigure,
  period: z.enum(HABIT_PERIODS),
});

const habitFields = habitRule.extend({ name });

const habit = habitFields.extend({
  id,
  currency,
  /** Null for a category. */
  merchantName: z.string().nullable(),
  /** In periods, as is `bestStreak`. */
  currentStreak: z.number(),
  /** `bestStreak` in days, with any that make no whole period. */
  bestDays: z.number(),
  bestStreak: z.number(),
  lastEvaluated: day.nullable(),
  status: z.enum(HABIT_STATUSES),
  /** The period under way. `used` is written as `limit` is. */
  open: dayRange.extend({ used: z.string() }),
  /** The latest closed periods, oldest first. */
  recent: z.array(z.object({ from: day, outcome: z.enum(PERIOD_OUTCOMES) })),
  lastBreach: dayRange.nullable(),
  /** Set for a few days after a late or edited purchase changed a closed period. */
  correction: z
    .object({ on: day, reason: z.enum(['purchaseAdded', 'purchaseRemoved']) })
    .nullable(),
  /** Whether it can earn the streak badges beyond the first. */
  qualifies: z.boolean(),
});

export type HabitRecord = z.infer<typeof habit>;

export const habitsApi = {
  routes: {
    'GET /habits': {
      summary: 'List habits with their streaks',
      access: 'member',
      output: z.object({ habits: z.array(habit) }),
    },
    'GET /habits/trial': {
      summary:
        'How often a rule would have been broken in the last eight weeks',
      access: 'member',
      query: habitRule.required(),
      output: z.object({ weeksBroken: z.number(), qualifies: z.boolean() }),
    },
    'POST /habits': {
      summary: 'Start a habit',
      access: 'member',
      body: habitFields.extend({ id: id.optional() }),
      output: habit,
    },
    'GET /habits/:id': {
      summary: 'Read a habit',
      access: 'member',
      output: habit,
    },
    'PATCH /habits/:id': {
      summary: 'Rename a habit, or change its rule and restart its streak',
      access: 'member',
      body: habitFields.partial(),
      output: habit,
    },
    'DELETE /habits/:id': {
      summary: 'Delete a habit',
      access: 'member',
      output: done,
    },
  },
  lists: { habits: habit },
  views: {},
} satisfies Subject;
