import {
  DIMENSIONS,
  PERSONALITY_CODES,
  PERSONALITY_TRAITS,
} from '@finance-habit/core/personality';
import { z } from 'zod';
import { amount, currency, dayRange, done, id, instant } from '../fields';
import type { Subject } from '../subject';

/** All of a personality that a friend may see. */
const sharedPersonality = z.object({
  code: z.enum(PERSONALITY_CODES),
  traits: z.array(z.enum(PERSONALITY_TRAITS)),
});

const personality = sharedPersonality.extend({
  computedAt: instant,
  range: dayRange,
  currency,
  parts: z.array(
    z.object({
      dimension: z.enum(DIMENSIONS),
      amount,
      share: z.number(),
      purchases: z.number(),
    }),
  ),
  premium: z.literal(true),
});

const friend = z.object({
  id,
  /** Their friend code until they have answered, so that a guessed code reveals no name. */
  displayName: z.string(),
  status: z.enum(['pending', 'accepted']),
  /** They asked first. */
  incoming: z.boolean(),
});

const comparison = z.object({
  /** The friendship's. */
  id,
  displayName: z.string(),
  personality: sharedPersonality.nullable(),
  /** From 0 to 100. Null until both have a personality. */
  similarity: z.number().nullable(),
  /** Their personality comes from a sample profile, so they are nobody's twin. */
  isSample: z.boolean(),
  isTwin: z.boolean(),
});

const byCode = {
  access: 'member',
  body: z.object({ friendCode: z.string().max(40) }),
  output: friend,
} as const;

export type SharedPersonality = z.infer<typeof sharedPersonality>;
export type PersonalityRecord = z.infer<typeof personality>;
export type FriendRecord = z.infer<typeof friend>;
export type FriendComparison = z.infer<typeof comparison>;

export const friendsApi = {
  routes: {
    'GET /friends': {
      summary: 'List friends and requests, oldest first',
      access: 'member',
      output: z.object({ friends: z.array(friend) }),
    },
    'GET /friends/comparisons': {
      summary: "Each friend's personality and similarity, and the twin",
      access: 'premium',
      output: z.object({ comparisons: z.array(comparison) }),
    },
    'POST /friends': {
      summary: 'The same as `POST /friends/accept`',
      ...byCode,
    },
    'POST /friends/accept': {
      summary:
        "Enter a friend's code. It accepts their request, or else sends one",
      ...byCode,
    },
    'PATCH /friends/:id': {
      summary: 'Accept a request',
      access: 'member',
      body: z.object({ status: z.literal('accepted') }),
      output: friend,
    },
    'DELETE /friends/:id': {
      summary: 'Remove a friend, or decline or withdraw a request',
      access: 'member',
      output: done,
    },
  },
  lists: {},
  views: { personality },
} satisfies Subject;
