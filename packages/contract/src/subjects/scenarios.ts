import { SCENARIO_SCOPES } from '@finance-habit/core/scenarios';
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
  month,
  sentFigure,
} from '../fields';
import type { Subject } from '../subject';

const scope = z.enum(SCENARIO_SCOPES);

const scenario = z.object({
  id,
  scope,
  /** A category, or a merchant's key. */
  target: z.string(),
  /** Null for a category. */
  targetName: z.string().nullable(),
  /** Exactly one of these two is set. Negative spends less. */
  changePct: z.number().nullable(),
  weeklyAmount: amount.nullable(),
  currency,
  createdAt: instant,
  premium: z.literal(true),
});

// Loose on purpose: the handler checks them by the form's own rules and words each problem.
const terms = z.object({
  /** Without it, a target that names a category is that category. */
  scope: scope.optional(),
  /** A category, or a merchant's key or name. */
  target: z.string().max(200),
  changePct: z.number().nullish(),
  weeklyAmount: sentFigure.nullish(),
});

/** All that the device needs to preview any change by itself. */
const basis = z.object({
  currency,
  ranges: z.array(dayRange),
  months: z.number(),
  monthly: amount,
  targets: z.array(
    z.object({
      scope,
      key: z.string(),
      name: z.string().nullable(),
      category,
      monthly: amount,
      stillToCome: amount,
    }),
  ),
  /** The spending of accounts too new to be averaged. */
  omittedIds: z.array(id),
  /** Null while the compass has no state, or no fresh data for this month. */
  underWay: z
    .object({
      day,
      spent: amount,
      forecast: amount,
      usual: z.object({
        spent: amount,
        times: z.number(),
        over: z.number(),
        average: amount,
        months: z.array(month),
        early: z.boolean(),
      }),
    })
    .nullable(),
  goals: z.array(
    z.object({
      id,
      name: z.string(),
      category: category.nullable(),
      targetAmount: amount,
      targetDate: day,
      baseline: amount.nullable(),
      amount,
      share: z.number(),
      /** Minor units a day. */
      dailyRate: z.number(),
      measuredOn: day,
    }),
  ),
});

export type ScenarioRecord = z.infer<typeof scenario>;
export type ScenarioTerms = z.infer<typeof terms>;
export type ScenarioBasis = z.infer<typeof basis>;

export const scenariosApi = {
  routes: {
    'GET /scenarios': {
      summary: 'List saved what-ifs',
      access: 'premium',
      output: z.object({ scenarios: z.array(scenario) }),
    },
    'GET /scenarios/basis': {
      summary: 'The typical month, outlook and goals that a what-if changes',
      access: 'premium',
      output: z.object({ basis: basis.nullable() }),
    },
    'POST /scenarios': {
      summary: 'Save a what-if',
      access: 'premium',
      body: terms.extend({ id: id.optional() }),
      output: scenario,
    },
    'GET /scenarios/:id': {
      summary: 'Read a saved what-if',
      access: 'premium',
      output: scenario,
    },
    'PATCH /scenarios/:id': {
      summary: 'Give a saved what-if another percentage or weekly amount',
      access: 'premium',
      body: terms.pick({ changePct: true, weeklyAmount: true }),
      output: scenario,
    },
    'DELETE /scenarios/:id': {
      summary: 'Delete a saved what-if',
      access: 'premium',
      output: done,
    },
  },
  lists: { scenarios: scenario },
  views: {},
} satisfies Subject;
